import {PTM} from './parameters';

const {asin, cos, exp, sin} = Math;

// Krüger's series (1912) to the fourth power of the third flattening, n. The
// omitted terms are below 0.005 mm within 10° of the central meridian.

const {semiMajorAxis, flattening} = PTM.ellipsoid;
const n = flattening / (2 - flattening);

interface Complex {
  real: number;
  imaginary: number;
}

/** p0 + p1 x + p2 x² + p3 x³ */
type Cubic = Record<'p0' | 'p1' | 'p2' | 'p3', number>;

/** ζ + Σ cⱼ sin 2jζ, as ζ + sin 2ζ · `sum`(cos 2ζ), with its derivative in cos 2ζ. */
interface Series {
  sum: Cubic;
  derivative: Cubic;
}

/** Applies the multiple-angle identities, so that a sum needs one sine and one cosine. */
function createSeries({
  c1,
  c2,
  c3,
  c4,
}: Record<'c1' | 'c2' | 'c3' | 'c4', number>): Series {
  return {
    sum: {p0: c1 - c3, p1: 2 * c2 - 4 * c4, p2: 4 * c3, p3: 8 * c4},
    // The term in c4 is below 1e-10.
    derivative: {p0: 1 - 4 * c2, p1: 2 * c1 - 18 * c3, p2: 8 * c2, p3: 24 * c3},
  };
}

/** Metres of meridian per radian of rectifying latitude. */
export const RECTIFYING_RADIUS =
  (semiMajorAxis / (1 + n)) * (1 + n ** 2 / 4 + n ** 4 / 64);

/** α: from the spherical projection to the ellipsoidal one. */
export const FORWARD_SERIES = createSeries({
  c1: n / 2 - (2 / 3) * n ** 2 + (5 / 16) * n ** 3 + (41 / 180) * n ** 4,
  c2: (13 / 48) * n ** 2 - (3 / 5) * n ** 3 + (557 / 1440) * n ** 4,
  c3: (61 / 240) * n ** 3 - (103 / 140) * n ** 4,
  c4: (49561 / 161280) * n ** 4,
});

/** −β: from the ellipsoidal projection to the spherical one. */
export const INVERSE_SERIES = createSeries({
  c1: -n / 2 + (2 / 3) * n ** 2 - (37 / 96) * n ** 3 + n ** 4 / 360,
  c2: -(n ** 2) / 48 - n ** 3 / 15 + (437 / 1440) * n ** 4,
  c3: -(17 / 480) * n ** 3 + (37 / 840) * n ** 4,
  c4: -(4397 / 161280) * n ** 4,
});

/** δ: from conformal latitude to geodetic latitude, in place of an iteration. */
const LATITUDE_SERIES = createSeries({
  c1: 2 * n - (2 / 3) * n ** 2 - 2 * n ** 3 + (116 / 45) * n ** 4,
  c2: (7 / 3) * n ** 2 - (8 / 5) * n ** 3 - (227 / 45) * n ** 4,
  c3: (56 / 15) * n ** 3 - (136 / 35) * n ** 4,
  c4: (4279 / 630) * n ** 4,
});

function evaluateCubic(
  {p0, p1, p2, p3}: Cubic,
  real: number,
  imaginary: number,
): Complex {
  const linearReal = p3 * real + p2;
  const linearImaginary = p3 * imaginary;
  const quadraticReal = linearReal * real - linearImaginary * imaginary + p1;
  const quadraticImaginary = linearReal * imaginary + linearImaginary * real;
  return {
    real: quadraticReal * real - quadraticImaginary * imaginary + p0,
    imaginary: quadraticReal * imaginary + quadraticImaginary * real,
  };
}

export interface SeriesValue {
  xi: number;
  eta: number;
  /** cos 2ζ of the argument, which `evaluateDerivative` reuses. */
  cosReal: number;
  cosImaginary: number;
}

/** Evaluates `series` at ζ = `xi` + i `eta`: north and east, in radians. */
export function evaluateSeries(
  series: Series,
  xi: number,
  eta: number,
): SeriesValue {
  const sin2Xi = sin(2 * xi);
  const cos2Xi = cos(2 * xi);
  const exponential = exp(2 * eta);
  const sinh2Eta = (exponential - 1 / exponential) / 2;
  const cosh2Eta = exponential - sinh2Eta;
  const sinReal = sin2Xi * cosh2Eta;
  const sinImaginary = cos2Xi * sinh2Eta;
  const cosReal = cos2Xi * cosh2Eta;
  const cosImaginary = -sin2Xi * sinh2Eta;
  const {real, imaginary} = evaluateCubic(series.sum, cosReal, cosImaginary);
  return {
    xi: xi + sinReal * real - sinImaginary * imaginary,
    eta: eta + sinReal * imaginary + sinImaginary * real,
    cosReal,
    cosImaginary,
  };
}

/** The derivative of `series` at the argument that gave `value`. */
export function evaluateDerivative(
  series: Series,
  value: SeriesValue,
): Complex {
  return evaluateCubic(series.derivative, value.cosReal, value.cosImaginary);
}

/** Returns the geodetic latitude in radians, given the sine of the conformal latitude. */
export function computeGeodeticLatitude(sinConformal: number): number {
  const {p0, p1, p2, p3} = LATITUDE_SERIES.sum;
  const conformalLatitude = asin(sinConformal);
  const cosDouble = 1 - 2 * sinConformal * sinConformal;
  return (
    conformalLatitude +
    sin(2 * conformalLatitude) *
      (p0 + cosDouble * (p1 + cosDouble * (p2 + cosDouble * p3)))
  );
}
