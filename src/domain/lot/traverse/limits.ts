import {parseLength, parseNumber} from '@/domain/geodesy';

/** Boundary courses per lot. */
export const MAX_COURSE_COUNT = 5000;
export const COURSE_LIMIT_MESSAGE = 'A lot can have at most 5,000 courses';

/** Metres. */
const MAX_DISTANCE = 100_000;

export const MAX_LOT_NAME_LENGTH = 120;

/** Returns the message for the user, or null when `distance` is in (0, 100 000] metres. */
export function validateDistance(distance: number): string | null {
  if (!(distance > 0)) {
    return 'Distance must be above 0';
  }
  return distance > MAX_DISTANCE ? 'Distance must be at most 100,000 m' : null;
}

/** Reads metres, with or without the unit. `error` is text for the user. */
export function parseDistance(
  text: string,
): {distance: number} | {error: string} {
  const result = parseLength(text);
  if ('error' in result) {
    return result;
  }
  const error = validateDistance(result.value);
  return error ? {error} : {distance: result.value};
}

/** Reads square metres, with or without the unit. Blank text is no declared area. */
export function parseDeclaredArea(
  text: string,
): {declaredArea: number | null} | {error: string} {
  if (!text.trim()) {
    return {declaredArea: null};
  }
  // Titles state areas to two decimals, so the comma in `3,000` groups thousands.
  const result = parseNumber(
    text.trim().replace(/(?:m[²2]|sq\.? ?m\.?)$/i, ''),
    {min: 1000, max: Infinity},
  );
  if ('error' in result) {
    return result;
  }
  return result.value > 0
    ? {declaredArea: result.value}
    : {error: 'Area must be above 0'};
}
