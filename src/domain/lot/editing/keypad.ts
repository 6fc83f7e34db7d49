import type {DmsText} from '@/domain/geodesy';

import type {Quadrant} from '../traverse';
import {
  type CourseEntry,
  type EntryField,
  type EntryMode,
  QUADRANT_LETTERS,
  hasDecimalDegrees,
  parseEntryBearing,
  setEntryBearing,
} from './courseEntry';

export type KeypadKey =
  | {kind: 'digit'; digit: string}
  | {kind: 'decimalPoint' | 'backspace' | 'previousField' | 'nextField'}
  | {kind: 'field'; field: EntryField}
  | {kind: 'quadrant'; quadrant: Quadrant}
  | {kind: 'angle'; angle: DmsText}
  | {kind: 'cardinal'; bearingDeg: number}
  | {kind: 'notation'; notation: EntryMode['notation']}
  | {kind: 'azimuthOrigin'; azimuthOrigin: EntryMode['azimuthOrigin']};

/** The text that each field accepts. A key that breaks the pattern is ignored. */
const FIELD_PATTERNS: Record<EntryField, RegExp> = {
  degrees: /^\d{1,3}(\.\d{0,6})?$/,
  minutes: /^\d{1,2}$/,
  seconds: /^\d{1,2}(\.\d{0,2})?$/,
  distance: /^\d{0,6}(\.\d{0,3})?$/,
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
  const isDeletion = entry[field].startsWith(text);
  return isDeletion || FIELD_PATTERNS[field].test(text)
    ? {...activateField(entry, field), [field]: text, isFieldPristine: false}
    : entry;
}

function getTypedText(entry: CourseEntry): string {
  return entry.isFieldPristine ? '' : entry[entry.activeField];
}

function typeDigit(entry: CourseEntry, digit: string): CourseEntry {
  const {activeField, mode} = entry;
  const text = getTypedText(entry) + digit;
  const digitCount =
    activeField === 'degrees' && mode.notation === 'azimuth' ? 3 : 2;
  const isFull =
    activeField !== 'distance' &&
    text.length === digitCount &&
    !text.includes('.');
  const next = setFieldText(
    activeField === 'minutes' && entry.isFieldPristine
      ? {...entry, hasUnseparatedMinutes: entry.hasAutoAdvanced}
      : entry,
    activeField,
    text,
  );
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
  if (hasAutoAdvanced && activeField === 'distance') {
    return /^\d\d$/.test(seconds)
      ? setFieldText(entry, 'seconds', `${seconds}.`)
      : setFieldText(entry, 'distance', '.');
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

/** A full field has already advanced. Advancing again would put the 10 of `75 → 10` in the seconds. */
function endField(entry: CourseEntry): CourseEntry {
  if (entry.hasAutoAdvanced) {
    return activateField(entry, entry.activeField);
  }
  return getTypedText(entry) ? advanceField(entry) : moveActiveField(entry, 1);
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
      return endField(entry);
    case 'field':
      return activateField(entry, key.field);
    case 'quadrant':
      return {
        ...(entry.degrees ? entry : activateField(entry, 'degrees')),
        ...QUADRANT_LETTERS[key.quadrant],
      };
    case 'angle':
      return activateField(
        {...entry, ...key.angle, hasUnseparatedMinutes: false},
        'distance',
      );
    case 'cardinal':
      return activateField(setEntryBearing(entry, key.bearingDeg), 'distance');
    case 'notation':
      return switchNotation(entry, key.notation);
    case 'azimuthOrigin':
      return {
        ...entry,
        mode: {...entry.mode, azimuthOrigin: key.azimuthOrigin},
      };
  }
}
