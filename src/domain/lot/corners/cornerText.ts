import {
  type AngleFormat,
  type GeographicPosition,
  type GridPosition,
  convertGridToWgs84,
  formatCoordinateLine,
  formatCoordinateText,
  unprojectGridPosition,
} from '@/domain/geodesy';

import {
  BEARING_BASIS_LABELS,
  describeVerdict,
  formatLotName,
  formatTiePointName,
} from '../traverse';
import type {Lot, LotComputation, TiePoint} from '../types';

export interface CornerTextOptions {
  lot: Lot;
  tiePoint: TiePoint;
  computation: LotComputation;
  angleFormat: AngleFormat;
  includesWgs84: boolean;
}

/** What a reader needs to judge the coordinates. */
function listContextLines({
  lot,
  tiePoint,
  computation,
}: CornerTextOptions): string[] {
  return [
    formatLotName(lot),
    `Tie point: ${formatTiePointName(tiePoint)}`,
    tiePoint.isSample ? 'Sample tie point, not a real monument' : null,
    `Bearing basis: ${BEARING_BASIS_LABELS[lot.bearingBasis]}`,
    describeVerdict(computation),
    computation.isAdjusted ? 'Adjusted by the compass rule' : null,
  ].filter(line => line !== null);
}

function formatWgs84Text(
  {tiePoint, angleFormat}: CornerTextOptions,
  geographic?: GeographicPosition,
): string {
  return formatCoordinateText(
    {
      datum: 'WGS84',
      isApproximate: tiePoint.datum === 'Luzon 1911',
      geographic,
    },
    angleFormat,
  );
}

/** The copied text of one corner, with one labelled value a line. */
export function formatCornerText(
  grid: GridPosition,
  cornerNumber: number,
  options: CornerTextOptions,
): string {
  const {datum, zone} = options.tiePoint;
  const geographic = unprojectGridPosition(grid, zone);
  return [
    ...listContextLines(options),
    `Corner ${cornerNumber}`,
    formatCoordinateText({datum, zone, grid, geographic}, options.angleFormat),
    ...(options.includesWgs84
      ? [formatWgs84Text(options, convertGridToWgs84(grid, zone))]
      : []),
  ].join('\n');
}

/** The copied text of all corners, with one corner a line under each datum. */
export function formatCornerListText(
  corners: readonly GridPosition[],
  options: CornerTextOptions,
): string {
  const {angleFormat} = options;
  const {datum, zone} = options.tiePoint;
  const listCornerLines = (formatCorner: (grid: GridPosition) => string) =>
    corners.map((grid, index) => `Corner ${index + 1}: ${formatCorner(grid)}`);

  const localLines = [
    formatCoordinateText({datum, zone}, angleFormat),
    ...listCornerLines(grid =>
      formatCoordinateLine(
        {grid, geographic: unprojectGridPosition(grid, zone)},
        angleFormat,
      ),
    ),
  ];
  const wgs84Lines = options.includesWgs84
    ? [
        formatWgs84Text(options),
        ...listCornerLines(grid =>
          formatCoordinateLine(
            {geographic: convertGridToWgs84(grid, zone)},
            angleFormat,
          ),
        ),
      ]
    : [];
  return [...listContextLines(options), ...localLines, ...wgs84Lines].join(
    '\n',
  );
}
