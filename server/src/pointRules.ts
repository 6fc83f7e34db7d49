import proj4 from 'proj4';

/** The leading fields of the PointRow schema in openapi.yaml. */
export type PointRow = [
  monumentId: string,
  surveyNumber: string | null,
  province: string,
  municipality: string,
  barangay: string | null,
  datum: string,
  zone: keyof typeof PTM_PROJECTIONS,
  easting: number,
  northing: number,
  latitude: number,
  longitude: number,
];

/** UTF-16 code units, as the app counts. The schema's maxLength counts code points. */
const MAX_TEXT_LENGTH = 500;

/** Metres. The app's limit is 0.005; the 0.01 mm margin covers its different formula. */
const MAX_PAIR_DISCREPANCY = 0.00499;

function createPtmProjection(centralMeridian: number) {
  return proj4(
    '+proj=longlat +ellps=clrk66',
    `+proj=tmerc +ellps=clrk66 +lon_0=${centralMeridian} +k=0.99995 +x_0=500000`,
  );
}

export const PTM_PROJECTIONS = {
  1: createPtmProjection(117),
  2: createPtmProjection(119),
  3: createPtmProjection(121),
  4: createPtmProjection(123),
  5: createPtmProjection(125),
};

/** Applies the app's row rules that JSON Schema cannot express. Throws at the first violation. */
export function validatePointRows(rows: readonly PointRow[]): void {
  const indexByIdentity = new Map<string, number>();

  rows.forEach((row, index) => {
    const [
      monumentId,
      surveyNumber,
      province,
      municipality,
      ,
      datum,
      zone,
      easting,
      northing,
      latitude,
      longitude,
    ] = row;

    if (
      row.some(
        field => typeof field === 'string' && field.length > MAX_TEXT_LENGTH,
      )
    ) {
      throw new Error(
        `Invalid dataset file: /points/${index} has text over ${MAX_TEXT_LENGTH} UTF-16 code units`,
      );
    }

    const projected = PTM_PROJECTIONS[zone].forward({
      x: longitude,
      y: latitude,
    });
    const discrepancy = Math.hypot(
      projected.x - easting,
      projected.y - northing,
    );
    if (discrepancy > MAX_PAIR_DISCREPANCY) {
      throw new Error(
        `Invalid dataset file: /points/${index} has grid and geographic coordinates ${discrepancy.toFixed(3)} m apart`,
      );
    }

    const identity = [
      monumentId,
      surveyNumber,
      province,
      municipality,
      datum,
      zone,
      Math.round(easting * 1000),
      Math.round(northing * 1000),
    ]
      .join('\n')
      .normalize('NFC')
      .toUpperCase();
    const firstIndex = indexByIdentity.get(identity);
    if (firstIndex !== undefined) {
      throw new Error(
        `Invalid dataset file: /points/${index} duplicates /points/${firstIndex}`,
      );
    }
    indexByIdentity.set(identity, index);
  });
}
