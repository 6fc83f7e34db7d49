import type {LocalDatum} from '@/domain/geodesy';

import type {PointRecord} from '../types';

export type PointField = keyof PointRecord;

/** Header names after `normalizeHeader`. For each field, an earlier name wins over a later one. */
const HEADER_NAMES: [PointField, string][] = [
  [
    'monumentId',
    'monumentid monument monumentname monumentno tiepoint tiepointname controlpoint stationname station stationid stationno pointname pointid name point pointno sta stn pt id',
  ],
  [
    'surveyNumber',
    'surveyno survey cadastralsurveyno cadastralsurvey cadastralno cadno cadastre',
  ],
  ['province', 'province provincename prov'],
  [
    'municipality',
    'municipality municipalitycity citymunicipality municipalityname city town towncity citytown mun',
  ],
  ['barangay', 'barangay barangayname brgy bgy barrio'],
  ['datum', 'datum horizontaldatum referencesystem'],
  // A UTM zone is read so that its rows are refused: UTM values look like PTM values.
  ['zone', 'zone zoneno utmzone'],
  ['easting', 'easting eastings eastingx xeasting east e x'],
  ['northing', 'northing northings northingy ynorthing north n y'],
  ['latitude', 'latitude latituden lat latn'],
  ['longitude', 'longitude longitudee long longe lon lone lng'],
  // "Height" is absent on purpose: it is often ellipsoidal, which is no elevation.
  ['elevation', 'elevation orthometricheight elev elevationz z'],
  ['order', 'order orderclass orderofaccuracy accuracyclass class'],
  ['remarks', 'remarks remark notes note comments comment description desc'],
];

const HEADER_MATCHES = new Map(
  HEADER_NAMES.flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, {field, rank}] as const),
  ),
);

const DATUM_PATTERNS: [LocalDatum, RegExp][] = [
  ['PRS92', /prs/i],
  ['Luzon 1911', /luzon/i],
];

/**
 * Words that do not change a column's meaning. Those that do (WGS84, UTM,
 * local, feet) stay in the name, so that such a column matches no field.
 */
const QUALIFIER_PATTERN =
  /\b(?:in|or|m|meters?|metres?|msl|deg|degrees|decimal|dd|dms|ptm|ppcs|tm|grid|coord|coordinates?|prs(?: ?92)?|luzon(?: ?1911)?)\b/g;

export const COORDINATE_FIELDS = [
  'easting',
  'northing',
  'latitude',
  'longitude',
] as const;

export interface ColumnLayout {
  indexByField: Partial<Record<PointField, number>>;
  /** The datums named in coordinate headers, as in `Easting (PRS92)`. */
  headerDatums: LocalDatum[];
  /** Headers that compete with another header for one field. */
  ambiguousHeaders: string[];
  ignoredHeaders: string[];
}

function normalizeHeader(header: string): string {
  return header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|number|num\b/g, ' no')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(QUALIFIER_PATTERN, '')
    .replace(/ /g, '');
}

export function matchColumns(headers: string[]): ColumnLayout {
  const matches = headers
    .flatMap((header, index) => {
      const match = HEADER_MATCHES.get(normalizeHeader(header));
      return match ? [{...match, header, index}] : [];
    })
    .sort((left, right) => left.rank - right.rank || left.index - right.index);

  const chosen = new Map<PointField, (typeof matches)[number]>();
  const ambiguousHeaders: string[] = [];
  for (const match of matches) {
    const previous = chosen.get(match.field);
    if (!previous) {
      chosen.set(match.field, match);
    } else if (previous.rank === match.rank && match.field !== 'remarks') {
      ambiguousHeaders.push(previous.header, match.header);
    }
  }

  const columns = [...chosen.values()];
  const coordinateHeaders = COORDINATE_FIELDS.map(
    field => chosen.get(field)?.header,
  ).join();
  return {
    indexByField: Object.fromEntries(
      columns.map(({field, index}) => [field, index]),
    ),
    headerDatums: DATUM_PATTERNS.filter(([, pattern]) =>
      pattern.test(coordinateHeaders),
    ).map(([datum]) => datum),
    ambiguousHeaders,
    ignoredHeaders: headers.filter(
      (header, index) =>
        header && !columns.some(column => column.index === index),
    ),
  };
}
