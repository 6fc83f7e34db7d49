import LocateOff from 'lucide-react-native/icons/locate-off';
import {View} from 'react-native';

import {SHADOWS} from '@/constants/tokens';
import {useLocationFix} from '@/hooks/useLocationFix';
import {useServices} from '@/services/ServicesContext';
import type {LocationProblem} from '@/services/acquireLocationFix';
import {mergeClasses} from '@/utils/mergeClasses';

import {Button} from './Button';
import {Notice} from './Notice';

const PROBLEM_TEXTS: Record<LocationProblem, {title: string; message: string}> =
  {
    denied: {
      title: 'Location permission is off',
      message:
        'To measure from where you stand, allow location for Sukat in the system settings. Everything else works without it.',
    },
    timeout: {
      title: 'Location unavailable',
      message: 'No GPS fix came within 15 seconds. Try again under open sky.',
    },
    unavailable: {
      title: 'Location unavailable',
      message:
        'Check that location is turned on for this device, then try again.',
    },
    approximate: {
      title: 'Your position is only approximate',
      message:
        'Distances may be off by kilometres. Allow precise location for Sukat in the system settings.',
    },
    outsidePhilippines: {
      title: 'You are outside the Philippines',
      message:
        'Sukat measures distances only from a position within the country.',
    },
  };

interface LocationNoticeProps {
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
  className?: string;
}

/** Explains what went wrong with the latest location request. Renders nothing otherwise. */
export function LocationNotice({isFloating, className}: LocationNoticeProps) {
  const {locationProvider} = useServices();
  const {problem, dismissProblem} = useLocationFix();
  if (!problem) {
    return null;
  }

  return (
    <View
      role="alert"
      aria-live="polite"
      style={isFloating ? SHADOWS.floating : undefined}
      className={mergeClasses('rounded-control', className)}>
      <Notice
        tone="warning"
        icon={LocateOff}
        className="pb-1"
        {...PROBLEM_TEXTS[problem]}>
        <View className="flex-row flex-wrap gap-x-6">
          {(problem === 'denied' || problem === 'approximate') && (
            <Button
              variant="text"
              label="Open settings"
              onPress={() => void locationProvider.openSystemSettings()}
            />
          )}
          <Button variant="text" label="Dismiss" onPress={dismissProblem} />
        </View>
      </Notice>
    </View>
  );
}
