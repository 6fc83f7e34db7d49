import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Illustration} from '@/components/Illustration';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {ScrollBody} from '@/components/ScrollBody';
import {Text} from '@/components/Text';

import {StepActions} from './StepActions';

interface FileChoiceProps {
  /** Why the last chosen file could not be read. */
  error: string | null;
  isLoading: boolean;
  onChooseFile: () => void;
}

export function FileChoice({error, isLoading, onChooseFile}: FileChoiceProps) {
  return (
    <>
      <ScrollBody key={error} className="w-full max-w-[600px] self-center pt-2">
        {error ? (
          <Notice
            tone="danger"
            title="This file was not read"
            message={error}
          />
        ) : (
          <View className="items-center gap-2">
            <Illustration icon={FileSpreadsheet} tone="primary" />
            <Text className="max-w-[340px] text-center text-secondary">
              Add your own control list to Search, the map and your tie points.
              You review it before anything is stored, and it stays on this
              device.
            </Text>
          </View>
        )}
        <Card className="pb-1">
          <Text variant="headline" role="heading">
            Columns, in any order
          </Text>
          <RowGroup>
            <ListRow
              title="Needed"
              subtitle="Monument ID, with easting and northing or latitude and longitude"
            />
            <ListRow
              title="Asked for if missing"
              subtitle="Datum, zone, province and municipality"
            />
            <ListRow
              title="Optional"
              subtitle="Survey number, barangay, elevation, order and remarks"
            />
          </RowGroup>
        </Card>
      </ScrollBody>
      <StepActions
        label="Choose a CSV file"
        isLoading={isLoading}
        onPress={onChooseFile}
      />
    </>
  );
}
