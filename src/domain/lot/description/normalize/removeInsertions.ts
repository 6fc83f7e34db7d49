import {type Replacement, applyReplacements} from './applyReplacements';

/** Captures what follows an insertion, which may have split a word or a number. */
const REST_OF_WORD = String.raw`(\S{0,24})`;

/** A law library hides its name after any full stop, in many spellings: `1awphil.net`, `1âwphi1`. */
const WATERMARK =
  /[1lLℒ(][^\s\d]?(?:[wш]|vv)[pρÞ]+h[iï!][l1৷(]?(?:\.[nñ][^\s\d]t\b)?/;

/** The padding goes after the rest of the word, so that its parts join. */
function createRemoval(insertion: RegExp, marker: string): Replacement {
  return [
    new RegExp(`(?:${insertion.source})${REST_OF_WORD}`, `g${insertion.flags}`),
    rest => rest,
    marker,
  ];
}

/** Matches a short line that starts with `opening` and states no measurement. */
function createPageLine(opening: RegExp, marker: string): Replacement {
  return [
    new RegExp(
      String.raw`\n[^\w\n]{0,9}(?:${opening.source})(?:(?!\d\.\d|lot|area|from|thence)[^\n;]){0,60}(?=\n)`,
      'gi',
    ),
    '\n',
    marker,
  ];
}

const INSERTIONS: readonly Replacement[] = [
  // Invisible characters, and the hyphen of a word that is broken over two lines.
  createRemoval(/\u00AD/, '\u00AD'),
  createRemoval(/\u200B/, '\u200B'),
  createRemoval(/(?<=\w)\uFEFF/, '\uFEFF'),
  createRemoval(
    /(?<=[a-z]{2})-\n ?(?=[a-z]{2})|(?<=[A-Z]{2})-\n ?(?=[A-Z]{2})/,
    '-\n',
  ),
  ...['wp', 'vvp', 'шp', 'wρ', 'wþ'].map(marker =>
    createRemoval(WATERMARK, marker),
  ),
  createRemoval(
    /chanrob[l1]es(?: ?virtua[l1])?(?: ?[l1]?aw ?[l1]ibrary)?/i,
    'chanrob',
  ),
  createRemoval(/cralaw(?:red|library)?/i, 'cralaw'),
  // A number in brackets where the minutes belong is a correction, so it stays.
  [/(?<=deg\. ?)\[(\d\d?)\](?=\W{0,3}[EW])/gi, minutes => minutes, '['],
  // A court's remarks and footnote numbers. A number in brackets before a unit is a correction instead.
  [/[[(]sic[\])]/gi, '', 'sic'],
  [
    /(?<=\D[.,;] ?|["'])\[\^?\d{1,3}\](?![.,]?\d| ?(?:[°'"]|deg|min|m\b))/gi,
    '',
    '[',
  ],
  // Page headers and footers.
  [/page (?:no\W{1,3})?\d{1,3}(?: of \d{1,3})?\b/gi, '', 'page'],
  [/\n ?- ?\d{1,3} ?-(?=\n)/g, '\n', '-\n'],
  createPageLine(
    /(?:[a-z]+ +\d{1,3} +)?(?:G\. ?R\.|[TO]CT|[HS]\.) No\b/,
    ' no',
  ),
  // The certification under each page of an electronic title ends with its fee.
  [
    /this is a certified true copy(?:(?!°|\bdeg|\d ?')[^;]){0,600}?amt\W{1,3}paid\W{0,9}[\d,.]{1,12}/gi,
    '',
    'amt',
  ],
  createPageLine(/continu(?:ed|ation)\b/, 'continu'),
];

/** Removes what printing and publishing insert into a description. Preserves offsets. */
export function removeInsertions(text: string): string {
  return applyReplacements(text, INSERTIONS);
}
