import {DATUM_PATTERN} from '../datums';
import type {ParseResult} from '../types';
import {findLetteredPair} from './findCoordinatePair';
import {findLabelledValues} from './findLabelledValues';

/** `PRS92 Coordinates` or `UTM / PRS92 Coordinates`, as a NAMRIA certificate heads its sections. */
const CERTIFICATE_HEADING = String.raw`(?<!TM ?/ ?|\(|\bin )(?:[PU]TM ?/ ?)?(?:${DATUM_PATTERN}|[PU]TM) Coordinates`;
/** The start of the second position in a Copy button's text. */
const COPIED_WGS84_HEADING = String.raw`Datum: WGS84(?: \(approximate\))?\s+Latitude`;
const BEFORE_HEADING = new RegExp(
  `(?=${CERTIFICATE_HEADING}|${COPIED_WGS84_HEADING})`,
);

function hasPosition(text: string): boolean {
  return (findLabelledValues(text) ?? findLetteredPair(text)) !== null;
}

/**
 * Returns the part of `text` that gives its first position, without the same
 * position on another system. A heading names the values after it, never those
 * before it.
 */
export function selectFirstSystem(text: string): ParseResult<string> {
  // Each `Datum:` of a Copy button's text is a heading.
  const secondDatumIndex = [...text.matchAll(/\bdatum ?:/gi)][1]?.index;
  if (secondDatumIndex && hasPosition(text.slice(0, secondDatumIndex))) {
    return {value: text.slice(0, secondDatumIndex)};
  }

  // The space keeps a heading at index 0 out of the preamble.
  const [preamble = '', ...sections] = ` ${text}`.split(BEFORE_HEADING);
  if (sections.length > 0 && hasPosition(preamble)) {
    return {
      error:
        'The first position has no datum. Copy it with the heading above it, such as “PRS92 Coordinates”',
    };
  }
  const [first, ...others] = sections.filter(hasPosition);
  if (!first || sections.length === 1) {
    return {value: text};
  }
  // The PTM section gives the zone of the PRS92 position.
  const grid = first.startsWith('PRS')
    ? others.find(section => section.startsWith('PTM'))
    : undefined;
  return {value: first + (grid ?? '')};
}
