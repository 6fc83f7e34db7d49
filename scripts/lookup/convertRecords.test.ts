import {type Zone, convertGeographicToGrid} from '@/domain/geodesy';

import {convertRecords, serializeRecords} from './convertRecords';
import {parseLookupFile} from './lookupFile';

const TAGBILARAN = {
  number: '1',
  survey: 'CAD 9001',
  municipality: 'TAGBILARAN',
  province: 'BOHOL',
  latitude: 9.66,
  longitude: 123.87,
  zone: 4 as Zone,
  listedLongitude: '',
  remarks: '',
};
type RowOptions = Partial<typeof TAGBILARAN>;

function createLookupRow(overrides: RowOptions): string {
  const row = {...TAGBILARAN, ...overrides};
  const {easting, northing} = convertGeographicToGrid(row, row.zone);
  return `BLLM,${row.number},${row.survey},${row.municipality},${row.province},VII,,${row.listedLongitude},,,${northing.toFixed(0)},${easting.toFixed(0)},,,${row.remarks}`;
}

function convertRows(...rows: (RowOptions | string)[]) {
  const lines = rows.map(row =>
    typeof row === 'string' ? row : createLookupRow(row),
  );
  const {records, refusalCounts} = convertRecords(
    parseLookupFile(lines.join('\r\n')),
  );
  return {records, reasons: [...refusalCounts.keys()]};
}

describe('convertRecords', () => {
  it.each<Zone>([4, 5])('infers zone %i from where the point falls', zone => {
    expect(convertRows({zone}).records).toMatchObject([
      {monumentId: 'BLLM 1', province: 'Bohol', zone},
    ]);
  });

  it('gives a row without a province that of its file', () => {
    expect(
      convertRows({}, {number: '2', province: ''}).records[1]?.province,
    ).toBe('Bohol');
  });

  it('keeps the remarks of a duplicate', () => {
    expect(convertRows({}, {remarks: 'Destroyed'})).toMatchObject({
      records: [{remarks: 'Destroyed'}],
      reasons: ['Duplicate'],
    });
  });

  it.each<[string, RowOptions | string]>([
    ['Local plane', 'BLLM,1,,LOON,BOHOL,VII,,,20000,20000'],
    ['not numeric', 'BLLM,1,,LOON,BOHOL,VII,,,,,LOST,LOST'],
    ['Outside the Philippines', 'BLLM,1,,LOON,BOHOL,VII,,,,,20000,20000'],
    ['Outside its province', {latitude: 12}],
    ['Far from its municipality', {latitude: 10.05, longitude: 124.4}],
    ['listed longitude', {listedLongitude: '121-52-12'}],
    [
      'more than one zone',
      {
        province: 'Palawan',
        municipality: 'UNLISTED',
        latitude: 10.45,
        longitude: 119.65,
        zone: 2,
      },
    ],
  ])('refuses with the reason "%s"', (expectedReason, row) => {
    expect(convertRows(row)).toEqual({
      records: [],
      reasons: [expect.stringContaining(expectedReason)],
    });
  });

  it('refuses a point that is alone in its zone within a survey', () => {
    expect(
      convertRows({}, {number: '2'}, {number: '3', zone: 5}),
    ).toMatchObject({
      records: [{zone: 4}, {zone: 4}],
      reasons: [expect.stringContaining('Alone in a zone')],
    });
  });

  it('relabels no point of a zone I-A survey as zone II', () => {
    const quezon = {
      province: 'Palawan',
      municipality: 'QUEZON',
      latitude: 9.23,
      zone: 2,
    } as const;
    // Zone II values at 118.53° equal zone I-A values at 118.03°.
    const rows = [118.53, 118.03, 118.04].map(longitude => ({
      ...quezon,
      longitude,
    }));
    expect(convertRows(...rows)).toEqual({
      records: [],
      reasons: ['Surveyed on the unsupported zone I-A'],
    });
  });
});

it('serializes records on Luzon 1911, easting first', () => {
  expect(serializeRecords(convertRows({}).records)).toMatch(
    /zone,easting,northing,remarks\nBLLM 1,CAD 9001,Bohol,TAGBILARAN,Luzon 1911,4,595\d{3},1068\d{3},\n$/,
  );
});

it('reads each row of a file with mixed line endings', () => {
  const row = createLookupRow({});
  expect(parseLookupFile(`${row}\r\n${row}\r\n${row}\n${row}`)).toHaveLength(4);
});
