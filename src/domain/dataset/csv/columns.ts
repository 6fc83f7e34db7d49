import type {PointRecord} from '../types';

export type PointField = keyof PointRecord;
export type AngleField = 'latitude' | 'longitude';

/** Header names after `normalizeHeader`. For each field, an earlier name wins over a later one. */
const HEADER_NAMES: [PointField, string][] = [
  [
    'monumentId',
    'monumentid monument monumentname monumentno tiepoint tiepointname controlpoint stationname station stationid stationno pointname ptname pointid ptid name point pointno ptno stano sta stn pt id p nopoint no',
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
  [
    'datum',
    'datum horizontaldatum referencesystem coordinatesystem crs csname',
  ],
  // A UTM zone is read so that its rows are refused: UTM values look like PTM values.
  ['zone', 'zone zoneno utmzone projection'],
  // X is north on a total station and east in GIS software, so the other word decides.
  [
    'easting',
    'easting eastings eastinge eastingx eastingy xeasting yeasting east ex ey e x',
  ],
  [
    'northing',
    'northing northings northingn northingy northingx ynorthing xnorthing north ny nx n y',
  ],
  ['latitude', 'latitude latituden latituded lat latn latd'],
  [
    'longitude',
    'longitude longitudee longituded long longe longd lon lone lond lng',
  ],
  // "Height" is absent on purpose: it is often ellipsoidal, which is no elevation.
  [
    'elevation',
    'elevation orthometricheight orthoheight orthohgt elev elevationz z',
  ],
  ['order', 'order orderclass orderofaccuracy accuracyclass class'],
  [
    'remarks',
    'remarks remark notes note comments comment description desc featurecode code d',
  ],
];

const HEADER_MATCHES = new Map(
  HEADER_NAMES.flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, {field, rank}] as const),
  ),
);

/**
 * Words that do not change a column's meaning. Those that do (WGS84, UTM,
 * local, feet) stay in the name, so that such a column matches no field.
 */
const QUALIFIER_PATTERN =
  /\b(?:in|or|m|meters?|metres?|msl|deg|degrees?|decimal|dd|dms|ptm|ppcs|tm|grid|geographic|geodetic|coord|coordinates?(?! system)|zone (?:i{1,3}|i?v|[1-5])|prs(?: ?(?:19)?92)?|luzon(?: ?1911)?)\b/g;

/** Headers of the minutes and the seconds column. Under a merged cell they are empty. */
const ANGLE_PART_HEADERS = [
  /^$|(?:^|[^a-z]|lat|long?)(?:mm?|mins?|minutes?)\W*$|['′]\)?$/i,
  /^$|(?:^|[^a-z]|lat|long?)(?:ss?|secs?|seconds?)\W*$|["″]\)?$/i,
];

export const COORDINATE_FIELDS = [
  'easting',
  'northing',
  'latitude',
  'longitude',
] as const;

export interface ColumnLayout {
  headers: string[];
  indexByField: Partial<Record<PointField, number>>;
  /** The minutes and seconds columns, if the column in `indexByField` holds only degrees. */
  anglePartIndexes: Record<AngleField, number[]>;
  /** Headers that compete with another header for one field. */
  ambiguousHeaders: string[];
  ignoredHeaders: string[];
}

export function normalizeHeader(header: string): string {
  return header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|number|num\b/g, ' no')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(QUALIFIER_PATTERN, '')
    .replace(/ /g, '');
}

export function findField(header: string): PointField | undefined {
  return HEADER_MATCHES.get(normalizeHeader(header))?.field;
}

export function isCoordinateHeader(header: string): boolean {
  const headerField = findField(header);
  return COORDINATE_FIELDS.some(field => field === headerField);
}

/** Returns the header of the column that holds `field`; empty if there is none. */
export function getHeader(layout: ColumnLayout, field: PointField): string {
  return layout.headers[layout.indexByField[field] ?? -1] ?? '';
}

/** Returns the minutes and seconds columns that directly follow the column at `degreesIndex`. */
function findAnglePartIndexes(headers: string[], degreesIndex = -1): number[] {
  const field = findField(headers[degreesIndex] ?? '');
  if (field !== 'latitude' && field !== 'longitude') {
    return [];
  }
  const indexes: number[] = [];
  for (const pattern of ANGLE_PART_HEADERS) {
    const index = degreesIndex + indexes.length + 1;
    const header = headers[index];
    if (header === undefined || !pattern.test(header)) {
      break;
    }
    indexes.push(index);
  }
  return indexes;
}

export function matchColumns(headers: string[]): ColumnLayout {
  const partIndexes = headers.flatMap((_, index) =>
    findAnglePartIndexes(headers, index),
  );
  const matches = headers
    .flatMap((header, index) => {
      const match = HEADER_MATCHES.get(normalizeHeader(header));
      return match && !partIndexes.includes(index)
        ? [{...match, header, index}]
        : [];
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

  const indexByField: ColumnLayout['indexByField'] = Object.fromEntries(
    [...chosen].map(([field, {index}]) => [field, index]),
  );
  const latitudeParts = findAnglePartIndexes(headers, indexByField.latitude);
  // Empty headers after the longitude alone are unused columns at the end of the row.
  const longitudeParts = findAnglePartIndexes(
    headers,
    indexByField.longitude,
  ).filter(
    (index, partIndex) => headers[index] || partIndex < latitudeParts.length,
  );
  const usedIndexes = [
    ...Object.values(indexByField),
    ...latitudeParts,
    ...longitudeParts,
  ];
  return {
    headers,
    indexByField,
    anglePartIndexes: {
      latitude: latitudeParts,
      longitude: longitudeParts,
    },
    ambiguousHeaders,
    ignoredHeaders: headers.filter(
      (header, index) => header && !usedIndexes.includes(index),
    ),
  };
}
