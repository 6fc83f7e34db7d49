import Delete from 'lucide-react-native/icons/delete';
import {memo} from 'react';
import {View} from 'react-native';

import type {KeypadKey} from '@/domain/lot/editing';

import {KeyButton} from './KeyButton';
import {KeyRow} from './KeyRow';

const DIGIT_ROWS = ['123', '456', '789'];

export const DigitKeys = memo(function DigitKeys({
  onKey,
}: {
  onKey: (key: KeypadKey) => void;
}) {
  const renderDigit = (digit: string) => (
    <KeyButton
      key={digit}
      label={digit}
      variant="digit"
      onPress={() => onKey({kind: 'digit', digit})}
    />
  );

  return (
    <View className="flex-[3]">
      {DIGIT_ROWS.map(digits => (
        <KeyRow key={digits}>{[...digits].map(renderDigit)}</KeyRow>
      ))}
      <KeyRow>
        <KeyButton
          label="Decimal point"
          text="."
          variant="digit"
          onPress={() => onKey({kind: 'decimalPoint'})}
        />
        {renderDigit('0')}
        <KeyButton
          label="Backspace"
          icon={Delete}
          onPress={() => onKey({kind: 'backspace'})}
        />
      </KeyRow>
    </View>
  );
});
