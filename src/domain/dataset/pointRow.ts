import type {Zone} from '@/domain/geodesy';

import type {PointRecord} from './types';

// The checks are written out because a schema library is too slow for 150,000
// rows in an interpreter.

const FIELD_COUNT = 14;
export const MAX_TEXT_LENGTH = 500;

/** Characters below U+0300 are unchanged by NFC, and `normalize` is slow on Android. */
const NORMALIZABLE_PATTERN = /[\u0300-\uffff]/;

function throwInvalidField(name: keyof PointRecord, value: unknown): never {
  throw new TypeError(`Invalid ${name}: ${JSON.stringify(value).slice(0, 60)}`);
}

function readText(name: keyof PointRecord, value: unknown): string {
  if (
    typeof value !== 'string' ||
    value.length === 0 ||
    value.length > MAX_TEXT_LENGTH
  ) {
    throwInvalidField(name, value);
  }
  return NORMALIZABLE_PATTERN.test(value) ? value.normalize('NFC') : value;
}

function readOptionalText(name: keyof PointRecord, value: unknown) {
  return value === null ? null : readText(name, value);
}

function readNumber(name: keyof PointRecord, value: unknown): number {
  return typeof value === 'number' ? value : throwInvalidField(name, value);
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
  return {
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
