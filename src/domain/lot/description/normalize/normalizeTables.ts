import {maskText} from './normalizeText';

const BEARING_HEADING = /\b(?:bearing|azimuth|direction|deg)/i;
const DISTANCE_HEADING = /\b(?:dist|length)/i;
/** Columns whose numbers could be mistaken for a distance. */
const UNUSED_HEADING =
  /^\W*(?:lat|dep|lon|northing|easting|elev|[xyz]\b|dmd|double)/i;
const TWO_DIGITS = /\d\d/;
const DELIMITERS = ['\t', ';', ','];

interface TableHeader {
  delimiter: string;
  /** One entry per column. */
  isUnused: boolean[];
}

/** Splits a row, keeping every character except the delimiters. */
function splitCells(line: string, delimiter: string): string[] {
  const cells: string[] = [];
  let isInQuotes = false;
  for (const part of line.split(delimiter)) {
    cells.push(isInQuotes ? `${cells.pop()}${delimiter}${part}` : part);
    if (isInQuotes || part.startsWith('"')) {
      const hasOddQuoteCount = part.split('"').length % 2 === 0;
      isInQuotes = isInQuotes !== hasOddQuoteCount;
    }
  }
  return cells;
}

function readHeader(line: string): TableHeader | null {
  const isHeader =
    !TWO_DIGITS.test(line) &&
    DISTANCE_HEADING.test(line) &&
    BEARING_HEADING.test(line);
  const delimiter =
    isHeader && DELIMITERS.find(candidate => line.includes(candidate));
  if (!delimiter) {
    return null;
  }
  const headings = splitCells(line, delimiter);
  // An empty inner heading means merged cells: the headings do not line up with the rows.
  const isAligned = headings.slice(1, -1).every(heading => heading.trim());
  return {
    delimiter,
    isUnused: headings.map(
      heading => isAligned && UNUSED_HEADING.test(heading),
    ),
  };
}

function normalizeRow(line: string, {delimiter, isUnused}: TableHeader) {
  if (delimiter === '\t' && !isUnused.includes(true)) {
    return line;
  }
  const cells = splitCells(line, delimiter);
  const isProse = delimiter !== '\t' && /\b(?:thence|being|area)\b/i.test(line);
  if (cells.length !== isUnused.length || isProse) {
    return line;
  }
  return cells
    .map((cell, index) => (isUnused[index] ? maskText(cell) : cell))
    .join('\t');
}

/**
 * In rows under a header that names a bearing and a distance, separates the
 * cells with tabs, so that a CSV comma is not read as part of a number, and
 * masks the other numeric columns. Preserves offsets.
 */
export function normalizeTables(text: string): string {
  let header: TableHeader | null = null;
  return text
    .split('\n')
    .map(line => {
      header = readHeader(line) ?? header;
      return header ? normalizeRow(line, header) : line;
    })
    .join('\n');
}
