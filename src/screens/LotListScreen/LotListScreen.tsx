import Pentagon from 'lucide-react-native/icons/pentagon';
import Plus from 'lucide-react-native/icons/plus';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SkeletonRows} from '@/components/SkeletonRows';
import {TabHeader} from '@/components/TabHeader';

import {LotList} from './components/LotList';
import {LotSheets} from './modals/LotSheets';
import {useLotActions} from './useLotActions';
import {useLotEntries} from './useLotEntries';

export function LotListScreen() {
  const {entries, isError, refetchEntries} = useLotEntries();
  const actions = useLotActions();

  function renderBody() {
    if (isError) {
      return (
        <ErrorState
          title="Your lots could not be loaded"
          message="Nothing was deleted. Try again."
          onRetry={refetchEntries}
        />
      );
    }
    if (!entries) {
      return <SkeletonRows />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={Pentagon}
          title="No lots yet – create one"
          message="Type or paste a title’s bearings and distances to plot the lot and check that it closes.">
          <Button
            label="Create a lot"
            variant="tonal"
            onPress={actions.openNewLot}
            className="px-6"
          />
        </EmptyState>
      );
    }
    return <LotList entries={entries} actions={actions} />;
  }

  return (
    <ScreenLayout>
      <TabHeader title="Lots">
        <Button
          label="New Lot"
          icon={Plus}
          isCompact
          onPress={actions.openNewLot}
        />
      </TabHeader>
      {renderBody()}
      {actions.sheetEntry && (
        <LotSheets entry={actions.sheetEntry} actions={actions} />
      )}
    </ScreenLayout>
  );
}
