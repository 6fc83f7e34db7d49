import {View} from 'react-native';

import {
  type CourseEntry,
  type EntryError,
  type EntryField,
  type KeypadKey,
  getEntryFields,
} from '@/domain/lot/editing';

import {EntryFieldBox} from './EntryFieldBox';
import {EntryLetter} from './EntryLetter';

interface EntryFieldsProps {
  entry: CourseEntry;
  invalidPart: EntryError['part'] | undefined;
  onKey: (key: KeypadKey) => void;
}

export function EntryFields({entry, invalidPart, onKey}: EntryFieldsProps) {
  const hasLetters = entry.mode.notation === 'bearing';
  const renderField = (field: EntryField) => (
    <EntryFieldBox
      key={field}
      field={field}
      text={entry[field]}
      isActive={field === entry.activeField}
      isTextSelected={field === entry.activeField && entry.isFieldPristine}
      isInvalid={
        invalidPart === (field === 'distance' ? 'distance' : 'bearing')
      }
      onKey={onKey}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-1">
      {hasLetters && <EntryLetter letter={entry.northSouth} />}
      {getEntryFields(entry)
        .filter(field => field !== 'distance')
        .map(renderField)}
      {hasLetters && <EntryLetter letter={entry.eastWest} />}
      {renderField('distance')}
    </View>
  );
}
