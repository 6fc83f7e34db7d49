import {featureCollection, multiPolygon} from '@turf/helpers';
import {union} from '@turf/union';
import type {Feature, FeatureCollection, MultiPolygon} from 'geojson';

import {
  getAttribute,
  getPolygons,
  readLayer,
  roundCoordinates,
} from './naturalEarth';

interface OutlineProperties {
  /** More than one where Natural Earth predates the division of a province. */
  provinces: string[];
}

export type ProvinceOutline = Feature<MultiPolygon, OutlineProperties>;

export const METRO_MANILA = 'Metro Manila';

/** By ISO 3166-2 code, where the Natural Earth name is outdated. */
const CURRENT_NAMES: Record<string, string[]> = {
  'PH-COM': ['Davao de Oro'],
  'PH-DAS': ['Davao del Sur', 'Davao Occidental'],
  'PH-MAG': ['Maguindanao del Norte', 'Maguindanao del Sur'],
  'PH-MDC': ['Occidental Mindoro'],
  'PH-MDR': ['Oriental Mindoro'],
  'PH-MNL': [METRO_MANILA],
  'PH-SUN': ['Surigao del Norte', 'Dinagat Islands'],
};

/** Independent cities that Natural Earth does not code with the province that they lie in. */
const CITY_PROVINCE_CODES: Record<string, string> = {
  Bacolod: 'PH-NEC',
  Cotabato: 'PH-MAG',
  Davao: 'PH-DAS',
  'Lapu-Lapu': 'PH-CEB',
  Mandaue: 'PH-CEB',
  Zamboanga: 'PH-ZAS',
};

function isProvince(feature: Feature): boolean {
  return getAttribute(feature, 'type_en') === 'Province';
}

function getProvinceCode(feature: Feature): string {
  const cityProvinceCode = isProvince(feature)
    ? undefined
    : CITY_PROVINCE_CODES[getAttribute(feature, 'name')];
  return cityProvinceCode ?? getAttribute(feature, 'iso_3166_2');
}

function mergeParts(code: string, parts: Feature[]): ProvinceOutline {
  const shapes = parts.map(part => multiPolygon(getPolygons(part)));
  const merged =
    shapes.length > 1 ? union(featureCollection(shapes)) : shapes[0];
  const provinces =
    CURRENT_NAMES[code] ??
    parts.filter(isProvince).map(part => getAttribute(part, 'name'));
  if (!merged || provinces.length === 0) {
    throw new Error(`No province has the ISO 3166-2 code ${code}`);
  }
  return multiPolygon(getPolygons(merged), {provinces});
}

/** Returns one outline per province, with its independent cities dissolved into it. */
export async function buildProvinceOutlines(
  inputDirectory: string,
): Promise<FeatureCollection<MultiPolygon, OutlineProperties>> {
  const features = await readLayer(
    inputDirectory,
    'cultural/ne_10m_admin_1_states_provinces_lakes',
  );
  const parts = features.filter(
    feature => getAttribute(feature, 'adm0_a3') === 'PHL',
  );
  const codes = [...new Set(parts.map(getProvinceCode))].sort();
  const outlines = codes.map(code =>
    mergeParts(
      code,
      parts.filter(part => getProvinceCode(part) === code),
    ),
  );
  return roundCoordinates(featureCollection(outlines));
}
