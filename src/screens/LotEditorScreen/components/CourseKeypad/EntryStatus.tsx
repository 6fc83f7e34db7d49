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
  formatCourse,
  formatMisclosure,
} from '@/domain/lot/traverse';
import type {Lot} from '@/domain/lot/types';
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
  if (entry.typing?.error) {
    return `Typed: ${entry.typing.text}`;
  }
  const isTypingAngle =
    !entry.typing &&
    !entry.distance &&
    entry.minutes.length < 2 &&
    entry.activeField !== 'distance';
  if (isTypingAngle && entry.mode.notation === 'azimuth') {
    return 'For 4°, tap 004, or 4 and the arrow';
  }
  if (isTypingAngle && entry.eastWest) {
    return 'For 4°, tap 04, or 4 and the arrow';
  }
  return target.kind === 'tieLine' ? 'From the tie point to corner 1' : null;
}

/** Repeats the course before a blank one, because the keypad covers the list on a phone. */
function describePreviousCourse(
  {tieLine, courses}: Lot,
  {entry, target}: PendingCourse,
): string | null {
  if (target.kind !== 'new' || entry.degrees || entry.distance) {
    return null;
  }
  const course = courses[target.index - 1] ?? tieLine;
  return course && `Previous: ${formatCourse(course)}`;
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
    return (
      <Text variant="caption">
        {entryText ??
          describePreviousCourse(openLot.lot, pendingCourse) ??
          closureText}
      </Text>
    );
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
