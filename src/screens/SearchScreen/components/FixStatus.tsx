import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FixCaption} from '@/components/FixCaption';
import {LocationNotice} from '@/components/LocationNotice';
import type {LocationFix} from '@/services/LocationProvider';

interface FixStatusProps {
  fix: LocationFix | null;
  onRefresh: () => void;
}

/** The accuracy and age of the fix that distances are measured from, or why there is none. */
export function FixStatus({fix, onRefresh}: FixStatusProps) {
  return (
    <View className="gap-2 px-5">
      <LocationNotice />
      {fix && (
        <View className="flex-row items-center gap-3 rounded-control bg-muted px-3">
          <View className="flex-1">
            <FixCaption fix={fix} />
          </View>
          <Button
            label="Update"
            accessibilityLabel="Update my position"
            variant="text"
            onPress={onRefresh}
          />
        </View>
      )}
    </View>
  );
}
