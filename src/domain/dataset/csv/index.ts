export * from './readPoints';
export type {PointDefaults} from './rowReader';
export {
  CSV_TOO_LARGE,
  MAX_CSV_BYTE_COUNT,
  type PointTable,
  parsePointTable,
} from './table';
