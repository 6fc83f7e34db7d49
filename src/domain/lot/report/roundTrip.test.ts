import fc from 'fast-check';
import Papa from 'papaparse';

import {generateBoundary} from '../../../../dev/testing/generateBoundary';
import {
  RECTANGLE_COURSES,
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {parseTechnicalDescription} from '../description';
import {INITIAL_REVIEW_STATE, computeReview} from '../titleReview';
import {createLot, createLotCourse} from '../traverse';
import type {Course, CourseCorrection, Lot} from '../types';
import {createReport} from './createReport';
import {formatCsv} from './csv';
import {formatText} from './text';
import type {LotReport} from './types';

const {courses} = createTagaytayLot();
const CORRECTIONS: CourseCorrection[] = [
  {kind: 'changed', asWritten: createTestCourse('S 4 00 E, 170.00')},
  {kind: 'inserted'},
  {kind: 'repeatRemoved'},
];

const LOTS: Record<string, Lot> = {
  'a tie point': createTagaytayLot({declaredArea: 3400}),
  'no tie point': createTagaytayLot({tiePoint: null}),

  'cardinal directions': createTestLot(RECTANGLE_COURSES),
  'corrected courses': createTagaytayLot({
    courses: courses.map((course, index) => ({
      ...course,
      correction: CORRECTIONS[index] ?? null,
    })),
  }),
  'seconds and millimetres': createTestLot([
    'N 1 35 07 E, 49.563',
    'N 63 29 40.25 E, 1022.301',
    'S 0 00 01 W, 1.234',
    'S 89 59 59 W, 100.125',
  ]),
  'a computed closing course': createTagaytayLot({
    courses: courses.slice(0, -1),
    hasComputedClosingCourse: true,
  }),
  'a gap': createTagaytayLot({courses: courses.slice(0, -1)}),
  'true bearings, an adjustment and a sample tie point': createTagaytayLot({
    bearingBasis: 'true',
    isAdjusted: true,
    tiePoint: {...TAGAYTAY_TIE_POINT, isSample: true},
  }),
  'symbols in its name': createTagaytayLot({
    name: '=Lot 5/A: Piñas & Sons <1>, "north"',
  }),
  '1,200 courses': createTagaytayLot({courses: generateBoundary(1200)}),
};

/** Returns what a spreadsheet puts on the clipboard for the CSV: tabs, and no trailing zeros. */
function formatSpreadsheetCells(report: LotReport): string {
  const {data} = Papa.parse<unknown[]>(formatCsv(report), {
    dynamicTyping: true,
  });
  return Papa.unparse(data, {delimiter: '\t'});
}

/** Matches to the second and the millimetre, to which a computed course is rounded. */
function matchCourse({bearingDeg, distance}: Course, isComputed = false) {
  return {
    bearingDeg: expect.closeTo(
      isComputed ? Math.round(bearingDeg * 3600) / 3600 : bearingDeg,
      9,
    ),
    distance: isComputed ? Number(distance.toFixed(3)) : distance,
  };
}

describe.each([
  ['CSV', formatCsv],
  ['CSV copied from a spreadsheet', formatSpreadsheetCells],
  ['text report', formatText],
])('a pasted %s', (_, formatReport) => {
  function expectRoundTrip(lot: Lot): void {
    const report = createReport(lot, new Date(0));
    const {closingCourse, courses: expectedCourses} = report.computation;
    expect(parseTechnicalDescription(formatReport(report))).toMatchObject({
      warnings: [],
      tieLine: lot.tieLine && matchCourse(lot.tieLine),
      courses: expectedCourses.map(course =>
        matchCourse(course, course === closingCourse),
      ),
      bearingBasis: lot.bearingBasis,
    });
  }

  it.each(Object.entries(LOTS))(
    'gives the same courses for a lot with %s',
    (_title, lot) => {
      expectRoundTrip(lot);
    },
  );

  it.each([
    ['nothing', {}],
    ['the area', {declaredArea: 3400}],
    [
      'the tie line',
      {corrections: {'tie:0': {bearingDeg: 270, distance: 860}}},
    ],
  ])(
    'leaves a computed course unchecked when the review corrects %s',
    (_name, changes) => {
      const text = formatReport(
        createReport(LOTS['a computed closing course'], new Date(0)),
      );

      const {computation} = computeReview(
        createLot('pasted'),
        parseTechnicalDescription(text),
        {...INITIAL_REVIEW_STATE, ...changes},
      );

      expect(computation).toMatchObject({
        verdict: 'notChecked',
        courses: {length: courses.length},
      });
    },
  );

  it('warns only of the tie line when a tie point has none', () => {
    const report = createReport(
      createTagaytayLot({tieLine: null}),
      new Date(0),
    );
    expect(parseTechnicalDescription(formatReport(report))).toMatchObject({
      warnings: [{kind: 'unreadTieLine'}],
      tieLine: null,
      courses: courses.map(course => matchCourse(course)),
    });
  });

  it('gives the same name, declared area and tie point', () => {
    const lot = createTagaytayLot({
      name: 'Lot 5/A: Piñas & Sons <1>',
      declaredArea: 3400,
    });
    const {datum, zone, easting, northing} = TAGAYTAY_TIE_POINT;
    expect(
      parseTechnicalDescription(formatReport(createReport(lot, new Date(0)))),
    ).toMatchObject({
      name: lot.name,
      declaredArea: 3400,
      ties: [
        {
          pointText: 'BLLM 5, CAD-355, Tagaytay, Cavite',
          coordinates: {datum, zone, grid: {easting, northing}},
        },
      ],
    });
  });

  it('gives the same courses for random ones', () => {
    const courseArbitrary = fc
      .tuple(fc.nat(360 * 3600 - 1), fc.integer({min: 1, max: 2_000_000}))
      .map(([seconds, millimetres]) =>
        createLotCourse({
          bearingDeg: seconds / 3600,
          distance: millimetres / 1000,
        }),
      );
    fc.assert(
      fc.property(
        fc.array(courseArbitrary, {minLength: 4}),
        ([tieLine, ...boundary]) =>
          expectRoundTrip(
            createTagaytayLot({tieLine, courses: boundary, declaredArea: 600}),
          ),
      ),
      {seed: 1},
    );
  });
});
