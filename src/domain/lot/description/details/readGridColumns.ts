import type {GridPosition} from '@/domain/geodesy';

import {computeCourseBetween} from '../../traverse';
import type {Clause} from '../assemble/clause';
import type {LotSection} from '../assemble/locateSections';
import {type DescriptionText, findMatch} from './excerpts';

const FIRST_HEADING = /\b(?:northing|easting)(?=\D{1,20}(?:northing|easting))/i;
const GRID_VALUE = /(?<![\d.])(?:\d,)?\d{3,4},?\d{3}(?:\.\d+)?/g;
const MAX_ROW_LENGTH = 120;

/**
 * Reads the Northing and Easting columns of the tie row. Tables list either the
 * start or the end of each line, so the values are the monument's only if the
 * next row lies one tie line away.
 */
export function readGridColumns(
  {span, boundary: [firstCourse]}: LotSection,
  tie: Clause,
  text: DescriptionText,
): GridPosition | null {
  const heading = findMatch(
    FIRST_HEADING,
    {start: span.start, end: tie.first.start},
    text,
  );
  if (!heading || !firstCourse) {
    return null;
  }
  const [tiePosition, nextPosition] = [tie, firstCourse].map(
    ({last: {end}}) => {
      const [row = ''] = text.normalized
        .slice(end, end + MAX_ROW_LENGTH)
        .split('\n');
      const values = (row.match(GRID_VALUE) ?? [])
        .slice(0, 2)
        .map(value => Number(value.replace(/,/g, '')));
      const [easting, northing] = /^e/i.test(heading.value)
        ? values
        : values.reverse();
      return easting && northing ? {easting, northing} : null;
    },
  );
  if (!tiePosition || !nextPosition) {
    return null;
  }
  const {distance} = computeCourseBetween(tiePosition, nextPosition);
  const getDifference = (clause: Clause) =>
    Math.abs(distance - (clause.distance?.value ?? 0));
  return getDifference(tie) < getDifference(firstCourse) ? tiePosition : null;
}
