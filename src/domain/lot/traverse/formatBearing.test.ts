import {formatBearing} from './formatBearing';

describe('formatBearing', () => {
  it.each([
    [75, 'N 75°00′ E'],
    [180 - (8 + 31 / 60), 'S 08°31′ E'],
    [225 + 5 / 3600, 'S 45°00′05″ W'],
    [315 - 5.5 / 3600, 'N 45°00′05.5″ W'],
    [0, 'Due North'],
    [270, 'Due West'],
  ])('formats %d', (bearingDeg, expectedText) => {
    expect(formatBearing(bearingDeg)).toBe(expectedText);
  });

  it('carries a rounded field into the next one', () => {
    expect(formatBearing(44.99999, 'second')).toBe('N 45°00′ E');
    expect(formatBearing(359.99999, 'second')).toBe('Due North');
  });

  it('omits the fields below the precision', () => {
    expect(formatBearing(12.345, 'minute')).toBe('N 12°21′ E');
    expect(formatBearing(12.345, 'degree')).toBe('N 12° E');
  });
});
