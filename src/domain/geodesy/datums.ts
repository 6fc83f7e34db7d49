import type {Datum, ParseResult} from './types';

/** Matches a datum's name as documents spell it: `PRS 92`, `PRS'92`, `WGS-84`, `Luzon Datum of 1911`. */
export const DATUM_PATTERN = String.raw`PRS[ _'-]{0,2}(?:19)?92|WGS[ _'-]{0,2}(?:19)?84|Luzon[ _-]?(?:Datum(?: of)?,? )?1911|Luzon Datum`;

const DATUM_NAME = new RegExp(`^(?:${DATUM_PATTERN}|Luzon)$`, 'i');
export const DATUMS: readonly Datum[] = ['PRS92', 'Luzon 1911', 'WGS84'];

export function parseDatum(text: string): ParseResult<Datum> {
  const name = text.trim();
  const initial = name.charAt(0).toUpperCase();
  const value = DATUMS.find(datum => datum.startsWith(initial));
  return value && DATUM_NAME.test(name)
    ? {value}
    : {error: 'Datum must be PRS92, Luzon 1911 or WGS84'};
}
