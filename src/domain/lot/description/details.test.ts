import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../dev/testing/descriptionFixtures';
import {parseTechnicalDescription} from './parseTechnicalDescription';

const parseTitle = (overrides?: Parameters<typeof createTitleText>[0]) =>
  parseTechnicalDescription(createTitleText(overrides));

describe('tie lines', () => {
  it.each([
    'Beginning at a point marked 1 on plan, S. 40-15 W. 1250.75 m., more or less, from BBM 4,',
    'Beg. at a pt. marked "1" on plan, being S. 40-15 W., 1250.75 m. frm. BBM 4;',
    'Beginning at corner 1, which is 1250.75 m. S. 40-15 W. from BBM 4 to corner 1;',
    'Beginning at corner 1, which is S. 40-15 W., 1250.75 m. of BBM 4;',
    'Beginning at point 1, being S. 40-15 W., 1250.75 m. BBM 4;',
    'Beginning at BBM 4; thence S. 40-15 W., 1250.75 m. to point 1;',
    'Beginning at point 1, which bears S. 40-15 W., 1250.75 m. from BBM 4;',
    'Beginning at point 1 on plan Psu-1-2, S. 40-15 W., 1250.75 m. from BBM 4;',
    'Commencing at BBM 4, thence S. 40-15 W., 1250.75 m. to the point of beginning;',
    'Beginning from BBM 4 S. 40-15 W., 1250.75 m. to point 1;',
    'Sheet CM 14-26 N 120-59 E. Beginning at point 1, being S. 40-15 W., 1250.75 m. from BBM 4;',
    'From BBM 4 thence S. 40-15 W., 1250.75 m. to point 1, with these lines:',
    'Beginning at point 1, 1,250.75 meters S. 40-15 W. of BBM 4;',
    'Beginning at point 1, which is 1250.75 m. from BBM 4 on a bearing of S. 40-15 W.;',
    'Beginning from BBM 4, being S. 40-15 W., 1250.75 m. to point 1;',
    'From BBM 4, it being S. 40-15 W., 1250.75 m. to a point marked 1 on the map.',
    'From BBM 4 to corner 1, being S. 40-15 W., distance 1250.75 m.;',
    'Tie Point (TP) is BBM 4 with a brass plate.\nTP-1 S. 40-15 W., 1250.75 m.;',
    'Starting from BBM 4, go S. 40-15 W., 1250.75 m. to corner 1;',
    'Beginning at a stake S. 40-15 W., 1250.75 m. from BBM 4, and running',
    'From BBM 4 to corner 1: S. 40-15 W., 1250.75 m.;',
    'Tie line: from BBM 4 to corner 1, S. 40-15 W., 1250.75 m.;',
  ])('reads %j', tie => {
    expect(parseTitle({tie})).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      tiePointText: 'BBM 4',
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('uses the first of several independent ties and lists the others', () => {
    expect(
      parseTitle({
        tie: 'Beginning at point 1, being S. 40-15 W., 1250.75 m. from BBM 4 and N. 10-00 E., 90.00 m. from BBM 5;',
      }),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      ties: [
        {pointText: 'BBM 4'},
        {pointText: 'BBM 5', line: {bearingDeg: 10, distance: 90}},
      ],
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('reverses a line that is written towards the monument, and says so', () => {
    expect(
      parseTitle({
        tie: 'Beginning at point 1, from which BBM 4 bears N. 40-15 E., 1250.75 m.;',
      }),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      tiePointText: 'BBM 4',
      warnings: [{kind: 'doubtfulTieLine'}],
    });
  });

  it('flags a distance that has a split fraction and no unit', () => {
    expect(
      parseTitle({
        tie: 'Beginning at point 1, being S. 40-15 W., 1250. 75 from BBM 4;',
      }),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      warnings: [{kind: 'doubtfulDistance'}],
    });
  });

  it.each([
    'Beginning at BBM 4; thence due South, 400.00 m. to station A; thence due West, 300.00 m. to point 1;',
    'Beginning at BBM 4; thence due South, 100.00 m.; thence due West, 300.00 m.; thence due South, 300.00 m. to point 1;',
    'Beginning at a stake, being due South, 400.00 m. from BBM 4; thence due West, 300.00 m. to point 1;',
  ])('sums the legs of %j, and says so', tie => {
    expect(parseTitle({tie})).toMatchObject({
      tieLine: {bearingText: 'S 36°52′12″ W', distance: 500},
      tiePointText: 'BBM 4',
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'doubtfulTieLine'}],
    });
  });

  it('gives no sum when a leg is unreadable', () => {
    const tie =
      'Beginning at BBM 4; thence along the creek, 400.00 m. to station A; thence due West, 300.00 m. to point 1;';
    expect(parseTitle({tie})).toMatchObject({
      tieLine: null,
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'unreadableBearing'}, {kind: 'doubtfulTieLine'}],
    });
  });

  it('keeps the readable half of a damaged tie line for review', () => {
    expect(
      parseTitle({
        tie: 'Beginning at point 1, being S. 40-15 S., 1250.75 m. from BBM 4;',
      }),
    ).toMatchObject({
      tieLine: null,
      tiePointText: 'BBM 4',
      ties: [{line: {bearingDeg: null, distance: 1250.75}}],
      warnings: [{kind: 'unreadableBearing'}],
    });
  });

  it('flags a tie line that is mentioned but illegible', () => {
    expect(
      parseTitle({tie: 'Beginning at point 1, being [torn] from BBM 4;'}),
    ).toMatchObject({
      tieLine: null,
      tiePointText: 'BBM 4',
      courses: SAMPLE_COURSES,
      warnings: [{kind: 'unreadTieLine'}],
    });
  });

  it('does not take a line to corner 2 for a tie line', () => {
    const text = createTitleText({tie: 'Beginning at point 1, being'}).replace(
      /being\s+thence/,
      'being',
    );
    expect(parseTechnicalDescription(text)).toMatchObject({
      ties: [],
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('gives no warning when there is no tie line', () => {
    expect(
      parseTitle({
        tie: 'Beginning at point 1 on a plan traced from the town map;',
      }),
    ).toMatchObject({tieLine: null, tiePointText: null, warnings: []});
  });
});

describe('tie point coordinates', () => {
  const parseMonument = (monument: string, notes = '') =>
    parseTitle({
      tie: `Beginning at point 1, being S. 40-15 W., 1250.75 m. from ${monument};`,
      notes,
    });
  const geographic = {latitude: 14.5, longitude: 121.25};
  const grid = {easting: 497495.895, northing: 1597685.402};

  it.each([
    [`14°30'00.0" Latitude and 121°15'00.0" Longitude`, {geographic}],
    [`14o 30' 00" N, 121o 15' 00" E`, {geographic}],
    [`N 14°30'00" E 121°15'00"`, {geographic}],
    [`1430'00.000" Latitude, 12115'00.000" Longitude`, {geographic}],
    ['Lat. 14-30-00, Long. 121-15-00 (WGS 84)', {geographic, datum: 'WGS84'}],
    ['1597685.402 N and 497495.895 E', {grid}],
    ['N. 1597685.402 E. 497495.895', {grid}],
    [
      'Northing = 1,597,685.402, Easting = 497,495.895, Luzon 1911, Zone III',
      {grid, datum: 'Luzon 1911', zone: 3},
    ],
  ])('reads %j', (position, coordinates) => {
    expect(parseMonument(`MMA-1 with coordinates ${position}`)).toMatchObject({
      ties: [{coordinates}],
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('takes the datum and zone from the closing notes', () => {
    const {ties} = parseMonument(
      'MMA-1, N 1597685.402 E 497495.895',
      'Lines were derived using the PRS 1992 Philippines Zone III coordinate system.',
    );
    expect(ties[0]?.coordinates).toMatchObject({datum: 'PRS92', zone: 3});
  });

  it('assumes no datum, and does not take the zone of an address', () => {
    const {ties} = parseMonument(
      'MMA-1, N 1597685.402 E 497495.895 located in Barangay Zone 2',
    );
    expect(ties[0]?.coordinates).toMatchObject({
      grid,
      datum: undefined,
      zone: undefined,
    });
  });

  it.each([
    'MMA-1 with coordinates 14 Latitude',
    'MMA-1, N 1097685.402 E 497495.895, PRS92 Zone I-A',
  ])('flags the unusable coordinates of %j', monument => {
    expect(parseMonument(monument)).toMatchObject({
      ties: [{coordinates: null}],
      warnings: [{kind: 'unreadCoordinates'}],
    });
  });
});

describe('declared area', () => {
  it.each([
    ['1,610 sq. m.', 1610],
    ['1,610.50 sqm', 1610.5],
    ['610 m²', 610],
    ['610,50 square metres', 610.5],
    ['1[,]610 sq. meters', 1610],
    ['610 sq. meters, or 0.15 acres', 610],
    ['6.1 hectares', 61_000],
    ['6.1 has.', 61_000],
    ['6 hectares (60,000 sq. m.)', 60_000],
    ['sixteen hundred and ten square meters', 1610],
    ['six hundred ten square meters (610)', 610],
    ['610 (six hundred ten) square meters', 610],
    ['six hundred ten (610 sq. m.) square meters', 610],
    [
      'six hundred ten square meters and fifty square decimeters (610.50)',
      610.5,
    ],
    [
      'six hundred ten (610) square meters and fifty (50) square decimeters',
      610.5,
    ],
    [
      'six hundred ten square meters and fifty (610.50) square decimeters',
      610.5,
    ],
    ['six hundred ten square and fifty square decimeters (610.50)', 610.5],
    ['six hundred ten square meters and fifty decimeters (610.50)', 610.5],
    [
      'six hundred ten square meters (610) and fifty square decimeters (50)',
      610.5,
    ],
    ['six hundred ten square meters and fifty (50) square decimeters', 610.5],
    ['six hundred ten and five tenths square meters', 610.5],
    ['six hundred ten point fifty (610.50) square meters', 610.5],
    ['SIXHUNDRED TEN (610) square meters', 610],
    ['(610) six hundred ten square meters', 610],
    ['610 meters', 610],
    [
      'six hundred ten square meters and fifty square centimeters (610.50)',
      610.5,
    ],
    ['six point zero one hundred ten hectares (6.0110)', 60_110],
    ['six and 10/100 (6.10) hectares', 61_000],
    ['six hectares, ten ares and five centares', 61_005],
    ['six hectares, ten ares and five centares (61,005)', 61_005],
  ])('reads %j', (quantity, declaredArea) => {
    expect(
      parseTitle({area: `containing an area of ${quantity}, more or less.`}),
    ).toMatchObject({declaredArea, warnings: []});
  });

  it.each([
    'SIX HUNDRED ONE (610) square meters',
    'SIX HUNDERD TEN (610) square meters',
    '6l0 square meters',
    'SIX HUNDRED TEN (610)',
  ])('uses the figures of the doubtful %j and flags it', quantity => {
    expect(
      parseTitle({area: `containing an area of ${quantity}.`}),
    ).toMatchObject({declaredArea: 610, warnings: [{kind: 'doubtfulArea'}]});
  });

  it('flags an area that is mentioned but illegible', () => {
    expect(
      parseTitle({area: 'containing an area of [torn] square meters.'}),
    ).toMatchObject({declaredArea: null, warnings: [{kind: 'unreadArea'}]});
  });

  it('prefers the statement after the courses to the area of the parent lot', () => {
    expect(
      parseTitle({
        heading: 'A portion of Lot 900, which has an area of 9,000 sq. m.',
      }).declaredArea,
    ).toBe(610);
  });

  it('does not fall back on the parent lot when its own area is illegible', () => {
    expect(
      parseTitle({
        heading: 'A portion of Lot 900, which has an area of 9,000 sq. m.',
        area: 'containing an area of [torn].',
      }),
    ).toMatchObject({declaredArea: null, warnings: [{kind: 'unreadArea'}]});
  });

  it('does not take the area of a further parcel', () => {
    expect(
      parseTitle({
        area: '',
        notes: '\nA parcel of land containing 90 sq. m. is excluded.',
      }).declaredArea,
    ).toBeNull();
  });

  it.each([
    {heading: 'A portion of Lot 900, which has an area of 9,000 sq. m.'},
    {heading: 'A parcel of land bounded on the north by a 200 sq. m. lot.'},
    {
      notes:
        'In the following year the owner sold the next lot, with an area of 200 sq. m.',
    },
  ])(
    'leaves out the area in %j, which a closed boundary contradicts',
    parts => {
      expect(parseTitle({...parts, area: ''})).toMatchObject({
        declaredArea: null,
        warnings: [{kind: 'unreadArea'}],
      });
    },
  );

  it('flags an informal area that an open boundary does not bear out', () => {
    expect(
      parseTitle({
        heading: 'A parcel of land with an area of 610 sq. m.',
        second: 'thence S. 77-30 E., 80.50 m. to point 3;',
        area: '',
      }),
    ).toMatchObject({declaredArea: 610, warnings: [{kind: 'doubtfulArea'}]});
  });

  it('does not take "an area" without "of" for a statement of size', () => {
    expect(
      parseTitle({area: 'which is an area reserved for a park.'}).warnings,
    ).toEqual([]);
  });

  it('flags a figure that starts with an illegible character', () => {
    expect(
      parseTitle({area: 'containing an area of G,610 sq. m.'}).warnings,
    ).toMatchObject([{kind: 'doubtfulArea'}]);
  });

  it('reads a unit that stands in the label', () => {
    expect(parseTitle({area: '\nArea (sq. m.): 610\n'})).toMatchObject({
      declaredArea: 610,
      warnings: [],
    });
  });

  it('ignores a computed area', () => {
    expect(parseTitle({area: '\nComputed area: 610.00 m²\n'})).toMatchObject({
      declaredArea: null,
      warnings: [],
    });
  });
});

describe('bearing basis', () => {
  it.each([
    ['bearings true; declination 0 deg. 55 E.', 'true'],
    ['Bearings: True; magnetic declination N. 1-05 E., 1927', 'true'],
    ['Bearing Grid', 'grid'],
    [
      'Bearings and distances were derived using the PRS92 Zone III system',
      'grid',
    ],
    ['A certified true copy', null],
  ])('reads %j and applies no declination', (notes, bearingBasis) => {
    expect(parseTitle({notes})).toMatchObject({
      bearingBasis,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('warns of magnetic bearings', () => {
    expect(parseTitle({notes: 'Bearings magnetic.'})).toMatchObject({
      bearingBasis: 'magnetic',
      warnings: [{kind: 'magneticBearings'}],
    });
  });
});

describe('name and location', () => {
  it.each([
    [
      'A parcel of land (Lot No. 12-B of plan Psu-5555). Bounded by Lot 13.',
      'Lot 12-B, Psu-5555',
    ],
    ['A parcel of land (a portion of Lot 900).', 'Portion of Lot 900'],
    ['A parcel of land. Bounded on the N. by Lot 13.', null],
    ['A parcel of land within Cad. 999.', null],
    ['Lot name,"Piñas, ""East"" farm"\n', 'Piñas, "East" farm'],
  ])('names %j', (heading, name) => {
    expect(parseTitle({heading}).name).toBe(name);
  });

  it('keeps the accents of the source', () => {
    expect(parseTitle()).toMatchObject({
      locationText: 'Barangay Talon, City of Las Piñas',
      tiePointText: 'B.L.L.M. No. 1, Cad. 999, Las Piñas',
    });
  });
});
