import {
  ZONES,
  type Zone,
  convertGridToWgs84,
  validateGridPosition,
} from '@/domain/geodesy';

import type {LookupRecord, Refusal} from './lookupFile';
import type {PlaceChecks} from './placeChecks';

export type LookupZone = Zone | 'I-A';

/** Zone I-A has its central meridian at 118°30′ E, half a degree west of zone II's. */
const ZONE_I_A_OFFSET_DEG = -0.5;

/** About 1 km, well above the shift between Luzon 1911 and WGS84. */
const LONGITUDE_TOLERANCE_DEG = 0.01;

function listCandidates(record: LookupRecord) {
  const candidates = ZONES.map(zone => ({
    zone,
    position: convertGridToWgs84(record, zone),
  }));
  if (record.province !== 'Palawan') {
    return candidates;
  }
  const {latitude, longitude} = convertGridToWgs84(record, 2);
  return [
    ...candidates,
    {
      zone: 'I-A' as const,
      position: {latitude, longitude: longitude + ZONE_I_A_OFFSET_DEG},
    },
  ];
}

/** Returns the one zone that puts `record` in its province and near its municipality. */
export function inferZone(
  record: LookupRecord,
  checks: PlaceChecks,
): {zone: LookupZone} | Refusal {
  if (ZONES.every(zone => validateGridPosition(record, zone))) {
    return {reason: 'Outside the Philippines in every zone'};
  }
  const candidates = listCandidates(record);
  const inProvince = candidates.filter(({position}) =>
    checks.isInProvince(position),
  );
  if (inProvince.length === 0) {
    return {reason: 'Outside its province in every zone'};
  }
  const [match, otherMatch] = inProvince.filter(({position}) =>
    checks.isNearMunicipality(position, record.municipality),
  );
  if (!match) {
    return {reason: 'Far from its municipality'};
  }
  const {listedLongitude} = record;
  const listedMatch = candidates.find(
    ({position}) =>
      listedLongitude !== null &&
      Math.abs(position.longitude - listedLongitude) < LONGITUDE_TOLERANCE_DEG,
  );
  if (listedMatch && listedMatch !== match) {
    return {reason: 'Ambiguous: its listed longitude fits another zone'};
  }
  return otherMatch
    ? {reason: 'Ambiguous: fits more than one zone'}
    : {zone: match.zone};
}
