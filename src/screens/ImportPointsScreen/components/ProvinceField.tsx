import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {TextField} from '@/components/TextField';
import {PROVINCE_NAMES, findProvinceName} from '@/domain/dataset';
import {createPlaceKey, createPlaceSearch} from '@/domain/search';

const MAX_SUGGESTION_COUNT = 5;

const searchProvinces = createPlaceSearch(
  PROVINCE_NAMES.map(name => ({
    name,
    key: createPlaceKey(name),
    province: null,
    pointCount: 0,
  })),
);

interface ProvinceFieldProps {
  value: string | undefined;
  /** Receives the official name, or undefined while the text names no province. */
  onChange: (province: string | undefined) => void;
}

export function ProvinceField({value, onChange}: ProvinceFieldProps) {
  const [text, setText] = useState(value ?? '');
  const isIncomplete = text.trim() !== '' && !value;
  const suggestions = isIncomplete
    ? searchProvinces(text).slice(0, MAX_SUGGESTION_COUNT)
    : [];

  function changeText(newText: string) {
    setText(newText);
    onChange(findProvinceName(newText));
  }

  return (
    <View className="gap-2">
      <TextField
        label="Province"
        autoCapitalize="words"
        maxLength={60}
        value={text}
        onChangeText={changeText}
        error={
          isIncomplete && suggestions.length === 0
            ? 'No province has this name'
            : undefined
        }
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map(({name}) => (
            <Button
              key={name}
              label={name}
              variant="tonal"
              isCompact
              onPress={() => changeText(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
