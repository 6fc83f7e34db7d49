import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {memo, useState} from 'react';
import {View} from 'react-native';

import type {DmsText} from '@/domain/geodesy';
import {
  type EntryMode,
  type KeypadKey,
  formatAngleReading,
} from '@/domain/lot/editing';
import {CARDINAL_NAMES} from '@/domain/lot/traverse';

import {KeyButton} from './KeyButton';
import {KeyRow} from './KeyRow';

const QUADRANT_ROWS = [
  ['NW', 'NE'],
  ['SW', 'SE'],
] as const;
const CARDINAL_ROWS = [
  ['North', 'East'],
  ['West', 'South'],
] as const;
const AZIMUTH_ORIGINS = ['north', 'south'] as const;

interface DirectionKeysProps {
  mode: EntryMode;
  /** The entry's compass letters, such as `NE`. */
  letters: string;
  /** The meanings of an ambiguous angle, which replace the direction keys. */
  angleReadings: readonly DmsText[] | null;
  isCompact: boolean;
  onKey: (key: KeypadKey) => void;
}

export const DirectionKeys = memo(function DirectionKeys({
  mode,
  letters,
  angleReadings,
  isCompact,
  onKey,
}: DirectionKeysProps) {
  const [isChoosingCardinal, setIsChoosingCardinal] = useState(false);
  const defaultKeySet = angleReadings ? 'readings' : mode.notation;
  const keySet = isChoosingCardinal ? 'cardinal' : defaultKeySet;

  const chooseCardinal = (name: (typeof CARDINAL_NAMES)[number]) => {
    setIsChoosingCardinal(false);
    onKey({kind: 'cardinal', bearingDeg: CARDINAL_NAMES.indexOf(name) * 90});
  };

  return (
    <View className="flex-[2]">
      {keySet === 'bearing' &&
        QUADRANT_ROWS.map(quadrants => (
          <KeyRow key={quadrants[0]}>
            {quadrants.map(quadrant => (
              <KeyButton
                key={quadrant}
                label={quadrant}
                variant="tonal"
                isSelected={quadrant === letters}
                onPress={() => onKey({kind: 'quadrant', quadrant})}
              />
            ))}
          </KeyRow>
        ))}
      {keySet === 'cardinal' &&
        CARDINAL_ROWS.map(names => (
          <KeyRow key={names[0]}>
            {names.map(name => (
              <KeyButton
                key={name}
                label={`Due ${name}`}
                text={name.charAt(0)}
                variant="tonal"
                onPress={() => chooseCardinal(name)}
              />
            ))}
          </KeyRow>
        ))}
      {keySet === 'readings' &&
        angleReadings?.map(angle => (
          <KeyRow key={angle.degrees}>
            <KeyButton
              label={formatAngleReading(angle)}
              variant="tonal"
              textClassName={isCompact ? 'text-badge' : undefined}
              onPress={() => onKey({kind: 'angle', angle})}
            />
          </KeyRow>
        ))}
      {keySet === 'azimuth' &&
        AZIMUTH_ORIGINS.map(azimuthOrigin => (
          <KeyRow key={azimuthOrigin}>
            <KeyButton
              label={`From ${azimuthOrigin}`}
              variant="tonal"
              textClassName={isCompact ? 'text-badge' : undefined}
              isSelected={azimuthOrigin === mode.azimuthOrigin}
              onPress={() => onKey({kind: 'azimuthOrigin', azimuthOrigin})}
            />
          </KeyRow>
        ))}
      <KeyRow>
        <KeyButton
          label="Previous field"
          icon={ArrowLeft}
          onPress={() => onKey({kind: 'previousField'})}
        />
        <KeyButton
          label="Next field"
          icon={ArrowRight}
          onPress={() => onKey({kind: 'nextField'})}
        />
      </KeyRow>
      <KeyRow>
        <KeyButton
          label="Due N, E, S, W"
          text={isCompact ? 'Due…' : undefined}
          isSelected={isChoosingCardinal}
          onPress={() => setIsChoosingCardinal(!isChoosingCardinal)}
        />
      </KeyRow>
    </View>
  );
});
