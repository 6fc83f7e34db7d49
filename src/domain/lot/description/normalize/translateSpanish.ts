import {type Replacement, applyReplacements} from './applyReplacements';

/** The set phrases of titles that were registered in Spanish. */
const TRANSLATIONS: readonly Replacement[] = [
  [/\bpartiendo de\b/gi, 'beginning at'],
  [/\bal\spunto\sde\spartid[ao]\b/gi, 'to a starting point'],
  [/\bal(?=\spunto)/gi, 'to'],
  [
    /\b(?:desde (?:este|dicho) punto(?: "?1\b"?)?|(?:des)?de a(?:qui|lli)\b)/gi,
    'thence',
  ],
  [/\bpunto\b/gi, 'point'],
  [/(?<=\d ?)(?:gds|grados)\b/gi, 'deg'],
  [/(?<=\d'? ?)(?:Oeste\b|O(?=\.))/g, 'W'],
  [/(?<=\d'? ?)Este\b/g, 'E'],
  [/\bNorte(?= \d)/g, 'N'],
  [/\bSur(?= \d)/g, 'S'],
  [/(?<=\d ?(?:m|mts?|metro))[.s] del\b/gi, ' from'],
  [/\bextension superfic{1,2}ial de\b/gi, 'an area of'],
  [/\bmetros cuadrados\b/gi, 'square meters'],
  [/\borientacion[a-z ]{0,20} verdadera\b/gi, 'bearings true'],
  [/\borientacion[a-z ]{0,20} magnetica\b/gi, 'bearings magnetic'],
  [/\bdeclinacion magnetica de\b/gi, 'declination'],
];

/** An area in words with its figure after the unit. Only the figure is read. */
const SPELLED_AREA =
  /(?<=an area of )[a-z\s]{1,200}square meters\s+\(([\d,.]{1,20})\)/gi;

/** Rewrites the keywords of a normalized Spanish description in English. Preserves offsets. */
export function translateSpanish(text: string): string {
  if (!text.toLowerCase().includes('al punto')) {
    return text;
  }
  return applyReplacements(text, TRANSLATIONS).replace(
    SPELLED_AREA,
    (match, figure: string) => `${figure} m2`.padStart(match.length),
  );
}
