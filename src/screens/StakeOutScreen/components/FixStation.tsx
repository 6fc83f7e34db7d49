import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FixCaption} from '@/components/FixCaption';
import {LocationNotice} from '@/components/LocationNotice';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import type {Lot} from '@/domain/lot';
import {useLocationFix} from '@/hooks/useLocationFix';

export function FixStation({lot: {tiePoint, tieLine}}: {lot: Lot}) {
  const navigation = useNavigation();
  const {fix, isLocating, requestFix} = useLocationFix();

  if (!tiePoint) {
    return (
      <Notice
        tone="primary"
        title="Choose a tie point"
        message="Without one, the lot has no position to measure to."
        onPress={() => navigation.navigate('TiePoint')}
      />
    );
  }
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">My position</Text>
          {fix ? (
            <FixCaption fix={fix} />
          ) : (
            <Text variant="caption">
              {isLocating ? 'Waiting for GPS…' : 'No GPS fix'}
            </Text>
          )}
        </View>
        <Button
          variant="tonal"
          isCompact
          icon={LocateFixed}
          label="New fix"
          isLoading={isLocating}
          onPress={() => void requestFix()}
        />
      </View>
      <LocationNotice />
      {!tieLine && (
        <Notice
          tone="warning"
          title="This lot has no tie line"
          message="Without one, only the tie point has a position."
        />
      )}
      {fix && (
        <Notice
          tone="neutral"
          title="Good for finding a corner, not for setting one"
          message={
            tiePoint.datum === 'Luzon 1911'
              ? 'The lot is on Luzon 1911, so its position is approximate: typically 2–20 m off, on top of the GPS error.'
              : undefined
          }
        />
      )}
    </>
  );
}
