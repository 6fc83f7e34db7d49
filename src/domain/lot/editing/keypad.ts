import type {Quadrant} from '../traverse';
import type {Course} from '../types';
import {
  type CourseEntry,
  type EntryField,
  type EntryMode,
  QUADRANT_LETTERS,
  createCourseEntry,
  hasDecimalDegrees,
  parseEntryBearing,
  setEntryBearing,
} from './courseEntry';

export type KeypadKey =
  | {kind: 'digit'; digit: string}
  | {kind: 'decimalPoint' | 'backspace' | 'previousField' | 'nextField'}
  | {kind: 'field'; field: EntryField}
  | {kind: 'quadrant'; quadrant: Quadrant}
  | {kind: 'cardinal'; bearingDeg: number}
  | {kind: 'notation'; notation: EntryMode['notation']}
  | {kind: 'azimuthOrigin'; azimuthOrigin: EntryMode['azimuthOrigin']}
  // The remaining keys come only from a hardware keyboard.
  | {kind: 'northSouth'; letter: 'N' | 'S'}
  | {kind: 'eastWest'; letter: 'E' | 'W'}
  | {kind: 'separator'; character: string}
  | {kind: 'paste'; course: Course};

/** The text that each field accepts. A key that breaks the pattern is ignored. */
const FIELD_PATTERNS: Record<EntryField, RegExp> = {
  degrees: /^\d{1,3}(\.\d{0,6})?$/,
  minutes: /^\d{1,2}$/,
  seconds: /^\d{1,2}(\.\d{0,2})?$/,
  distance: /^[\d, -]{1,9}(\.\d{0,3})?$/,
};

/** Decimal degrees have no minutes or seconds. */
export function getEntryFields(entry: CourseEntry): EntryField[] {
  return hasDecimalDegrees(entry)
    ? ['degrees', 'distance']
    : ['degrees', 'minutes', 'seconds', 'distance'];
}

function activateField(
  entry: CourseEntry,
  activeField: EntryField,
): CourseEntry {
  return {...entry, activeField, isFieldPristine: true, hasAutoAdvanced: false};
}

function moveActiveField(entry: CourseEntry, step: 1 | -1): CourseEntry {
  const fields = getEntryFields(entry);
  return activateField(
    entry,
    fields[fields.indexOf(entry.activeField) + step] ?? entry.activeField,
  );
}

/** Skips the seconds, which few titles have. */
function advanceField(entry: CourseEntry): CourseEntry {
  return entry.activeField === 'degrees'
    ? moveActiveField(entry, 1)
    : activateField(entry, 'distance');
}

function setFieldText(
  entry: CourseEntry,
  field: EntryField,
  text: string,
): CourseEntry {
  return text === '' || FIELD_PATTERNS[field].test(text)
    ? {...activateField(entry, field), [field]: text, isFieldPristine: false}
    : entry;
}

function getTypedText(entry: CourseEntry): string {
  return entry.isFieldPristine ? '' : entry[entry.activeField];
}

function typeDigit(entry: CourseEntry, digit: string): CourseEntry {
  const {activeField, mode} = entry;
  const text = getTypedText(entry) + digit;
  // In the azimuth `135 30 15 120.50`, the 15 goes to the distance; the number after it identifies it as seconds.
  if (mode.notation === 'azimuth' && /^\d\d,? +\d$/.test(text)) {
    return {...entry, seconds: text.slice(0, 2), distance: digit};
  }
  const digitCount =
    activeField === 'degrees' && mode.notation === 'azimuth' ? 3 : 2;
  const isFull =
    activeField !== 'distance' &&
    text.length === digitCount &&
    !text.includes('.');
  const next = setFieldText(entry, activeField, text);
  return isFull ? {...advanceField(next), hasAutoAdvanced: true} : next;
}

function typeDecimalPoint(entry: CourseEntry): CourseEntry {
  const {activeField, hasAutoAdvanced, degrees, seconds} = entry;
  // A full field has already advanced, so a point straight after it continues that field.
  if (hasAutoAdvanced && activeField === 'minutes') {
    return setFieldText(
      {...entry, minutes: '', seconds: ''},
      'degrees',
      `${degrees}.`,
    );
  }
  if (hasAutoAdvanced && activeField === 'distance' && /^\d\d$/.test(seconds)) {
    return setFieldText(entry, 'seconds', `${seconds}.`);
  }
  return setFieldText(entry, activeField, `${getTypedText(entry) || 0}.`);
}

function deleteCharacter(entry: CourseEntry): CourseEntry {
  const fields = getEntryFields(entry);
  const field = fields
    .slice(0, fields.indexOf(entry.activeField) + 1)
    .reverse()
    .find(candidate => entry[candidate]);
  return field
    ? setFieldText(entry, field, entry[field].slice(0, -1))
    : activateField({...entry, northSouth: '', eastWest: ''}, 'degrees');
}

/** In `N 45 30 15 E`, the 15 goes to the distance; the E or ″ after it identifies it as seconds. */
function endAngle(entry: CourseEntry): CourseEntry {
  const typedText = getTypedText(entry).trim();
  if (entry.activeField === 'degrees' && !typedText) {
    return entry;
  }
  const hasSecondsInDistance = entry.activeField === 'distance' && typedText;
  return activateField(
    hasSecondsInDistance ? {...entry, seconds: typedText, distance: ''} : entry,
    'distance',
  );
}

/** Clears the angle, so that `N 4 E` typed over a course keeps none of its minutes or seconds. */
function startBearing(
  {mode, distance}: CourseEntry,
  northSouth: 'N' | 'S',
): CourseEntry {
  return {
    ...createCourseEntry({...mode, notation: 'bearing'}),
    northSouth,
    distance,
  };
}

function typeEastWest(entry: CourseEntry, eastWest: 'E' | 'W'): CourseEntry {
  return {...(entry.eastWest ? entry : endAngle(entry)), eastWest};
}

function typeSeparator(entry: CourseEntry, character: string): CourseEntry {
  if (character === '"') {
    return endAngle(entry);
  }
  const typedText = getTypedText(entry);
  if (!typedText) {
    return activateField(entry, entry.activeField);
  }
  // The distance keeps its separators, so `25,50` is read, and `25-50` refused, as in any field.
  return entry.activeField === 'distance'
    ? setFieldText(entry, 'distance', typedText + character)
    : advanceField(entry);
}

/** Converts a complete bearing; an incomplete one keeps its digits. */
function switchNotation(
  entry: CourseEntry,
  notation: EntryMode['notation'],
): CourseEntry {
  if (notation === entry.mode.notation) {
    return entry;
  }
  const bearing = parseEntryBearing(entry);
  const next = {
    ...entry,
    mode: {...entry.mode, notation},
    isFieldPristine: true,
  };
  return 'error' in bearing ? next : setEntryBearing(next, bearing.bearingDeg);
}

/** The keypad's transition function. */
export function applyKey(entry: CourseEntry, key: KeypadKey): CourseEntry {
  switch (key.kind) {
    case 'digit':
      return typeDigit(entry, key.digit);
    case 'decimalPoint':
      return typeDecimalPoint(entry);
    case 'backspace':
      return deleteCharacter(entry);
    case 'previousField':
      return moveActiveField(entry, -1);
    case 'nextField':
      return getTypedText(entry)
        ? advanceField(entry)
        : moveActiveField(entry, 1);
    case 'field':
      return activateField(entry, key.field);
    case 'quadrant':
      return {
        ...(entry.degrees ? entry : activateField(entry, 'degrees')),
        ...QUADRANT_LETTERS[key.quadrant],
      };
    case 'cardinal':
      return activateField(setEntryBearing(entry, key.bearingDeg), 'distance');
    case 'notation':
      return switchNotation(entry, key.notation);
    case 'azimuthOrigin':
      return {
        ...entry,
        mode: {...entry.mode, azimuthOrigin: key.azimuthOrigin},
      };
    case 'northSouth':
      return startBearing(entry, key.letter);
    case 'eastWest':
      return typeEastWest(switchNotation(entry, 'bearing'), key.letter);
    case 'separator':
      return typeSeparator(entry, key.character);
    case 'paste':
      return activateField(
        createCourseEntry(entry.mode, key.course),
        'distance',
      );
  }
}
