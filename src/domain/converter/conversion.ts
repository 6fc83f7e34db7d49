import {z} from 'zod';

import {
  readGeographicEntry,
  readGridEntry,
  readHeightEntry,
} from '@/domain/coordinateEntry';
import {
  type CopiedCoordinates,
  convertGeographicToGrid,
  convertGridToGeographic,
  detectZone,
  getZoneWarning,
  transformPrs92ToWgs84,
  transformWgs84ToPrs92,
} from '@/domain/geodesy';

import {
  type ConverterEntry,
  type ConverterMode,
  converterEntrySchema,
  createConverterEntry,
} from './converterEntry';

export interface Conversion extends CopiedCoordinates {
  zoneWarning: string | null;
}

function convertGeographicEntry(
  entry: ConverterEntry,
  context: z.RefinementCtx,
): Conversion | null {
  const position = readGeographicEntry(entry, context);
  if (!position) {
    return null;
  }
  const zone = entry.zone ?? detectZone(position.longitude);
  const {easting, northing, ...factors} = convertGeographicToGrid(
    position,
    zone,
  );
  return {
    datum: entry.localDatum,
    zone,
    grid: {easting, northing},
    factors,
    zoneWarning: getZoneWarning(position.longitude, zone),
  };
}

function convertGridEntry(
  entry: ConverterEntry,
  context: z.RefinementCtx,
): Conversion | null {
  const input = readGridEntry(entry, context);
  if (!input) {
    return null;
  }
  const {latitude, longitude, ...factors} = convertGridToGeographic(
    input.grid,
    input.zone,
  );
  return {
    datum: entry.localDatum,
    zone: input.zone,
    geographic: {latitude, longitude},
    factors,
    zoneWarning: getZoneWarning(longitude, input.zone),
  };
}

function convertDatumEntry(
  entry: ConverterEntry,
  context: z.RefinementCtx,
): Conversion | null {
  const position = readGeographicEntry(entry, context);
  const inputHeight = readHeightEntry(entry, context);
  if (!position || inputHeight === null) {
    return null;
  }
  const isToWgs84 = entry.direction === 'toWgs84';
  const transformPosition = isToWgs84
    ? transformPrs92ToWgs84
    : transformWgs84ToPrs92;
  const {height, ...geographic} = transformPosition({
    ...position,
    height: inputHeight,
  });
  return {
    datum: isToWgs84 ? 'WGS84' : entry.localDatum,
    isApproximate: entry.localDatum === 'Luzon 1911',
    geographic,
    height,
    zoneWarning: null,
  };
}

const CONVERTERS = {
  geographicToGrid: convertGeographicEntry,
  gridToGeographic: convertGridEntry,
  datum: convertDatumEntry,
};

/** Validates the fields of the entry's mode, and outputs their conversion. */
export const conversionSchema = converterEntrySchema.transform(
  (entry, context) => CONVERTERS[entry.mode](entry, context) ?? z.NEVER,
);

const REVERSE_MODES: Record<ConverterMode, ConverterMode> = {
  geographicToGrid: 'gridToGeographic',
  gridToGeographic: 'geographicToGrid',
  datum: 'datum',
};

/** The entry that converts the result of `entry` back. */
export function createReverseEntry(
  entry: ConverterEntry,
  conversion: Conversion,
): ConverterEntry {
  return createConverterEntry(REVERSE_MODES[entry.mode], entry.angleFormat, {
    ...conversion,
    isSample: entry.isSample,
  });
}
