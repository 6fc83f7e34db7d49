import {useSetAtom} from 'jotai';
import {useMemo} from 'react';

import {toastAtom} from '@/atoms/toastAtom';

/** A toast draws beneath an open sheet, so a sheet shows its messages inline. */
export function useToast() {
  const setToast = useSetAtom(toastAtom);
  return useMemo(
    () => ({
      showSuccess: (text: string) => setToast({tone: 'success', text}),
      showError: (text: string) => setToast({tone: 'danger', text}),
    }),
    [setToast],
  );
}
