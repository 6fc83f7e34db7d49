import {PTM_REFERENCE_ROWS} from '../../../dev/testing/geodesyTestData';
import {detectZone, getZoneWarning, parseZone} from './zones';

describe('detectZone', () => {
  test('agrees with the reference file', () => {
    expect(PTM_REFERENCE_ROWS.map(row => detectZone(row.longitude))).toEqual(
      PTM_REFERENCE_ROWS.map(row => row.auto_zone),
    );
  });

  test.each([
    [118, 1],
    [120, 2],
    [122, 3],
    [124, 4],
  ])(
    'puts the boundary at %d° in the lower zone, %d',
    (longitude, expected) => {
      expect(detectZone(longitude)).toBe(expected);
      expect(detectZone(longitude + 1e-9)).toBe(expected + 1);
    },
  );
});

describe('parseZone', () => {
  test.each(['3', 'III', ' iii ', 'Zone III', 'zone-3', 'PTM Zone 3'])(
    'reads %j',
    text => {
      expect(parseZone(text)).toEqual({value: 3});
    },
  );

  test.each(['I-A', 'Zone 1A', 'ia', 'I–A'])(
    'refuses %j as the Palawan zone',
    text => {
      expect(parseZone(text)).toEqual({
        error: expect.stringContaining('Palawan'),
      });
    },
  );

  test.each(['51', '51N', '50 P'])('names %j as UTM', text => {
    expect(parseZone(text)).toEqual({error: expect.stringContaining('UTM')});
  });

  test.each(['', '0', '6', '-3', '3.5', 'VI'])('refuses %j', text => {
    expect(parseZone(text)).toEqual({
      error: 'Zone must be I, II, III, IV or V',
    });
  });
});

describe('getZoneWarning', () => {
  test('is null at exactly 2° from the central meridian', () => {
    expect(getZoneWarning(123, 3)).toBeNull();
  });

  test('names the nearest zone beyond 2°', () => {
    expect(getZoneWarning(123.001, 3)).toContain('Zone IV is the nearest');
  });
});
