export {type LotShape, hasGap} from './boundary';
export {fitLot} from './fitLot';
export type {Point, Rect, Size} from './geometry';
export {type GridLine, computeGridLines} from './grid';
export {computeUprightAngle, getBaselinePoint, truncateText} from './labels';
export {layoutPlot} from './layoutPlot';
export * from './navigation';
export {formatThumbnailPath} from './thumbnail';
export * from './types';
export {
  type Bounds,
  type Viewport,
  computeBounds,
  getExtent,
  panViewport,
  zoomViewport,
} from './viewport';
