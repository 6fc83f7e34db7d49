import {type Lot, formatQuantity} from '@/domain/lot';
import {
  type ReviewRow,
  computeTrueBearingShift,
} from '@/domain/lot/titleReview';

export function formatRowTitle({rowIndex, status, label}: ReviewRow): string {
  if (rowIndex === null) {
    return 'Tie line';
  }
  return status === 'leftOut' ? 'Course left out' : `Course ${label}`;
}

export function describeTrueBearingShift(lot: Lot): string {
  const shift = `${formatQuantity(computeTrueBearingShift(lot), 2)} m`;
  const effect = lot.tiePoint
    ? `which moves the corners by up to ${shift}.`
    : `once the lot has one. Near the edge of a zone, that moves the corners by about ${shift}.`;
  return `Grid plots the courses as written. True turns them by the convergence at the tie point, ${effect}`;
}
