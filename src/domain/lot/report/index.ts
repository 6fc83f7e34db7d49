// ./pdf is imported on demand, so that pdf-lib is not evaluated at launch.
export {createReport} from './createReport';
export {formatCsv} from './csv';
export {createDxf} from './dxf';
export * from './formats';
export {formatKml} from './kml';
export {formatText} from './text';
export type {LotReport} from './types';
