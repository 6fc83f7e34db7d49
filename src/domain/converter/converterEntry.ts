import {z} from 'zod';

import {
  coordinateEntrySchema,
  createCoordinateEntry,
} from '@/domain/coordinateEntry';
import {
  type AngleFormat,
  type CoordinateSet,
  type Datum,
  type PastedCoordinates,
  formatZone,
} from '@/domain/geodesy';

export const CONVERTER_MODES = [
  'geographicToGrid',
  'gridToGeographic',
  'datum',
] as const;

export const converterEntrySchema = coordinateEntrySchema.extend({
  mode: z.enum(CONVERTER_MODES),
  /** The datum of every value that is not WGS84, in the input and in the result. */
  localDatum: z.enum(['PRS92', 'Luzon 1911']),
  direction: z.enum(['toWgs84', 'fromWgs84']),
});

export type ConverterEntry = z.infer<typeof converterEntrySchema>;
export type ConverterMode = ConverterEntry['mode'];

export function createConverterEntry(
  mode: ConverterMode,
  angleFormat: AngleFormat,
  coordinates: CoordinateSet = {},
): ConverterEntry {
  const {datum, isApproximate} = coordinates;
  return {
    ...createCoordinateEntry(coordinates, angleFormat),
    mode,
    // An approximate WGS84 position came from Luzon 1911, and converts back to it.
    localDatum:
      datum === 'Luzon 1911' || isApproximate ? 'Luzon 1911' : 'PRS92',
    direction: datum === 'WGS84' ? 'fromWgs84' : 'toWgs84',
  };
}

export function getInputDatum({
  mode,
  direction,
  localDatum,
}: ConverterEntry): Datum {
  return mode === 'datum' && direction === 'fromWgs84' ? 'WGS84' : localDatum;
}

/** Keeps `currentMode` if it can convert the coordinates on their own datum. */
function selectMode(
  currentMode: ConverterMode,
  {datum, grid, geographic, height}: CoordinateSet,
): ConverterMode {
  if (!geographic) {
    return 'gridToGeographic';
  }
  if (datum === 'WGS84') {
    return 'datum';
  }
  if (currentMode === 'gridToGeographic' && !grid) {
    return height === undefined ? 'geographicToGrid' : 'datum';
  }
  return currentMode;
}

/** Switches the mode, datum and zone to those that `pasted` states. An unstated one stays as in `entry`. */
export function applyPastedCoordinates(
  entry: ConverterEntry,
  pasted: CoordinateSet,
): ConverterEntry {
  const filled = createConverterEntry(
    selectMode(entry.mode, pasted),
    entry.angleFormat,
    pasted,
  );
  const {localDatum, direction} = pasted.datum ? filled : entry;
  return {...filled, localDatum, direction, zone: filled.zone ?? entry.zone};
}

/** Whether `entry` reads an unlabelled latitude and longitude on a local datum. */
export function couldBeWgs84(
  pasted: CoordinateSet,
  entry: ConverterEntry,
): boolean {
  return !pasted.datum && !pasted.grid && getInputDatum(entry) !== 'WGS84';
}

/** Says what had to be assumed when `pasted` became `entry`; null if nothing. */
export function describePasteAssumptions(
  pasted: PastedCoordinates,
  entry: ConverterEntry,
): string | null {
  const datum = getInputDatum(entry);
  const sentences = [
    pasted.hasMorePositions &&
      'The text lists several positions. This is the first.',
    !pasted.datum && `The text names no datum, so it is read as ${datum}.`,
    couldBeWgs84(pasted, entry) &&
      'A position from a GPS, a phone or a web map is WGS84, about 200 m away.',
    !pasted.datum &&
      !pasted.zone &&
      pasted.grid &&
      'Grid values from a GPS or Google Earth are UTM, which Sukat does not convert.',
    entry.mode !== 'datum' &&
      !pasted.zone &&
      entry.zone &&
      `The text names no zone, so ${formatZone(entry.zone)} is kept.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
