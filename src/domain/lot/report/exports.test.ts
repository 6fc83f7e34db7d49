import Papa from 'papaparse';

import {convertGridToWgs84} from '@/domain/geodesy';

import {
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestCourse,
} from '../../../../dev/testing/lotFixtures';
import type {Lot} from '../types';
import {createReport} from './createReport';
import {formatCsv} from './csv';
import {createDxf} from './dxf';
import {formatKml} from './kml';
import {formatText} from './text';
import type {LotReport} from './types';

const NAME = 'Lot 5/A: Piñas & Sons <1>';
const FIRST_CORNER = {easting: 497_089.237, northing: 1_562_246.031};
const OPEN_COURSES = createTagaytayLot().courses.slice(0, -1);

function createTestReport(overrides?: Partial<Lot>): LotReport {
  return createReport(
    createTagaytayLot({name: NAME, ...overrides}),
    new Date(0),
  );
}

function decodeDxf(report: LotReport): string {
  return Buffer.from(createDxf(report)).toString('latin1');
}

describe.each([
  ['CSV', formatCsv],
  ['text', formatText],
  ['KML', formatKml],
  ['DXF', decodeDxf],
])('%s', (_, formatReport) => {
  it.each([
    /Datum\W+Luzon 1911/,
    /Zone\W+III/,
    /Bearing basis\W+Grid/,
    /Closure\W+Closes/,
  ])('states %s', pattern => {
    expect(formatReport(createTestReport())).toMatch(pattern);
  });

  it.each<[string, Partial<Lot>]>([
    [
      'tie point is a sample',
      {tiePoint: {...TAGAYTAY_TIE_POINT, isSample: true}},
    ],
    ['Computed area (unreliable)', {courses: OPEN_COURSES}],
    [
      'Closure not checked',
      {courses: OPEN_COURSES, hasComputedClosingCourse: true},
    ],
    ['compass rule', {isAdjusted: true}],
    ['convergence of -0°00', {bearingBasis: 'true'}],
    [
      'crosses itself',
      {
        courses: ['E, 40', 'N 45 W, 56.569', 'E, 40', 'S 45 W, 56.569'].map(
          createTestCourse,
        ),
      },
    ],
  ])('says "%s" only when it applies', (text, overrides) => {
    expect(formatReport(createTestReport(overrides))).toContain(text);
    expect(formatReport(createTestReport())).not.toContain(text);
  });
});

describe('formatCsv', () => {
  const parseRows = (overrides?: Partial<Lot>) =>
    Papa.parse<string[]>(formatCsv(createTestReport(overrides))).data;

  it('starts with a byte order mark', () => {
    expect(formatCsv(createTestReport())).toMatch(/^\uFEFFLot name,/);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
    'keeps the name %s from being evaluated',
    name => {
      expect(parseRows({name})[0]).toEqual(['Lot name', `'${name}`]);
    },
  );

  it('writes negative latitudes and departures as plain numbers', () => {
    expect(parseRows()).toContainEqual([
      'TP',
      '1',
      'S 89°22′ W',
      '859.910',
      '-9.505',
      '-859.857',
      '',
    ]);
  });

  it('writes grid coordinates under titles that name the datum', () => {
    const rows = parseRows().map(row => row.slice(0, 3));
    expect(rows).toContainEqual([
      'Corner',
      'Easting (Luzon 1911)',
      'Northing (Luzon 1911)',
    ]);
    expect(rows).toContainEqual(['1', '497089.237', '1562246.031']);
  });

  it('writes local coordinates without a tie point', () => {
    const rows = parseRows({tiePoint: null});
    expect(rows).toContainEqual([
      'Corner',
      'Easting (local)',
      'Northing (local)',
    ]);
    expect(rows).toContainEqual(['2', '7.464', '106.739']);
  });
});

describe('formatText', () => {
  it('ends with the technical description in prose', () => {
    expect(
      formatText(createTestReport()).trimEnd().split('\n').slice(-7),
    ).toEqual([
      'Beginning at a point marked "1" on plan, being S. 89°22′ W., 859.91 m. from BLLM 5, CAD-355, Tagaytay, Cavite;',
      'thence N. 04°00′ E., 107.00 m. to point 2;',
      'thence N. 85°41′ E., 7.17 m. to point 3;',
      'thence N. 83°13′ E., 24.83 m. to point 4;',
      'thence S. 03°00′ W., 102.79 m. to point 5;',
      'thence S. 77°25′ W., 34.72 m. to the point of beginning;',
      'containing an area of 3,399.73 square meters, more or less. Bearings grid.',
    ]);
  });

  it('shows the value as written beside a corrected course', () => {
    const correction = {
      kind: 'changed',
      asWritten: createTestCourse('S 77 25 W, 84.72'),
    } as const;
    const courses = [
      ...OPEN_COURSES,
      {...createTestCourse('S 77 25 W, 34.72'), correction},
    ];
    expect(formatText(createTestReport({courses}))).toMatch(
      /34\.720 .* As written: S 77°25′ W, 84\.72 m/,
    );
  });

  it('states no misclosure when the last course is computed', () => {
    expect(
      formatText(
        createTestReport({
          courses: OPEN_COURSES,
          hasComputedClosingCourse: true,
        }),
      ),
    ).not.toMatch(/Misclosure|Exact/);
  });
});

describe('formatKml', () => {
  it('writes a closed ring of WGS84 longitudes and latitudes', () => {
    const [, coordinates = ''] =
      /<LinearRing><coordinates>(.*?)</.exec(formatKml(createTestReport())) ??
      [];
    const ring = coordinates
      .split(' ')
      .map(tuple => tuple.split(',').map(Number));
    const {latitude, longitude} = convertGridToWgs84(FIRST_CORNER, 3);
    expect(ring).toHaveLength(6);
    expect(ring[0]).toEqual([
      expect.closeTo(longitude, 7),
      expect.closeTo(latitude, 7),
    ]);
    expect(ring[5]).toEqual(ring[0]);
  });

  it('escapes a name once as XML and twice in the HTML description', () => {
    const kml = formatKml(createTestReport());
    expect(kml).toContain('<name>Lot 5/A: Piñas &amp; Sons &lt;1&gt;</name>');
    expect(kml).toContain('Piñas &amp;amp; Sons &amp;lt;1&amp;gt;');
  });

  it('drops the characters that XML forbids', () => {
    expect(
      formatKml(createTestReport({name: 'Lot\u0000\uD800\uFFFF1'})),
    ).toContain('<name>Lot 1</name>');
  });

  it('draws no polygon for a lot that does not close', () => {
    const kml = formatKml(createTestReport({courses: OPEN_COURSES}));
    expect(kml).not.toContain('<Polygon>');
    expect(kml).toContain('<name>Misclosure</name>');
  });

  it('throws without a tie point', () => {
    expect(() => formatKml(createTestReport({tiePoint: null}))).toThrow(
      'no tie point',
    );
  });
});

describe('createDxf', () => {
  /** Returns each entity of `type` on `layer` as a map from group code to value. */
  function findEntities(type: string, layer: string, overrides?: Partial<Lot>) {
    return decodeDxf(createTestReport(overrides))
      .split(/^(?= {2}0\r\n)/m)
      .map(
        entity =>
          new Map(
            [...entity.matchAll(/(.*)\r\n(.*)\r\n/g)].map(([, code, value]) => [
              Number(code),
              value,
            ]),
          ),
      )
      .filter(groups => groups.get(0) === type && groups.get(8) === layer);
  }

  it.each([
    ['VERTEX', 'BOUNDARY'],
    ['POINT', 'CORNERS'],
  ])('has a %s on %s for each corner, in grid coordinates', (type, layer) => {
    const entities = findEntities(type, layer);
    expect(entities).toHaveLength(5);
    expect(Number(entities[0]?.get(10))).toBeCloseTo(FIRST_CORNER.easting, 2);
    expect(Number(entities[0]?.get(20))).toBeCloseTo(FIRST_CORNER.northing, 2);
  });

  it('closes the boundary only if the lot closes', () => {
    expect(findEntities('POLYLINE', 'BOUNDARY')[0]?.get(70)).toBe('1');
    expect(
      findEntities('POLYLINE', 'BOUNDARY', {courses: OPEN_COURSES})[0]?.get(70),
    ).toBe('0');
  });

  it('draws the tie line from the monument', () => {
    expect(findEntities('VERTEX', 'TIE_LINE')[0]?.get(10)).toBe(
      '497949.094000',
    );
  });

  it('writes a westward bearing upright along its course', () => {
    const label = findEntities('TEXT', 'LABELS').find(
      groups => groups.get(1) === "S 77°25' W",
    );
    expect(Number(label?.get(50))).toBeCloseTo(12.58);
  });

  it.each([
    [NAME, NAME],
    ['Lot\n0\nEOF', 'Lot 0 EOF'],
    ['₱ %%d ^J \\U+0041', '\\U+20B1 % %d ^ J \\U+005CU+0041'],
  ])('writes the name %j as %j', (name, expectedText) => {
    expect(findEntities('TEXT', 'NOTES', {name})[0]?.get(1)).toBe(
      `Lot name: ${expectedText}`,
    );
  });
});
