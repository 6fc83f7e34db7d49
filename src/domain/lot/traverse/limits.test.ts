import {parseDeclaredArea, parseDistance} from './limits';

describe('parseDistance', () => {
  it.each([
    ['106.65', {distance: 106.65}],
    ['25,50 m.', {distance: 25.5}],
    ['100000', {distance: 100_000}],
    ['100000.01', {error: 'Distance must be at most 100,000 m'}],
    ['0', {error: 'Distance must be above 0'}],
    ['far', {error: 'Enter a number'}],
  ])('parses %j', (text, expectedResult) => {
    expect(parseDistance(text)).toEqual(expectedResult);
  });
});

describe('parseDeclaredArea', () => {
  it.each([
    ['3,000 sq. m.', {declaredArea: 3000}],
    ['6,709.24 m²', {declaredArea: 6709.24}],
    [' ', {declaredArea: null}],
    ['-4', {error: 'Area must be above 0'}],
  ])('parses %j', (text, expectedResult) => {
    expect(parseDeclaredArea(text)).toEqual(expectedResult);
  });
});
