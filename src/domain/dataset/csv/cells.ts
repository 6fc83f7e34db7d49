import type {AngleField, ColumnLayout, PointField} from './columns';

/** What people and exporters write in a cell that has no value of its own. */
const EMPTY_MARKER = /^(?:--?|[–—?]|-do-|#?n\/a|na|null)$/i;
const MAX_MARKER_LENGTH = 4;

export interface CsvRow {
  /** 1-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable extends ColumnLayout {
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** Returns `cell` trimmed; empty if it only marks a missing value. */
export function trimCell(cell: string): string {
  const text = cell.trim();
  return text.length <= MAX_MARKER_LENGTH && EMPTY_MARKER.test(text)
    ? ''
    : text;
}

/** Returns the trimmed text of a cell; empty if the row or the table has no such value. */
export function getCellText(
  layout: ColumnLayout,
  row: CsvRow,
  field: PointField,
): string {
  const index = layout.indexByField[field];
  const cell = index === undefined ? undefined : row.cells[index];
  return cell ? trimCell(cell) : '';
}

/** Returns the whole angle, from one column or from degrees, minutes and seconds columns. */
export function getAngleText(
  layout: ColumnLayout,
  row: CsvRow,
  field: AngleField,
): string {
  let text = getCellText(layout, row, field);
  for (const index of layout.anglePartIndexes[field]) {
    const part = trimCell(row.cells[index] ?? '');
    // Only a fraction ends an angle early. Any other empty part is unknown, not 0.
    if (part || /^[^.,]+$/.test(text)) {
      text = `${text || '?'} ${part || '?'}`;
    }
  }
  return text;
}

export function hasValues(table: CsvTable, field: PointField): boolean {
  return (
    field in table.indexByField &&
    table.rows.some(row => getCellText(table, row, field))
  );
}

/** False for a title, a section heading, a footer and a repeated header. */
export function hasCoordinates(layout: ColumnLayout, row: CsvRow): boolean {
  return /^N?\W*\d/.test(
    getCellText(layout, row, 'northing') ||
      getCellText(layout, row, 'latitude'),
  );
}
