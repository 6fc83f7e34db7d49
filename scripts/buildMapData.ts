import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {buildBackground} from './mapData/background';
import {buildPlaceNames} from './mapData/placeNames';
import {buildProvinceOutlines} from './mapData/provinceOutlines';

const OUTPUT_DIRECTORY = path.join(__dirname, '../map-page/data');
const USAGE = `Usage: npm run map:data -- --natural-earth DIRECTORY
DIRECTORY holds the Natural Earth 1:10m shapefiles in cultural/ and physical/.`;

async function writeDataFile(fileName: string, data: unknown): Promise<void> {
  const text = `${JSON.stringify(data)}\n`;
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
}

async function buildMapData(): Promise<void> {
  const {values} = parseArgs({options: {'natural-earth': {type: 'string'}}});
  const inputDirectory = values['natural-earth'];
  if (!inputDirectory) {
    throw new Error(USAGE);
  }

  const outlines = await buildProvinceOutlines(inputDirectory);
  const background = await buildBackground(inputDirectory);
  const placeNames = buildPlaceNames(outlines.features);
  await writeDataFile('provinces.json', outlines);
  await writeDataFile('background.json', background);
  await writeDataFile('placeNames.json', placeNames);
}

buildMapData().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
