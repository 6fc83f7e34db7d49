import {View} from 'react-native';

import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {
  MAX_QUERY_LENGTH,
  type PointFilter,
  formatPointCount,
} from '@/domain/search';
import {usePointCount} from '@/hooks/usePointCount';

import {PlaceField} from './PlaceField';
import type {PlaceLevel} from './useFilterSheet';

interface FilterFormProps {
  draft: PointFilter;
  onChange: (draft: PointFilter) => void;
  onOpenPicker: (level: PlaceLevel) => void;
  onSubmit: () => void;
}

export function FilterForm({
  draft,
  onChange,
  onOpenPicker,
  onSubmit,
}: FilterFormProps) {
  const {data: pointCount} = usePointCount(draft);
  const searchText = draft.text.trim();

  return (
    <>
      <View className="flex-row flex-wrap gap-4">
        <PlaceField
          label="Province"
          value={draft.province}
          placeholder="All provinces"
          onPress={() => onOpenPicker('province')}
        />
        <PlaceField
          label="Municipality"
          value={draft.municipality}
          placeholder="All municipalities"
          onPress={() => onOpenPicker('municipality')}
        />
      </View>
      <TextField
        label="Monument ID"
        placeholder="All or part, as in BLLM 1"
        autoCapitalize="characters"
        enterKeyHint="done"
        maxLength={MAX_QUERY_LENGTH}
        value={draft.monumentId}
        onChangeText={monumentId => onChange({...draft, monumentId})}
        onSubmitEditing={onSubmit}
      />
      <Text
        accessibilityLiveRegion="polite"
        testID="draft-point-count"
        className="min-h-6 text-secondary">
        {pointCount !== undefined &&
          formatPointCount(pointCount) + (searchText && ` for “${searchText}”`)}
      </Text>
    </>
  );
}
