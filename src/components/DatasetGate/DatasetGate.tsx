import type {ReactNode} from 'react';

import {ErrorState} from '../ErrorState';
import {ScreenLayout} from '../ScreenLayout';
import {InstallProgress} from './InstallProgress';
import {useBundledDataset} from './useBundledDataset';

/** Renders `children` once the database holds a dataset. */
export function DatasetGate({children}: {children: ReactNode}) {
  const {status, progress, retryInstall} = useBundledDataset();

  if (status === 'success') {
    return children;
  }
  return (
    <ScreenLayout>
      {status === 'error' ? (
        <ErrorState
          title="The control points could not be stored"
          message="Check that this device has free storage, then try again. No signal is needed."
          onRetry={retryInstall}
        />
      ) : (
        progress && <InstallProgress {...progress} />
      )}
    </ScreenLayout>
  );
}
