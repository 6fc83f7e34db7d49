import {Button} from '@/components/Button';
import {Text} from '@/components/Text';

import {BottomSheet, useSheetAction} from './BottomSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`, once the sheet has left the screen. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const {runAfterClose, onClosed} = useSheetAction(onClose);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onClosed={onClosed}
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="tonal"
            onPress={onClose}
            className="flex-1"
          />
          <Button
            label={confirmLabel}
            variant="danger"
            onPress={() => runAfterClose(onConfirm)}
            className="flex-1"
          />
        </>
      }>
      <Text className="text-secondary">{message}</Text>
    </BottomSheet>
  );
}
