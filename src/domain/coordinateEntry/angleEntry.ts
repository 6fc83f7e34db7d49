import {
  type AngleFormat,
  DEGREE_DECIMALS,
  type DmsErrors,
  type DmsText,
  SECOND_DECIMALS,
  formatDmsParts,
  formatNumber,
  parseCoordinate,
  parseDms,
} from '@/domain/geodesy';

export type AngleAxis = 'latitude' | 'longitude';

export const EMPTY_ANGLE_ENTRY: DmsText = {
  degrees: '',
  minutes: '',
  seconds: '',
};

const JOINED_PARTS = /^(.*)°(.*)′(.*)″$/;

export function trimTrailingZeros(decimalText: string): string {
  return decimalText.replace(/\.?0+$/, '');
}

function hasOnlyDegrees({minutes, seconds}: DmsText): boolean {
  return `${minutes}${seconds}`.trim() === '';
}

/** Whether `text` is more than one number, as `14 35 00` and `14.5° N` are. */
export function isCompoundAngle(text: string): boolean {
  return !/^\s*[+-]?[\d.,]*\s*$/.test(text);
}

/** In the decimal format only `entry.degrees` is used. It also takes a whole DMS angle. */
export function parseAngleEntry(
  axis: AngleAxis,
  entry: DmsText,
  format: AngleFormat,
): {value: number} | {errors: DmsErrors} {
  if (
    format === 'dms' &&
    !(hasOnlyDegrees(entry) && isCompoundAngle(entry.degrees))
  ) {
    return parseDms(entry);
  }
  const angle = parseCoordinate(axis, entry.degrees);
  return 'error' in angle ? {errors: {degrees: angle.error}} : angle;
}

/** Uses enough digits that switching the format back and forth changes none. */
export function formatAngleEntry(
  angleDeg: number,
  format: AngleFormat,
): DmsText {
  const decimalText = formatNumber(angleDeg, DEGREE_DECIMALS);
  if (format === 'decimal') {
    return {...EMPTY_ANGLE_ENTRY, degrees: trimTrailingZeros(decimalText)};
  }
  const rounded = parseDms(formatDmsParts(angleDeg, SECOND_DECIMALS));
  const isLossless =
    'value' in rounded &&
    formatNumber(rounded.value, DEGREE_DECIMALS) === decimalText;
  const parts = formatDmsParts(
    angleDeg,
    SECOND_DECIMALS + (isLossless ? 0 : 1),
  );
  return {...parts, seconds: trimTrailingZeros(parts.seconds)};
}

/** Rewrites `entry` from the other format in `format`. Invalid text is kept, for the user to correct. */
export function convertAngleEntry(
  axis: AngleAxis,
  entry: DmsText,
  format: AngleFormat,
): DmsText {
  const angle = parseAngleEntry(
    axis,
    entry,
    hasOnlyDegrees(entry) ? 'decimal' : 'dms',
  );
  if ('value' in angle) {
    return formatAngleEntry(angle.value, format);
  }
  if (format === 'dms') {
    const [, degrees = entry.degrees, minutes = '', seconds = ''] =
      JOINED_PARTS.exec(entry.degrees) ?? [];
    return {degrees, minutes, seconds};
  }
  return hasOnlyDegrees(entry)
    ? entry
    : {
        ...EMPTY_ANGLE_ENTRY,
        degrees: `${entry.degrees}°${entry.minutes}′${entry.seconds}″`,
      };
}
