import {MISSING_COORDINATE_COLUMNS} from './validateTable';

/** Characters; enough for a few titles and the first point. */
const SAMPLE_LENGTH = 2000;

/** Returns the error for a file with no known column names, with the line to add in the file's own separator. */
export function describeMissingHeader(text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n');
  if (
    lines.some(line =>
      /(?:latitude|northing).*[,;\t|]|[,;\t|].*(?:latitude|northing)/i.test(
        line,
      ),
    )
  ) {
    return MISSING_COORDINATE_COLUMNS;
  }
  const pointLine = lines.find(line => /\d{5}|\d[.,]\d{3}|\d°/.test(line));
  if (!pointLine) {
    return 'The file does not start with a list of points. It needs a row of column names, such as “Point,Northing,Easting”, then one point a row.';
  }
  // A comma comes last, because it can be part of a number.
  const separator = ['\t', ';', '|', ','].find(character =>
    pointLine.includes(character),
  );
  if (!separator) {
    return 'Spaces cannot separate the columns. Export the points again with commas, and with column names.';
  }
  const firstLine =
    separator === '\t'
      ? 'this first line, with a tab for each comma'
      : 'this first line';
  const formatHeader = (...names: string[]) =>
    `“${names.join(separator === '\t' ? ',' : separator)}”`;
  const advice = /(?<![.\d])\d{3}[ ,]?\d{3}/.test(pointLine)
    ? `${formatHeader('P', 'N', 'E', 'Z', 'D')}, for point, northing, easting, elevation and description`
    : formatHeader('Point', 'Latitude', 'Longitude');
  return `No row names the columns. Add ${firstLine}: ${advice}. If your columns are in another order, put the names in that order.`;
}
