import type {CoordinateSet, ParseResult} from '@/domain/geodesy';

import {
  MAX_TIE_POINT_NAME_LENGTH,
  applyPastedTiePoint,
  createTiePointEntry,
  typedTiePointSchema,
} from '../tiePointEntry';
import type {TiePoint} from '../types';

const COORDINATE_CLAUSE =
  /[\s,(]*\b(?:with|having|whose|coordinates|lat(?:itude)?|northing|easting|[NE](?=\W+\d{5}))\b.*/i;

/** Validates the coordinates that a description gives, as if they were typed as a tie point. */
export function createStatedTiePoint(
  pointText: string | null,
  coordinates: CoordinateSet,
): ParseResult<TiePoint> {
  const name =
    pointText
      ?.replace(COORDINATE_CLAUSE, '')
      .slice(0, MAX_TIE_POINT_NAME_LENGTH) || 'Tie point';
  const entry = applyPastedTiePoint(
    {...createTiePointEntry(null, 'decimal'), name},
    coordinates,
  );
  if ('error' in entry) {
    return entry;
  }
  const result = typedTiePointSchema.safeParse(entry.value);
  return result.success
    ? {value: result.data}
    : {error: result.error.issues.map(({message}) => message).join('. ')};
}
