import {formatDistance, formatQuantity} from '../../traverse';
import type {LotReport} from '../types';
import {
  CONTENT,
  FRAME_STYLE,
  type PdfCanvas,
  type TextStyle,
} from './PdfCanvas';

export interface CourseRow {
  /** One for each of `COLUMNS`. */
  cells: string[];
  note: string;
}

/** Widths are points, and hold the longest valid value. Without notes, they stretch to the page. */
const COLUMNS = [
  {title: 'Line', width: 54, align: 'left'},
  {title: 'Bearing', width: 86, align: 'left'},
  {title: 'Distance', width: 68, align: 'right'},
  {title: 'Point', width: 32, align: 'left'},
  {title: 'Easting (m)', width: 70, align: 'right'},
  {title: 'Northing (m)', width: 76, align: 'right'},
] as const;

const COLUMNS_WIDTH = COLUMNS.reduce((sum, {width}) => sum + width, 0);
const ROW_HEIGHT = 13;
const HEADER_HEIGHT = 16;
const PADDING = 7;
const HEADER_BASELINE = 11;
const ROW_BASELINE = 9.4;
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
  const rect = {
    x: CONTENT.left,
    y: top,
    width: CONTENT.width,
    height: measureTableHeight(rows.length),
  };
  const stripes = rows.map((_, index) =>
    index % 2 === 0
      ? `M0 ${measureTableHeight(index)}H${rect.width}v${ROW_HEIGHT}H0Z`
      : '',
  );
  canvas.drawPath(stripes.join(''), {fill: 'muted'}, rect);

  const drawColumn = (
    title: string,
    cells: readonly string[],
    left: number,
    width: number,
    style: TextStyle,
  ) => {
    const x = style.align === 'right' ? left + width - PADDING : left + PADDING;
    canvas.drawRect(
      {...rect, x: left, width},
      {stroke: 'border', strokeWidth: 0.6},
    );
    canvas.drawText(
      title,
      {x, y: top + HEADER_BASELINE},
      {...style, ...HEADER_STYLE},
    );
    cells.forEach((cell, index) =>
      canvas.drawText(
        cell,
        {x, y: top + measureTableHeight(index) + ROW_BASELINE},
        style,
      ),
    );
  };

  const hasNotes = rows.some(({note}) => note);
  const stretchFactor = hasNotes ? 1 : rect.width / COLUMNS_WIDTH;
  let left = rect.x;
  COLUMNS.forEach(({title, width, align}, index) => {
    const cells = rows.map(row => row.cells[index] ?? '');
    drawColumn(title, cells, left, width * stretchFactor, {
      font: 'mono',
      size: 8,
      align,
    });
    left += width * stretchFactor;
  });
  if (hasNotes) {
    const width = CONTENT.right - left;
    drawColumn(
      'Note',
      rows.map(({note}) => note),
      left,
      width,
      {size: 7, maxWidth: width - 2 * PADDING},
    );
  }
  canvas.drawRect({...rect, height: HEADER_HEIGHT}, FRAME_STYLE);
  canvas.drawRect(rect, FRAME_STYLE);
}
