export {deriveFromGrid} from './coordinates';
export {
  MAX_DATASET_BYTE_COUNT,
  UnsupportedFormatError,
  datasetSourceSchema,
  parseDatasetFile,
  serializeDataset,
} from './datasetFile';
export {formatPlaceName} from './placeName';
export {createPointId} from './pointId';
export {findProvinceName} from './province';
export {PROVINCE_NAMES} from './provinceTable';
export * from './types';
export {datasetVersionSchema, isHigherVersion} from './version';
