import type {CoordinateAxis} from '../ranges';
import type {AxisTexts} from './types';

const LABELS: [CoordinateAxis, string][] = [
  ['latitude', 'lat(?:itude)?'],
  ['longitude', 'lon(?:g(?:itude)?)?|lng'],
  ['easting', 'eastings?'],
  ['northing', 'northings?'],
  ['height', 'height|(?<=ellipsoidal )h[gt]t?'],
];

/** The label of a height that is not ellipsoidal, which is never read as one. */
const OTHER_HEIGHT_LABEL =
  /\b(?:ortho(?:metric|\.)?|geoid|MSL|antenna|instrument|rod) height|\bheight(?=[^\n;]{0,30}(?:MSL|sea level))/gi;
/** `Height (ft): 45`. The unit is moved after the value, where it is refused. */
const FEET_BEFORE_VALUE = /\((?:ft|feet)\)([\s:=]{0,3}[+-]?[\d.,]*\d)/gi;

/** A label that a value follows, with one capture group for each entry of `LABELS`. */
const LABEL = new RegExp(
  String.raw`\b(?:${LABELS.map(([, pattern]) => `(${pattern})`).join('|')})[."]?(?: ?\([a-z°]{1,7}\))?\s?[:=]?\s?"?(?=(?:[NSEW]\.? ?)?[+-]?\d)`,
  'gi',
);

/** A delimiter, or a word that is neither a unit nor a direction. */
const VALUE_END =
  /[\n;|&/(){}[\]]|,[ "]|[ ,](?!(?:deg(?:ree)?|min(?:ute)?|sec(?:ond)?|met(?:er|re)|north|south|east|west|f(?:ee)?t|[ck]m)s?\b)[a-z]{2}| [a-z] ?[:=]/i;

/** Finds values that follow a word such as `Latitude` or `Easting`. */
export function findLabelledValues(originalText: string): AxisTexts | null {
  const text = originalText
    .replace(OTHER_HEIGHT_LABEL, 'elevation')
    .replace(FEET_BEFORE_VALUE, '$1 ft');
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
