import {memo} from 'react';
import {Pressable} from 'react-native';

import {Text} from '@/components/Text';
import type {EntryField, KeypadKey} from '@/domain/lot/editing';
import {mergeClasses} from '@/utils/mergeClasses';

const FIELD_STYLES: Record<
  EntryField,
  {label: string; unit: string; layoutClass: string}
> = {
  degrees: {label: 'Degrees', unit: '°', layoutClass: 'min-w-[15%]'},
  minutes: {label: 'Minutes', unit: '′', layoutClass: 'min-w-[15%]'},
  seconds: {label: 'Seconds', unit: '″', layoutClass: 'min-w-[14%]'},
  distance: {
    label: 'Distance',
    unit: 'm',
    layoutClass: 'grow justify-between px-[1.5%]',
  },
};

interface EntryFieldBoxProps {
  field: EntryField;
  text: string;
  isActive: boolean;
  /** The next digit replaces `text`. */
  isTextSelected: boolean;
  isInvalid: boolean;
  onKey: (key: KeypadKey) => void;
}

export const EntryFieldBox = memo(function EntryFieldBox({
  field,
  text,
  isActive,
  isTextSelected,
  isInvalid,
  onKey,
}: EntryFieldBoxProps) {
  const {label, unit, layoutClass} = FIELD_STYLES[field];

  return (
    <Pressable
      role="button"
      testID={`entry:${field}`}
      aria-label={`${label}: ${text || 'empty'}`}
      aria-selected={isActive}
      hitSlop={2}
      onPress={() => onKey({kind: 'field', field})}
      className={mergeClasses(
        'h-12 flex-row items-center justify-end rounded-control border-2 border-muted bg-muted pr-1 active:opacity-60',
        layoutClass,
        isActive && 'border-primary bg-surface',
        isInvalid &&
          (isActive ? 'border-danger' : 'border-danger-tint bg-danger-tint'),
      )}>
      <Text
        variant="figure"
        className={isTextSelected ? 'bg-primary-tint' : 'bg-transparent'}>
        {text}
      </Text>
      <Text className="text-secondary">{unit}</Text>
    </Pressable>
  );
});
