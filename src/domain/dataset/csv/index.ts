export {hasValues} from './cells';
export * from './readPoints';
export type {PointDefaults} from './rowReader';
export * from './table';
