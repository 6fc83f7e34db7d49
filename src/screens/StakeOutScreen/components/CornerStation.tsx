import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {FieldError} from '@/components/FieldError';
import {IconButton} from '@/components/IconButton';
import {Input} from '@/components/Input';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';

interface CornerStationProps {
  /** The corner number as typed. */
  text: string;
  cornerCount: number;
  onChangeText: (text: string) => void;
}

export function CornerStation({
  text,
  cornerCount,
  onChangeText,
}: CornerStationProps) {
  if (cornerCount === 0) {
    return (
      <Notice
        tone="neutral"
        title="No corners yet"
        message="Add the boundary courses first."
      />
    );
  }
  const cornerNumber = Number(text);
  const isValid =
    Number.isInteger(cornerNumber) &&
    cornerNumber >= 1 &&
    cornerNumber <= cornerCount;

  function stepCorner(step: number) {
    const index = isValid
      ? (cornerNumber - 1 + step + cornerCount) % cornerCount
      : 0;
    onChangeText(String(index + 1));
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <IconButton
          variant="tonal"
          icon={ChevronLeft}
          label="Previous corner"
          onPress={() => stepCorner(-1)}
        />
        <Input
          label="Station corner"
          leading={<Text className="pr-1 text-secondary">No.</Text>}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          isMonospaced
          isInvalid={!isValid}
          value={text}
          onChangeText={onChangeText}
          className="flex-1"
        />
        <IconButton
          variant="tonal"
          icon={ChevronRight}
          label="Next corner"
          onPress={() => stepCorner(1)}
        />
      </View>
      {!isValid && (
        <FieldError message={`Enter a corner from 1 to ${cornerCount}`} />
      )}
    </View>
  );
}
