import type {PointRecord} from '@/domain/dataset';
import {convertLocalToWgs84} from '@/domain/geodesy';
import {
  convertWgs84ToGeocentric,
  createSearchKeyBuilder,
} from '@/domain/search';
import type {SqlValue} from '@/services/SqlDatabase';

export const ANNOTATION_COLUMNS = [
  'barangay',
  'elevation',
  'order_class',
  'remarks',
];
export const POINT_COLUMNS = [
  'id',
  'is_in_dataset',
  'signature',
  'wgs84_latitude',
  'wgs84_longitude',
  'geocentric_x',
  'geocentric_y',
  'geocentric_z',
  'search_text',
  'sort_key',
  'monument_key',
  'survey_key',
  'province_key',
  'municipality_key',
  'monument_id',
  'survey_number',
  'province',
  'municipality',
  'datum',
  'zone',
  'easting',
  'northing',
  'latitude',
  'longitude',
];

/** Returns the values of `ANNOTATION_COLUMNS`. */
export function encodeAnnotations(record: PointRecord): SqlValue[] {
  return [record.barangay, record.elevation, record.order, record.remarks];
}

/** Returns a function that computes the values of `POINT_COLUMNS`. Use one per import. */
export function createPointEncoder({isInDataset}: {isInDataset: boolean}) {
  const buildSearchKeys = createSearchKeyBuilder();
  return (id: string, record: PointRecord): SqlValue[] => {
    const wgs84 = convertLocalToWgs84(record);
    const geocentric = convertWgs84ToGeocentric(wgs84);
    const keys = buildSearchKeys(record);
    return [
      id,
      Number(isInDataset),
      keys.signature,
      wgs84.latitude,
      wgs84.longitude,
      geocentric.x,
      geocentric.y,
      geocentric.z,
      keys.searchText,
      keys.sortKey,
      keys.monumentKey,
      keys.surveyKey,
      keys.provinceKey,
      keys.municipalityKey,
      record.monumentId,
      record.surveyNumber,
      record.province,
      record.municipality,
      record.datum,
      record.zone,
      record.easting,
      record.northing,
      record.latitude,
      record.longitude,
    ];
  };
}
