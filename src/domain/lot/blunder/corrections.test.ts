import {
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {applyCorrection, revertCorrection} from './corrections';
import type {BlunderKind} from './types';

const LOT = createTestLot(['N, 20', 'E, 80', 'S, 20', 'W, 30']);

function createCandidate(kind: BlunderKind, courseIndex: number, text: string) {
  return {kind, courseIndex, course: createTestCourse(text), probability: 1};
}

test('a changed course keeps its ID and records the value as written', () => {
  const {courses} = applyCorrection(
    LOT,
    createCandidate('distanceDigit', 1, 'E, 30'),
  );

  expect(courses[1]).toMatchObject({
    id: LOT.courses[1].id,
    distance: 30,
    correction: {kind: 'changed', asWritten: {distance: 80}},
  });
});

test('a second change reverts to the value on the title', () => {
  const once = applyCorrection(
    LOT,
    createCandidate('distanceDigit', 1, 'E, 50'),
  );
  const twice = applyCorrection(
    once,
    createCandidate('distanceDigit', 1, 'E, 30'),
  );

  expect(revertCorrection(twice, LOT.courses[1].id)).toEqual(LOT);
});

test('a removed repeat is recorded on the remaining course', () => {
  const lot = createTestLot(['N, 20', 'E, 30', 'E, 30', 'S, 20', 'W, 30']);

  const {courses} = applyCorrection(
    lot,
    createCandidate('repeatedCourse', 2, 'E, 30'),
  );

  expect(courses.map(course => course.correction)).toEqual([
    null,
    {kind: 'repeatRemoved'},
    null,
    null,
  ]);
});

test('a missing course can be appended', () => {
  const {courses} = applyCorrection(
    LOT,
    createCandidate('missingCourse', 4, 'W, 50'),
  );

  expect(courses[4]).toMatchObject({
    distance: 50,
    correction: {kind: 'inserted'},
  });
});

test('refuses a course index outside the lot', () => {
  expect(() =>
    applyCorrection(LOT, createCandidate('distanceDigit', 4, 'W, 50')),
  ).toThrow(RangeError);
});
