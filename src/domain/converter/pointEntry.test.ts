import type {ControlPoint} from '@/domain/dataset';
import {convertLocalToWgs84} from '@/domain/geodesy';

import {createPointRecord} from '../../../dev/testing/generatePoints';
import {conversionSchema, createReverseEntry} from './conversion';
import {CONVERTER_MODES} from './converterEntry';
import {createPointEntry, isEntryAtPoint} from './pointEntry';

const record = createPointRecord({datum: 'Luzon 1911', elevation: 12.5});
const point: ControlPoint = {
  ...record,
  id: 'point',
  origin: 'sample',
  datasetVersion: '0.0.1',
  importedFileName: null,
  wgs84: convertLocalToWgs84(record),
};

test('an entry takes the zone and datum of the point, but not its elevation', () => {
  expect(createPointEntry('datum', 'dms', {...point, zone: 4})).toMatchObject({
    zone: 4,
    localDatum: 'Luzon 1911',
    height: '',
  });
});

describe.each(CONVERTER_MODES)('isEntryAtPoint in %s', mode => {
  const entry = {...createPointEntry(mode, 'dms', point), height: '2000'};

  test('holds after the result becomes the input', () => {
    expect(
      isEntryAtPoint(
        createReverseEntry(entry, conversionSchema.parse(entry)),
        point,
      ),
    ).toBe(true);
  });

  test('ends when a coordinate is edited', () => {
    const edited = {
      ...entry,
      easting: '400000',
      latitude: {...entry.latitude, degrees: '5'},
    };
    expect(isEntryAtPoint(edited, point)).toBe(false);
  });
});
