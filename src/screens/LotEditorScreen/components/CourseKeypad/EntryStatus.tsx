import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TONE_STYLES} from '@/components/tones';
import {VERDICT_STYLES} from '@/components/verdictStyles';
import {
  type PendingCourse,
  hasDecimalDegrees,
  parseEntryBearing,
} from '@/domain/lot/editing';
import {
  describeVerdict,
  formatBearing,
  formatMisclosure,
} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';

import {previewLotAtom} from '../../atoms';

/** Echoes a direction that the fields do not spell out, or says how to type the next part. */
function describeEntry({entry, target}: PendingCourse): string | null {
  const bearing = parseEntryBearing(entry);
  const bearingText =
    'error' in bearing ? null : formatBearing(bearing.bearingDeg);
  if (bearingText && entry.mode.notation === 'azimuth') {
    return `From ${entry.mode.azimuthOrigin} = ${bearingText}`;
  }
  if (bearingText && !entry.degrees) {
    return bearingText;
  }
  if (bearingText && hasDecimalDegrees(entry)) {
    return `Decimal degrees = ${bearingText}`;
  }
  if (!entry.degrees && entry.mode.notation === 'azimuth') {
    return 'Type 4°05′ as 004 05';
  }
  if (!entry.degrees && entry.eastWest) {
    return 'Type 4°05′ as 04 05';
  }
  return target.kind === 'tieLine' ? 'From the tie point to corner 1' : null;
}

/** One line under the fields: what was understood, or else the live closure. */
export function EntryStatus({pendingCourse}: {pendingCourse: PendingCourse}) {
  const openLot = useOpenLot();
  const {computation} = useAtomValue(previewLotAtom) ?? openLot;
  const {verdict, misclosure, courses} = computation;
  const entryText = describeEntry(pendingCourse);

  if (entryText || verdict === null || verdict === 'doesNotClose') {
    const closureText =
      courses.length > 0
        ? `${formatMisclosure(misclosure)} from corner 1`
        : 'Starts at corner 1';
    return <Text variant="caption">{entryText ?? closureText}</Text>;
  }

  const {tone, icon} = VERDICT_STYLES[verdict];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color={TONE_STYLES[tone].color} size={14} />
      <Text variant="caption" className={TONE_STYLES[tone].textClass}>
        {describeVerdict(computation)}
      </Text>
    </View>
  );
}
