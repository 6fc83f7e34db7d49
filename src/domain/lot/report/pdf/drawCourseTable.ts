import {formatDistance, formatQuantity} from '../../traverse';
import type {LotReport} from '../types';
import {CONTENT, FRAME_STYLE, type PdfCanvas} from './PdfCanvas';

export interface CourseRow {
  /** One for each of `COLUMNS`. */
  cells: string[];
  note: string;
}

/** Right-aligned. Widths are characters, and hold the longest valid value. */
const COLUMNS = [
  {title: 'Line', width: 9},
  {title: 'Bearing', width: 18},
  {title: 'Distance', width: 15},
  {title: 'Point', width: 8},
  {title: 'Easting (m)', width: 14},
  {title: 'Northing (m)', width: 15},
];

/** Characters added to each column of a table that has no notes. */
const EXTRA_COLUMN_WIDTH = 4;

const FONT_SIZE = 8;
/** Geist Mono advances 0.6 em. */
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const ROW_HEIGHT = 13;
const HEADER_HEIGHT = 16;
const PADDING = 4;
const NOTE_INDENT = 10;
const HEADER_STYLE = {font: 'semibold', size: 7.5} as const;

/** Each row gives a course and the coordinates of its start point. */
export function listCourseRows({
  computation,
  courses,
  location,
}: LotReport): CourseRow[] {
  const {corners, tiePointOffset} = computation;
  const startPositions = location
    ? [location.monument, ...location.corners].map(({grid}) => grid)
    : [...(tiePointOffset ? [tiePointOffset] : []), ...corners];
  return courses.map(({from, to, bearingText, distance, note}, index) => {
    const position = startPositions[index];
    const coordinates = position ? [position.easting, position.northing] : [];
    return {
      cells: [
        `${from}–${to}`,
        bearingText,
        formatDistance(distance),
        from,
        ...coordinates.map(value => formatQuantity(value, 3)),
      ],
      note,
    };
  });
}

export function measureTableHeight(rowCount: number): number {
  return HEADER_HEIGHT + rowCount * ROW_HEIGHT;
}

export function countFittingRows(height: number): number {
  return Math.floor((height - HEADER_HEIGHT) / ROW_HEIGHT);
}

export function drawCourseTable(
  canvas: PdfCanvas,
  rows: readonly CourseRow[],
  top: number,
): void {
  const hasNotes = rows.some(({note}) => note);
  const widths = COLUMNS.map(
    ({width}, index) =>
      width + (hasNotes || index === 0 ? 0 : EXTRA_COLUMN_WIDTH),
  );
  const bounds = {x: CONTENT.left, y: top, width: CONTENT.width};
  const textX = CONTENT.left + PADDING;

  let columnEndX = textX;
  COLUMNS.forEach(({title}, index) => {
    columnEndX += (widths[index] ?? 0) * CHARACTER_WIDTH;
    canvas.drawText(
      title,
      {x: columnEndX, y: top + 11},
      {...HEADER_STYLE, align: 'right'},
    );
  });
  const noteX = columnEndX + NOTE_INDENT;
  if (hasNotes) {
    canvas.drawText('Note', {x: noteX, y: top + 11}, HEADER_STYLE);
  }

  rows.forEach(({cells, note}, rowIndex) => {
    const y = top + measureTableHeight(rowIndex);
    const baselineY = y + 9.4;
    if (rowIndex % 2 === 1) {
      canvas.drawRect({...bounds, y, height: ROW_HEIGHT}, {fill: 'muted'});
    }
    // One padded string per row: pdf-lib shapes each string that it draws or measures.
    const line = cells
      .map((cell, index) => cell.padStart(widths[index] ?? 0))
      .join('');
    canvas.drawText(
      line,
      {x: textX, y: baselineY},
      {font: 'mono', size: FONT_SIZE},
    );
    if (note) {
      canvas.drawText(
        note,
        {x: noteX, y: baselineY},
        {size: 7, maxWidth: CONTENT.right - PADDING - noteX},
      );
    }
  });
  canvas.drawRect({...bounds, height: HEADER_HEIGHT}, FRAME_STYLE);
  canvas.drawRect(
    {...bounds, height: measureTableHeight(rows.length)},
    FRAME_STYLE,
  );
}
