import {normalizeSymbols} from '@/domain/geodesy';

import {type Replacement, applyReplacements} from './applyReplacements';

/** Substitutes that scans and wrong encodings produce, beyond those of `normalizeSymbols`. */
const SYMBOL_REPLACEMENTS: readonly [RegExp, string][] = [
  [/[ᵒ◦∘øØ]/, '°'],
  // U+0091 to U+0097 are Windows-1252 punctuation decoded as Latin-1.
  [/[\u0091\u0092‛‵ʻ¹²]/, "'"],
  [/[\u0093\u0094„‟˝³]/, '"'],
  [/[\u0096\u0097]/, '-'],
  [/[\u0085\u2028\u2029]/, '\n'],
  [/[│¦]/, '\t'],
  [/·/, '.'],
  [/⁄/, '/'],
  // Greek and Cyrillic letters with the shape of a compass letter.
  [/\u039D/, 'N'],
  [/\u0405/, 'S'],
  [/[\u0395\u0415]/, 'E'],
  // What a wrong encoding or a symbol font leaves of a mark. Spanish letters are real text.
  [/(?![ñáéíóú])[\u0080-\u009F¡¢¬¸À-ž€™˜‚\uE000-\uF8FF]/i, ' '],
];

const LAYOUT_REPLACEMENTS: readonly Replacement[] = [
  [/\r\n?|[\f\v]/g, '\n'],
  [/m²/gi, 'm2'],
  [/\*\*|\\|[[(]sic[\])]|page \d{1,3}(?: of \d{1,3})?\b/gi, ' '],
];

/** HTML, and UTF-8 that was decoded as Windows-1252. Most texts have neither and skip these passes. */
const ENCODING_MARKER = /[<&Ââï]/;
const ENCODING_REPLACEMENTS: readonly Replacement[] = [
  [/<(?:br ?\/?|\/tr|\/p)>/gi, '\n'],
  [/<\/t[dh]>/gi, '\t'],
  [/Â[°º]|&(?:deg|ordm|#176|#186);|<sup>[o0]<\/sup>/gi, '°'],
  [/â€[™˜²]|&(?:apos|[lr]squo|prime|#0?39|#821[67]|#8242);/g, "'"],
  [/â€[œ\u009D³]|&(?:quot|[lr]dquo|Prime|#34|#822[01]|#8243);/g, '"'],
  [/ï¿½/g, '\uFFFD'],
  [/&nbsp;|<\/?[a-z]{1,6}(?: [^<>]{0,200})?>/gi, ' '],
];

function normalizeCharacter(character: string): string {
  const replacement =
    SYMBOL_REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ??
    normalizeSymbols(character);
  // Accented letters and full-width forms decompose to ASCII.
  return /[\p{L}\uFF01-\uFF5E]/u.test(replacement)
    ? replacement.normalize('NFKD').charAt(0)
    : replacement || ' ';
}

/**
 * Reduces symbols to `°`, `'`, `"` and `-`, removes accents and markup, and
 * turns table borders into tabs. The result has the length of `source`, so an
 * offset into one is valid in the other.
 */
export function normalizeText(source: string): string {
  const cache: Record<string, string> = {};
  const replacements = ENCODING_MARKER.test(source)
    ? [...ENCODING_REPLACEMENTS, ...LAYOUT_REPLACEMENTS]
    : LAYOUT_REPLACEMENTS;
  return applyReplacements(source.replaceAll('|', '\t'), replacements).replace(
    /[^\t\n -_a-~°]/g,
    character => (cache[character] ??= normalizeCharacter(character)),
  );
}

/** Replaces everything but tabs and line breaks with spaces. */
export function maskText(text: string): string {
  return text.replace(/[^\t\n]/g, ' ');
}
