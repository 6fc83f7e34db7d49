import type {Course} from '@/domain/lot';

/** A 20 m × 30.5 m rectangle, as the fixtures of this module describe it. */
export const SAMPLE_COURSES: readonly Course[] = [
  {bearingDeg: 12.5, distance: 20},
  {bearingDeg: 102.5, distance: 30.5},
  {bearingDeg: 192.5, distance: 20},
  {bearingDeg: 282.5, distance: 30.5},
];

export const SAMPLE_TIE_LINE: Course = {bearingDeg: 220.25, distance: 1250.75};

const TITLE_PARTS = {
  heading:
    'A parcel of land (Lot 7, Block 3 of the subdivision plan Psd-04-123456, being a portion of Lot 900, Cad. 999), situated in Barangay Talon, City of Las Piñas, Island of Luzon. Bounded on the NW., along line 1-2 by Lot 6; on the NE., along line 2-3 by Road Lot 1 (8.00 m. wide); on the SE. and SW., along lines 3-4-1 by Lot 8.',
  tie: `Beginning at a point marked "1" on plan, being S. 40 deg. 15' W., 1,250.75 m. from B.L.L.M. No. 1, Cad. 999, Las Piñas;`,
  first: `thence N. 12 deg. 30' E., 20.00 m. to point 2;`,
  second: `thence S. 77 deg. 30' E., 30.50 m. to point 3;`,
  third: `thence S. 12 deg. 30' W., 20.00 m. to point 4;`,
  last: `thence N. 77 deg. 30' W., 30.50 m. to the point of beginning;`,
  area: 'containing an area of SIX HUNDRED TEN (610) SQUARE METERS, more or less.',
  notes:
    'All points are marked on the ground by P.S. cyl. conc. mons. 15 x 60 cm.',
};

/** Writes an invented title in the usual prose, with `overrides` in place of its parts. */
export function createTitleText(
  overrides: Partial<typeof TITLE_PARTS> = {},
): string {
  return Object.values({...TITLE_PARTS, ...overrides}).join(' ');
}
