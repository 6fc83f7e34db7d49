import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import type {GeodeticPosition, Zone} from '@/domain/geodesy';

export const geodeticPositionArbitrary: fc.Arbitrary<GeodeticPosition> = fc
  .tuple(
    fc.integer({min: 4e12, max: 22e12}),
    fc.integer({min: 116e12, max: 127e12}),
    fc.integer({min: -500e6, max: 9000e6}),
  )
  // Scaled integers are uniform; fc.double favours values near 0.
  .map(([latitude, longitude, height]) => ({
    latitude: latitude / 1e12,
    longitude: longitude / 1e12,
    height: height / 1e6,
  }));

function readReferenceRows<Row>(fileName: string): Row[] {
  const text = readFileSync(
    path.join(__dirname, 'geodesyReference', fileName),
    'utf8',
  );
  return Papa.parse<Row>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

export const PTM_REFERENCE_ROWS = readReferenceRows<
  Record<'zone' | 'auto_zone', Zone> &
    Record<
      | 'latitude'
      | 'longitude'
      | 'easting'
      | 'northing'
      | 'convergence_deg'
      | 'point_scale',
      number
    >
>('ptm-reference.csv');

export const DATUM_REFERENCE_ROWS = readReferenceRows<
  Record<`${'wgs84' | 'prs92'}_${keyof GeodeticPosition}`, number>
>('datum-reference.csv').map(row => ({
  wgs84: {
    latitude: row.wgs84_latitude,
    longitude: row.wgs84_longitude,
    height: row.wgs84_height,
  },
  prs92: {
    latitude: row.prs92_latitude,
    longitude: row.prs92_longitude,
    height: row.prs92_height,
  },
}));
