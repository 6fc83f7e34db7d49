import {maskText} from './normalizeText';

// The ranges of the Philippines tell a latitude from a longitude without labels.
const LATITUDE_DEGREES = String.raw`(?:0?[4-9]|1\d|2[0-2])`;
const LONGITUDE_DEGREES = String.raw`1(?:1[6-9]|2[0-7])`;

const SECONDS = String.raw`\d\d?(?:"?\.\d{1,9})?(?!\d)`;
const MARKED_FRACTION = String.raw`(?: ?(?:°|o|deg\.?))?\s{0,3}\d\d? ?'(?:\s{0,3}${SECONDS})?`;
const UNMARKED_FRACTION = String.raw`[- ]\d\d?[- ]${SECONDS}`;
const DECIMAL_FRACTION = String.raw`\.\d{5,12}`;
const FRACTION = `(?:${MARKED_FRACTION}|${UNMARKED_FRACTION}|${DECIMAL_FRACTION})`;

/** A latitude followed by E or W and a plain number is a bearing with its distance. */
const NOT_A_COURSE = String.raw`(?!\W{0,4}[EW](?:ast|est)?\W{0,9}\d{3}[. ]\d)`;

/** Captures a latitude and the longitude that follows it. */
export const GEOGRAPHIC_PAIR = new RegExp(
  String.raw`\bN?(${LATITUDE_DEGREES}${FRACTION})(?!\d)${NOT_A_COURSE}\D{1,40}(${LONGITUDE_DEGREES}${FRACTION})`,
  'gi',
);

const GRID_VALUE = String.raw`\d(?:[\d,]{4,8}\.\d{1,9}|[\d,]{4,7}\d)`;
const GRID_PAIR = new RegExp(
  String.raw`\b(?:[NE]\W{0,4}${GRID_VALUE}(?: ?m)?\W{1,9}[NE]\W{0,4}${GRID_VALUE}|${GRID_VALUE}\s?N\W{1,4}(?:and\s)?${GRID_VALUE}\s?E\b)`,
  'gi',
);

/** A cadastral map sheet is named after its position in whole minutes: `CM 14-35 N 121-02 E`. */
const MAP_SHEET = new RegExp(
  String.raw`C\.? ?M\W{1,4}${LATITUDE_DEGREES}\D{1,7}\d\d\W{0,3}N\W{1,4}${LONGITUDE_DEGREES}[^\d.]\D{0,6}\d\d\W{0,3}E\b`,
  'g',
);

/** Masks positions, since `14°35' N 121°02' E` contains the form of a bearing. Preserves offsets. */
export function maskCoordinatePairs(text: string): string {
  return text
    .replace(GEOGRAPHIC_PAIR, maskText)
    .replace(GRID_PAIR, maskText)
    .replace(MAP_SHEET, maskText);
}
