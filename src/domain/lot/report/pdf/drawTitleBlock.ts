import {formatZone} from '@/domain/geodesy';

import {
  BEARING_BASIS_LABELS,
  describeArea,
  describeMisclosure,
  describeVerdict,
  formatArea,
  formatPerimeter,
  formatQuantity,
} from '../../traverse';
import {NOT_SET} from '../fields';
import type {LotReport} from '../types';
import {CONTENT, FRAME_STYLE, type PdfCanvas} from './PdfCanvas';

interface Cell {
  label: string;
  value: string | null;
  /** Of `COLUMN_COUNT`. */
  columnSpan: number;
  isWarning?: boolean;
}

const COLUMN_COUNT = 10;
const ROW_HEIGHT = 29;
const PADDING = 7;

export const TITLE_BLOCK_HEIGHT = 3 * ROW_HEIGHT;

function listRows(report: LotReport, scaleDenominator: number): Cell[][] {
  const {computation, tiePoint} = report;
  const {areaComparison, isAreaUnreliable, perimeter, verdict} = computation;
  return [
    [
      {
        label: 'Computed area',
        value: describeArea(computation),
        columnSpan: 4,
        isWarning: isAreaUnreliable,
      },
      {
        label: 'Area on the title',
        value: areaComparison && formatArea(areaComparison.declaredArea),
        columnSpan: 2,
      },
      {
        label: 'Computed minus title',
        value: areaComparison && formatArea(areaComparison.difference),
        columnSpan: 2,
        isWarning: areaComparison?.isInAgreement === false,
      },
      {
        label: 'Perimeter',
        value: formatPerimeter(perimeter),
        columnSpan: 2,
      },
    ],
    [
      {
        label: 'Closure',
        value: describeVerdict(computation),
        columnSpan: 4,
        isWarning: verdict === 'doesNotClose',
      },
      {
        label: 'Misclosure',
        value: describeMisclosure(computation) ?? 'Not measured',
        columnSpan: 4,
      },
      {
        label: 'Bearing basis',
        value: BEARING_BASIS_LABELS[report.bearingBasis],
        columnSpan: 2,
      },
    ],
    [
      {
        label: tiePoint?.isSample ? 'Tie point (sample)' : 'Tie point',
        value: report.tiePointText,
        columnSpan: 4,
        isWarning: tiePoint?.isSample,
      },
      {
        label: 'Datum and zone',
        value:
          tiePoint && `${tiePoint.datum}, PTM ${formatZone(tiePoint.zone)}`,
        columnSpan: 4,
      },
      {
        label: 'Scale on A4',
        value: `1 : ${formatQuantity(scaleDenominator, 0)}`,
        columnSpan: 2,
      },
    ],
  ];
}

/** Draws the title block at the bottom of the page. */
export function drawTitleBlock(
  canvas: PdfCanvas,
  report: LotReport,
  scaleDenominator: number,
): void {
  listRows(report, scaleDenominator).forEach((cells, rowIndex) => {
    const y = CONTENT.bottom - TITLE_BLOCK_HEIGHT + rowIndex * ROW_HEIGHT;
    let x = CONTENT.left;
    for (const {label, value, columnSpan, isWarning} of cells) {
      const width = (CONTENT.width * columnSpan) / COLUMN_COUNT;
      canvas.drawRect({x, y, width, height: ROW_HEIGHT}, FRAME_STYLE);
      canvas.drawText(
        label.toUpperCase(),
        {x: x + PADDING, y: y + 10},
        {size: 6, color: 'secondary'},
      );
      canvas.drawText(
        value ?? NOT_SET,
        {x: x + PADDING, y: y + 22.5},
        {
          font: value ? 'semibold' : 'regular',
          size: 9.5,
          color: isWarning ? 'danger' : 'foreground',
          maxWidth: width - 2 * PADDING,
        },
      );
      x += width;
    }
  });
}
