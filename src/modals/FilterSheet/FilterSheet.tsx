import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';

import {BottomSheet} from '../BottomSheet';
import {FilterForm} from './FilterForm';
import {PlacePicker} from './PlacePicker';
import type {useFilterSheet} from './useFilterSheet';

const PAGE_TITLES = {
  form: 'Filter control points',
  province: 'Province',
  municipality: 'Municipality',
};

export function FilterSheet({
  isVisible,
  page,
  draft,
  setPage,
  setDraft,
  closeSheet,
  applyDraft,
  resetFilter,
}: ReturnType<typeof useFilterSheet>) {
  const sheetProps = {isVisible, title: PAGE_TITLES[page], onClose: closeSheet};

  if (page === 'form') {
    return (
      <BottomSheet
        {...sheetProps}
        footer={
          <>
            <Button
              label="Reset"
              variant="tonal"
              onPress={resetFilter}
              className="flex-1"
            />
            <Button label="Apply" onPress={applyDraft} className="flex-1" />
          </>
        }>
        <FilterForm
          draft={draft}
          onChange={setDraft}
          onOpenPicker={setPage}
          onSubmit={applyDraft}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      isFullHeight
      leading={
        <IconButton
          icon={ChevronLeft}
          label="Back to filters"
          onPress={() => setPage('form')}
        />
      }>
      <PlacePicker
        level={page}
        draft={draft}
        onSelect={nextDraft => {
          setDraft(nextDraft);
          setPage('form');
        }}
      />
    </BottomSheet>
  );
}
