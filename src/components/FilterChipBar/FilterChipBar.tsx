import {useAtom} from 'jotai';
import {ScrollView} from 'react-native';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import {selectProvince} from '@/domain/search';
import {FilterSheet, useFilterSheet} from '@/modals/FilterSheet';

import {FilterChip} from './FilterChip';

/** Shows and edits the shared filter. Has the screen margins. `isFloating` is for use over the map. */
export function FilterChipBar({isFloating = false}: {isFloating?: boolean}) {
  const [filter, setFilter] = useAtom(pointFilterAtom);
  const sheet = useFilterSheet(filter, setFilter);

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="max-w-full shrink-0 grow-0 self-start"
        contentContainerClassName="gap-2 px-5">
        <FilterChip
          label="Province"
          value={filter.province}
          isFloating={isFloating}
          onPress={() => sheet.openPage('province')}
          onClear={() => setFilter(selectProvince(filter, null))}
        />
        <FilterChip
          label="Municipality"
          value={filter.municipality}
          isFloating={isFloating}
          onPress={() => sheet.openPage('municipality')}
          onClear={() => setFilter({...filter, municipality: null})}
        />
        <FilterChip
          label="Monument"
          value={filter.monumentId}
          isFloating={isFloating}
          onPress={() => sheet.openPage('form')}
          onClear={() => setFilter({...filter, monumentId: ''})}
        />
      </ScrollView>
      <FilterSheet {...sheet} />
    </>
  );
}
