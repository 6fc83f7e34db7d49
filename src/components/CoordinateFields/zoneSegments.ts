import {ZONES, formatZoneNumeral} from '@/domain/geodesy';

export const ZONE_SEGMENTS = ZONES.map(zone => ({
  value: zone,
  label: formatZoneNumeral(zone),
}));
