import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
} from '../../../../../dev/testing/descriptionFixtures';
import {
  formatBearing,
  formatCourse,
  formatCourseLabel,
  formatDistance,
} from '../../traverse';
import type {Course} from '../../types';
import {parseTechnicalDescription} from '../parseTechnicalDescription';

const LABELS = SAMPLE_COURSES.map((_, index) => formatCourseLabel(index, 4));
const BEARINGS = SAMPLE_COURSES.map(({bearingDeg}) =>
  formatBearing(bearingDeg),
);
const DISTANCES = SAMPLE_COURSES.map(({distance}) => formatDistance(distance));
const DOUBLED_COURSES = SAMPLE_COURSES.map(course => ({
  ...course,
  distance: 2 * course.distance,
}));

const formatDestination = (index: number) =>
  `to point ${((index + 1) % 4) + 1};`;
const listClauses = (courses: readonly Course[]) =>
  courses.map(
    (course, index) =>
      `thence ${formatCourse(course)} ${formatDestination(index)}`,
  );

function createTable(...columns: string[][]): string {
  return (columns[0] ?? [])
    .map(
      (_, index) => `| ${columns.map(column => column[index]).join(' | ')} |`,
    )
    .join('\n');
}

function joinColumns(...columns: string[][]): string {
  return columns.map(cells => cells.join(' ')).join('\n');
}

describe('a table that was copied column by column', () => {
  it('is read from one cell per line', () => {
    const lines = [
      'LINE',
      ...LABELS,
      'BEARING',
      ...BEARINGS,
      'DISTANCE',
      ...DISTANCES,
    ];
    expect(parseTechnicalDescription(lines.join('\n'))).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('is read from one line of prose', () => {
    const cells = [
      ...BEARINGS.map(bearing => `Thence ${bearing},`),
      ...DISTANCES.map(
        (distance, index) => `${distance} ${formatDestination(index)}`,
      ),
    ];
    expect(parseTechnicalDescription(cells.join(' '))).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it.each(['TP-1', 'TO CORNER 1'])(
    'is read from one column per line, with the tie line labelled %j',
    tieLabel => {
      const columns = [
        ['LINE', tieLabel, ...LABELS],
        ['BEARING', formatBearing(SAMPLE_TIE_LINE.bearingDeg), ...BEARINGS],
        ['DISTANCE', formatDistance(SAMPLE_TIE_LINE.distance), ...DISTANCES],
      ];
      expect(parseTechnicalDescription(joinColumns(...columns))).toMatchObject({
        tieLine: SAMPLE_TIE_LINE,
        courses: SAMPLE_COURSES,
        warnings: [],
      });
    },
  );

  it('is read with wrongly decoded marks and without units', () => {
    const text = joinColumns(LABELS, BEARINGS, DISTANCES)
      .replaceAll('°', 'Â ')
      .replaceAll('′', 'â™')
      .replaceAll(' m', '');
    expect(parseTechnicalDescription(text)).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('is flagged when the two columns have lost different cells', () => {
    const text = joinColumns(BEARINGS.slice(1), DISTANCES.slice(0, -1));
    expect(parseTechnicalDescription(text).warnings).toMatchObject([
      {kind: 'doubtfulDistance', courseIndex: 0},
    ]);
  });

  it('is flagged when it has more labels than rows', () => {
    const text = joinColumns(['1-2 2-3 3-4 4-5 5-1'], BEARINGS, DISTANCES);
    expect(parseTechnicalDescription(text).warnings).toMatchObject([
      {kind: 'cornerSequence'},
    ]);
  });

  it.each(['\n', ' '])(
    'has no readable distance when the columns differ in length, with %j between cells',
    separator => {
      const {courses} = parseTechnicalDescription(
        [...BEARINGS, ...DISTANCES.slice(1)].join(separator),
      );
      expect(courses.map(({distance}) => distance)).toEqual([
        null,
        null,
        null,
        null,
      ]);
    },
  );
});

describe('a boundary in two columns', () => {
  const clauses = listClauses(SAMPLE_COURSES);

  it('is read down each column', () => {
    expect(
      parseTechnicalDescription(
        createTable(clauses.slice(0, 2), clauses.slice(2)),
      ),
    ).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('is not assumed where two corner numbers of one column are swapped', () => {
    const text = clauses
      .join('\n')
      .replace(/point ([34])/g, (_, corner) => `point ${7 - Number(corner)}`);
    expect(parseTechnicalDescription(text).courses).toMatchObject(
      SAMPLE_COURSES,
    );
  });
});

describe('two descriptions side by side', () => {
  it('are two lots, each with its name and area', () => {
    const text = createTable(
      ['Lot 1', ...listClauses(SAMPLE_COURSES), 'Area: 610 sq. m.'],
      ['Lot 2', ...listClauses(DOUBLED_COURSES), 'Area: 2,440 sq. m.'],
    );
    expect(parseTechnicalDescription(text).lots).toMatchObject([
      {name: 'Lot 1', courses: SAMPLE_COURSES, declaredArea: 610, warnings: []},
      {
        name: 'Lot 2',
        courses: DOUBLED_COURSES,
        declaredArea: 2440,
        warnings: [],
      },
    ]);
  });

  it('may share a column of corner numbers', () => {
    const text = createTable(
      LABELS,
      SAMPLE_COURSES.map(formatCourse),
      DOUBLED_COURSES.map(formatCourse),
    );
    expect(parseTechnicalDescription(text).lots).toMatchObject([
      {courses: SAMPLE_COURSES, warnings: []},
      {courses: DOUBLED_COURSES, warnings: []},
    ]);
  });
});
