import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}>
      <Button
        label="Retry"
        icon={RotateCw}
        onPress={onRetry}
        className="px-6"
      />
    </EmptyState>
  );
}
