import {formatNumber} from '@/domain/geodesy';

import type {Closure, Course} from '../types';
import {formatBearing} from './formatBearing';
import {EXACT_MISCLOSURE} from './verdict';

const SQUARE_METRES_PER_HECTARE = 10_000;

/** Groups thousands with commas, as titles do: `6,709.24`. */
export function formatQuantity(value: number, decimalCount: number): string {
  return formatNumber(value, decimalCount, ',');
}

/** Centimetres, or millimetres when the value has them: `106.65 m`, `49.563 m`. */
export function formatDistance(distance: number): string {
  return `${formatQuantity(distance, 3).replace(/0$/, '')} m`;
}

/** The digits of `formatDistance`, without grouping or unit: `1106.65`. */
export function formatDistanceDigits(distance: number): string {
  return distance.toFixed(3).replace(/0$/, '');
}

export function formatCourse({bearingDeg, distance}: Course): string {
  return `${formatBearing(bearingDeg)}, ${formatDistance(distance)}`;
}

export function formatArea(area: number): string {
  return `${formatQuantity(area, 2)} m²`;
}

/** Returns null below one hectare. */
export function formatHectares(area: number): string | null {
  return area < SQUARE_METRES_PER_HECTARE
    ? null
    : `${formatQuantity(area / SQUARE_METRES_PER_HECTARE, 4)} ha`;
}

export function formatPerimeter(perimeter: number): string {
  return `${formatQuantity(perimeter, 2)} m`;
}

export function formatMisclosure(misclosure: number): string {
  return `${formatQuantity(misclosure, 3)} m`;
}

/** `1 : 68,000` or `Exact`. Rounds down to two digits, so it never overstates the closure. */
export function formatClosureRatio({
  perimeter,
  misclosure,
}: Pick<Closure, 'perimeter' | 'misclosure'>): string {
  if (misclosure < EXACT_MISCLOSURE) {
    return 'Exact';
  }
  // toPrecision removes floating-point error, which would turn 5,000 into 4,900.
  const ratio = Number((perimeter / misclosure).toPrecision(9));
  const step = 10 ** Math.max(0, Math.floor(Math.log10(ratio)) - 1);
  return `1 : ${formatQuantity(Math.floor(ratio / step) * step, 0)}`;
}
