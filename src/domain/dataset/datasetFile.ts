import {z} from 'zod';

import {createIdentityKey} from './pointId';
import {decodePointRow, encodePointRow} from './pointRow';
import {MAX_TEXT_LENGTH} from './text';
import type {Dataset, PointRecord} from './types';
import {datasetVersionSchema} from './version';

const FORMAT_VERSION = 1;

/** A typical row takes 150 bytes, so this admits over 200,000 points. */
export const MAX_DATASET_BYTE_COUNT = 32 * 1024 * 1024;

/** The credit line of a dataset. */
export const datasetSourceSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TEXT_LENGTH);

const formatSchema = z.object({formatVersion: z.number()});

const fileSchema = z.object({
  version: datasetVersionSchema,
  publishedAt: z.iso.datetime({offset: true}),
  source: datasetSourceSchema,
  isSample: z.boolean(),
  points: z.custom<unknown[]>(
    value => Array.isArray(value) && value.length > 0,
    'Expected a non-empty array',
  ),
});

export class DatasetFileError extends Error {
  override name = 'DatasetFileError';
}

/** The file may be valid for another release of the app. */
export class UnsupportedFormatError extends DatasetFileError {}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DatasetFileError(`Invalid JSON: ${String(error)}`);
  }
}

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown) {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new DatasetFileError(
      result.error.issues
        .map(issue => [...issue.path, issue.message].join(': '))
        .join('; '),
    );
  }
  return result.data;
}

function decodePoints(rows: unknown[]): PointRecord[] {
  const identityKeys = new Set<string>();
  return rows.map((row, index) => {
    try {
      const point = decodePointRow(row);
      if (identityKeys.add(createIdentityKey(point)).size === index) {
        throw new RangeError(`Duplicate record of ${point.monumentId}`);
      }
      return point;
    } catch (error) {
      throw new DatasetFileError(`points[${index}]: ${String(error)}`);
    }
  });
}

/**
 * Parses and validates a whole dataset file. In the result, all text is in NFC
 * and no two points have the same identity.
 *
 * @throws DatasetFileError naming the first invalid field.
 */
export function parseDatasetFile(text: string): Dataset {
  // UTF-8 takes at least one byte per UTF-16 code unit.
  if (text.length > MAX_DATASET_BYTE_COUNT) {
    throw new DatasetFileError(
      `File exceeds the limit of ${MAX_DATASET_BYTE_COUNT} bytes`,
    );
  }
  const json = parseJson(text);
  const {formatVersion} = parseWithSchema(formatSchema, json);
  if (formatVersion !== FORMAT_VERSION) {
    throw new UnsupportedFormatError(
      `Unsupported formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
  const {points, ...metadata} = parseWithSchema(fileSchema, json);
  return {...metadata, points: decodePoints(points)};
}

/** Writes one point per line, so that two versions of a dataset can be diffed. */
export function serializeDataset(dataset: Dataset): string {
  const {version, publishedAt, source, isSample, points} = dataset;
  const metadata = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    version,
    publishedAt,
    source,
    isSample,
  });
  const rows = points.map(point => JSON.stringify(encodePointRow(point)));
  return `${metadata.slice(0, -1)},"points":[\n${rows.join(',\n')}\n]}\n`;
}
