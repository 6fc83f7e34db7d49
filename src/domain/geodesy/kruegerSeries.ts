import {PTM} from './parameters';

// Equation numbers refer to C. F. F. Karney, "Transverse Mercator with an
// accuracy of a few nanometers", Journal of Geodesy 85 (2011).

const {semiMajorAxis, flattening} = PTM.ellipsoid;
const THIRD_FLATTENING = flattening / (2 - flattening);

/** Each row lists the factors of n, n², … n⁵, where n is the third flattening. */
function evaluateCoefficients(rows: number[][]): number[] {
  return rows.map(factors =>
    factors.reduceRight((sum, factor) => (sum + factor) * THIRD_FLATTENING, 0),
  );
}

/** Metres of meridian per radian of rectifying latitude (equation 14). */
export const RECTIFYING_RADIUS =
  (semiMajorAxis / (1 + THIRD_FLATTENING)) *
  (1 + THIRD_FLATTENING ** 2 / 4 + THIRD_FLATTENING ** 4 / 64);

/** α: from the spherical projection to the ellipsoidal one (equation 35). */
export const FORWARD_COEFFICIENTS = evaluateCoefficients([
  [1 / 2, -2 / 3, 5 / 16, 41 / 180, -127 / 288],
  [0, 13 / 48, -3 / 5, 557 / 1440, 281 / 630],
  [0, 0, 61 / 240, -103 / 140, 15061 / 26880],
  [0, 0, 0, 49561 / 161280, -179 / 168],
  [0, 0, 0, 0, 34729 / 80640],
]);

/** −β: from the ellipsoidal projection to the spherical one (equation 36). */
export const INVERSE_COEFFICIENTS = evaluateCoefficients([
  [-1 / 2, 2 / 3, -37 / 96, 1 / 360, 81 / 512],
  [0, -1 / 48, -1 / 15, 437 / 1440, -46 / 105],
  [0, 0, -17 / 480, 37 / 840, 209 / 4480],
  [0, 0, 0, -4397 / 161280, 11 / 504],
  [0, 0, 0, 0, -4583 / 161280],
]);

/** From conformal latitude to geodetic latitude; replaces Newton's iteration. */
const LATITUDE_COEFFICIENTS = evaluateCoefficients([
  [2, -2 / 3, -2, 116 / 45, 26 / 45],
  [0, 7 / 3, -8 / 5, -227 / 45, 2704 / 315],
  [0, 0, 56 / 15, -136 / 35, -1262 / 105],
  [0, 0, 0, 4279 / 630, -332 / 35],
  [0, 0, 0, 0, 4174 / 315],
]);

interface SeriesValue {
  xi: number;
  eta: number;
  derivativeReal: number;
  derivativeImaginary: number;
}

/**
 * Evaluates ζ + Σ cⱼ sin 2jζ and its derivative, for ζ = `xi` + i `eta`
 * (north and east, in radians). Angle addition gives each further term, so the
 * sum needs four transcendental calls.
 */
export function evaluateSeries(
  coefficients: readonly number[],
  xi: number,
  eta: number,
): SeriesValue {
  const sinStep = Math.sin(2 * xi);
  const cosStep = Math.cos(2 * xi);
  const sinhStep = Math.sinh(2 * eta);
  const coshStep = Math.cosh(2 * eta);
  const sum = {xi, eta, derivativeReal: 1, derivativeImaginary: 0};
  let sin = sinStep;
  let cos = cosStep;
  let sinh = sinhStep;
  let cosh = coshStep;
  let multiple = 2;
  for (const coefficient of coefficients) {
    sum.xi += coefficient * sin * cosh;
    sum.eta += coefficient * cos * sinh;
    sum.derivativeReal += multiple * coefficient * cos * cosh;
    sum.derivativeImaginary -= multiple * coefficient * sin * sinh;

    const nextSin = sin * cosStep + cos * sinStep;
    const nextSinh = sinh * coshStep + cosh * sinhStep;
    cos = cos * cosStep - sin * sinStep;
    cosh = cosh * coshStep + sinh * sinhStep;
    sin = nextSin;
    sinh = nextSinh;
    multiple += 2;
  }
  return sum;
}

/** Both latitudes are in radians. */
export function convertConformalToGeodetic(conformalLatitude: number): number {
  const twiceCos = 2 * Math.cos(2 * conformalLatitude);
  let latitude = conformalLatitude;
  let previousSin = 0;
  let sin = Math.sin(2 * conformalLatitude);
  for (const coefficient of LATITUDE_COEFFICIENTS) {
    latitude += coefficient * sin;
    const nextSin = twiceCos * sin - previousSin;
    previousSin = sin;
    sin = nextSin;
  }
  return latitude;
}
