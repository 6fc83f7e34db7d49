import type {CoordinateAxis} from '../ranges';
import type {AxisTexts} from './types';

const LABELS: [CoordinateAxis, string][] = [
  ['latitude', 'lat(?:itude)?'],
  ['longitude', 'lon(?:g(?:itude)?)?|lng'],
  ['easting', 'eastings?'],
  ['northing', 'northings?'],
  // An elevation or an altitude is never read as a height.
  ['height', '(?<!orthometric |geoid |MSL |antenna )height'],
];

/** A label that a value follows, with one capture group for each entry of `LABELS`. */
const LABEL = new RegExp(
  String.raw`\b(?:${LABELS.map(([, pattern]) => `(${pattern})`).join('|')})[."]?(?: ?\([a-z°]{1,7}\))?\s?[:=]?\s?"?(?=(?:[NSEW]\.? ?)?[+-]?\d)`,
  'gi',
);

/** A delimiter, or a word that is neither a unit nor a direction. */
const VALUE_END =
  /[\n;|&/(){}[\]]|, |[ ,](?!(?:deg(?:ree)?|min(?:ute)?|sec(?:ond)?|met(?:er|re)|north|south|east|west|f(?:ee)?t|[ck]m)s?\b)[a-z]{2}| [a-z] ?[:=]/i;

/** Finds values that follow a word such as `Latitude` or `Easting`. */
export function findLabelledValues(text: string): AxisTexts | null {
  const texts: AxisTexts['texts'] = {};
  const matches = [...text.matchAll(LABEL)];
  let hasMorePositions = false;
  for (const [index, match] of matches.entries()) {
    const axis = LABELS.find((_, labelIndex) => match[labelIndex + 1])?.[0];
    if (!axis || texts[axis]) {
      hasMorePositions = true;
      break;
    }
    const segment = text.slice(
      match.index + match[0].length,
      matches[index + 1]?.index,
    );
    texts[axis] = segment.split(VALUE_END, 1)[0]?.replace(/[ ,.]{1,3}$/, '');
  }
  const hasPair =
    (texts.latitude && texts.longitude) || (texts.easting && texts.northing);
  return hasPair ? {texts, hasMorePositions} : null;
}
