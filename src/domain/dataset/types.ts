import type {
  GeographicPosition,
  GridPosition,
  LocalDatum,
  Zone,
} from '@/domain/geodesy';

/** One monument as a dataset or CSV states it. Both coordinate pairs are on `datum`. */
export interface PointRecord extends GridPosition, GeographicPosition {
  monumentId: string;
  surveyNumber: string | null;
  province: string;
  municipality: string;
  barangay: string | null;
  datum: LocalDatum;
  zone: Zone;
  elevation: number | null;
  order: string | null;
  remarks: string | null;
}

/** `sample` points are generated; `imported` points come from the user's own CSV. */
export type PointOrigin = 'dataset' | 'sample' | 'imported';

export interface ControlPoint extends PointRecord {
  /** Derived from the record, so it is equal in every dataset version that has the record. */
  id: string;
  origin: PointOrigin;
  /** Null for an imported point. */
  datasetVersion: string | null;
  /** Null unless the point is imported. */
  importedFileName: string | null;
  /** Approximate when `datum` is Luzon 1911. */
  wgs84: GeographicPosition;
}

/** A parsed and validated dataset file. */
export interface Dataset {
  version: string;
  /** ISO 8601 timestamp. */
  publishedAt: string;
  /** Credit line for the origin of the records. */
  source: string;
  isSample: boolean;
  points: PointRecord[];
}
