import fc from 'fast-check';
import Papa from 'papaparse';

import {
  createDataset,
  createPointRecord,
  generatePoints,
} from '../../../../dev/testing/generatePoints';
import {parseDatasetFile, serializeDataset} from '../datasetFile';
import {listMissingFields, readPoints} from './readPoints';
import type {PointDefaults} from './rowReader';
import {parsePointTable} from './table';

const DEFAULTS: PointDefaults = {
  datum: 'Luzon 1911',
  zone: 3,
  province: 'Metro Manila',
  municipality: 'Las Piñas',
};
const EXPECTED_POINT = createPointRecord({surveyNumber: null});
const GRID = '497495.895,1597685.402';

function parseTable(text: string) {
  const table = parsePointTable(text);
  if ('error' in table) {
    throw new Error(table.error);
  }
  return table.value;
}

function readCsv(text: string, defaults = DEFAULTS) {
  return readPoints(parseTable(text), defaults);
}

describe('readPoints', () => {
  it.each([
    `monument_id,easting,northing\nBLLM 1,${GRID}`,
    '\uFEFFNorthing (m),Station Name,Easting (m)\r\n1597685.402,BLLM 1,497495.895\r\n',
    'sep=;\nID;E;N\nBLLM 1;497495,895;1.597.685,402',
    'Control, 2026\n\nPoint\tX\tY\n\t\t\nBLLM  1\t497 495.895\t1,597,685.402 m',
    `ID,E,N\nBLLM 1,${GRID},`,
    `ID,E,N,Elev\nID,E,N,Elev\nBLLM 1,${GRID},N/A`,
    `ID,E,N,PTM Zone,Datum,Prov,City/Municipality\nBLLM 1,${GRID},iii,luzon,NCR,LAS PIÑAS`,
    'Pt No.,Northing (X),Easting (Y)\nBLLM 1,1597685.402,497495.895',
    `P,E,N,Z,D\nBLLM 1,${GRID},,`,
    'P,N,E,Z,D\nBLLM 1,1597685.402,497495.895',
    `#Point,Easting,Northing,Elevation\nBLLM 1,${GRID},?`,
    `Station,Easting,Northing,Elev\n,(m),(m),(ft)\nBLLM 1,${GRID},41`,
    `Station,UTM,,,PTM,,\n,E,N,Zone,E,N,Zone\nBLLM 1,282054,1597977,51,${GRID},3`,
    `Luzon 1911 and UTM\nID,E (Luzon 1911),N (Luzon 1911),Zone\nBLLM 1,${GRID},3`,
    `Zone 12, Pasay\nVertical datum: MSL\nID,E,N\nBLLM 1,${GRID}`,
  ])('reads %j like the clean file', async text => {
    expect(await readCsv(text)).toEqual({
      points: [EXPECTED_POINT],
      refusedRows: [],
    });
  });

  it('reads generated points in any column order and with any delimiter', async () => {
    const fields = Object.keys(EXPECTED_POINT);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.shuffledSubarray(fields, {minLength: fields.length}),
        fc.constantFrom(',', ';', '\t'),
        async (seed, columns, delimiter) => {
          const points = generatePoints(20, seed);
          expect(
            await readCsv(Papa.unparse(points, {columns, delimiter})),
          ).toEqual({points, refusedRows: []});
        },
      ),
      {seed: 1},
    );
  });

  it.each([
    `14°26'51.19161" N,120°58'36.38868" E`,
    '14-26-51.19161,120 58 36.38868',
    '14.447553226,120.976774633',
  ])('derives a valid grid pair from %s', async angles => {
    const {points} = await readCsv(`ID,Lat,Long\nA,${angles}`, {
      ...DEFAULTS,
      zone: 'auto',
    });
    expect(
      parseDatasetFile(serializeDataset(createDataset(points))).points,
    ).toMatchObject([
      {
        zone: 3,
        easting: expect.closeTo(497495.895, 3),
        northing: expect.closeTo(1597685.402, 3),
      },
    ]);
  });

  it.each([
    '14-26-51.19,120-58-36.39',
    '14-26-51,120-58-36',
    '14.4476,120.9768',
    '14.4475532,120.9767746',
  ])(
    'replaces the rounded angles %s with those of the grid pair',
    async angles => {
      const {points} = await readCsv(
        `ID,E,N,Lat,Lon\nBLLM 1,${GRID},${angles}`,
      );
      expect(points).toEqual([EXPECTED_POINT]);
    },
  );

  it.each([
    'ID,Lat Deg,Lat Min,Lat Sec,Long Deg,Long Min,Long Sec',
    'ID,Lat_D,Lat_M,Lat_S,Lon_D,Lon_M,Lon_S',
    'ID,Latitude,,,Longitude,,',
    'ID,Latitude,,,Longitude,,\n,°,′,″,°,′,″',
    ',Latitude,,,Longitude,,\nID,D,M,S,D,M,S',
  ])('joins the degrees, minutes and seconds under %j', async header => {
    expect(await readCsv(`${header}\nA,14,30,36,121,0,18`)).toMatchObject({
      points: [{latitude: 14.51, longitude: 121.005}],
      refusedRows: [],
    });
  });

  it('joins a name with the unit below it', async () => {
    const {points} = await readCsv(`,PTM,,Elev\nID,E,N,(m)\nA,${GRID},12.5`);
    expect(points).toMatchObject([{elevation: 12.5}]);
  });

  it('refuses an angle whose seconds column is empty', async () => {
    const {refusedRows} = await readCsv(
      'ID,Lat,Min,Sec,Lon,Min,Sec\nA,14,30,,121,0,18',
    );
    expect(refusedRows[0]?.reason).toContain('Latitude “14 30 ?”');
  });

  it('ignores empty columns after the longitude', async () => {
    const {points} = await readCsv('ID,Lat,Lon,,\nA,14.5,121,,');
    expect(points).toMatchObject([{longitude: 121}]);
  });

  it('reads the comma of an elevation as the coordinates use it', async () => {
    const {points, refusedRows} = await readCsv(
      'ID;E;N;Z\nA;497495,895;1597685,402;1,234\nB;497,495;1,597,685;1,234',
    );
    expect(points).toMatchObject([{elevation: 1.234}]);
    expect(refusedRows[0]?.reason).toContain('two ways');
  });

  it.each([
    [`,${GRID}`, 'Monument ID is empty'],
    ['A,,', 'no coordinates'],
    ['A,497495.895,', 'Northing is empty'],
    ['A,abc,1597685', 'Easting “abc”: Enter a number'],
    ['A,497.495,1597685', 'thousands separator'],
    [`A,${GRID},,WGS 84 / UTM zone 51N`, 'UTM coordinates'],
    ['A,282054.2,1597977.1', 'far outside Metro Manila'],
    ['A,282054.2,1597977.1,3', 'far outside Metro Manila'],
    ['A,497495.895,1957685.402', 'far outside Metro Manila'],
    ['A,,,3,PRS92,10.3,120.9', 'far outside Metro Manila'],
    ['A,120.976,14.447', 'a latitude and a longitude'],
    ['A,20000,20000', 'local plane'],
    ['A,1597685.402,497495.895', 'swapped'],
    [`A,${GRID},I-A`, 'Zone I-A'],
    [`A,${GRID},3,WGS84`, 'Convert the point to PRS92'],
    [
      `A,${GRID},3,PRS92,14-26-45.8,120-58-41.3`,
      'from the easting and northing',
    ],
    ['A,,,1,PRS92,7,126', 'too far from its zone'],
    [`A,${GRID},3,PRS92,,,9500`, 'Elevation “9500”'],
    ['A,497495.895,1597685,402,3,PRS92,,,', '9 values for 8 columns'],
    [`first,${GRID}`, 'Repeats the point on line 2'],
  ])('refuses the row %s and keeps the others', async (row, expectedReason) => {
    expect(
      await readCsv(`ID,E,N,Zone,Datum,Lat,Lon,Z\nFIRST,${GRID}\n${row}`),
    ).toMatchObject({
      points: [{monumentId: 'FIRST'}],
      refusedRows: [
        {lineNumber: 3, reason: expect.stringContaining(expectedReason)},
      ],
    });
  });

  it('takes no datum from a neighbouring row', async () => {
    const {refusedRows} = await readCsv(
      `ID,E,N,Datum\nA,${GRID},PRS92\nB,${GRID},`,
      {...DEFAULTS, datum: undefined},
    );
    expect(refusedRows).toMatchObject([{reason: 'Datum is empty'}]);
  });

  it('refuses grid values that have a UTM zone', async () => {
    const {refusedRows} = await readCsv(`ID,E,N,UTM Zone\nA,${GRID},51`);
    expect(refusedRows[0]?.reason).toContain('Zone “51”');
  });

  it.each([
    ['the coordinate headers', `ID,E (PRS92),N (PRS92)\nA,${GRID}`],
    ['a title', `Datum: PRS92, Zone III\nID,E,N\nA,${GRID}`],
    ['a footer', `ID,E,N\nA,${GRID}\nAll values are on PRS 92`],
  ])('takes the datum from %s', async (_source, text) => {
    const {points} = await readCsv(text);
    expect(points).toMatchObject([{datum: 'PRS92'}]);
  });

  it('prefers the zone in a coordinate system column to the default', async () => {
    const {points} = await readCsv(
      `ID,E,N,CS name\nA,${GRID},PRS92 / Philippines zone 3`,
      {...DEFAULTS, zone: 4},
    );
    expect(points).toMatchObject([{datum: 'PRS92', zone: 3}]);
  });

  it.each([
    ['the coordinate headers', `ID,E (Zone 3),N (Zone 3)\nA,${GRID}`],
    ['a title', `PRS92 Zone III\nID,E,N\nA,${GRID}`],
  ])('prefers the zone in %s to the default', async (_source, text) => {
    const {points} = await readCsv(text, {...DEFAULTS, zone: 4});
    expect(points).toMatchObject([{zone: 3}]);
  });

  it('does not read a ditto mark as a name', async () => {
    const {refusedRows} = await readCsv(`ID,E,N,Town\nA,${GRID},-do-`, {
      ...DEFAULTS,
      municipality: undefined,
    });
    expect(refusedRows).toMatchObject([{reason: 'Municipality is empty'}]);
  });
});

it('lists absent and wholly empty columns as missing', () => {
  const table = parseTable(`ID,E,N,Zone,Town\nA,${GRID},,Capas`);
  expect(listMissingFields(table)).toEqual(['datum', 'zone', 'province']);
});

it('does not list the datum and zone of a title as missing', () => {
  const table = parseTable(`PRS92 Zone III\nID,E,N\nA,${GRID}`);
  expect(listMissingFields(table)).toEqual(['province', 'municipality']);
});
