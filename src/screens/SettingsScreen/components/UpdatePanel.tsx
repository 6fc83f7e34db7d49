import dayjs from 'dayjs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {DatasetSource} from '@/services/DatasetSource';

import {FAILURE_MESSAGES} from '../update/updateText';
import {useDatasetUpdate} from '../update/useDatasetUpdate';
import {UpdateProgressCard} from './UpdateProgressCard';

const RESULT_NOTICES = {
  upToDate: {tone: 'success', title: 'Up to date'},
  updated: {tone: 'success', title: 'The new control points are ready'},
  cancelled: {tone: 'neutral', title: 'Update cancelled. Nothing changed.'},
} as const;

export function UpdatePanel({source}: {source: DatasetSource}) {
  const isOnline = useIsOnline();
  const {progress, lastCheckedAt, status, failure, startUpdate, cancelUpdate} =
    useDatasetUpdate(source);

  if (progress) {
    return <UpdateProgressCard progress={progress} onCancel={cancelUpdate} />;
  }
  return (
    <>
      {status && <Notice {...RESULT_NOTICES[status]} />}
      {failure && (
        <Notice
          tone="danger"
          title="Not updated"
          message={FAILURE_MESSAGES[failure]}
        />
      )}
      <Button
        label="Check for database update"
        icon={isOnline ? RefreshCw : CloudOff}
        isDisabled={!isOnline}
        onPress={startUpdate}
      />
      <Text variant="caption" className="text-center">
        {!isOnline && 'Offline. Updates need a signal.\n'}
        {lastCheckedAt
          ? `Last checked ${dayjs(lastCheckedAt).format('D MMM YYYY, h:mm A')}`
          : 'Not checked yet'}
      </Text>
    </>
  );
}
