import type {CoordinateSet} from '@/domain/geodesy';

import {
  type ConverterMode,
  applyPastedCoordinates,
  createConverterEntry,
  describePasteAssumptions,
  getInputDatum,
} from './converterEntry';

const geographic = {latitude: 14.5, longitude: 121.25};
const grid = {easting: 497_495.895, northing: 1_597_685.402};

describe('applyPastedCoordinates', () => {
  test.each<[ConverterMode, CoordinateSet, ConverterMode]>([
    ['geographicToGrid', {datum: 'WGS84', geographic}, 'datum'],
    ['geographicToGrid', {datum: 'PRS92', grid}, 'gridToGeographic'],
    ['gridToGeographic', {datum: 'PRS92', geographic}, 'geographicToGrid'],
    [
      'gridToGeographic',
      {datum: 'Luzon 1911', grid, geographic},
      'gridToGeographic',
    ],
    ['datum', {datum: 'Luzon 1911', grid, geographic}, 'datum'],
  ])(
    'in %s, %j selects %s and keeps its datum',
    (mode, pasted, expectedMode) => {
      const entry = applyPastedCoordinates(
        createConverterEntry(mode, 'dms'),
        pasted,
      );
      expect([entry.mode, getInputDatum(entry)]).toEqual([
        expectedMode,
        pasted.datum,
      ]);
    },
  );

  test('a stated zone replaces the chosen one', () => {
    const entry = createConverterEntry('gridToGeographic', 'dms', {zone: 5});
    expect(applyPastedCoordinates(entry, {zone: 3, grid}).zone).toBe(3);
  });

  test('the height of the previous position is cleared', () => {
    const entry = createConverterEntry('datum', 'dms', {height: 50});
    expect(applyPastedCoordinates(entry, {geographic}).height).toBe('');
  });
});

describe('describePasteAssumptions', () => {
  function describePaste(coordinates: CoordinateSet) {
    const entry = applyPastedCoordinates(
      createConverterEntry('geographicToGrid', 'dms', {zone: 4}),
      coordinates,
    );
    return describePasteAssumptions(
      {...coordinates, hasMorePositions: false},
      entry,
    );
  }

  test('is null when the text states its datum and zone', () => {
    expect(describePaste({datum: 'PRS92', zone: 3, grid})).toBeNull();
  });

  test('names an assumed datum', () => {
    expect(describePaste({geographic})).toContain('read as PRS92');
  });

  test('warns that unlabelled grid values may be UTM', () => {
    expect(describePaste({grid})).toContain('are UTM');
  });

  test.each([{grid}, {geographic}])(
    'names an assumed zone for %j',
    position => {
      expect(describePaste({datum: 'PRS92', ...position})).toContain(
        'Zone IV is kept',
      );
    },
  );
});
