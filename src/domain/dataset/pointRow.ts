import {type Zone, validateCoordinate} from '@/domain/geodesy';

import {computePairDiscrepancy} from './coordinates';
import {MAX_TEXT_LENGTH, normalizeToNfc} from './text';
import type {PointRecord} from './types';

// The checks are written out because a schema library is too slow for 150,000
// rows in an interpreter.

const FIELD_COUNT = 14;
/** Largest distance, in metres, between the two coordinate pairs of a row. */
const MAX_PAIR_DISCREPANCY = 0.005;

function throwInvalidField(name: keyof PointRecord, value: unknown): never {
  throw new TypeError(`Invalid ${name}: ${JSON.stringify(value).slice(0, 60)}`);
}

function readText(name: keyof PointRecord, value: unknown): string {
  if (
    typeof value !== 'string' ||
    value.trim() === '' ||
    value.length > MAX_TEXT_LENGTH
  ) {
    throwInvalidField(name, value);
  }
  return normalizeToNfc(value);
}

function readOptionalText(name: keyof PointRecord, value: unknown) {
  return value === null ? null : readText(name, value);
}

function readNumber(
  name: 'easting' | 'northing' | 'latitude' | 'longitude' | 'elevation',
  value: unknown,
): number {
  const axis = name === 'elevation' ? 'height' : name;
  return typeof value === 'number' && !validateCoordinate(axis, value)
    ? value
    : throwInvalidField(name, value);
}

function readDatum(value: unknown) {
  return value === 'PRS92' || value === 'Luzon 1911'
    ? value
    : throwInvalidField('datum', value);
}

function readZone(value: unknown): Zone {
  return value === 1 || value === 2 || value === 3 || value === 4 || value === 5
    ? value
    : throwInvalidField('zone', value);
}

/** Converts one element of a dataset file's `points`. Throws if it is invalid. */
export function decodePointRow(row: unknown): PointRecord {
  if (!Array.isArray(row) || row.length !== FIELD_COUNT) {
    throw new TypeError(`Expected an array of ${FIELD_COUNT} fields`);
  }
  const point: PointRecord = {
    monumentId: readText('monumentId', row[0]),
    surveyNumber: readOptionalText('surveyNumber', row[1]),
    province: readText('province', row[2]),
    municipality: readText('municipality', row[3]),
    barangay: readOptionalText('barangay', row[4]),
    datum: readDatum(row[5]),
    zone: readZone(row[6]),
    easting: readNumber('easting', row[7]),
    northing: readNumber('northing', row[8]),
    latitude: readNumber('latitude', row[9]),
    longitude: readNumber('longitude', row[10]),
    elevation: row[11] === null ? null : readNumber('elevation', row[11]),
    order: readOptionalText('order', row[12]),
    remarks: readOptionalText('remarks', row[13]),
  };
  const discrepancy = computePairDiscrepancy(point);
  if (discrepancy > MAX_PAIR_DISCREPANCY) {
    throw new RangeError(
      `Grid and geographic coordinates are ${discrepancy.toFixed(3)} m apart`,
    );
  }
  return point;
}

export function encodePointRow(point: PointRecord): (string | number | null)[] {
  return [
    point.monumentId,
    point.surveyNumber,
    point.province,
    point.municipality,
    point.barangay,
    point.datum,
    point.zone,
    point.easting,
    point.northing,
    point.latitude,
    point.longitude,
    point.elevation,
    point.order,
    point.remarks,
  ];
}
