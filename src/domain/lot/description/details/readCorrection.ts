import {describeCorrection} from '../../traverse';
import type {CourseCorrection} from '../../types';
import type {Clause} from '../assemble/clause';
import {readBearing} from '../phrases/readBearing';
import {readDistance} from '../phrases/readDistance';
import {isNumber} from '../tokenize/token';

/** Tokens in the latitude and the departure that come before a report's note. */
const MAX_SKIPPED_TOKEN_COUNT = 4;

const PLAIN_CORRECTIONS: readonly CourseCorrection[] = [
  {kind: 'inserted'},
  {kind: 'repeatRemoved'},
];

/** Reads the note with which a Sukat report marks a corrected course: the inverse of `describeCorrection`. */
export function readCorrection(
  {last}: Clause,
  source: string,
): CourseCorrection | undefined {
  let note = last.next;
  for (
    let count = 0;
    count < MAX_SKIPPED_TOKEN_COUNT && !note.startsLine && isNumber(note);
    count++
  ) {
    note = note.next;
  }
  if (note.startsLine || note.kind !== 'word') {
    return undefined;
  }
  const bearing =
    note.text === 'As' && note.next.text === 'written'
      ? readBearing(note.next.next)
      : null;
  const distance = bearing && readDistance(bearing.last.next)?.value;
  if (distance && bearing.value !== null) {
    const bearingText = source.slice(bearing.first.start, bearing.last.end);
    return {
      kind: 'changed',
      asWritten: {bearingDeg: bearing.value, bearingText, distance},
    };
  }
  return PLAIN_CORRECTIONS.find(correction =>
    source.startsWith(describeCorrection(correction), note.start),
  );
}
