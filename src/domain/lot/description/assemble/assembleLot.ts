import {
  COMPUTED_COURSE_NOTE,
  COURSE_LIMIT_MESSAGE,
  MAX_COURSE_COUNT,
} from '../../traverse';
import {type DescriptionText, findMatchInSpans} from '../details/excerpts';
import {readArea} from '../details/readArea';
import {readBearingBasis} from '../details/readBearingBasis';
import {readLocation, readLotName} from '../details/readLotName';
import {readTies} from '../details/readTies';
import {getSpan} from '../tokenize/token';
import type {DescriptionWarning, ParsedLot} from '../types';
import {getClosureVerdict, getEndCorner} from './clause';
import {createBoundary} from './createBoundary';
import {isReadableCourse} from './createCourse';
import type {LotSection} from './locateSections';

/** Returns whether the first of a list of unlabelled courses is a tie line: the lot closes only without it. */
function hasUnlabelledTieLine({ties, boundary}: LotSection): boolean {
  return (
    ties.length === 0 &&
    boundary.every(clause => getEndCorner(clause) === null) &&
    // A first course that is written twice is a blunder.
    boundary[0]?.distance?.value !== boundary[1]?.distance?.value &&
    getClosureVerdict(boundary) === 'doesNotClose' &&
    getClosureVerdict(boundary.slice(1)) === 'closes'
  );
}

export function assembleLot(
  section: LotSection,
  text: DescriptionText,
): ParsedLot {
  const [firstClause] = section.boundary;
  if (firstClause && hasUnlabelledTieLine(section)) {
    // Row numbers that count the tie line are not corner numbers.
    const boundary = section.boundary
      .slice(1)
      .map(clause => ({...clause, label: undefined}));
    const lot = assembleLot({...section, ties: [firstClause], boundary}, text);
    lot.warnings.unshift({
      kind: 'doubtfulTieLine',
      message:
        'The first course was taken as the tie line, because the lot closes without it',
      span: getSpan(firstClause),
    });
    return lot;
  }

  const courses = createBoundary(section.boundary, text.source);
  const {ties, warnings: tieWarnings} = readTies(section, text);
  const line = ties[0]?.line;
  const area = readArea(section);
  const bearingBasis = readBearingBasis(section.noteSpans, text);
  const warnings: DescriptionWarning[] = [
    ...tieWarnings,
    ...courses.flatMap((course, courseIndex) =>
      course.warnings.map(warning => ({...warning, courseIndex})),
    ),
    ...section.unused.map(clause => ({
      kind: 'unusedCourse' as const,
      message:
        'This line is outside the boundary and was left out. If it is a leg of the tie line, correct the tie line',
      span: getSpan(clause),
    })),
    ...area.warnings,
    ...bearingBasis.warnings,
  ];
  const firstExcessCourse = courses[MAX_COURSE_COUNT];
  if (firstExcessCourse) {
    warnings.push({
      kind: 'tooManyCourses',
      message: COURSE_LIMIT_MESSAGE,
      span: firstExcessCourse.span,
    });
  }

  return {
    name: readLotName(section, text),
    locationText: readLocation(section.noteSpans, text),
    ties,
    tieLine: line && isReadableCourse(line) ? line : null,
    tiePointText: ties[0]?.pointText ?? null,
    courses,
    isLastCourseComputed:
      findMatchInSpans(
        new RegExp(COMPUTED_COURSE_NOTE),
        section.noteSpans,
        text,
      ) !== null,
    declaredArea: area.value,
    bearingBasis: bearingBasis.value,
    warnings,
  };
}
