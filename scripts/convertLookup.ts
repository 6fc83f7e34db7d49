import {mkdirSync, readFileSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

import {runCommand} from './dataset/runCommand';
import {convertRecords, serializeRecords} from './lookup/convertRecords';
import {parseLookupFile} from './lookup/lookupFile';

const USAGE =
  'npm run dataset:convert-lookup -- --input DIRECTORY --output CSV';

const optionsSchema = z.object({input: z.string(), output: z.string()});

void runCommand(USAGE, optionsSchema, ({input, output}) => {
  if (path.resolve(input) === path.dirname(path.resolve(output))) {
    throw new Error('--output must be outside the --input directory');
  }
  const decoder = new TextDecoder('windows-1252');
  const rows = readdirSync(input)
    .filter(fileName => /\.csv$/i.test(fileName))
    .sort()
    .flatMap(fileName =>
      parseLookupFile(decoder.decode(readFileSync(path.join(input, fileName)))),
    );
  const {records, refusalCounts} = convertRecords(rows);

  console.log(
    `Read ${rows.length} rows and refused ${rows.length - records.length}`,
  );
  for (const [reason, count] of [...refusalCounts].sort(
    (left, right) => right[1] - left[1],
  )) {
    console.log(`${String(count).padStart(7)}  ${reason}`);
  }
  if (records.length === 0) {
    throw new Error(
      `${input} has no usable row. --input must be the LookUpData directory of LotPlotter.`,
    );
  }
  mkdirSync(path.dirname(output), {recursive: true});
  writeFileSync(output, serializeRecords(records));
  console.log(`Wrote ${records.length} points to ${output}`);
  console.log(
    'The data is unofficial, on Luzon 1911, and not licensed for redistribution.',
  );
});
