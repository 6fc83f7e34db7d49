import {useRef} from 'react';

/**
 * Defers an action until a sheet has left the screen, because iOS presents no
 * sheet or share sheet while another is being dismissed. Pass `onClosed` to
 * the `BottomSheet`.
 */
export function useSheetAction(onClose: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    runAfterClose: (action: () => void) => {
      pendingAction.current = action;
      onClose();
    },
    onClosed: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
