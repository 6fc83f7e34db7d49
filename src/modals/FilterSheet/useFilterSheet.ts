import {useState} from 'react';
import {Keyboard} from 'react-native';

import {EMPTY_POINT_FILTER, type PointFilter} from '@/domain/search';

export type PlaceLevel = 'province' | 'municipality';

type FilterSheetPage = 'form' | PlaceLevel;

/** The sheet edits a draft of `filter`. `onChange` is called for Apply and Reset. */
export function useFilterSheet(
  filter: PointFilter,
  onChange: (filter: PointFilter) => void,
) {
  const [isVisible, setIsVisible] = useState(false);
  const [page, setPage] = useState<FilterSheetPage>('form');
  const [draft, setDraft] = useState(filter);

  return {
    isVisible,
    page,
    draft,
    setPage,
    setDraft,
    openPage: (initialPage: FilterSheetPage) => {
      Keyboard.dismiss();
      setDraft(filter);
      setPage(initialPage);
      setIsVisible(true);
    },
    closeSheet: () => setIsVisible(false),
    applyDraft: () => {
      onChange({...draft, monumentId: draft.monumentId.trim()});
      setIsVisible(false);
    },
    resetFilter: () => {
      setDraft(EMPTY_POINT_FILTER);
      onChange(EMPTY_POINT_FILTER);
    },
  };
}
