export const UNIT_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
export const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety';
export const NUMBER_WORDS = `${UNIT_WORDS} ${TENS_WORDS} fourty ninty hundred hundreds thousand thousands million millions half tenth tenths hundredth hundredths thousandth thousandths`;

/** Spellings of each keyword, separated by spaces. */
const SPELLINGS = {
  north: 'n north',
  south: 's south',
  east: 'e east',
  west: 'w west',
  quadrant: 'ne se sw nw northeast southeast southwest northwest',
  due: 'due',
  azimuth: 'az azimuth azimuths',
  degrees: 'deg degs degree degrees dg dgs',
  minutes: 'min mins minute minutes',
  seconds: 'sec secs second seconds',
  distance: 'dist distance distances length',
  metres: 'm ms mt mts mtr mtrs meter meters metre metres metro metros',
  otherUnit:
    'cm cms mm km kms kilometer kilometers kilometres ft feet foot yards chains links varas brazas',
  thence: 'thence',
  to: 'to',
  from: 'from frm fr form fom fro trom frorn whence',
  of: 'of',
  article: 'the a an said',
  being: 'being',
  bears: 'bears',
  // OCR reads "rn" as "m".
  point: 'point points pt pts corner corners comer cor station sta',
  beginning: 'beginning beg begin commencing commencement starting origin',
  containing: 'containing contains comprising comprises',
  tie: 'tie tieline tiepoint tp',
  declination: 'declination decl variation var',
  area: 'area',
  square: 'square sq sqr',
  hectares: 'hectare hectares ha has',
  numberWord: NUMBER_WORDS,
} as const;

export type Keyword = keyof typeof SPELLINGS;

/** Words that are long and distinct enough to be recognised with one wrong letter. */
const TYPO_TOLERANT_WORDS =
  'thence point corner beginning containing meters degrees minutes square hectares declination tiepoint';
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 12;

/** Two words within one edit of each other share at least one of these variants. */
function listDeletionVariants(word: string): string[] {
  return [
    word,
    ...word
      .split('')
      .map((_, index) => word.slice(0, index) + word.slice(index + 1)),
  ];
}

export const KEYWORDS: ReadonlyMap<string, Keyword> = new Map(
  (Object.keys(SPELLINGS) as Keyword[]).flatMap(keyword =>
    SPELLINGS[keyword].split(' ').map(word => [word, keyword] as const),
  ),
);

const KEYWORDS_BY_VARIANT = new Map(
  TYPO_TOLERANT_WORDS.split(' ').flatMap(word =>
    listDeletionVariants(word).map(
      variant => [variant, KEYWORDS.get(word)] as const,
    ),
  ),
);

/** Matches a lower-case `word` with a missing, extra, wrong or transposed letter. */
export function findMisspeltKeyword(word: string): Keyword | undefined {
  if (word.length < MIN_TYPO_LENGTH || word.length > MAX_TYPO_LENGTH) {
    return undefined;
  }
  return listDeletionVariants(word)
    .map(variant => KEYWORDS_BY_VARIANT.get(variant))
    .find(Boolean);
}
