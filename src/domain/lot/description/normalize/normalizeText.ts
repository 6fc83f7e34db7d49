import {normalizeSymbols} from '@/domain/geodesy';

import {decodeMarkup} from './decodeMarkup';
import {removeInsertions} from './removeInsertions';

/** Substitutes that scans and wrong encodings produce, beyond those of `normalizeSymbols`. */
const SYMBOL_REPLACEMENTS: readonly [RegExp, string][] = [
  // Small rings, and the combining rings of Latin, Hebrew, Arabic, Thai and Japanese.
  [/[ᵒₒ◦∘○øØ]|\u030A|\u0366|\u05AF|\u0652|\u06DF|\u0E4D|\u309C/, '°'],
  // U+0091 to U+0097 are Windows-1252 punctuation decoded as Latin-1.
  [/[\u0091\u0092‛‵ʻ¹²]/, "'"],
  [/[\u0093\u0094„‟˝³]/, '"'],
  [/[\u0096\u0097]/, '-'],
  [/[\r\f\v\u0085\u2028\u2029]/, '\n'],
  [/[│¦]/, '\t'],
  [/·/, '.'],
  [/⁄/, '/'],
  // Markdown escapes and footnote numbers.
  [/[\\⁴-⁹]/, ' '],
  // OCR reads E as £. F is its other misreading, which is flagged where it ends a bearing.
  [/£/, 'F'],
  // Greek and Cyrillic letters with the shape of a compass letter.
  [/\u039D/, 'N'],
  [/\u0405/, 'S'],
  [/[\u0395\u0415]/, 'E'],
  // What a wrong encoding or a symbol font leaves of a mark. Spanish letters are real text.
  [/(?![ñáéíóú])[\u0080-\u009F¡¢¬¸À-ž€™˜‚\uE000-\uF8FF]/i, ' '],
];

const FLATTENED_RULE = '--- | |';

function normalizeCharacter(character: string): string {
  const replacement =
    SYMBOL_REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ??
    normalizeSymbols(character);
  // Accented letters and full-width forms decompose to ASCII.
  return /[\p{L}\uFF01-\uFF5E]/u.test(replacement)
    ? replacement.normalize('NFKD').charAt(0)
    : replacement || ' ';
}

/** A text with one or two bars has no table: beside a digit, a bar is a misread 1. */
function normalizeBars(text: string): string {
  const parts = text.split('|');
  return parts.length === 2 || parts.length === 3
    ? text.replace(/\|(?=\d)|(?<=\d)\|/g, 'l').replaceAll('|', '\t')
    : parts.join('\t');
}

/** In a Markdown table that has lost its line breaks, each row starts at the border that follows the last row's. */
function restoreTableRows(text: string): string {
  return text.includes(FLATTENED_RULE)
    ? text
        .split('\n')
        .map(line =>
          line.includes(FLATTENED_RULE)
            ? line.replace(/\| \|(?! \|)/g, '|\n|')
            : line,
        )
        .join('\n')
    : text;
}

/**
 * Reduces symbols to `°`, `'`, `"` and `-`, removes accents, markup and
 * insertions, and turns table borders into tabs. The result has the length of
 * `source`, so an offset into one is valid in the other.
 */
export function normalizeText(source: string): string {
  const cache: Record<string, string> = {};
  const text = decodeMarkup(source)
    .replaceAll('\r\n', '\n ')
    .replaceAll('m²', 'm2')
    .replaceAll('M²', 'm2');
  return normalizeBars(restoreTableRows(removeInsertions(text))).replace(
    /[^\t\n -[\]-_a-~°]/g,
    character => (cache[character] ??= normalizeCharacter(character)),
  );
}

/** Replaces everything but tabs and line breaks with spaces. */
export function maskText(text: string): string {
  return text.replace(/[^\t\n]/g, ' ');
}
