import {normalizeSymbols} from '@/domain/geodesy';

import {CARDINAL_NAMES, parseBearing, parseDistance} from '../traverse';
import type {KeypadKey} from './keypad';

/** A lettered bearing, then a distance. A bare azimuth is excluded: its origin is the keypad's. */
const PASTED_COURSE = /^\s*([a-z].*[a-z])[.,;\s]+(\d[\d\s.,]*[a-z.]*)\s*$/i;
const MAX_PASTE_LENGTH = 100;

function parsePastedCourse(text: string): KeypadKey | null {
  const [, bearingText = '', distanceText = ''] =
    PASTED_COURSE.exec(text) ?? [];
  const bearing = parseBearing(bearingText);
  const distance = parseDistance(distanceText);
  return 'error' in bearing || 'error' in distance
    ? null
    : {kind: 'paste', course: {...bearing, ...distance}};
}

/** `precedingText` and `character` are upper case. */
function mapCharacter(
  character: string,
  precedingText: string,
): KeypadKey | null {
  const cardinalIndex = CARDINAL_NAMES.findIndex(name =>
    name.startsWith(character),
  );
  if (cardinalIndex >= 0 && precedingText.trimEnd().endsWith('DUE')) {
    return {kind: 'cardinal', bearingDeg: cardinalIndex * 90};
  }
  // Only the initial of a word counts, so the S of "East" and the stop of "deg." do nothing.
  const word = /[A-Z]*$/.exec(precedingText.slice(-2))?.[0] ?? '';
  switch (character) {
    case 'N':
    case 'S':
      return word ? null : {kind: 'northSouth', letter: character};
    case 'E':
    case 'W':
      return /^[NS]?$/.test(word)
        ? {kind: 'eastWest', letter: character}
        : null;
    case '.':
      return word ? null : {kind: 'decimalPoint'};
    default:
      return /\d/.test(character)
        ? {kind: 'digit', digit: character}
        : {kind: 'separator', character: normalizeSymbols(character) || ' '};
  }
}

/**
 * Converts a change in a text input to key presses. Text changes are the only
 * hardware key events that React Native reports on both Android and iOS.
 */
export function convertTextChangeToKeys(
  previousText: string,
  nextText: string,
): KeypadKey[] {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    previousText[prefixLength] === nextText[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const insertedText = nextText.slice(
    prefixLength,
    nextText.length - suffixLength,
  );
  if (insertedText.length > MAX_PASTE_LENGTH) {
    return [];
  }
  const pasteKey = parsePastedCourse(insertedText);
  if (pasteKey) {
    return [pasteKey];
  }
  const deletedCount = previousText.length - prefixLength - suffixLength;
  return [
    ...Array.from({length: deletedCount}, (): KeypadKey => ({
      kind: 'backspace',
    })),
    ...insertedText
      .split('')
      .flatMap(
        (character, index) =>
          mapCharacter(
            character.toUpperCase(),
            nextText.slice(0, prefixLength + index).toUpperCase(),
          ) ?? [],
      ),
  ];
}
