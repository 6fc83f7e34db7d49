import type {GeographicPosition} from '@/domain/geodesy';
import {isInBounds, padBounds} from '@/domain/map/bounds';
import {createPlaceKey} from '@/domain/search';

import {PROVINCE_BOUNDS, PROVINCE_NAMES} from './provinceTable';

/** About 55 km, for islets and for control in the next province. A wrong zone moves a point by 2°. */
const MARGIN_DEG = 0.5;

const ALIASES: [alias: string, name: string][] = [
  ['Compostela Valley', 'Davao de Oro'],
  ['Mindoro Occidental', 'Occidental Mindoro'],
  ['Mindoro Oriental', 'Oriental Mindoro'],
  ['National Capital Region', 'Metro Manila'],
  ['NCR', 'Metro Manila'],
  ['North Cotabato', 'Cotabato'],
  ['Nueva Viscaya', 'Nueva Vizcaya'],
  ['Western Samar', 'Samar'],
];

const NAMES_BY_KEY = new Map([
  ...PROVINCE_NAMES.map(name => [createPlaceKey(name), name] as const),
  ...ALIASES.map(([alias, name]) => [createPlaceKey(alias), name] as const),
]);

/** Returns the official name for any spelling or former name of a province. */
export function findProvinceName(text: string): string | undefined {
  // A place key drops "City", but Quezon City is not in Quezon.
  return /\bcity\b/i.test(text)
    ? undefined
    : NAMES_BY_KEY.get(createPlaceKey(text.replace(/^province of /i, '')));
}

/** False also when `province` is not an official name. */
export function isFarFromProvince(
  position: GeographicPosition,
  province: string,
): boolean {
  const bounds = PROVINCE_BOUNDS[province];
  return (
    bounds !== undefined && !isInBounds(position, padBounds(bounds, MARGIN_DEG))
  );
}
