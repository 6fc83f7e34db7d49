export {
  DatasetFileError,
  MAX_DATASET_BYTE_COUNT,
  parseDatasetFile,
  serializeDataset,
} from './datasetFile';
export {formatPlaceName} from './placeName';
export {createPointId} from './pointId';
export * from './types';
export {datasetVersionSchema, isHigherVersion} from './version';
