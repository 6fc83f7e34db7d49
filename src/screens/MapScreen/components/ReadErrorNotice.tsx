import {Notice} from '@/components/Notice';

export function ReadErrorNotice({onRetry}: {onRetry: () => void}) {
  return (
    <Notice
      tone="danger"
      title="The control points could not be read"
      message="Nothing was lost. Tap to try again."
      onPress={onRetry}
    />
  );
}
