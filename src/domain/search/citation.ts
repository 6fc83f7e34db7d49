// A title cites a monument in more words than a table uses. These patterns
// match the tokens of `tokenizeText`, joined by spaces.

const MONUMENT_TYPE_ABBREVIATIONS: [pattern: RegExp, abbreviation: string][] = [
  [/\bbureau of lands? location monument\b/, 'bllm'],
  [/\bbureau of lands? (?:barrio|barangay) monument\b/, 'blbm'],
  [/\b(?:barrio|barangay) boundary monument\b/, 'bbm'],
  [/\bmunicipal boundary monument\b/, 'mbm'],
  [/\bprovincial boundary monument\b/, 'pbm'],
  [/\bcity boundary monument\b/, 'cbm'],
  [/\btriangulation(?: station)?\b/, 'tri'],
  [/\bmonument\b/, 'mon'],
];

const STOP_PHRASES = [
  'of|mp|mpal|brgy|barrio|district|mapping|survey',
  String.raw`(?:munic|provin|barang|cadas)\w*`,
  String.raw`island of \w+|public land subd\w*|case \d+`,
  // Quezon City is neither in Quezon nor one of the towns of that name.
  '(?<!quezon )city',
  // As the last word, these may start a name: Bocaue, Muntinlupa.
  '(?:the|bo|mun|prov|dist)(?= )',
  // `No.` or `City`, while it is being typed.
  '(?:no|cit?)$',
  // `Capas Cad.` names the town, whose record may have no survey number.
  String.raw`cad(?!(?: survey)? \d)`,
];
const STOP_PHRASE_PATTERN = new RegExp(
  String.raw`\b(?:${STOP_PHRASES.join('|')})\b`,
  'g',
);

/** `city boundary monument 43` becomes `cbm 43`. */
export function abbreviateMonumentType(tokens: readonly string[]): string[] {
  const text = MONUMENT_TYPE_ABBREVIATIONS.reduce(
    (result, [pattern, abbreviation]) => result.replace(pattern, abbreviation),
    tokens.join(' '),
  );
  return text.match(/\S+/g) ?? [];
}

/** Removes the words that tables omit, unless `tokens` has no others. */
export function removeStopWords(tokens: string[]): string[] {
  return (
    tokens.join(' ').replace(STOP_PHRASE_PATTERN, '').match(/\S+/g) ?? tokens
  );
}
