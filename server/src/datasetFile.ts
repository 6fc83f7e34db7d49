import addFormats from 'ajv-formats';
import {Ajv2020, type ErrorObject} from 'ajv/dist/2020.js';
import {readFileSync} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';
import {parse as parseYaml} from 'yaml';

import {getErrorMessage} from './errors';
import {OPENAPI_PATH} from './paths';
import {type PointRow, validatePointRows} from './pointRules';

/** The app refuses a larger file. */
export const MAX_FILE_BYTE_COUNT = 32 * 1024 * 1024;

/** The fields of the DatasetFile schema that the server reads. */
interface DatasetFile {
  version: string;
  publishedAt: string;
  points: PointRow[];
}

const {components} = parseYaml(readFileSync(OPENAPI_PATH, 'utf8')) as {
  components: object;
};
const ajv = new Ajv2020({keywords: ['components'], verbose: true});
addFormats(ajv);
const isDatasetFile = ajv.compile<DatasetFile>({
  components,
  $ref: '#/components/schemas/DatasetFile',
});

function formatViolation({instancePath, message, data}: ErrorObject): string {
  const violation = `${instancePath || '/'} ${message}`;
  return data instanceof Object
    ? violation
    : `${violation}, received ${JSON.stringify(data)}`;
}

function parseJson(content: Buffer): unknown {
  try {
    return JSON.parse(
      new TextDecoder('utf-8', {fatal: true, ignoreBOM: true}).decode(content),
    );
  } catch (error) {
    throw new Error(
      `Invalid dataset file: expected JSON in UTF-8 without a byte order mark (${getErrorMessage(error)})`,
      {cause: error},
    );
  }
}

/** Throws unless `content` satisfies the DatasetFile schema of openapi.yaml. */
export function parseDatasetFile(content: Buffer): DatasetFile {
  const file = parseJson(content);
  if (!isDatasetFile(file)) {
    const violations = isDatasetFile.errors ?? [];
    throw new Error(
      `Invalid dataset file: ${violations.map(formatViolation).join('; ')}`,
    );
  }
  validatePointRows(file.points);
  return file;
}

/** Rejects without reading when the file exceeds the size limit. */
export async function readDatasetFile(filePath: string): Promise<Buffer> {
  const {size} = await stat(filePath);
  if (size > MAX_FILE_BYTE_COUNT) {
    throw new Error(
      `${filePath} has ${size} bytes; the limit is ${MAX_FILE_BYTE_COUNT}`,
    );
  }
  return readFile(filePath);
}
