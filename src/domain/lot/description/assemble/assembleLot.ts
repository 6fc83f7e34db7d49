import {
  COMPUTED_COURSE_NOTE,
  COURSE_LIMIT_MESSAGE,
  MAX_COURSE_COUNT,
  computeClosure,
} from '../../traverse';
import {type DescriptionText, findMatchInSpans} from '../details/excerpts';
import {readArea} from '../details/readArea';
import {readBearingBasis} from '../details/readBearingBasis';
import {readLocation, readLotName} from '../details/readLotName';
import {readTies} from '../details/readTies';
import type {DescriptionWarning, ParsedLot} from '../types';
import {computeClauseClosure} from './clause';
import {createBoundary} from './createBoundary';
import {isReadableCourse} from './createCourse';
import type {LotSection} from './locateSections';

export function assembleLot(
  section: LotSection,
  text: DescriptionText,
): ParsedLot {
  const closure = computeClauseClosure(section.boundary);
  const courses = createBoundary(section.boundary, closure, text.source);
  const {ties, warnings: tieWarnings} = readTies(section, text);
  const line = ties[0]?.line;
  const area = readArea(section, {
    area: (closure ?? computeClosure(courses.filter(isReadableCourse))).area,
    isClosed: closure?.verdict === 'closes',
  });
  const bearingBasis = readBearingBasis(section.noteSpans, text);
  const warnings: DescriptionWarning[] = [
    ...tieWarnings,
    ...courses.flatMap((course, courseIndex) =>
      course.warnings.map(warning => ({...warning, courseIndex})),
    ),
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
