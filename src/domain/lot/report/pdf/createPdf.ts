import fontkit from '@pdf-lib/fontkit';
import dayjs from 'dayjs';
import {PDFDocument, PageSizes, type RGB, rgb} from 'pdf-lib';

import {formatZone} from '@/domain/geodesy';

import {BEARING_BASIS_LABELS} from '../../traverse';
import type {LotReport, ReportNote} from '../types';
import {CachedFont} from './CachedFont';
import {
  CONTENT,
  PdfCanvas,
  type PdfColor,
  type PdfFontName,
  type PdfResources,
} from './PdfCanvas';
import {
  type CourseRow,
  countFittingRows,
  drawCourseTable,
  listCourseRows,
  measureTableHeight,
} from './drawCourseTable';
import {drawPlan} from './drawPlan';
import {TITLE_BLOCK_HEIGHT, drawTitleBlock} from './drawTitleBlock';

interface PdfAssets {
  /** TrueType files. The standard PDF fonts cannot encode ′ or ″. */
  fonts: Record<PdfFontName, Uint8Array>;
  /** `#RRGGBB` */
  colors: Record<PdfColor, string>;
}

/** A longer table starts on page 2, which leaves page 1 to the plan. */
const MAX_FIRST_PAGE_ROW_COUNT = 13;

const BODY_TOP = CONTENT.top + 46;
const SECTION_GAP = 8;
const NOTE_LINE_HEIGHT = 11;
const DISCLAIMER =
  'Computed from the courses as entered. This sketch is not an approved survey plan.';

function parseHexColor(hex: string): RGB {
  const parseChannel = (index: number) =>
    parseInt(hex.slice(index, index + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

async function embedResources(
  document: PDFDocument,
  {fonts, colors}: PdfAssets,
): Promise<PdfResources> {
  document.registerFontkit(fontkit);
  return {
    fonts: {
      regular: await CachedFont.embedFont(document, fonts.regular),
      semibold: await CachedFont.embedFont(document, fonts.semibold),
      mono: await CachedFont.embedFont(document, fonts.mono),
    },
    getColor: name => parseHexColor(colors[name]),
  };
}

function drawHeader(
  canvas: PdfCanvas,
  {name, createdAt}: LotReport,
  heading: string,
): void {
  const y = CONTENT.top + 6;
  canvas.drawText(
    heading,
    {x: CONTENT.left, y},
    {font: 'semibold', size: 8, color: 'secondary'},
  );
  canvas.drawText(
    dayjs(createdAt).format('D MMMM YYYY'),
    {x: CONTENT.right, y},
    {size: 8, color: 'secondary', align: 'right'},
  );
  canvas.drawText(
    name,
    {x: CONTENT.left, y: y + 21},
    {font: 'semibold', size: 19, maxWidth: CONTENT.width},
  );
}

function drawFooter(
  canvas: PdfCanvas,
  pageNumber: number,
  pageCount: number,
): void {
  const y = CONTENT.bottom + 12;
  const style = {size: 7, color: 'secondary'} as const;
  canvas.drawText(DISCLAIMER, {x: CONTENT.left, y}, style);
  canvas.drawText(
    `Sukat · Sheet ${pageNumber} of ${pageCount}`,
    {x: CONTENT.right, y},
    {...style, align: 'right'},
  );
}

/** Stacks the sections from the bottom of the page. The plan takes the height that is left. */
function drawPlanPage(
  canvas: PdfCanvas,
  report: LotReport,
  rows: readonly CourseRow[] | null,
): void {
  const planNote = [
    report.tiePoint && 'The arrow points to grid north.',
    'Print at 100% to keep the scale.',
    !rows && 'Crowded labels are left out; the table from sheet 2 is complete.',
  ]
    .filter(Boolean)
    .join(' ');
  const notes: ReportNote[] = [
    ...report.notes,
    {text: planNote, isWarning: false},
  ];

  const titleBlockTop = CONTENT.bottom - TITLE_BLOCK_HEIGHT;
  const tableTop =
    titleBlockTop - (rows ? measureTableHeight(rows.length) + SECTION_GAP : 0);
  const planBottom = tableTop - notes.length * NOTE_LINE_HEIGHT - SECTION_GAP;

  drawHeader(canvas, report, 'SKETCH PLAN');
  const scaleDenominator = drawPlan(canvas, report, {
    x: CONTENT.left,
    y: BODY_TOP,
    width: CONTENT.width,
    height: planBottom - BODY_TOP,
  });
  notes.forEach(({text, isWarning}, index) =>
    canvas.drawText(
      text,
      {x: CONTENT.left, y: planBottom + (index + 1) * NOTE_LINE_HEIGHT},
      isWarning
        ? {size: 8, font: 'semibold', color: 'danger'}
        : {size: 7.5, color: 'secondary'},
    ),
  );
  if (rows) {
    drawCourseTable(canvas, rows, tableTop);
  }
  drawTitleBlock(canvas, report, scaleDenominator);
}

/** A table sheet can be separated from the plan, so it repeats what its figures refer to. */
function formatTableHeading({
  bearingBasis,
  location,
  tiePoint,
}: LotReport): string {
  return [
    'COURSES AND CORNERS',
    location && tiePoint
      ? `${tiePoint.datum}, PTM ${formatZone(tiePoint.zone)}`
      : 'Coordinates from corner 1',
    `${BEARING_BASIS_LABELS[bearingBasis]} bearings`,
    tiePoint?.isSample && 'Sample tie point',
  ]
    .filter(Boolean)
    .join('  ·  ');
}

/** Returns an A4 sketch plan, with its course table continued over as many pages as it needs. */
export async function createPdf(
  report: LotReport,
  assets: PdfAssets,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(report.name);
  document.setCreator('Sukat');
  document.setCreationDate(report.createdAt);
  const resources = await embedResources(document, assets);
  const canvases: PdfCanvas[] = [];
  const addPage = () => {
    const canvas = new PdfCanvas(document.addPage(PageSizes.A4), resources);
    canvases.push(canvas);
    return canvas;
  };

  const rows = listCourseRows(report);
  if (rows.length <= MAX_FIRST_PAGE_ROW_COUNT) {
    drawPlanPage(addPage(), report, rows);
  } else {
    drawPlanPage(addPage(), report, null);
    const pageRowCount = countFittingRows(CONTENT.bottom - BODY_TOP);
    for (let start = 0; start < rows.length; start += pageRowCount) {
      const canvas = addPage();
      drawHeader(canvas, report, formatTableHeading(report));
      drawCourseTable(
        canvas,
        rows.slice(start, start + pageRowCount),
        BODY_TOP,
      );
    }
  }
  canvases.forEach((canvas, index) =>
    drawFooter(canvas, index + 1, canvases.length),
  );
  return document.save();
}
