import {useMemo} from 'react';

import {useLotDrafts, useLots} from '@/hooks/useLots';

import {mergeLotEntries} from './lotEntries';

/** `entries` is undefined until both the lots and the drafts have loaded. */
export function useLotEntries() {
  const lots = useLots();
  const drafts = useLotDrafts();
  const entries = useMemo(
    () => lots.data && drafts.data && mergeLotEntries(lots.data, drafts.data),
    [lots.data, drafts.data],
  );
  return {
    entries,
    isError: lots.isError || drafts.isError,
    refetchEntries: () => {
      void lots.refetch();
      void drafts.refetch();
    },
  };
}
