/** A point matches when it meets every criterion that is not empty or null. */
export interface PointFilter {
  /** Matches the monument ID, survey number, barangay, municipality and province. */
  text: string;
  /** Any spelling of the name. */
  province: string | null;
  /** Any spelling of the name. */
  municipality: string | null;
  /** Matches any part of the monument ID. */
  monumentId: string;
}

export const EMPTY_POINT_FILTER: PointFilter = {
  text: '',
  province: null,
  municipality: null,
  monumentId: '',
};

export function isFilterEmpty(filter: PointFilter): boolean {
  return (
    filter.text.trim() === '' &&
    filter.province === null &&
    filter.municipality === null &&
    filter.monumentId.trim() === ''
  );
}
