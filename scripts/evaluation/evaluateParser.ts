import {
  type Course,
  type DescriptionWarning,
  type ParsedCourse,
  type ParsedDescription,
  isReadableCourse,
  parseTechnicalDescription,
} from '@/domain/lot';

import type {CorpusEntry} from './readCorpus';
import {type Score, computeScore} from './score';

type ParserCase = CorpusEntry & {actual: ParsedDescription};
type CourseValues = Pick<ParsedCourse, 'bearingDeg' | 'distance'>;

const MINIMUM_READ_RATIO = 0.95;
const TOLERANCE = 1e-6;
/** A warning is legitimate in a text that has one of these tags. */
const DAMAGE_TAGS = [
  'angle-out-of-range',
  'blunder',
  'ocr-error',
  'unreadable-course',
  'unreadable-tie-line',
];

function matchesCourse(
  actual: CourseValues | null | undefined,
  expected: Course | null | undefined,
): boolean {
  if (!actual || !expected) {
    return !actual && !expected;
  }
  return (
    Math.abs((actual.bearingDeg ?? NaN) - (expected.bearingDeg % 360)) <
      TOLERANCE &&
    Math.abs((actual.distance ?? NaN) - expected.distance) < TOLERANCE
  );
}

function describeMismatch(actual: unknown, expected: unknown): string {
  const format = (value: unknown) =>
    JSON.stringify(value, ['bearingDeg', 'distance']);
  return `read ${format(actual)}, expected ${format(expected)}`;
}

/** Finds the first course that differs from its label. Labels omit the unreadable courses. */
function findMisreadCourse({actual, expected, tags}: ParserCase) {
  const courses = tags.includes('unreadable-course')
    ? actual.courses.filter(isReadableCourse)
    : actual.courses;
  const length = Math.max(courses.length, expected.courses.length);
  return Array.from({length}, (_, index) => ({
    index,
    course: courses[index],
    label: expected.courses[index],
  })).find(({course, label}) => !matchesCourse(course, label));
}

function findBoundaryFailure(testCase: ParserCase): string | null {
  const misread = findMisreadCourse(testCase);
  return misread
    ? `course ${misread.index}: ${describeMismatch(misread.course, misread.label)}`
    : null;
}

function findUnreadableRowFailure(testCase: ParserCase): string | null {
  return testCase.actual.courses.every(isReadableCourse)
    ? 'no course is reported as unreadable'
    : findBoundaryFailure(testCase);
}

function findTieLineFailure({actual, expected}: ParserCase): string | null {
  return matchesCourse(actual.tieLine, expected.tieLine)
    ? null
    : `tie line "${actual.tieLine?.bearingText ?? ''}": ${describeMismatch(actual.tieLine, expected.tieLine)}`;
}

function findTiePointFailure({actual, expected}: ParserCase): string | null {
  const createKey = (text: string | null) =>
    text?.toLowerCase().replace(/\W/g, '');
  return createKey(actual.tiePointText) === createKey(expected.tiePointText)
    ? null
    : describeMismatch(actual.tiePointText, expected.tiePointText);
}

function findAreaFailure({actual, expected}: ParserCase): string | null {
  return Math.abs((actual.declaredArea ?? 0) - (expected.declaredArea ?? 0)) <
    TOLERANCE
    ? null
    : `area: ${describeMismatch(actual.declaredArea, expected.declaredArea)}`;
}

/** Finds a wrong value that no warning points to. */
function findSilentMisread(testCase: ParserCase): string | null {
  const {ties, warnings} = testCase.actual;
  const hasWarning = (pattern: RegExp) =>
    warnings.some(({kind}) => pattern.test(kind));
  const isBoundaryFlagged =
    findMisreadCourse(testCase)?.course?.warnings.length;
  const isTieLineFlagged =
    ties[0]?.line?.warnings.length || hasWarning(/TieLine/);
  return (
    (isBoundaryFlagged ? null : findBoundaryFailure(testCase)) ??
    (isTieLineFlagged ? null : findTieLineFailure(testCase)) ??
    (hasWarning(/Area/) ? null : findAreaFailure(testCase))
  );
}

function listWarnings({actual, text}: ParserCase): string | null {
  const describeWarning = ({kind, span}: DescriptionWarning) =>
    `${kind} at ${JSON.stringify(text.slice(span.start, span.end))}`;
  return actual.warnings.map(describeWarning).join(', ') || null;
}

export function evaluateParser(entries: readonly CorpusEntry[]): Score[] {
  const cases = entries.map(entry => ({
    ...entry,
    actual: parseTechnicalDescription(entry.text),
  }));
  const unreadable = cases.filter(({tags}) =>
    tags.includes('unreadable-course'),
  );
  const readable = cases.filter(testCase => !unreadable.includes(testCase));
  const undamaged = cases.filter(
    ({tags}) => !tags.some(tag => DAMAGE_TAGS.includes(tag)),
  );
  return [
    computeScore(
      'Parser reads the boundary',
      readable,
      findBoundaryFailure,
      MINIMUM_READ_RATIO,
    ),
    computeScore(
      'Parser keeps the row of an unreadable course',
      unreadable,
      findUnreadableRowFailure,
      1,
    ),
    computeScore(
      'Parser reads the tie line',
      cases,
      findTieLineFailure,
      MINIMUM_READ_RATIO,
    ),
    computeScore('Parser reads the tie point text', cases, findTiePointFailure),
    computeScore(
      'Parser reads the declared area',
      cases,
      findAreaFailure,
      MINIMUM_READ_RATIO,
    ),
    computeScore('Parser makes no silent misread', cases, findSilentMisread, 1),
    computeScore(
      'Parser gives no warning without a damage tag',
      undamaged,
      listWarnings,
    ),
  ];
}
