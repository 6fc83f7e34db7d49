import {assembleLots} from './assemble/assembleLots';
import {groupClauses} from './assemble/groupClauses';
import {splitSideBySide} from './assemble/splitSideBySide';
import type {DescriptionText} from './details/excerpts';
import {maskCoordinatePairs} from './normalize/coordinatePairs';
import {normalizeTables} from './normalize/normalizeTables';
import {normalizeText} from './normalize/normalizeText';
import {translateSpanish} from './normalize/translateSpanish';
import {readAzimuth} from './phrases/readAzimuth';
import {readBearing} from './phrases/readBearing';
import {readPhrases} from './phrases/readPhrases';
import {type Token, isDirection} from './tokenize/token';
import {tokenizeText} from './tokenize/tokenizeText';
import type {DescriptionWarning, ParsedDescription, ParsedLot} from './types';

/** UTF-16 code units. */
export const MAX_DESCRIPTION_LENGTH = 500_000;

export const DESCRIPTION_LIMIT_MESSAGE =
  'The text is longer than 500,000 characters. Paste only the technical description';

const AZIMUTH_ORIGIN =
  /\baz(?:imuths?)?\b[^\n\d]{0,30}?\b(north|south)\b|\b(north|south) azimuth/i;

function createEmptyDescription(
  warning: DescriptionWarning,
): ParsedDescription {
  return {
    name: null,
    locationText: null,
    ties: [],
    tieLine: null,
    tiePointText: null,
    courses: [],
    isLastCourseComputed: false,
    declaredArea: null,
    bearingBasis: null,
    warnings: [warning],
    lots: [],
  };
}

/** Reads a text without quadrant bearings as azimuths, from north unless it says south. */
function readAzimuthLots(
  firstToken: Token,
  text: DescriptionText,
): ParsedLot[] {
  const origin = AZIMUTH_ORIGIN.exec(text.normalized)?.[0];
  const originDeg = origin && /south/i.test(origin) ? 180 : 0;
  const phrases = readPhrases(firstToken, token =>
    readAzimuth(token, originDeg),
  );
  const lots = assembleLots(groupClauses(phrases, text.normalized), text);
  for (const {courses, warnings} of lots) {
    const course = courses.find(({bearingDeg}) => bearingDeg !== null);
    if (course && !origin) {
      warnings.push({
        kind: 'azimuthOrigin',
        message:
          'The angles were read as azimuths from north. If they are from south, add the line “Azimuths from south” to the text',
        span: course.span,
      });
    }
  }
  return lots;
}

function tokenizeDescription({normalized}: DescriptionText): Token {
  return tokenizeText(maskCoordinatePairs(normalizeTables(normalized)));
}

function readLots(source: string): ParsedLot[] {
  const text = {source, normalized: translateSpanish(normalizeText(source))};
  const firstToken = tokenizeDescription(text);
  const clauses = groupClauses(
    readPhrases(firstToken, readBearing),
    text.normalized,
  );
  const hasCompassLetters = clauses.some(
    ({bearing}) =>
      bearing && (bearing.value !== null || isDirection(bearing.first)),
  );
  if (!hasCompassLetters) {
    return readAzimuthLots(firstToken, text);
  }
  const lots = assembleLots(clauses, text);
  // Descriptions that stand side by side repeat each corner number.
  const columns = lots.some(({warnings}) =>
    warnings.some(({kind}) => kind === 'cornerSequence'),
  )
    ? splitSideBySide(clauses, text.normalized)
    : [];
  return columns.length === 0
    ? lots
    : columns.flatMap(normalized => {
        const column = {source, normalized};
        const phrases = readPhrases(tokenizeDescription(column), readBearing);
        return assembleLots(groupClauses(phrases, normalized), column);
      });
}

/**
 * Reads a technical description in prose, as a table or as spreadsheet rows.
 * Never throws, and takes time linear in the length of `text`.
 *
 * Each stage has a directory:
 * 1. `normalize` unifies symbols, language and table layouts without changing offsets.
 * 2. `tokenize` splits the text into numbers and classified words.
 * 3. `phrases` reads bearings, distances and corner numbers from the tokens.
 * 4. `assemble` groups phrases into courses and courses into lots.
 * 5. `checks` flags what only the other courses of a lot show to be wrong.
 * 6. `details` reads each lot's name, tie point, area and bearing basis.
 */
export function parseTechnicalDescription(text: string): ParsedDescription {
  if (text.length > MAX_DESCRIPTION_LENGTH) {
    return createEmptyDescription({
      kind: 'textTooLong',
      message: DESCRIPTION_LIMIT_MESSAGE,
      span: {start: MAX_DESCRIPTION_LENGTH, end: text.length},
    });
  }
  const lots = readLots(text);
  const [firstLot, secondLot] = lots;
  if (!firstLot) {
    return createEmptyDescription({
      kind: 'noCourses',
      message:
        'No courses were found. Each needs a bearing and a distance, like N 45°30′ E, 25.00 m',
      span: {start: 0, end: text.length},
    });
  }
  const warnings = [...firstLot.warnings];
  if (secondLot?.courses[0]) {
    warnings.push({
      kind: 'multipleLots',
      message: `The text describes ${lots.length} lots. Choose one`,
      span: secondLot.courses[0].span,
    });
  }
  return {...firstLot, warnings, lots};
}
