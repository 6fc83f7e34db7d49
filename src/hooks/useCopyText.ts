import {useCallback} from 'react';

import {useServices} from '@/services/ServicesContext';

import {useToast} from './useToast';

/** Returns a function that copies `text` and shows `confirmation` as a toast. */
export function useCopyText() {
  const {clipboard} = useServices();
  const toast = useToast();

  return useCallback(
    (text: string, confirmation: string) => {
      clipboard.writeText(text).then(
        () => toast.showSuccess(confirmation),
        () => toast.showError('Could not copy. Try again.'),
      );
    },
    [clipboard, toast],
  );
}
