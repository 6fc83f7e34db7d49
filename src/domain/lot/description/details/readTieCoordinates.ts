import {type CoordinateSet, parseCoordinateText} from '@/domain/geodesy';

import type {Clause} from '../assemble/clause';
import type {LotSection} from '../assemble/locateSections';
import {GEOGRAPHIC_PAIR} from '../normalize/coordinatePairs';
import type {Reading, TextSpan} from '../types';
import {type DescriptionText, findMatch} from './excerpts';
import {readGridColumns} from './readGridColumns';

const MAX_SPAN_LENGTH = 1000;
const COORDINATE_MENTION =
  /\b(?:coordinates|latitude|northing)\b[^\n\d]{0,20}\d|\d{6}/i;
const REFERENCE_SYSTEM =
  /\b(?:PRS|PTM|PPCS|WGS|Luzon (?:datum|1911))[^\n;.]{0,40}/i;
/** An address is dropped because a barangay can be named "Zone 2". */
const ADDRESS = /\b(?:located|situated) (?:in|at)\b[^;()]*/i;

/** Rewrites the forms found in descriptions as the labelled text that `parseCoordinateText` reads. */
function labelCoordinates(excerpt: string): string {
  const repairMarks = (angle: string) =>
    angle.replace(/o|(?<=^\d+)(?=\d\d ?')/i, '°').replace('".', '.');
  return excerpt
    .replace(/ +/g, ' ')
    .replace(
      GEOGRAPHIC_PAIR,
      (_, latitude: string, longitude: string) =>
        `; Latitude ${repairMarks(latitude)}; Longitude ${repairMarks(longitude)};`,
    )
    .replace(/\b(easting|northing|datum|zone)[,;]/gi, '$1:')
    .replace(/\band\b|,m\b/gi, ',')
    .replace(ADDRESS, '');
}

/** Returns the text that describes the monument of `tie`: after a "Tie point" heading, or else after the tie line. */
function findMonumentSpan(
  {span, courseSpan}: LotSection,
  tie: {clause: Clause; followingSpan: TextSpan} | undefined,
  text: DescriptionText,
): TextSpan | null {
  const header = {start: span.start, end: courseSpan.start};
  const introduction = tie?.clause.thence
    ? /\b(?:tie ?point|beginning)\b/i
    : /\btie ?point\b/i;
  const label = findMatch(introduction, header, text);
  if (label) {
    return {start: label.span.end, end: header.end};
  }
  // Numbers directly after the distance are further columns, which `readGridColumns` handles.
  return tie && findMatch(/^\W*[a-z]/i, tie.followingSpan, text)
    ? tie.followingSpan
    : null;
}

/** Reads the coordinates that the text gives for a monument, with the datum and zone that it states. */
export function readTieCoordinates(
  section: LotSection,
  tie: {clause: Clause; followingSpan: TextSpan} | undefined,
  text: DescriptionText,
): Reading<CoordinateSet> {
  const monumentSpan = findMonumentSpan(section, tie, text);
  const monumentText = monumentSpan
    ? text.normalized
        .slice(monumentSpan.start, monumentSpan.end)
        .slice(0, MAX_SPAN_LENGTH)
    : '';
  const columns = tie && readGridColumns(section, tie.clause, text);
  const coordinateText = columns
    ? `Easting ${columns.easting}; Northing ${columns.northing}`
    : labelCoordinates(monumentText);
  // The notes at the end may name the system when the text beside the coordinates does not.
  const notes = {start: section.courseSpan.end, end: section.span.end};
  const system = findMatch(REFERENCE_SYSTEM, notes, text)?.value ?? '';

  const result = parseCoordinateText(`Tie point; ${coordinateText}; ${system}`);
  if (result && 'value' in result) {
    return {value: result.value, warnings: []};
  }
  if (!result && !COORDINATE_MENTION.test(monumentText.replace(/-\d+/g, ''))) {
    return {value: null, warnings: []};
  }
  const message = [
    'The tie point’s coordinates could not be read',
    result?.error,
  ]
    .filter(Boolean)
    .join('. ');
  return {
    value: null,
    warnings: [
      {
        kind: 'unreadCoordinates',
        message,
        span: monumentSpan ?? section.courseSpan,
      },
    ],
  };
}
