import {convertGridToWgs84, unprojectGridPosition} from '@/domain/geodesy';

import {
  RECTANGLE_COURSES,
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {computeLot, computeTrueToGridRotation} from '../traverse';
import {computeStakeOutFromFix, computeStakeOutFromStation} from './stakeOut';

const TIE_LINE_BEARING_DEG = 269 + 22 / 60;

describe('computeStakeOutFromStation', () => {
  test('gives the sides and the diagonal of a rectangle from a corner', () => {
    expect(
      computeStakeOutFromStation(
        computeLot(createTestLot(RECTANGLE_COURSES)),
        2,
      ),
    ).toEqual([
      {
        target: 1,
        bearingDeg: expect.closeTo(180),
        distance: expect.closeTo(20),
      },
      {target: 3, bearingDeg: expect.closeTo(90), distance: expect.closeTo(30)},
      {
        target: 4,
        bearingDeg: expect.closeTo(123.6901, 4),
        distance: expect.closeTo(36.0555, 4),
      },
    ]);
  });

  test.each(['grid', 'true'] as const)(
    'repeats the tie line as written on the %s basis',
    bearingBasis => {
      const [line] = computeStakeOutFromStation(
        computeLot(createTagaytayLot({bearingBasis})),
        'tiePoint',
      );
      expect(line).toEqual({
        target: 1,
        bearingDeg: expect.closeTo(TIE_LINE_BEARING_DEG, 8),
        distance: expect.closeTo(859.91, 6),
      });
    },
  );

  test('lists the tie point first, as the backsight', () => {
    const [line] = computeStakeOutFromStation(
      computeLot(createTagaytayLot()),
      1,
    );
    expect(line).toMatchObject({
      target: 'tiePoint',
      bearingDeg: expect.closeTo(TIE_LINE_BEARING_DEG - 180, 8),
    });
  });

  test('gives no bearing to a corner that coincides with the station', () => {
    const computation = computeLot(
      createTestLot(['S, 5', 'N, 5', ...RECTANGLE_COURSES]),
    );
    expect(computeStakeOutFromStation(computation, 1)[1]).toMatchObject({
      target: 3,
      bearingDeg: null,
    });
  });

  test.each(['tiePoint', 0, 5] as const)(
    'gives no lines from the missing station %j',
    station => {
      expect(
        computeStakeOutFromStation(
          computeLot(createTestLot(RECTANGLE_COURSES)),
          station,
        ),
      ).toEqual([]);
    },
  );
});

describe('computeStakeOutFromFix', () => {
  const computation = computeLot(createTagaytayLot());
  const [tiePointLine, cornerLine] = computeStakeOutFromFix(
    TAGAYTAY_TIE_POINT,
    computation,
    {
      ...convertGridToWgs84(TAGAYTAY_TIE_POINT, 3),
      accuracy: 5,
    },
  );

  test('gives no bearing to a target within the accuracy of the fix', () => {
    expect(tiePointLine).toEqual({
      target: 'tiePoint',
      bearingDeg: null,
      distance: 0,
    });
  });

  test('measures bearings from true north', () => {
    const expected =
      TIE_LINE_BEARING_DEG - computeTrueToGridRotation(TAGAYTAY_TIE_POINT);
    // The convergence here is 17″; north differs by 5″ between the datums.
    const differenceDeg = Math.abs((cornerLine?.bearingDeg ?? NaN) - expected);
    expect(differenceDeg * 3600).toBeLessThan(6);
  });

  test('applies the datum shift of about 220 m', () => {
    const fix = {...unprojectGridPosition(TAGAYTAY_TIE_POINT, 3), accuracy: 5};
    const [line] = computeStakeOutFromFix(TAGAYTAY_TIE_POINT, computation, fix);
    expect(line?.distance).toBeCloseTo(220, -1);
  });
});
