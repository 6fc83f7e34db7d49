import {
  RECTANGLE_COURSES,
  createTagaytayLot,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {computeLot} from './computeLot';
import {formatClosureRatio, formatDistance} from './formatQuantities';
import {
  describeArea,
  describeAreaDifference,
  describeCorrection,
  describeVerdict,
  formatCourseLabel,
} from './lotText';
import {compareArea} from './verdict';

describe('lot text', () => {
  it.each([
    [335.5, 0.0049, '1 : 68,000'],
    [499.9, 0.1, '1 : 4,900'],
    [350, 0.07, '1 : 5,000'],
    [10, 4, '1 : 2'],
    [100, 0.0004, 'Exact'],
  ])(
    'formats the ratio of %d to %d as %s',
    (perimeter, misclosure, expectedText) => {
      expect(formatClosureRatio({perimeter, misclosure})).toBe(expectedText);
    },
  );

  it('shows millimetres only when a distance has them', () => {
    expect([20, 1106.65, 49.563].map(formatDistance)).toEqual([
      '20.00 m',
      '1,106.65 m',
      '49.563 m',
    ]);
  });

  it('labels the last course as returning to corner 1', () => {
    expect([
      formatCourseLabel(0, 5),
      formatCourseLabel(4, 5),
      formatCourseLabel(1, 2),
    ]).toEqual(['1–2', '5–1', '2–3']);
  });

  it.each([
    [createTagaytayLot(), /^Closes 1 : \d\d,000$/],
    [createTestLot(RECTANGLE_COURSES), /^Closes · Exact$/],
    [createTestLot(RECTANGLE_COURSES.slice(1)), /^Does not close: 20\.000 m/],
    [
      createTagaytayLot({hasComputedClosingCourse: true}),
      /^Closure not checked$/,
    ],
  ])('describes verdict %#', (lot, expectedText) => {
    expect(describeVerdict(computeLot(lot))).toMatch(expectedText);
  });

  it('adds hectares and the unreliable mark to an area', () => {
    const lot = createTestLot(['N, 200', 'E, 100', 'S, 200', 'W, 90']);
    expect(describeArea(computeLot(lot))).toBe(
      '20,000.00 m² (2.0000 ha, unreliable)',
    );
  });

  it('marks an adjusted area', () => {
    expect(
      describeArea(computeLot(createTagaytayLot({isAdjusted: true}))),
    ).toMatch(/m² \(adjusted\)$/);
  });

  it('quotes an out-of-range bearing as written', () => {
    const asWritten = {
      bearingDeg: 60.5,
      bearingText: 'N 59°90′ E',
      distance: 9,
    };
    expect(describeCorrection({kind: 'changed', asWritten})).toBe(
      'As written: N 59°90′ E, 9.00 m',
    );
  });

  it('states the direction of an area difference', () => {
    expect(describeAreaDifference(compareArea(598.5, 600))).toBe(
      '1.50 m² less than the title',
    );
  });
});
