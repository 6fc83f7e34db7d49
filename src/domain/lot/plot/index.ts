export type {LotShape} from './boundary';
export {fitLot} from './fitLot';
export type {Point, Rect, Size} from './geometry';
export {getBaselinePoint} from './labels';
export {layoutPlot} from './layoutPlot';
export * from './navigation';
export {formatThumbnailPath} from './thumbnail';
export * from './types';
export {type Viewport, panViewport, zoomViewport} from './viewport';
