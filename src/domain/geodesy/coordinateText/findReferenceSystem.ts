import {DATUM_PATTERN, parseDatum} from '../datums';
import type {CoordinateSet, ParseResult} from '../types';
import {parseZone} from '../zones';

const ZONE_NAME = String.raw`[I1][ -]?A|[IVX]+|\d\d?[A-Z]?`;
const LABELLED_ZONE = new RegExp(
  String.raw`\bzone ?[:=] ?(${ZONE_NAME})\b`,
  'gi',
);
const ZONE = new RegExp(
  String.raw`\b(?:zone(?: no\.?)?|PTM(?=[ -][IV1-5]{1,3}\b(?![ ,.]?\d)))[ :=-]{0,3}(${ZONE_NAME})\b`,
  'gi',
);
const LABELLED_DATUM = new RegExp(
  String.raw`(?<!Luzon )\bdatum ?[:=] ?(${DATUM_PATTERN}|[a-z]\S*)`,
  'gi',
);
const DATUM = new RegExp(
  String.raw`\b(${DATUM_PATTERN}|(?:ITRF|PGD|NAD) ?\d{2,4})\b`,
  'gi',
);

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
    ? {
        error: `The text names more than one ${noun}. Copy one position with its own ${noun}`,
      }
    : {value: [...values][0]};
}

/** Finds the datum and the zone that `text` states. */
export function findReferenceSystem(
  text: string,
): ParseResult<Pick<CoordinateSet, 'datum' | 'zone'>> {
  const namedText = replaceEpsgCodes(text);
  const zone = findStatedValue(
    namedText,
    [LABELLED_ZONE, ZONE],
    parseZone,
    'zone',
  );
  const otherSystem = /\bUTM\b|^5[0-2] ?[NPQ]\b|\bEPSG[ :]{0,2}\d+/i.exec(
    namedText,
  )?.[0];
  if (otherSystem && ('error' in zone || !zone.value)) {
    return {
      error: `${otherSystem.toUpperCase()} coordinates are not supported`,
    };
  }
  if ('error' in zone) {
    return zone;
  }
  const datum = findStatedValue(
    namedText,
    [LABELLED_DATUM, DATUM],
    parseDatum,
    'datum',
  );
  return 'error' in datum
    ? datum
    : {value: {datum: datum.value, zone: zone.value}};
}

/** Replaces datum and zone names with a separator, so that their digits join no coordinate. */
export function removeReferenceSystem(text: string): string {
  return [
    LABELLED_DATUM,
    DATUM,
    ZONE,
    /\b(?:PTM|UTM(?: \d\d ?[A-Z])?|EPSG[ :]{0,2}\d+)\b/gi,
  ].reduce((remainder, pattern) => remainder.replace(pattern, ';'), text);
}
