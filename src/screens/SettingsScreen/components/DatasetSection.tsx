import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {PointOriginBadge} from '@/components/PointOriginBadge';
import {SectionHeader} from '@/components/SectionHeader';
import {SkeletonRows} from '@/components/SkeletonRows';
import {useDatasetMeta} from '@/hooks/useDatasetMeta';
import {useServices} from '@/services/ServicesContext';

import {DatasetRows} from './DatasetRows';
import {UpdatePanel} from './UpdatePanel';

export function DatasetSection() {
  const {datasetSource} = useServices();
  const {data: meta, isPending, isError, refetch} = useDatasetMeta();

  return (
    <View className="gap-2">
      <View>
        <SectionHeader title="Control point database">
          {meta?.isSample && <PointOriginBadge origin="sample" />}
        </SectionHeader>
        {meta && <DatasetRows meta={meta} />}
        {isPending && (
          <View className="-mx-5">
            <SkeletonRows rowCount={2} />
          </View>
        )}
        {isError && (
          <Notice
            tone="danger"
            title="The database details could not be read"
            message="Tap to try again."
            onPress={() => void refetch()}
          />
        )}
      </View>
      {datasetSource ? (
        <UpdatePanel source={datasetSource} />
      ) : (
        <Notice
          tone="neutral"
          title="This build has no update server"
          message="New control points come with a new version of the app, or from your own CSV file."
        />
      )}
    </View>
  );
}
