import {createPlaceKey} from '@/domain/search';

import {PROVINCE_NAMES} from './provinceNames';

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
