import fc from 'fast-check';

import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../dev/testing/descriptionFixtures';
import {
  MAX_COURSE_COUNT,
  formatBearing,
  formatCourse,
  formatCourseLabel,
} from '../traverse';
import type {Course} from '../types';
import {
  MAX_DESCRIPTION_LENGTH,
  parseTechnicalDescription,
} from './parseTechnicalDescription';

const SEEDED = {seed: 1911, numRuns: 300};

const courseArbitrary = fc.record({
  bearingDeg: fc.oneof(
    fc.nat(360 * 3600 - 1).map(seconds => seconds / 3600),
    fc.nat(360 * 60 - 1).map(minutes => minutes / 60),
    fc.constantFrom(0, 90, 180, 270),
  ),
  distance: fc
    .integer({min: 1, max: 100_000_000})
    .map(millimetres => millimetres / 1000),
});

describe('parseTechnicalDescription', () => {
  it.each<
    [string, string, (course: Course, index: number, count: number) => string]
  >([
    [
      'prose',
      '; ',
      (course, index, count) =>
        `thence ${formatCourse(course)} to ${index === count - 1 ? 'the point of beginning' : `point ${index + 2}`}`,
    ],
    [
      'table rows',
      '\n',
      (course, index, count) =>
        `${formatCourseLabel(index, count)}\t${formatBearing(course.bearingDeg)}\t${course.distance}`,
    ],
    ['a plain list', '\n', formatCourse],
  ])('reads back any courses formatted as %s', (_, separator, formatRow) => {
    fc.assert(
      fc.property(
        courseArbitrary,
        fc.array(courseArbitrary, {minLength: 3, maxLength: 30}),
        (tieLine, courses) => {
          const rows = courses.map((course, index) =>
            formatRow(course, index, courses.length),
          );
          const text = [
            `Tie line: ${formatCourse(tieLine)} from BLLM 1`,
            ...rows,
          ].join(separator);
          const createMatcher = ({bearingDeg, distance}: Course) => ({
            bearingDeg: expect.closeTo(bearingDeg, 9),
            distance,
          });
          expect(parseTechnicalDescription(text)).toMatchObject({
            tieLine: createMatcher(tieLine),
            courses: courses.map(createMatcher),
            warnings: [],
          });
        },
      ),
      SEEDED,
    );
  });

  it('reads a title the same in any letter case and with any line wrapping', () => {
    const spaces = fc.infiniteStream(
      fc.constantFrom(' ', ' ', ' ', '  ', '\n', '\r\n', '\u00A0'),
    );
    const title = createTitleText();
    fc.assert(
      fc.property(
        fc.constantFrom(title, title.toUpperCase(), title.toLowerCase()),
        spaces,
        (text, stream) => {
          const wrapped = text.replace(/ /g, () => stream.next().value);
          expect(parseTechnicalDescription(wrapped)).toMatchObject({
            tieLine: SAMPLE_TIE_LINE,
            courses: SAMPLE_COURSES,
            declaredArea: 610,
            warnings: [],
          });
        },
      ),
      SEEDED,
    );
  });

  it('returns finite values and spans inside the text for any input', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...createTitleText().split(' '),
        '\n',
        '|',
        'TP-1',
        '1-2',
        '9'.repeat(400),
      ),
      fc.string({unit: 'binary', maxLength: 3}),
    );
    fc.assert(
      fc.property(
        fc.array(word, {maxLength: 200, size: 'max'}),
        fc.constantFrom(' ', ''),
        (words, separator) => {
          const text = words.join(separator);
          const {courses, declaredArea, warnings} =
            parseTechnicalDescription(text);
          const values = [
            declaredArea,
            ...courses.flatMap(course => [course.bearingDeg, course.distance]),
          ];
          expect(
            values.filter(value => value !== null && !Number.isFinite(value)),
          ).toEqual([]);
          expect(
            warnings.filter(
              ({span}) =>
                !(
                  span.start >= 0 &&
                  span.start <= span.end &&
                  span.end <= text.length
                ),
            ),
          ).toEqual([]);
        },
      ),
      {...SEEDED, numRuns: 1000},
    );
  });

  // Quadratic work on 500,000 characters would exceed the test timeout.
  it.each([
    ' ',
    '1',
    '1 ',
    '1,',
    'N ',
    'N 1 ',
    '"',
    ',',
    '\n',
    '<a ',
    'thence ',
    'one ',
    'area ',
    '1 sq m ',
    'tie point: ',
    'being N 1 E 1 m from ',
    'from ',
    'N 1 E\n',
    '1-2 N 1 E 1 m\t',
    'thence N 1 E 1 m to point 1; ',
    'ab-\n',
    'thence to point 2 at N 1 E ',
    '1-2 2-1 N 1 E N 1 E N 1 E 1 m 1 m 1 m\n',
  ])('terminates on the longest text made of %j', unit => {
    const filler = unit.repeat(
      (MAX_DESCRIPTION_LENGTH - 2000) / 3 / unit.length,
    );
    const text = createTitleText({
      heading: `Bearing,Distance\n${filler}`,
      tie: `Beginning at point 1, being N 1 E 1 m from A${filler}.`,
      notes: filler,
    });
    expect(parseTechnicalDescription(text).lots.length).toBeGreaterThan(0);
  });

  it('refuses a text over the length limit', () => {
    const text = createTitleText().padEnd(MAX_DESCRIPTION_LENGTH + 1);
    expect(parseTechnicalDescription(text)).toMatchObject({
      courses: [],
      warnings: [{kind: 'textTooLong'}],
    });
  });

  it('flags a lot over the course limit', () => {
    const {warnings} = parseTechnicalDescription(
      'N 10 30 E 5.00\n'.repeat(MAX_COURSE_COUNT + 1),
    );
    expect(warnings).toMatchObject([{kind: 'tooManyCourses'}]);
  });

  it.each([
    '',
    'Deed of absolute sale, 12 March 1998, for 250,000.00 pesos.',
    '1\t497089.237\t1562246.031\n2\t497096.701\t1562352.770',
  ])('reports that %j has no courses', text => {
    expect(parseTechnicalDescription(text)).toMatchObject({
      tieLine: null,
      tiePointText: null,
      courses: [],
      declaredArea: null,
      warnings: [{kind: 'noCourses'}],
    });
  });
});
