import {mkdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

import {
  MAX_DATASET_BYTE_COUNT,
  datasetSourceSchema,
  datasetVersionSchema,
  serializeDataset,
} from '@/domain/dataset';
import {
  CSV_TOO_LARGE,
  MAX_CSV_BYTE_COUNT,
  type PointTable,
  listMissingFields,
  parsePointTable,
  readPoints,
} from '@/domain/dataset/csv';
import {type ParseResult, parseDatum, parseZone} from '@/domain/geodesy';

import {runCommand} from './dataset/runCommand';

const USAGE = `npm run dataset:build -- --input CSV --version X.Y.Z --source TEXT --output FILE
  [--datum PRS92|"Luzon 1911"] [--zone I..V|auto] [--province NAME] [--municipality NAME]`;

/** Text that `parse` refuses passes through, so that the next schema reports it. */
function createTextSchema(parse: (text: string) => ParseResult<unknown>) {
  return z.string().transform(text => {
    const result = parse(text);
    return 'value' in result ? result.value : text;
  });
}

const optionsSchema = z.object({
  input: z.string(),
  version: datasetVersionSchema,
  source: datasetSourceSchema,
  output: z.string(),
  datum: createTextSchema(parseDatum)
    .pipe(z.enum(['PRS92', 'Luzon 1911']))
    .optional(),
  zone: createTextSchema(parseZone)
    .pipe(z.literal([1, 2, 3, 4, 5, 'auto']))
    .optional(),
  province: z.string().optional(),
  municipality: z.string().optional(),
});

function readTableFile(inputPath: string): PointTable {
  const table =
    statSync(inputPath).size > MAX_CSV_BYTE_COUNT
      ? {error: CSV_TOO_LARGE}
      : parsePointTable(readFileSync(inputPath, 'utf8'));
  if ('error' in table) {
    throw new Error(`${inputPath}: ${table.error}`);
  }
  return table.value;
}

void runCommand(USAGE, optionsSchema, async options => {
  const {input, version, source, output, ...defaults} = options;
  if (path.resolve(input) === path.resolve(output)) {
    throw new Error('--output must differ from --input');
  }
  const table = readTableFile(input);
  const missingFields = listMissingFields(table).filter(
    field => !defaults[field],
  );
  if (missingFields.length > 0) {
    throw new Error(
      missingFields
        .map(
          field =>
            `${input} states no ${field}. Add the column, or pass --${field}.`,
        )
        .join('\n'),
    );
  }
  if (table.ignoredHeaders.length > 0) {
    console.warn(`Ignored columns: ${table.ignoredHeaders.join(', ')}`);
  }

  const {points, refusedRows} = await readPoints(table, defaults);
  for (const {lineNumber, reason} of refusedRows) {
    console.warn(`Refused line ${lineNumber}: ${reason}`);
  }
  if (points.length === 0) {
    throw new Error(`${input} has no valid row. Nothing was written.`);
  }

  const publishedAt = new Date().toISOString();
  const text = serializeDataset({
    version,
    publishedAt,
    source,
    isSample: false,
    points,
  });
  if (Buffer.byteLength(text) > MAX_DATASET_BYTE_COUNT) {
    throw new Error(
      `${points.length} points exceed the limit of ${MAX_DATASET_BYTE_COUNT} bytes. Nothing was written.`,
    );
  }
  mkdirSync(path.dirname(output), {recursive: true});
  writeFileSync(output, text);
  console.log(
    `Read ${table.rows.length} rows, refused ${refusedRows.length}, and wrote ${points.length} points to ${output}`,
  );
});
