import fc from 'fast-check';
import seedrandom from 'seedrandom';

import {generateBoundary} from '../../../../dev/testing/generateBoundary';
import {
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {PLANTED_KINDS, plantError} from '../../../../dev/testing/plantError';
import {computeLot, createLotCourse, formatCourse} from '../traverse';
import {classifyCandidates} from './classifyCandidates';
import {applyCorrection, revertCorrection} from './corrections';
import {findBlunderCandidates} from './findBlunderCandidates';

const SOUND_COURSES = [
  'N 4 00 E, 107.00',
  'N 85 41 E, 7.17',
  'N 83 13 E, 24.83',
  'S 3 00 W, 102.79',
  'S 77 25 W, 34.72',
].map(createTestCourse);
const DECLARED_AREA = 3400;

function miscopyCourse(courseIndex: number, text: string) {
  return SOUND_COURSES.with(courseIndex, createTestCourse(text));
}

function createLotWithPlantedError(seed: number) {
  const soundCourses = generateBoundary(4 + (seed % 23), String(seed));
  const {area} = computeLot(createTestLot([], {courses: soundCourses}));
  const {courses, courseIndex} = plantError(
    soundCourses,
    PLANTED_KINDS[seed % PLANTED_KINDS.length],
    seedrandom(String(seed)),
  );
  const lot = createTestLot([], {
    courses: courses.map(course => createLotCourse(course)),
    declaredArea: Math.round(Number(area)),
  });
  return {
    lot,
    courseIndex,
    candidates: findBlunderCandidates(lot.courses, lot.declaredArea),
  };
}

test.each([
  ['northSouth', 2, 'S 83 13 E, 24.83'],
  ['eastWest', 3, 'S 3 00 E, 102.79'],
  ['reversedLine', 4, 'N 77 25 E, 34.72'],
  ['bearingDigit', 4, 'S 71 25 W, 34.72'],
  ['bearingDigit', 0, 'N 4 30 E, 107.00'],
  ['bearingTransposition', 2, 'N 38 13 E, 24.83'],
  ['distanceDigit', 4, 'S 77 25 W, 84.72'],
  ['distanceTransposition', 2, 'N 83 13 E, 42.83'],
  ['distanceTransposition', 4, 'S 77 25 W, 37.42'],
  ['decimalPoint', 1, 'N 85 41 E, 717'],
  ['decimalPoint', 0, 'N 4 00 E, 10.7'],
  ['missingDigit', 3, 'S 3 00 W, 12.79'],
  ['extraDigit', 2, 'N 83 13 E, 244.83'],
])('corrects %s at index %i: %s', (kind, courseIndex, text) => {
  const candidates = findBlunderCandidates(
    miscopyCourse(courseIndex, text),
    DECLARED_AREA,
  );

  expect(candidates[0]).toMatchObject({kind, courseIndex});
  expect(formatCourse(candidates[0].course)).toBe(
    formatCourse(SOUND_COURSES[courseIndex]),
  );
  expect(classifyCandidates(candidates)).toBe('likely');
});

test.each([
  ['minutes of 60 or more', 'S 77°85′ W', 180 + 77 + 85 / 60, 'S 77°25′ W'],
  ['an angle over 90°', 'S 97°25′ W', 180 + 97 + 25 / 60, 'S 77°25′ W'],
  ['a dropped first digit', 'S 7°25′ W', 180 + 7 + 25 / 60, 'S 77°25′ W'],
  ['an azimuth from north', '157°25′', 157 + 25 / 60, '257°25′'],
  ['an azimuth from south', '17°25′', 197 + 25 / 60, '77°25′'],
])(
  'edits the digits as written for %s',
  (_description, bearingText, bearingDeg, expectedText) => {
    const courses = SOUND_COURSES.with(4, {
      ...SOUND_COURSES[4],
      bearingDeg,
      bearingText,
    });

    const [{course}] = findBlunderCandidates(courses, DECLARED_AREA);

    expect(course.bearingText).toBe(expectedText);
    expect(course.bearingDeg).toBeCloseTo(257 + 25 / 60, 9);
  },
);

test('finds minutes of 60 or more without the written text', () => {
  const courses = [
    ...SOUND_COURSES.slice(0, 4),
    {bearingDeg: 257 + 85 / 60, distance: 34.72},
  ];

  expect(
    findBlunderCandidates(courses, DECLARED_AREA)[0].course.bearingText,
  ).toBe('S 77°25′ W');
});

test('finds a repeated course', () => {
  const courses = SOUND_COURSES.toSpliced(2, 0, SOUND_COURSES[2]);

  expect(findBlunderCandidates(courses, null)[0]).toMatchObject({
    kind: 'repeatedCourse',
    courseIndex: 3,
  });
});

test('locates a missing course by the declared area, as unverifiable', () => {
  const candidates = findBlunderCandidates(
    SOUND_COURSES.toSpliced(2, 1),
    DECLARED_AREA,
  );

  expect(candidates[0]).toMatchObject({
    kind: 'missingCourse',
    courseIndex: 2,
    course: {distance: 24.83},
  });
  expect(classifyCandidates(candidates)).toBe('unverifiable');
});

test('locates a missing side by its corner angles without a declared area', () => {
  expect(
    findBlunderCandidates(SOUND_COURSES.toSpliced(3, 1), null)[0],
  ).toMatchObject({kind: 'missingCourse', courseIndex: 3});
});

test('does not call a missing course likely without a declared area', () => {
  const candidates = findBlunderCandidates(SOUND_COURSES.toSpliced(2, 1), null);

  expect(classifyCandidates(candidates)).toBe('unexplained');
});

test('of two opposite sides that close equally well, corrects the one that restores the right angles', () => {
  const courses = [
    'N 12 30 E, 20',
    'S 77 30 E, 30',
    'S 12 30 E, 20',
    'N 77 30 W, 30',
  ].map(createTestCourse);

  expect(findBlunderCandidates(courses, null)[0]).toMatchObject({
    kind: 'eastWest',
    courseIndex: 2,
  });
});

test('finds an error although the declared area is also wrong', () => {
  const courses = miscopyCourse(2, 'S 83 13 E, 24.83');

  expect(findBlunderCandidates(courses, 4300)[0]).toMatchObject({
    kind: 'northSouth',
    courseIndex: 2,
  });
});

describe('a rectangle with one long side', () => {
  const courses = ['N, 20', 'E, 32', 'S, 20', 'W, 30'].map(createTestCourse);

  test('is ambiguous without a declared area', () => {
    expect(classifyCandidates(findBlunderCandidates(courses, null))).toBe(
      'ambiguous',
    );
  });

  test.each([
    [600, 1],
    [640, 3],
  ])('is decided by a declared area of %i m²', (declaredArea, courseIndex) => {
    expect(findBlunderCandidates(courses, declaredArea)[0]).toMatchObject({
      courseIndex,
    });
  });
});

test('two errors are unexplained', () => {
  const courses = miscopyCourse(2, 'S 83 13 E, 24.83').with(
    4,
    createTestCourse('S 77 25 W, 39.72'),
  );

  expect(
    classifyCandidates(findBlunderCandidates(courses, DECLARED_AREA)),
  ).toBe('unexplained');
});

test.each([
  ['closes', SOUND_COURSES, DECLARED_AREA],
  ['closes with a wrong area', SOUND_COURSES, 4300],
  ['closes loosely', miscopyCourse(0, 'N 4 00 E, 107.10'), DECLARED_AREA],
  ['has two courses', SOUND_COURSES.slice(0, 2), DECLARED_AREA],
  ['has no courses', [], null],
])(
  'proposes nothing for a lot that %s',
  (_description, courses, declaredArea) => {
    expect(findBlunderCandidates(courses, declaredArea)).toEqual([]);
  },
);

test('ranks the right course first for at least 90% of planted errors', () => {
  const cases = Array.from({length: 400}, (_, seed) =>
    createLotWithPlantedError(seed),
  ).filter(({lot}) => computeLot(lot).verdict === 'doesNotClose');

  const hits = cases.filter(
    ({candidates, courseIndex}) => candidates[0]?.courseIndex === courseIndex,
  );

  expect(hits.length / cases.length).toBeGreaterThanOrEqual(0.9);
});

test('every candidate closes the lot, and reverting it restores the written courses', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const {lot, candidates} = createLotWithPlantedError(seed);
      for (const candidate of candidates) {
        const corrected = applyCorrection(lot, candidate);
        const [{id}] = corrected.courses.filter(course => course.correction);

        expect(computeLot(corrected).verdict).not.toBe('doesNotClose');
        expect(
          revertCorrection(corrected, id).courses.map(formatCourse),
        ).toEqual(lot.courses.map(formatCourse));
      }
    }),
    {seed: 1},
  );
});
