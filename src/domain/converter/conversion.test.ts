import {getFieldErrors} from '../../../dev/testing/getFieldErrors';
import {conversionSchema, createReverseEntry} from './conversion';
import {
  CONVERTER_MODES,
  type ConverterEntry,
  type ConverterMode,
  createConverterEntry,
} from './converterEntry';

const geographic = {latitude: 14.5, longitude: 121.25};
const grid = {easting: 497_495.895, northing: 1_597_685.402};

function createEntry(
  mode: ConverterMode,
  overrides: Partial<ConverterEntry> = {},
): ConverterEntry {
  return {
    ...createConverterEntry(mode, 'dms', {
      zone: 3,
      grid,
      geographic,
      height: 50,
    }),
    ...overrides,
  };
}

const createAngle = (degrees: string, minutes = '', seconds = '') => ({
  degrees,
  minutes,
  seconds,
});

test('Auto takes the zone from the longitude', () => {
  const entry = createEntry('geographicToGrid', {
    zone: null,
    longitude: createAngle('124'),
  });
  expect(conversionSchema.parse(entry)).toMatchObject({
    zone: 4,
    zoneWarning: null,
  });
});

test('a zone forced more than 2° away converts with a warning', () => {
  expect(
    conversionSchema.parse(createEntry('geographicToGrid', {zone: 5})),
  ).toMatchObject({
    zone: 5,
    zoneWarning: expect.stringContaining('more than 2°'),
  });
});

test('the fields of other modes are not validated', () => {
  expect(
    getFieldErrors(
      conversionSchema,
      createEntry('geographicToGrid', {easting: 'x', height: ''}),
    ),
  ).toEqual({});
});

test.each<[ConverterMode, Partial<ConverterEntry>, Record<string, unknown>]>([
  [
    'geographicToGrid',
    {latitude: createAngle('95', '0', '61')},
    {
      'latitude.degrees': 'Outside the Philippines',
      'latitude.seconds': 'Seconds must be below 60',
    },
  ],
  [
    'geographicToGrid',
    {latitude: createAngle('22', '0', '1')},
    {'latitude.degrees': 'Outside the Philippines'},
  ],
  [
    'geographicToGrid',
    {longitude: createAngle('121.5')},
    {'longitude.degrees': 'Degrees must be a whole number'},
  ],
  [
    'geographicToGrid',
    {latitude: createAngle('121'), longitude: createAngle('14')},
    {
      'latitude.degrees': expect.stringContaining('swapped'),
      'longitude.degrees': 'Outside the Philippines',
    },
  ],
  [
    'gridToGeographic',
    {easting: 'abc', northing: '2500001'},
    {
      easting: 'Enter a number',
      northing: expect.stringContaining('Northing must be'),
    },
  ],
  [
    'gridToGeographic',
    {easting: '1597685', northing: '497495'},
    {easting: expect.stringContaining('swapped')},
  ],
  [
    'gridToGeographic',
    {easting: '20,000', northing: '20,000'},
    {northing: expect.stringContaining('local plane')},
  ],
  [
    'gridToGeographic',
    {zone: null},
    {zone: expect.stringContaining('Choose the zone')},
  ],
  [
    'datum',
    {height: '9000.1'},
    {height: expect.stringContaining('Height must be')},
  ],
  ['datum', {height: ''}, {height: 'Enter a number'}],
])('%s refuses %j', (mode, overrides, expected) => {
  expect(
    getFieldErrors(conversionSchema, createEntry(mode, overrides)),
  ).toEqual(expected);
});

test('WGS84 from Luzon 1911 is marked approximate', () => {
  expect(
    conversionSchema.parse(createEntry('datum', {localDatum: 'Luzon 1911'})),
  ).toMatchObject({
    datum: 'WGS84',
    isApproximate: true,
  });
});

describe('createReverseEntry', () => {
  const convertRoundTrip = (entry: ConverterEntry) =>
    conversionSchema.parse(
      createReverseEntry(entry, conversionSchema.parse(entry)),
    );

  test.each(CONVERTER_MODES)('never relabels Luzon 1911 in %s', mode => {
    expect(
      convertRoundTrip(createEntry(mode, {localDatum: 'Luzon 1911'})).datum,
    ).toBe('Luzon 1911');
  });

  test.each(['geographicToGrid', 'datum'] as const)(
    'returns to the position in %s',
    mode => {
      expect(convertRoundTrip(createEntry(mode)).geographic).toEqual({
        latitude: expect.closeTo(geographic.latitude, 8),
        longitude: expect.closeTo(geographic.longitude, 8),
      });
    },
  );

  test.each(CONVERTER_MODES)('keeps a sample marked in %s', mode => {
    const entry = createEntry(mode, {isSample: true});
    expect(
      createReverseEntry(entry, conversionSchema.parse(entry)).isSample,
    ).toBe(true);
  });

  test('keeps a zone that Auto would not choose', () => {
    expect(
      convertRoundTrip(createEntry('gridToGeographic', {easting: '650000'})),
    ).toMatchObject({
      zone: 3,
      grid: {easting: expect.closeTo(650_000, 3)},
    });
  });
});
