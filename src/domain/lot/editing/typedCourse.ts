// The whole text is read again after each character, because later characters
// decide what earlier ones mean: the 15 of `45 30 15` is a distance, and that
// of `45 30 15 120` is seconds.
import {type DmsText, normalizeSymbols, parseAngle} from '@/domain/geodesy';

import {QUADRANTS, parseBearing} from '../traverse';
import {
  type CourseEntry,
  createCourseEntry,
  setEntryBearing,
} from './courseEntry';
import {type KeypadKey, applyKey} from './keypad';

interface TypedCourse {
  /** The fields, as far as the text fills them. */
  entry: CourseEntry;
  /** Text for the user. Set when `entry` does not hold all that the text says. */
  error?: string;
}

const FORMAT_ERROR = 'Type a course like n 75 10 e 106.65';

const NORTH_SOUTH_LETTERS: Record<string, 'N' | 'S'> = {n: 'N', s: 'S'};

/** Captures a bearing, up to its last compass letter, and the distance. */
const LETTERED_COURSE =
  /^(due ?[a-z]+|[ns]\D*\d.*?(?<![a-z]{2})(?:east|west|[ew]))(?![a-z])\.?[,;: ]*(.*)$/;

/** `45 30`, with seconds only if a ″ or another number follows them. */
const SPACED_ANGLE = String.raw`\d+°? \d\d?'?(?: [\d.]+(?:"|(?=,? [\d.])))?`;
/** Captures an angle without compass letters, and the distance. */
const UNLETTERED_COURSE = new RegExp(
  String.raw`^(${SPACED_ANGLE}|\d[\d.°'":-]*),?(?: (\S+(?: [a-z.]+)?))?$`,
);

/** Text that the keypad's own keys can type. */
const KEYPAD_TEXT = /^\d*(?:\.\d{0,3})?$/;
const METRE_UNIT = /(?<=\d) ?m(?:et(?:er|re)s?)?[.;]*$/;

function setAngle(entry: CourseEntry, angle: DmsText): CourseEntry {
  return applyKey(entry, {kind: 'angle', angle});
}

/** Returns the numbers of `text` as they are written, valid or not. */
function splitAngle(text: string): DmsText {
  const [degrees = '', minutes = '', seconds = ''] =
    text.replace(/,(?=\d)/g, '.').match(/\d+(?:\.\d+)?/g) ?? [];
  return {degrees, minutes, seconds};
}

/** Empty `text` keeps the distance of `entry`. */
function setDistance(entry: CourseEntry, text: string): CourseEntry {
  return {
    ...entry,
    distance:
      text.replace(/^0+(?=\d)/, '').replace(/^\./, '0.') || entry.distance,
    activeField: 'distance',
    isFieldPristine: !text,
  };
}

function readLetteredCourse(base: CourseEntry, text: string): TypedCourse {
  const [, bearingText, distanceText = ''] = LETTERED_COURSE.exec(text) ?? [];
  const angle = splitAngle(bearingText ?? text);
  const partialEntry: CourseEntry = {
    ...createCourseEntry({...base.mode, notation: 'bearing'}),
    ...angle,
    northSouth: NORTH_SOUTH_LETTERS[text.charAt(0)] ?? '',
    distance: base.distance,
    activeField: angle.minutes ? 'minutes' : 'degrees',
    isFieldPristine: false,
  };
  if (!bearingText) {
    return {entry: partialEntry, error: FORMAT_ERROR};
  }
  const bearing = parseBearing(bearingText);
  if ('error' in bearing) {
    return {entry: setDistance(partialEntry, distanceText), ...bearing};
  }
  const entry = setEntryBearing(partialEntry, bearing.bearingDeg);
  // Decimal degrees stay as written, because `45.30` is ambiguous.
  return {
    entry: setDistance(
      /\.\d*[1-9]/.test(angle.degrees) ? setAngle(entry, angle) : entry,
      distanceText,
    ),
  };
}

function readUnletteredCourse(base: CourseEntry, text: string): TypedCourse {
  if (base.activeField === 'distance') {
    const precedingText = base.isFieldPristine ? '' : base.distance;
    return {entry: setDistance(base, precedingText + text)};
  }
  if (KEYPAD_TEXT.test(text)) {
    const keys = [...text].map((digit): KeypadKey =>
      digit === '.' ? {kind: 'decimalPoint'} : {kind: 'digit', digit},
    );
    return {entry: keys.reduce(applyKey, base)};
  }

  const [, angleText, distanceText = ''] = UNLETTERED_COURSE.exec(text) ?? [];
  if (!angleText || base.activeField !== 'degrees' || !base.isFieldPristine) {
    return {entry: base, error: FORMAT_ERROR};
  }
  const angle = splitAngle(angleText);
  const entry = setDistance(setAngle(base, angle), distanceText);
  const parsedAngle = parseAngle(angleText);
  return 'error' in parsedAngle ? {entry, ...parsedAngle} : {entry};
}

/** Reads `text`, typed on a hardware keyboard, over `base`. Parts that `text` omits stay as in `base`. */
export function readTypedCourse(base: CourseEntry, text: string): TypedCourse {
  const normalized = normalizeSymbols(text.replace(/\s/g, ' '))
    .toLowerCase()
    .replace(METRE_UNIT, '');
  const quadrant = QUADRANTS.find(letters =>
    normalized.startsWith(letters.toLowerCase()),
  );
  if (quadrant) {
    const keys: KeypadKey[] = [
      {kind: 'notation', notation: 'bearing'},
      {kind: 'quadrant', quadrant},
      {kind: 'field', field: 'degrees'},
    ];
    return readUnletteredCourse(
      keys.reduce(applyKey, base),
      normalized.slice(quadrant.length).trim(),
    );
  }
  return /^[nsd]/.test(normalized)
    ? readLetteredCourse(base, normalized)
    : readUnletteredCourse(base, normalized);
}
