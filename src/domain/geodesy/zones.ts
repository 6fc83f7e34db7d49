import {normalizeSymbols} from './normalizeSymbols';
import {PTM} from './parameters';
import type {ParseResult, Zone} from './types';

export const ZONES: readonly Zone[] = [1, 2, 3, 4, 5];

const NUMERALS: Record<Zone, string> = {
  1: 'I',
  2: 'II',
  3: 'III',
  4: 'IV',
  5: 'V',
};
const HALF_WIDTH_DEG = 1;
const WARNING_OFFSET_DEG = 2;

/** The zone with the nearest central meridian. A boundary goes to the lower zone. */
export function detectZone(longitude: number): Zone {
  return (
    ZONES.find(
      zone => longitude <= PTM.centralMeridians[zone] + HALF_WIDTH_DEG,
    ) ?? 5
  );
}

/** `III` */
export function formatZoneNumeral(zone: Zone): string {
  return NUMERALS[zone];
}

/** `Zone III` */
export function formatZone(zone: Zone): string {
  return `Zone ${NUMERALS[zone]}`;
}

/** Reads `3`, `III`, `Zone III` and `PTM zone 3`, in any letter case. */
export function parseZone(text: string): ParseResult<Zone> {
  const name = normalizeSymbols(text)
    .toUpperCase()
    .replace(/^(?:PTM[ -]?)?(?:ZONE[ :-]*)?/, '');
  if (/^[I1][ (-]*A\)?$/.test(name)) {
    return {
      error:
        'Zone I-A (Palawan, central meridian 118°30′ E) is not supported. Its values are not Zone I or II values',
    };
  }
  if (/^5[0-2] ?[NPQ]?$/.test(name)) {
    return {error: 'UTM coordinates are not supported'};
  }
  const value = ZONES.find(
    zone => name === NUMERALS[zone] || name === String(zone),
  );
  return value ? {value} : {error: 'Zone must be I, II, III, IV or V'};
}

/** Returns a warning if `longitude` is more than 2° from the zone's central meridian. */
export function getZoneWarning(longitude: number, zone: Zone): string | null {
  const centralMeridian = PTM.centralMeridians[zone];
  return Math.abs(longitude - centralMeridian) > WARNING_OFFSET_DEG
    ? `This position is more than ${WARNING_OFFSET_DEG}° from the central meridian of ${formatZone(zone)} (${centralMeridian}°\u00A0E). ${formatZone(detectZone(longitude))} is the nearest.`
    : null;
}
