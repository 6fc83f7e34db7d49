import {z} from 'zod';

import {
  coordinateEntrySchema,
  createCoordinateEntry,
  readGeographicEntry,
  readGridEntry,
} from '@/domain/coordinateEntry';
import {
  type AngleFormat,
  type CoordinateSet,
  DATUMS,
  type GridPosition,
  type ParseResult,
  SAMPLE_MARKER,
  type Zone,
  convertGeographicToGrid,
  convertWgs84ToLocal,
  detectZone,
} from '@/domain/geodesy';

import {formatTiePointName} from '../traverse';
import type {TiePoint} from '../types';

export const MAX_TIE_POINT_NAME_LENGTH = 120;

export const tiePointEntrySchema = coordinateEntrySchema.extend({
  name: z.string(),
  /** Null until the user or a pasted text states it. There is no default. */
  datum: z.enum(DATUMS).nullable(),
  coordinateKind: z.enum(['grid', 'geographic']),
});

type TiePointEntry = z.infer<typeof tiePointEntrySchema>;

function projectGeographicEntry(
  entry: TiePointEntry,
  context: z.RefinementCtx,
): {grid: GridPosition; zone: Zone} | null {
  const position = readGeographicEntry(entry, context);
  if (!position) {
    return null;
  }
  const local =
    entry.datum === 'WGS84' ? convertWgs84ToLocal(position) : position;
  const zone = entry.zone ?? detectZone(local.longitude);
  return {grid: convertGeographicToGrid(local, zone), zone};
}

function validateDatum({datum, coordinateKind}: TiePointEntry): string | null {
  if (!datum) {
    return 'Choose the datum that your record states';
  }
  return datum === 'WGS84' && coordinateKind === 'grid'
    ? 'Grid values are on PRS92 or Luzon 1911, never WGS84'
    : null;
}

/** Validates a typed tie point. A WGS84 position becomes a PRS92 one. */
export const typedTiePointSchema = tiePointEntrySchema.transform(
  (entry, context): TiePoint => {
    const name = entry.name.trim().normalize('NFC');
    const position =
      entry.coordinateKind === 'grid'
        ? readGridEntry(entry, context)
        : projectGeographicEntry(entry, context);
    const datumError = validateDatum(entry);
    if (!name) {
      context.addIssue({
        code: 'custom',
        path: ['name'],
        message: 'Enter the name of the monument',
      });
    }
    if (datumError) {
      context.addIssue({code: 'custom', path: ['datum'], message: datumError});
    }
    if (!position || !name || datumError) {
      return z.NEVER;
    }
    return {
      pointId: null,
      name,
      surveyNumber: null,
      municipality: null,
      province: null,
      datum: entry.datum === 'Luzon 1911' ? 'Luzon 1911' : 'PRS92',
      zone: position.zone,
      easting: position.grid.easting,
      northing: position.grid.northing,
      isSample: entry.isSample || SAMPLE_MARKER.test(name),
    };
  },
);

/** An empty entry, or one that edits `tiePoint`. */
export function createTiePointEntry(
  tiePoint: TiePoint | null,
  angleFormat: AngleFormat,
): TiePointEntry {
  return {
    ...createCoordinateEntry(
      tiePoint
        ? {grid: tiePoint, zone: tiePoint.zone, isSample: tiePoint.isSample}
        : {},
      angleFormat,
    ),
    name: tiePoint ? formatTiePointName(tiePoint) : '',
    datum: tiePoint?.datum ?? null,
    coordinateKind: 'grid',
  };
}

/** A datum or zone that `pasted` does not state is cleared, so that the form asks for it. */
export function applyPastedTiePoint(
  entry: TiePointEntry,
  pasted: CoordinateSet,
): ParseResult<TiePointEntry> {
  // Transforming it would give Luzon 1911 values the name PRS92.
  if (pasted.isApproximate) {
    return {
      error:
        'This WGS84 position is only approximate. Use the monument’s Luzon 1911 values',
    };
  }
  return {
    value: {
      ...createCoordinateEntry(pasted, entry.angleFormat),
      name: entry.name,
      datum: pasted.datum ?? null,
      coordinateKind: pasted.grid ? 'grid' : 'geographic',
    },
  };
}
