import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../dev/testing/descriptionFixtures';
import {parseTechnicalDescription} from './parseTechnicalDescription';

const ROWS = [
  {from: '1', to: '2', bearing: 'N 12 30 E', azimuth: '12', distance: '20.00'},
  {from: '2', to: '3', bearing: 'S 77 30 E', azimuth: '102', distance: '30.50'},
  {from: '3', to: '4', bearing: 'S 12 30 W', azimuth: '192', distance: '20.00'},
  {from: '4', to: '1', bearing: 'N 77 30 W', azimuth: '282', distance: '30.50'},
];
type RowFormat = (row: (typeof ROWS)[number]) => string;

const createTable = (header: string, formatRow: RowFormat) =>
  [header, ...ROWS.map(formatRow)].join('\n');
const PLAIN_TABLE = createTable(
  'Line\tBearing\tDistance',
  row => `${row.from}-${row.to}\t${row.bearing}\t${row.distance}`,
);
const PLAIN_LIST = createTable('', row => `${row.bearing} ${row.distance}`);

describe('tables and spreadsheet rows', () => {
  it.each<[string, string, RowFormat]>([
    [
      'Markdown',
      '| Line | Bearing | Distance |\n| --- | --- | --- |',
      row =>
        `> | ${row.from} - ${row.to} | ${row.bearing} | ${row.distance} m. |`,
    ],
    [
      'HTML',
      '<table>',
      row =>
        `<tr><td>${row.from}-${row.to}</td><td>${row.bearing}</td><td>${row.distance}</td></tr>`,
    ],
    [
      'a cell per field',
      'From\tTo\tNS\tDeg\tMin\tEW\tDistance',
      row =>
        `${row.from} ${row.to} ${row.bearing} ${row.distance}`.replace(
          / /g,
          '\t',
        ),
    ],
    [
      'corner and line numbers',
      'Corner\tLine\tBearing\tDistance',
      row => `${row.from}\t${row.from}\t${row.bearing}\t${row.distance}`,
    ],
    [
      'a line per cell',
      'Line\nBearing\nDistance',
      row => `${row.from}-${row.to}\n${row.bearing}\n${Number(row.distance)}`,
    ],
    [
      'CSV without a header',
      '',
      row =>
        `${row.from},${row.to},${row.bearing.replace(/ /g, ',')},${Number(row.distance)}`,
    ],
    [
      'CSV with more columns',
      'Line,Bearing,Distance,Latitude',
      row =>
        `${row.from}-${row.to},${row.bearing},${Number(row.distance)},106.739`,
    ],
    [
      'quoted CSV',
      '"Line","Bearing","Distance"',
      row =>
        `"${row.from}-${row.to}","${row.bearing.replace(' 30 ', `°30'00"" `)}","${row.distance}"`,
    ],
    [
      'semicolons and decimal commas',
      'Line;Bearing;Distance',
      row =>
        `${row.from}-${row.to};${row.bearing};${row.distance.replace('.', ',')}`,
    ],
    [
      'distance before bearing',
      'Line\tDistance\tBearing\tLatitude',
      row =>
        `${row.from}-${row.to}\t${Number(row.distance)}\t${row.bearing}\t19.526`,
    ],
    [
      'distance before bearing, unlabelled',
      '',
      row => `${row.distance} ${row.bearing}`,
    ],
    [
      'a CAD line table',
      '',
      row => `L${row.from} ${row.distance} ${row.bearing}`,
    ],
    [
      'remarks with a length',
      '',
      row =>
        `${row.from}-${row.to} | ${row.bearing} | ${row.distance} | Road, 8.00 m.`,
    ],
    [
      'rows below damaged coordinates',
      'N.1597, 685.402 E. 497,495.895',
      row => `${row.from}-${row.to}\t${row.bearing}\t${row.distance}`,
    ],
    [
      'coordinates before bearing',
      'Corner Northing Easting Bearing Distance',
      row =>
        `${row.from} 1597685.402 497495.895 ${row.bearing} ${row.distance}`,
    ],
    [
      'positions in each row',
      '',
      row =>
        `${row.from}-${row.to} 14°26'51" N 120°58'36" E ${row.bearing} ${row.distance}`,
    ],
    [
      'labels that a spreadsheet turned into dates',
      '',
      row => `${row.to}-Jan\t${row.bearing}\t${row.distance}`,
    ],
    [
      'a numbered list',
      '',
      row => `${row.from}. ${row.bearing}, ${Number(row.distance)}`,
    ],
    [
      'rows numbered by their end corner',
      '',
      row => `${row.to}\t${row.bearing}\t${row.distance}`,
    ],
    [
      'spelt-out labels',
      '',
      row =>
        `From corner ${row.from} to corner ${row.to}: ${row.bearing}, ${row.distance} m`,
    ],
    [
      'labels after the values',
      '',
      row => `${row.bearing} ${row.distance} ${row.from}-${row.to}`,
    ],
    [
      'corners that are located one from another',
      '',
      row =>
        `Point ${row.to} is ${row.bearing}, ${row.distance} m. from point ${row.from}.`,
    ],
    [
      'lines between monuments',
      '',
      row =>
        `From MBM ${row.from} to MBM ${row.to}, ${row.bearing}, ${row.distance} m.;`,
    ],
    [
      'compact typing',
      '',
      row =>
        `${row.bearing.replace(/ (\d+) (\d+) /, '$1-$2').toLowerCase()} ${Number(row.distance)}`,
    ],
    [
      'CAD polar input',
      '',
      row =>
        `@${row.distance}<${row.bearing.replace(/ (\d+) (\d+) /, `$1d$2'`)}`,
    ],
    [
      'azimuths from north',
      'Line\tAzimuth from north\tDistance',
      row => `${row.from}-${row.to}\t${row.azimuth}°30'\t${row.distance}`,
    ],
    [
      'azimuths from south',
      'Line,Azimuth (from south),Distance',
      row =>
        `${row.from}-${row.to},${(Number(row.azimuth) + 180) % 360}-30,${row.distance}`,
    ],
  ])('reads %s', (_, header, formatRow) => {
    expect(
      parseTechnicalDescription(createTable(header, formatRow)),
    ).toMatchObject({
      courses: SAMPLE_COURSES,
      tieLine: null,
      declaredArea: null,
      warnings: [],
    });
  });

  it('reads a table that has lost its line breaks', () => {
    expect(
      parseTechnicalDescription(PLAIN_TABLE.replace(/\s/g, ' ')),
    ).toMatchObject({courses: SAMPLE_COURSES, warnings: []});
  });

  it('reads a list of cardinal letters', () => {
    const {courses} = parseTechnicalDescription('N 20\nE 30\nS 20\nW 30');
    expect(
      courses.map(({bearingDeg, distance}) => [bearingDeg, distance]),
    ).toEqual([
      [0, 20],
      [90, 30],
      [180, 20],
      [270, 30],
    ]);
  });

  it('converts a column whose heading states feet', () => {
    const {courses} = parseTechnicalDescription(
      PLAIN_TABLE.replace('Distance', 'Distance (ft)'),
    );
    expect(courses[0]?.distance).toBeCloseTo(6.096, 9);
  });

  it('warns that azimuths without a stated origin are read from north', () => {
    const text = createTable('', row => `${row.azimuth}.5\t${row.distance}`);
    expect(parseTechnicalDescription(text)).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'azimuthOrigin'}],
    });
  });

  it.each(ROWS.map((row, index) => ({...row, index})))(
    'keeps the illegible row $index of a table',
    ({bearing, distance, index}) => {
      const {courses} = parseTechnicalDescription(
        PLAIN_TABLE.replace(`${bearing}\t${distance}`, 'illegible'),
      );
      expect(courses).toHaveLength(4);
      expect(courses[index]).toMatchObject({bearingDeg: null, distance: null});
    },
  );

  it.each(ROWS.map((row, index) => ({...row, index})))(
    'keeps row $index of an unlabelled list when its bearing is illegible',
    ({bearing, distance, index}) => {
      const {courses} = parseTechnicalDescription(
        PLAIN_LIST.replace(bearing, 'illegible'),
      );
      expect(courses).toHaveLength(4);
      expect(courses[index]).toMatchObject({
        bearingDeg: null,
        distance: Number(distance),
      });
    },
  );

  it('does not take the next label for a missing distance', () => {
    const {courses} = parseTechnicalDescription(
      PLAIN_TABLE.replace('30.50', ''),
    );
    expect(courses.map(({distance}) => distance)).toEqual([20, null, 20, 30.5]);
  });

  it.each([
    'TP-1',
    'Tie Point - 1',
    'Tie line:',
    'TP\t1',
    'BLLM 1 - 1',
    'BLLM No. 2 to corner 1',
    '0-1',
  ])('reads the row %j as the tie line', label => {
    expect(
      parseTechnicalDescription(
        `${label}\tS 40 15 W\t1,250.75\n${PLAIN_TABLE}`,
      ),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('adds no row for closing words after a list that closes', () => {
    expect(
      parseTechnicalDescription(
        `${PLAIN_LIST}\nThence to the point of beginning.`,
      ),
    ).toMatchObject({courses: SAMPLE_COURSES, warnings: []});
  });

  it('reads the monument in the first cell of a quoted table', () => {
    expect(
      parseTechnicalDescription(
        `Beginning at corner 1:\n> | BBM No. 4-1 | S 40 15 W | 1250.75 |\n${PLAIN_TABLE}`,
      ),
    ).toMatchObject({tieLine: SAMPLE_TIE_LINE, tiePointText: 'BBM No. 4'});
  });

  it('reads the monument below the tie row of a table without line breaks', () => {
    const text = `As follows: | --- | --- | | Tie Point - 1 | S 40 15 W | 1250.75 | | BBM 4 | | ${PLAIN_TABLE.replace(/^.*/, '').replace(/\n/g, ' | ')}`;
    expect(parseTechnicalDescription(text).tiePointText).toBe('BBM 4');
  });

  it('reads a tie line that follows the table', () => {
    expect(
      parseTechnicalDescription(
        `${PLAIN_TABLE}\nTie line: S 40 15 W, 1250.75 m from BBM 4 to corner 1`,
      ),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      tiePointText: 'BBM 4',
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('takes an unlabelled first row as the tie line if the lot closes only without it, and says so', () => {
    expect(
      parseTechnicalDescription(`S 40 15 W 1250.75${PLAIN_LIST}`),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'doubtfulTieLine'}],
    });
  });
});

describe('a row 1 above the row 1-2', () => {
  it('is the tie line', () => {
    const text = `To corner\tBearing\tDistance\n1\tS 40 15 W\t1250.75\n${PLAIN_TABLE}`;
    expect(parseTechnicalDescription(text)).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });
});

describe('an electronic title', () => {
  const text = `LOT NO: 7 BLOCK NO: 3 PLAN NO: PSD-04-123456
PORTION OF: LOT 900, CAD-999
LOCATION: BARANGAY OF TALON, CITY OF LAS PIÑAS, ISLAND OF LUZON
BOUNDARIES:
LINE DIRECTION ADJOINING LOT(S)/FEATURE(S)
1-2 NW LOT 6, BLOCK 3
2-3 N ROAD LOT 1 (8.00 M.)
3-4 E LOT 8, BLOCK 3
4-1 SW LOT 9, BLOCK 3
AREA: SIX HUNDRED TEN SQUARE METERS (610), MORE OR LESS
TIE POINT: BLLM NO. 1, CAD-999, LAS PIÑAS CADASTRE
LINE BEARING DISTANCE
TO CORNER 1 S. 40° 15' W 1250.75 M.
1-2 N. 12° 30' E 20.00 M.
2-3 S. 77° 30' E 30.50 M.
3-4 S. 12° 30' W 20.00 M.
4-1 N. 77° 30' W 30.50 M.
DESCRIPTION OF CORNERS: PS CYL. CONC. MONS. 15X40 CM.
BEARINGS: TRUE
DECLINATION:`;

  it.each([text, text.replace(/\n/g, ' ')])('is read in full (%#)', variant => {
    expect(parseTechnicalDescription(variant)).toMatchObject({
      name: 'Lot 7, Block 3, PSD-04-123456',
      tiePointText: 'BLLM NO. 1, CAD-999, LAS PIÑAS CADASTRE',
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      declaredArea: 610,
      bearingBasis: 'true',
      warnings: [],
    });
  });
});

describe('a title in Spanish', () => {
  it('is read in full', () => {
    const text = `Partiendo de un punto marcado 1, que se halla al S. 40 gds. 15' O., 1250.75 m. del mojón No. 4;
      y desde dicho punto 1 N. 12 gds. 30' E., 20.00 m. al punto 2; de aquí S. 77 gds. 30' E., 30.50 m. al punto 3;
      desde este punto Sur 12° 30' Oeste, 20.00 metros al punto 4; de aquí N. 77 gds. 30'O., 30.50 mts. al punto de partida;
      con una extensión superficial de seiscientos diez metros cuadrados (610).
      La orientación es la verdadera, con una declinación magnética de 0 gds. 55' E.`;
    expect(parseTechnicalDescription(text)).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      tiePointText: 'mojón No. 4',
      courses: SAMPLE_COURSES,
      declaredArea: 610,
      bearingBasis: 'true',
      warnings: [],
    });
  });
});

describe('several lots', () => {
  it('returns each lot with its own name, area and basis, and asks which one', () => {
    const second = createTitleText({
      heading: 'A parcel of land (Lot 8) with an area of 615 sq. m.',
      area: '',
      notes: 'Bearings true.',
    });
    const {lots, warnings} = parseTechnicalDescription(
      `${createTitleText()}\n\n${second}`,
    );
    expect(lots).toMatchObject([
      {
        name: 'Lot 7, Block 3, Psd-04-123456',
        declaredArea: 610,
        bearingBasis: null,
        courses: SAMPLE_COURSES,
        warnings: [],
      },
      {
        name: 'Lot 8',
        declaredArea: 615,
        bearingBasis: 'true',
        courses: SAMPLE_COURSES,
        warnings: [],
      },
    ]);
    expect(warnings).toMatchObject([{kind: 'multipleLots'}]);
  });

  it.each([PLAIN_TABLE, PLAIN_LIST])(
    'splits tables under their headings (%#)',
    table => {
      const {lots} = parseTechnicalDescription(
        `Lot 1\n${table}\n\nLot 2\n${table}`,
      );
      expect(lots).toMatchObject([
        {name: 'Lot 1', courses: SAMPLE_COURSES},
        {name: 'Lot 2', courses: SAMPLE_COURSES},
      ]);
    },
  );

  it('counts a table and its prose as one lot', () => {
    expect(
      parseTechnicalDescription(
        `TP-1\tS 40 15 W\t1250.75\n${PLAIN_TABLE}\n${createTitleText()}`,
      ).lots,
    ).toHaveLength(1);
  });

  it('flags a course after the point of beginning', () => {
    const text = createTitleText({
      notes: 'thence N. 10-00 E., 5.00 m. to the road.',
    });
    expect(parseTechnicalDescription(text)).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'unusedCourse'}],
    });
  });
});
