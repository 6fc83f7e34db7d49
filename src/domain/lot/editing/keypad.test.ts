import fc from 'fast-check';

import {createTestCourse} from '../../../../dev/testing/lotFixtures';
import {formatCourse} from '../traverse';
import {listAngleReadings} from './angleReadings';
import {
  type CourseEntry,
  DEFAULT_ENTRY_MODE,
  createCourseEntry,
  parseCourseEntry,
} from './courseEntry';
import {applyInput, convertTextChange} from './hardwareKeys';
import {type KeypadKey, applyKey} from './keypad';

const EMPTY_ENTRY = createCourseEntry(DEFAULT_ENTRY_MODE);

const NAMED_KEYS: Record<string, KeypadKey> = {
  NE: {kind: 'quadrant', quadrant: 'NE'},
  SW: {kind: 'quadrant', quadrant: 'SW'},
  '.': {kind: 'decimalPoint'},
  previous: {kind: 'previousField'},
  next: {kind: 'nextField'},
  backspace: {kind: 'backspace'},
  minutes: {kind: 'field', field: 'minutes'},
  distance: {kind: 'field', field: 'distance'},
  dueWest: {kind: 'cardinal', bearingDeg: 270},
  azimuth: {kind: 'notation', notation: 'azimuth'},
  fromSouth: {kind: 'azimuthOrigin', azimuthOrigin: 'south'},
};

function tapKeys(keyNames: string, entry = EMPTY_ENTRY): CourseEntry {
  return keyNames
    .split(' ')
    .map((name): KeypadKey => NAMED_KEYS[name] ?? {kind: 'digit', digit: name})
    .reduce(applyKey, entry);
}

function typeText(text: string, entry = EMPTY_ENTRY): CourseEntry {
  return [...text].reduce(
    (current, character) =>
      applyInput(current, {kind: 'text', text: character}),
    entry,
  );
}

function formatEntry(entry: CourseEntry): string {
  const result = parseCourseEntry(entry);
  return 'error' in result ? result.error : formatCourse(result.course);
}

describe('keypad', () => {
  it.each([
    [
      'advances when a field is full',
      'NE 7 5 1 0 1 0 6 . 6 5',
      'N 75°10′ E, 106.65 m',
    ],
    ['takes the quadrant at any time', '7 5 1 0 9 SW', 'S 75°10′ W, 9.00 m'],
    ['advances from short fields', 'NE 4 next 5 next 9', 'N 04°05′ E, 9.00 m'],
    [
      'ignores the arrow after a full field',
      'NE 7 5 next 1 0 next 9',
      'N 75°10′ E, 9.00 m',
    ],
    [
      'takes a one-digit minute after the arrow',
      'NE 4 3 next 5 next 9',
      'N 43°05′ E, 9.00 m',
    ],
    [
      'takes three digits that have one reading',
      'NE 4 7 5 next 9',
      'N 47°05′ E, 9.00 m',
    ],
    [
      'takes seconds on request',
      'NE 4 5 3 0 previous 1 5 9',
      'N 45°30′15″ E, 9.00 m',
    ],
    [
      'takes decimal seconds',
      'NE 4 5 3 0 previous 1 5 . 5 next 9',
      'N 45°30′15.5″ E, 9.00 m',
    ],
    ['takes decimal degrees', 'NE 4 5 . 5 next 9', 'N 45°30′ E, 9.00 m'],
    ['takes a cardinal direction', 'dueWest . 5', 'Due West, 0.50 m'],
    [
      'takes an azimuth from north',
      'azimuth 1 3 5 3 0 9',
      'S 44°30′ E, 9.00 m',
    ],
    [
      'takes an azimuth from south',
      'azimuth fromSouth 1 3 5 3 0 9',
      'N 44°30′ W, 9.00 m',
    ],
    [
      'keeps the digits when the origin changes',
      'azimuth 1 3 5 3 0 9 fromSouth',
      'N 44°30′ W, 9.00 m',
    ],
    [
      'keeps the direction when the notation changes',
      'SW 7 5 1 0 9 azimuth',
      'S 75°10′ W, 9.00 m',
    ],
    [
      'keeps a cardinal direction under a south origin',
      'azimuth fromSouth dueWest 9',
      'Due West, 9.00 m',
    ],
    ['deletes across fields', 'NE 7 5 1 0 backspace 2 9', 'N 75°12′ E, 9.00 m'],
    ['ignores a second decimal point', 'dueWest 1 . . 5', 'Due West, 1.50 m'],
    ['requires a quadrant', '7 5 1 0 9', 'Choose NE, SE, SW or NW'],
    ['requires a distance', 'NE 7 5 1 0', 'Enter the distance'],
    ['rejects more than 90°', 'NE 9 0 0 1 9', 'A bearing must be at most 90°'],
    ['rejects 60 minutes', 'NE 1 0 6 0 9', 'Minutes must be below 60'],
    ['rejects a zero distance', 'dueWest 0', 'Distance must be above 0'],
  ])('%s', (_description, keyNames, expectedText) => {
    expect(formatEntry(tapKeys(keyNames))).toBe(expectedText);
  });

  it('replaces only the retyped field of an existing course', () => {
    const entry = createCourseEntry(DEFAULT_ENTRY_MODE, {
      bearingDeg: 75.5,
      distance: 106.65,
    });
    expect(formatEntry(tapKeys('5 7', entry))).toBe('N 57°30′ E, 106.65 m');
  });

  it.each([
    ['distance . 8 5', 'N 45°30′15″ E, 0.85 m'],
    ['minutes .', 'N 45°30′15″ E, 20.125 m'],
  ])(
    'keeps the angle of an existing course after %j',
    (keyNames, expectedText) => {
      const entry = createCourseEntry(
        DEFAULT_ENTRY_MODE,
        createTestCourse('N 45 30 15 E, 20.125'),
      );
      expect(formatEntry(tapKeys(keyNames, entry))).toBe(expectedText);
    },
  );

  describe.each([
    ['NE 4 3 0 next 9', ['N 04°30′ E', 'N 43°00′ E']],
    ['NE 4 3 0 distance 9', ['N 04°30′ E', 'N 43°00′ E']],
    ['azimuth 2 4 3 0 next 9', ['N 24°30′ E', 'S 63°00′ W']],
    ['NE 4 . 3 0 next 9', ['N 04°30′ E', 'N 04°18′ E']],
    ['NE 4 5 . 3 0 1 5 next 9', ['N 45°30′15″ E', 'N 45°18′05.4″ E']],
  ])('after the ambiguous keys %j', (keyNames, expectedBearings) => {
    const entry = tapKeys(keyNames);

    it('rejects the course', () => {
      expect(formatEntry(entry)).toContain('Choose below');
    });

    it('takes either reading', () => {
      expect(
        listAngleReadings(entry).map(angle =>
          formatEntry(applyKey(entry, {kind: 'angle', angle})),
        ),
      ).toEqual(expectedBearings.map(bearing => `${bearing}, 9.00 m`));
    });
  });

  it.each(['NE 4 3 0 1 0 7', 'NE 4 3 0 7 . 1 7'])(
    'rejects %j, whose minutes took a digit of the distance',
    keyNames => {
      expect(formatEntry(tapKeys(keyNames))).toContain('go to the minutes');
    },
  );

  it('loads any course unchanged, in every mode', () => {
    fc.assert(
      fc.property(
        fc.record({
          notation: fc.constantFrom('bearing', 'azimuth'),
          azimuthOrigin: fc.constantFrom('north', 'south'),
        }),
        fc.oneof(
          fc.constantFrom(0, 90, 180, 270),
          fc.nat(360 * 3600 - 1).map(seconds => seconds / 3600),
        ),
        fc.integer({min: 1, max: 100_000_000}),
        (mode, bearingDeg, millimetres) => {
          const course = {bearingDeg, distance: millimetres / 1000};
          expect(formatEntry(createCourseEntry(mode, course))).toBe(
            formatCourse(course),
          );
        },
      ),
      {seed: 3, numRuns: 500},
    );
  });
});

describe('hardware keyboard', () => {
  it.each([
    ['ne7510106.65', 'N 75°10′ E, 106.65 m'],
    ['N 75 10 E 106.65', 'N 75°10′ E, 106.65 m'],
    ['s4-5w25,50', 'S 04°05′ W, 25.50 m'],
    [`N 45°30'15" W, 1,250.50 m.`, 'N 45°30′15″ W, 1,250.50 m'],
    ['n 45 30 15 e 9', 'N 45°30′15″ E, 9.00 m'],
    ["North 45 deg. 30' East 9", 'N 45°30′ E, 9.00 m'],
    ['N 45.5 E 9', 'N 45°30′ E, 9.00 m'],
    ['N 4 E 9', 'N 04°00′ E, 9.00 m'],
    ['N 45.300 E 9', 'N 45°18′ E, 9.00 m'],
    ['N 45.00 E 9', 'N 45°00′ E, 9.00 m'],
    ['N 45°. 30 E 9', 'N 45°30′ E, 9.00 m'],
    ['N 45 30 15 E .85', 'N 45°30′15″ E, 0.85 m'],
    ['due west 30', 'Due West, 30.00 m'],
    ['ne 45 30 15 120.5', 'N 45°30′15″ E, 120.50 m'],
    ['ne 45 120.50', 'N 45°00′ E, 120.50 m'],
    ['n 045 30 e 07.50', 'N 45°30′ E, 7.50 m'],
    ['n 45 30.5 e 9', 'N 45°30′30″ E, 9.00 m'],
    ['n 45,5 e 9', 'N 45°30′ E, 9.00 m'],
    ['n 45d30m15s e 9', 'N 45°30′15″ E, 9.00 m'],
    ['N 45 degree 30 min. 15 sec. E. 9 meters', 'N 45°30′15″ E, 9.00 m'],
    ['n 90 00 e 9', 'Due East, 9.00 m'],
  ])('reads %j', (text, expectedText) => {
    expect(formatEntry(typeText(text))).toBe(expectedText);
  });

  it.each([
    ['n 145 30 e 9', 'A bearing must be at most 90°'],
    ['n430e9', 'A bearing must be at most 90°'],
    ['ne 430 9', 'A bearing must be at most 90°'],
    ['n 45 130 e 9', 'Minutes must be below 60'],
    ['n 45.30 e 9', 'Is it 45°30′ or 45.300°? Choose below'],
    ['n 45 30 e 20-50', 'Enter a number'],
    ['n 45 30 e 2O.5', 'Enter a number'],
    ['n 4O 30 e 9', 'Write a bearing like N 45°30′ E, Due South or 135°30′'],
    ['n 45 30 e 20 ft', 'Enter a number'],
    ['n 45 30 e 1.250.50', 'Enter a number'],
    ['n 45 30 e -20', 'Distance must be above 0'],
    ['n 20', 'Type a course like n 75 10 e 106.65'],
  ])('rejects %j', (text, expectedError) => {
    expect(formatEntry(typeText(text))).toBe(expectedError);
  });

  it.each([
    ['N 4 E 9', 'N 04°00′ E, 9.00 m'],
    ['due e 9', 'Due East, 9.00 m'],
  ])(
    'keeps nothing of a course that %j is typed over',
    (text, expectedText) => {
      const entry = createCourseEntry(DEFAULT_ENTRY_MODE, {
        bearingDeg: 200.123,
        distance: 106.65,
      });
      expect(formatEntry(typeText(text, entry))).toBe(expectedText);
    },
  );

  it.each([
    ['135-30-15 120.50', 'S 44°29′45″ E, 120.50 m'],
    ['135 30 15, 9', 'S 44°29′45″ E, 9.00 m'],
    ['135 30 5 120.5', 'S 44°29′55″ E, 120.50 m'],
    ['135 30 15.5 20', 'S 44°29′44.5″ E, 20.00 m'],
    ['135 120.5', 'S 45°00′ E, 120.50 m'],
    ['135 30 20 m', 'S 44°30′ E, 20.00 m'],
  ])('reads the azimuth course %j', (text, expectedText) => {
    expect(formatEntry(typeText(text, tapKeys('azimuth')))).toBe(expectedText);
  });

  it('maps a deleted character to backspace', () => {
    expect(convertTextChange('  n7', '  n')).toEqual([{kind: 'backspace'}]);
  });

  it('deletes a compass letter with backspace', () => {
    const entry = applyInput(typeText('n 45 30 e '), {kind: 'backspace'});
    expect(formatEntry(typeText('w 9', entry))).toBe('N 45°30′ W, 9.00 m');
  });

  it('continues a distance begun on the keypad', () => {
    expect(formatEntry(typeText('5.5', tapKeys('dueWest 2')))).toBe(
      'Due West, 25.50 m',
    );
  });

  it('replaces the entry with a pasted course', () => {
    const keys = convertTextChange(' ', ' Due South 20.00 m');
    expect(formatEntry(keys.reduce(applyInput, typeText('n 75')))).toBe(
      'Due South, 20.00 m',
    );
  });
});
