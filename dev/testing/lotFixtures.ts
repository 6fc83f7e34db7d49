import {createLot, createLotCourse, parseBearing} from '@/domain/lot/traverse';
import type {Lot, LotCourse, TiePoint} from '@/domain/lot/types';

/** Builds a course from text such as `N 4 00 E, 107`. */
export function createTestCourse(text: string): LotCourse {
  const [bearingText = '', distanceText] = text.split(',');
  const bearing = parseBearing(bearingText);
  if ('error' in bearing) {
    throw new Error(`Invalid bearing "${bearingText}": ${bearing.error}`);
  }
  return createLotCourse({...bearing, distance: Number(distanceText)});
}

export function createTestLot(
  courseTexts: readonly string[],
  overrides: Partial<Lot> = {},
): Lot {
  return {
    ...createLot('test-lot'),
    courses: courseTexts.map(createTestCourse),
    ...overrides,
  };
}

export const RECTANGLE_COURSES = ['N, 20', 'E, 30', 'S, 20', 'W, 30'];

export const TAGAYTAY_TIE_POINT: TiePoint = {
  pointId: null,
  name: 'BLLM 5',
  surveyNumber: 'CAD-355',
  municipality: 'Tagaytay',
  province: 'Cavite',
  datum: 'Luzon 1911',
  zone: 3,
  easting: 497_949.094,
  northing: 1_562_255.536,
  isSample: false,
};

/** A tied lot of 3,399.73 m² with a misclosure of 0.004 m. */
export function createTagaytayLot(overrides: Partial<Lot> = {}): Lot {
  return createTestLot(
    [
      'N 4 00 E, 107.00',
      'N 85 41 E, 7.17',
      'N 83 13 E, 24.83',
      'S 3 00 W, 102.79',
      'S 77 25 W, 34.72',
    ],
    {
      name: 'Tagaytay lot',
      tiePoint: TAGAYTAY_TIE_POINT,
      tieLine: createTestCourse('S 89 22 W, 859.91'),
      ...overrides,
    },
  );
}
