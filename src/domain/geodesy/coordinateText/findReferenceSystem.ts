import {DATUM_PATTERN, parseDatum} from '../datums';
import {normalizeSymbols} from '../normalizeSymbols';
import type {CoordinateSet, ParseResult} from '../types';
import {parseZone} from '../zones';

const ZONE_NAME = String.raw`[I1][ (-]{0,3}A|[IVX]+|\d\d?[A-Z]?`;
const LABELLED_ZONE = new RegExp(
  String.raw`\bzone ?[:=] ?(${ZONE_NAME})\b`,
  'gi',
);
const ZONE = new RegExp(
  String.raw`\b(?:(?<!(?:barangay|brgy|bgy|purok)\.? )zone(?: no\.?)?|PTM(?=[ -][IV1-5]{1,3}\b(?![ ,.]?\d)))[ :=-]{0,3}(${ZONE_NAME})\b`,
  'gi',
);
const LABELLED_DATUM = new RegExp(
  String.raw`(?<!Luzon |vertical )\bdatum ?[:=] ?(${DATUM_PATTERN}|[a-z]\S*)`,
  'gi',
);
const DATUM = new RegExp(
  String.raw`\b(${DATUM_PATTERN}|(?:ITRF|PGD|NAD|WGS) ?\d{2,4})\b`,
  'gi',
);

/** UTM by name, by a zone such as `51N` that is not the seconds of a latitude, or any other EPSG code. */
const OTHER_SYSTEM =
  /\bUTM(?![a-z])|(?:^|\d{6}(?:\.\d{1,4})?[ ,;EN]{0,4} )5[0-2] ?[NPQ]\b|\bEPSG[ :]{0,2}\d+/i;

/** EPSG's codes for the geographic systems, and for the zones on each local datum. */
function replaceEpsgCodes(text: string): string {
  return text
    .replace(/\bEPSG[ :]{0,2}4326\b/gi, 'WGS84')
    .replace(/\bEPSG[ :]{0,2}4683\b/gi, 'PRS92')
    .replace(/\bEPSG[ :]{0,2}4253\b/gi, 'Luzon 1911')
    .replace(/\bEPSG[ :]{0,2}312([1-5])\b/gi, 'PRS92 zone $1')
    .replace(/\bEPSG[ :]{0,2}2539([1-5])\b/gi, 'Luzon 1911 zone $1');
}

/**
 * Returns the one value that the first matching pattern finds. A labelled value
 * comes first, because a barangay can be named "Zone 4".
 */
function findStatedValue<Value>(
  text: string,
  patterns: RegExp[],
  parseValue: (name: string) => ParseResult<Value>,
  noun: string,
): ParseResult<Value | undefined> {
  const values = new Set<Value>();
  for (const pattern of patterns) {
    for (const [, name = ''] of text.matchAll(pattern)) {
      const result = parseValue(name);
      if ('error' in result) {
        return result;
      }
      values.add(result.value);
    }
    if (values.size > 0) {
      break;
    }
  }
  return values.size > 1
    ? {error: `The text names more than one ${noun}`}
    : {value: [...values][0]};
}

/** Finds the datum and the zone that `text` states. */
export function findReferenceSystem(
  text: string,
): ParseResult<Pick<CoordinateSet, 'datum' | 'zone'>> {
  // ArcGIS joins the words of a name, as in `WGS_1984_UTM_Zone_51N`.
  const namedText = replaceEpsgCodes(normalizeSymbols(text).replace(/_/g, ' '));
  const datum = findStatedValue(
    namedText,
    [LABELLED_DATUM, DATUM],
    parseDatum,
    'datum',
  );
  if ('error' in datum) {
    return datum;
  }
  const zone = findStatedValue(
    namedText,
    [LABELLED_ZONE, ZONE],
    parseZone,
    'zone',
  );
  const otherSystem = OTHER_SYSTEM.exec(namedText)?.[0];
  if (otherSystem && ('error' in zone || !zone.value)) {
    const name = /^EPSG/i.test(otherSystem) ? otherSystem.toUpperCase() : 'UTM';
    return {error: `${name} coordinates are not supported`};
  }
  return 'error' in zone
    ? zone
    : {value: {datum: datum.value, zone: zone.value}};
}

/** Replaces datum and zone names with a separator, so that their digits join no coordinate. */
export function removeReferenceSystem(text: string): string {
  return [
    LABELLED_DATUM,
    DATUM,
    ZONE,
    /\b(?:PTM|UTM(?: \d\d ?[A-Z])?|EPSG[ :]{0,2}\d+)\b|^5[0-2] ?[NPQ]\b/gi,
  ].reduce((remainder, pattern) => remainder.replace(pattern, ';'), text);
}
