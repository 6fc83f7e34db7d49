import type {DmsText} from '@/domain/geodesy';

/** Degrees that a calculator reads as D.MMSS, such as `45.30` or `45.3015`. Captures the three parts. */
const PACKED_DMS = /^(\d+)\.(?=0*[1-9])([0-5]\d)([0-5]\d)?$/;

/** Digits whose last two are valid minutes, such as `430`. Captures the degrees and minutes. */
const PACKED_MINUTES = /^(\d+)([0-5]\d)$/;

export interface AngleEntry extends DmsText {
  /** True when the first digit of `minutes` came straight after the last of `degrees`. */
  hasUnseparatedMinutes?: boolean;
}

/** Returns the two angles that ambiguous keys can mean; empty when they have one meaning. */
export function listAngleReadings({
  degrees,
  minutes,
  seconds,
  hasUnseparatedMinutes,
}: AngleEntry): DmsText[] {
  const packedDms = PACKED_DMS.exec(degrees);
  if (packedDms) {
    const [, wholeDegrees = '', packedMinutes = '', packedSeconds = ''] =
      packedDms;
    return [
      {degrees: wholeDegrees, minutes: packedMinutes, seconds: packedSeconds},
      {degrees: `${degrees}0`, minutes: '', seconds: ''},
    ];
  }

  const [, shortDegrees, fullMinutes] =
    PACKED_MINUTES.exec(degrees + minutes) ?? [];
  return hasUnseparatedMinutes &&
    minutes.length === 1 &&
    shortDegrees &&
    fullMinutes
    ? [
        {degrees: shortDegrees, minutes: fullMinutes, seconds},
        {degrees, minutes: `0${minutes}`, seconds},
      ]
    : [];
}

/** `4°30′`, `45°30′15″` or `45.300°`. */
export function formatAngleReading({
  degrees,
  minutes,
  seconds,
}: DmsText): string {
  return `${degrees}°${minutes && `${minutes}′`}${seconds && `${seconds}″`}`;
}
