import {
  createTagaytayLot,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {createFileName, getMissingInput} from './formats';

describe('getMissingInput', () => {
  it('requires three courses', () => {
    expect(getMissingInput(createTestLot(['N, 20', 'E, 30']), 'csv')).toBe(
      'courses',
    );
  });

  it('counts a computed closing course', () => {
    expect(
      getMissingInput(
        createTestLot(['N, 20', 'E, 30'], {hasComputedClosingCourse: true}),
        'csv',
      ),
    ).toBeNull();
  });

  it.each(['kml', 'dxf'] as const)(
    'requires a tie point and a tie line for %s',
    format => {
      expect(getMissingInput(createTagaytayLot({tiePoint: null}), format)).toBe(
        'tiePoint',
      );
      expect(getMissingInput(createTagaytayLot({tieLine: null}), format)).toBe(
        'tieLine',
      );
      expect(getMissingInput(createTagaytayLot(), format)).toBeNull();
    },
  );

  it.each(['pdf', 'txt', 'csv'] as const)(
    'requires no tie point for %s',
    format => {
      expect(
        getMissingInput(createTagaytayLot({tiePoint: null}), format),
      ).toBeNull();
    },
  );
});

describe('createFileName', () => {
  it.each([
    ['Lot 5/A: Piñas & Sons <1>', 'Lot 5-A Piñas & Sons 1.pdf'],
    ['Lot #2, 50%', 'Lot 2, 50.pdf'],
    ['../lot', '-lot.pdf'],
    ['???', 'Lot.pdf'],
  ])('names %j as %j', (lotName, expectedName) => {
    expect(createFileName(lotName, 'pdf')).toBe(expectedName);
  });

  it('stays within 255 bytes', () => {
    expect(
      Buffer.byteLength(createFileName('𐐀'.repeat(120), 'pdf')),
    ).toBeLessThanOrEqual(255);
  });
});
