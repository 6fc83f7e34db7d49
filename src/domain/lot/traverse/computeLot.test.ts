import {
  RECTANGLE_COURSES,
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import type {Lot} from '../types';
import {computeLot} from './computeLot';
import {createLotCourse} from './createLot';

const computeCourses = (courseTexts: string[], overrides?: Partial<Lot>) =>
  computeLot(createTestLot(courseTexts, overrides));

const createSquareCourses = (side: number, misclosure: number) => [
  `N, ${side}`,
  `E, ${side}`,
  `S, ${side}`,
  `W, ${side + misclosure}`,
];

describe('corners and closure', () => {
  it('matches the reference figures of a tied lot', () => {
    const computation = computeLot(createTagaytayLot());
    expect(computation.gridCorners?.[0]).toEqual({
      easting: expect.closeTo(497_089.237, 3),
      northing: expect.closeTo(1_562_246.031, 3),
    });
    expect(computation.area).toBeCloseTo(3399.73, 2);
    expect(computation.perimeter).toBeCloseTo(276.51, 6);
    expect(computation.misclosure).toBeCloseTo(0.004, 3);
  });

  it('is exact for cardinal directions', () => {
    expect(computeCourses(RECTANGLE_COURSES)).toMatchObject({
      area: 600,
      misclosure: 0,
      misclosureBearingDeg: null,
    });
  });

  it.each([{tiePoint: null}, {tieLine: null}])(
    'has an area but no grid corners with %j',
    overrides => {
      const computation = computeLot(createTagaytayLot(overrides));
      expect(computation.gridCorners).toBeNull();
      expect(computation.area).toBeCloseTo(3399.73, 2);
    },
  );

  it.each([0, 1, 2])('has no area or verdict with %i courses', courseCount => {
    expect(
      computeCourses(RECTANGLE_COURSES.slice(0, courseCount)),
    ).toMatchObject({area: null, verdict: null});
  });

  it('gives the direction from the end point to corner 1', () => {
    expect(
      computeCourses(createSquareCourses(100, 1)).misclosureBearingDeg,
    ).toBe(90);
  });
});

describe('verdict', () => {
  it.each([
    [100, 0.079, 'closes'],
    [100, 0.081, 'closesLoosely'],
    [100, 0.199, 'closesLoosely'],
    [100, 0.201, 'doesNotClose'],
    [5, 0.017, 'closes'],
    [5, 0.018, 'doesNotClose'],
  ])(
    'a %d m square with a misclosure of %d m: %s',
    (side, misclosure, verdict) => {
      expect(
        computeCourses(createSquareCourses(side, misclosure)),
      ).toMatchObject({
        verdict,
        isAreaUnreliable: verdict === 'doesNotClose',
      });
    },
  );

  it.each([
    [20, 402, true],
    [20, 402.01, false],
    [100, 10_020, true],
    [100, 10_021, false],
  ])(
    'a %d m square against a declared %d m²: agreement is %s',
    (side, declaredArea, isInAgreement) => {
      expect(
        computeCourses(createSquareCourses(side, 0), {declaredArea})
          .areaComparison,
      ).toEqual({
        declaredArea,
        difference: side ** 2 - declaredArea,
        isInAgreement,
      });
    },
  );
});

describe('computed closing course', () => {
  it('returns to corner 1 and leaves closure unchecked', () => {
    expect(
      computeCourses(['N, 30', 'E, 40'], {hasComputedClosingCourse: true}),
    ).toMatchObject({
      closingCourse: {bearingText: 'S 53°07′48″ W', distance: 50},
      area: 600,
      verdict: 'notChecked',
    });
  });

  it('leaves closure unchecked when a correction inserted it', () => {
    const lot = createTestLot(RECTANGLE_COURSES.slice(0, 3));
    lot.courses.push({
      ...createTestCourse('W, 30'),
      correction: {kind: 'inserted'},
    });
    expect(computeLot(lot).verdict).toBe('notChecked');
  });

  it('is omitted when the entered courses end at corner 1', () => {
    expect(
      computeCourses(RECTANGLE_COURSES, {hasComputedClosingCourse: true})
        .corners,
    ).toHaveLength(4);
  });
});

describe('bearing basis', () => {
  it('puts true north west of grid north, east of the central meridian', () => {
    const {gridCorners, area} = computeCourses(RECTANGLE_COURSES, {
      bearingBasis: 'true',
      tiePoint: {...TAGAYTAY_TIE_POINT, easting: 607_700, northing: 1_612_000},
      tieLine: createTestCourse('N, 1000'),
    });
    expect(gridCorners?.[0]?.easting).toBeCloseTo(607_700 - 4.4, 1);
    expect(area).toBeCloseTo(600, 8);
  });
});

describe('compass rule', () => {
  const courseTexts = ['N, 100', 'E, 100.04', 'S, 100', 'W, 99.96'];

  it('distributes the misclosure by distance along the boundary', () => {
    const {corners} = computeCourses(courseTexts, {isAdjusted: true});
    expect(corners.map(({easting}) => easting)).toEqual(
      [0, -0.02, 100, 99.98].map(easting => expect.closeTo(easting, 4)),
    );
  });

  it('keeps the courses and the misclosure as entered', () => {
    const lot = createTestLot(courseTexts, {isAdjusted: true});
    expect(computeLot(lot)).toMatchObject({
      courses: lot.courses,
      misclosure: expect.closeTo(0.08, 9),
    });
  });
});

describe('self-crossing', () => {
  it.each([
    [
      'two courses intersect',
      ['E, 20', 'N, 30', 'E, 10', 'S, 10', 'W, 30', 'S, 20'],
    ],
    [
      'a corner lies on a crossed course',
      ['E, 10', 'N, 10', 'N, 10', 'E, 10', 'S, 10', 'W, 20', 'S, 10'],
    ],
    [
      'the crossing is a shared corner',
      ['E, 10', 'N, 10', 'N, 10', 'E, 10', 'S, 10', 'W, 10', 'W, 10', 'S, 10'],
    ],
    [
      'the crossing is corner 1',
      ['N, 10', 'E, 10', 'S, 10', 'W, 20', 'S, 10', 'E, 10', 'N, 10'],
    ],
    [
      'the boundary is entered twice',
      [...RECTANGLE_COURSES, ...RECTANGLE_COURSES],
    ],
  ])('is reported when %s', (_description, courseTexts) => {
    expect(computeCourses(courseTexts)).toMatchObject({
      verdict: 'closes',
      isSelfCrossing: true,
      isAreaUnreliable: true,
    });
  });

  it.each([
    [
      'an out-and-back line',
      ['N, 20', 'N 45 W, 9', 'S 45 E, 9', 'E, 30', 'S, 20', 'W, 30'],
    ],
    [
      'a rounded out-and-back line',
      ['N, 20', 'N 45 W, 90', 'S 44 59 E, 90.01', 'E, 30', 'S, 20', 'W, 30'],
    ],
    [
      'an excluded parcel joined by a cut line',
      [
        'N, 50',
        'E, 20',
        'S, 10',
        'E, 20',
        'N, 20',
        'W, 20',
        'S, 10',
        'W, 20',
        'N, 50',
        'E, 100',
        'S, 100',
        'W, 100',
      ],
    ],
    [
      'two parts that touch at a corner',
      ['E, 10', 'N, 10', 'E, 10', 'N, 10', 'W, 10', 'S, 10', 'W, 10', 'S, 10'],
    ],
    ['an incomplete concave boundary', ['N, 10', 'E, 10', 'N, 10', 'E, 5']],
  ])('is not reported for %s', (_description, courseTexts) => {
    expect(computeCourses(courseTexts).isSelfCrossing).toBe(false);
  });

  it('is not reported for a regular polygon of 5,000 courses', () => {
    const courses = Array.from({length: 5000}, (_, index) =>
      createLotCourse({bearingDeg: (index * 360) / 5000, distance: 2}),
    );
    expect(computeCourses([], {courses})).toMatchObject({
      verdict: 'closes',
      isSelfCrossing: false,
    });
  });
});
