import {ErrorState} from '@/components/ErrorState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SkeletonRows} from '@/components/SkeletonRows';
import type {StackScreenProps} from '@/navigation/routes';

import {LotEditor} from './components/LotEditor';
import {useEditorSession} from './useEditorSession';

export function LotEditorScreen({route}: StackScreenProps<'LotEditor'>) {
  const {isOpen, isError, retry} = useEditorSession(route.params);

  if (isOpen) {
    return <LotEditor />;
  }
  return (
    <ScreenLayout>
      <ScreenHeader title="Lot" />
      {isError ? (
        <ErrorState
          title="Could not open this lot"
          message="This device’s storage could not be read. The lot is unchanged."
          onRetry={retry}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScreenLayout>
  );
}
