import {parseAngle, parseDms} from './parseAngle';
import {parseCoordinate} from './parseCoordinate';

describe('parseAngle', () => {
  test.each([
    '14.5875',
    '14,5875',
    '14.5875° N',
    `14°35'15" N`,
    '14°35′15″',
    '14º 35’ 15” n',
    `14°35'15''`,
    '14 35 15',
    '14-35-15',
    '14:35:15,0',
    'N 14 35.25',
    '14d35m15s',
    'N. 14 deg. 35 min. 15 sec.',
    '14 degrees 35.25 minutes north',
  ])('reads %j', text => {
    expect(parseAngle(text)).toMatchObject({value: 14.5875});
  });

  test.each(['-0 30', '−0°30′00″', '0 30 S', 'W 0.5'])(
    'keeps the sign of %j',
    text => {
      expect(parseAngle(text)).toMatchObject({value: -0.5});
    },
  );

  test.each([
    ['14 60 00', 'Minutes must be below 60'],
    ['14 35 60', 'Seconds must be below 60'],
    ['14.5 35', 'Degrees must be a whole number'],
    ['14 35.5 10', 'Minutes must be a whole number when seconds follow'],
    ['-14 S', 'Use a minus sign or a compass letter, not both'],
    ['14.35.15', 'Enter a number'],
    ['14°35"', 'Enter a number'],
    ['14 35 15 2', 'Enter a number'],
    ['N 14 E', 'Enter a number'],
    ['', 'Enter a number'],
  ])('refuses %j', (text, error) => {
    expect(parseAngle(text)).toEqual({error});
  });
});

describe('parseDms', () => {
  test('reads empty minutes and seconds as 0', () => {
    expect(parseDms({degrees: '121', minutes: '', seconds: ' '})).toEqual({
      value: 121,
    });
  });

  test('reports an error for each part', () => {
    expect(parseDms({degrees: '', minutes: '-1', seconds: '61'})).toEqual({
      errors: {
        degrees: 'Enter a number',
        minutes: 'Minutes cannot be negative',
        seconds: 'Seconds must be below 60',
      },
    });
  });
});

test('parseCoordinate refuses the compass letter of the other axis', () => {
  expect(parseCoordinate('latitude', '14.5 E')).toEqual({
    error: 'This is a longitude, not a latitude',
  });
});
