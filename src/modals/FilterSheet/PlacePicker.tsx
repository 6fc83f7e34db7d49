import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {InsetSeparator} from '@/components/InsetSeparator';
import {SearchField} from '@/components/SearchField';
import {SkeletonRows} from '@/components/SkeletonRows';
import {
  type Place,
  type PointFilter,
  selectMunicipality,
  selectProvince,
} from '@/domain/search';

import {PlaceRow} from './PlaceRow';
import type {PlaceLevel} from './useFilterSheet';
import {usePlaceOptions} from './usePlaceOptions';

const PLURAL_NAMES = {province: 'provinces', municipality: 'municipalities'};

interface PlacePickerProps {
  level: PlaceLevel;
  draft: PointFilter;
  onSelect: (draft: PointFilter) => void;
}

export function PlacePicker({level, draft, onSelect}: PlacePickerProps) {
  const [text, setText] = useState('');
  const {places, isError, retryQuery} = usePlaceOptions(
    level,
    draft.province,
    text,
  );
  const scope = level === 'municipality' ? draft.province : null;

  function selectPlace(place: Place | null) {
    onSelect(
      level === 'province'
        ? selectProvince(draft, place?.name ?? null)
        : selectMunicipality(draft, place),
    );
  }

  function renderOptions() {
    if (isError) {
      return (
        <ErrorState
          title={`The ${PLURAL_NAMES[level]} could not be read`}
          message="Nothing was lost. Try again."
          onRetry={retryQuery}
        />
      );
    }
    if (!places) {
      return <SkeletonRows />;
    }
    if (places.length === 0 && text !== '') {
      return (
        <EmptyState
          icon={SearchX}
          title={`No ${level} matches`}
          message={`Only ${PLURAL_NAMES[level]}${scope ? ` of ${scope}` : ''} that have control points are listed.`}>
          <Button
            label="Show all"
            variant="tonal"
            onPress={() => setText('')}
          />
        </EmptyState>
      );
    }
    return (
      <FlashList
        // A new search starts at the top.
        key={text}
        data={places}
        keyExtractor={place => `${place.province}/${place.key}`}
        renderItem={({item: place}) => (
          <PlaceRow
            name={place.name}
            province={scope ? null : place.province}
            pointCount={place.pointCount}
            isSelected={place.name === draft[level]}
            onPress={() => selectPlace(place)}
          />
        )}
        ListHeaderComponent={
          text === '' ? (
            <>
              <PlaceRow
                name={scope ? `All of ${scope}` : `All ${PLURAL_NAMES[level]}`}
                pointCount={places.reduce(
                  (sum, place) => sum + place.pointCount,
                  0,
                )}
                isSelected={draft[level] === null}
                onPress={() => selectPlace(null)}
              />
              <InsetSeparator />
            </>
          ) : null
        }
        ItemSeparatorComponent={InsetSeparator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <>
      <SearchField
        label={`Search ${PLURAL_NAMES[level]}`}
        value={text}
        onChangeText={setText}
        className="mx-5 mb-2 mt-1"
      />
      {renderOptions()}
    </>
  );
}
