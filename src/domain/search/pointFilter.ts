import type {Place} from './places';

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

/** Changing the province clears the municipality, which belongs to the previous one. */
export function selectProvince(
  filter: PointFilter,
  province: string | null,
): PointFilter {
  return province === filter.province
    ? filter
    : {...filter, province, municipality: null};
}

/** Also selects the town's province, because many provinces have a town of the same name. */
export function selectMunicipality(
  filter: PointFilter,
  municipality: Place | null,
): PointFilter {
  return {
    ...filter,
    province: municipality?.province ?? filter.province,
    municipality: municipality?.name ?? null,
  };
}
