import {createTitleText} from '../../../../dev/testing/descriptionFixtures';
import {parseTechnicalDescription} from './parseTechnicalDescription';

/** Parses the sample title with `second` as its second course. */
function parseSecondCourse(second: string) {
  const text = createTitleText({second});
  const {courses, warnings} = parseTechnicalDescription(text);
  return {
    courseCount: courses.length,
    bearingDeg: courses[1]?.bearingDeg,
    distance: courses[1]?.distance,
    warnings: warnings.map(({kind}) => kind),
    flaggedTexts: warnings.map(({span}) => text.slice(span.start, span.end)),
  };
}

const parseBearingText = (bearing: string) =>
  parseSecondCourse(`thence ${bearing}, 30.50 m. to point 3;`);
const parseDistanceText = (distance: string) =>
  parseSecondCourse(`thence S. 77 deg. 30' E., ${distance} to point 3;`);

it('reads minutes in brackets as minutes, not as a footnote number', () => {
  expect(parseBearingText('S. 77 deg. [30] E.').bearingDeg).toBe(102.5);
});

describe('a substitute for the degree sign after one digit', () => {
  it.each([
    `S. 7\u0652 30 E.`,
    `S. 7 \u065230' E.`,
    `S. 7\u030A30' E.`,
    `S. 7\u06521βwphi1\n\n30' E.`,
  ])('is read from %j, which has a ring', bearing => {
    expect(parseBearingText(bearing)).toMatchObject({
      bearingDeg: 172.5,
      warnings: [],
    });
  });

  it('is flagged if it is any other symbol', () => {
    expect(parseBearingText(`S. 7§ 30' E.`)).toMatchObject({
      bearingDeg: 172.5,
      warnings: ['doubtfulBearing'],
    });
  });
});

describe('bearings', () => {
  it.each([
    `S 77°30' E`,
    `S. 77º 30’ E.`,
    'S77°30′E',
    `s. 77 DEG. 30' e.`,
    'S. 77 degrees 30 minutes E.',
    'South 77 deg. 30 min. East',
    `S. 77 deg., 30'E.`,
    `S. 77. deg. 30 E.`,
    `S.77deg.30'E`,
    'S. 77 deg. 30 m. E.',
    'S. 77-30 E.',
    'S-77-30-E',
    'S 77 30 E',
    'S 77:30 E',
    `S 7730' E`,
    'S 7730 E',
    'S 773000 E',
    'S 77°3000" E',
    `S 7730'00" E`,
    `S 77o 30' E`,
    `S 77*30' E`,
    `S. 77' 30' E.`,
    `S. 77" 30' E.`,
    `S 77°30'00" E`,
    `S 77°30'00'' E`,
    'S 77-30-0 E',
    'S 77.30.00 E',
    'S77d30m00sE',
    'S 77.5° E',
    'S 77,5° E',
    'S 77.5 E',
    `S 77.30' E`,
    'S. 77-30 "E".',
    'S. 77 deg. 30\u0092E.',
    'S. 77Â° 30â€™ E.',
    'S. 77Â 30 ™E.',
    'S. 77&deg; 30&#39; E.',
    `S.\n77\ndeg.\n30'\nE.`,
    `S. 77 deg. 30' (sic) E.`,
    'Ｓ ７７°３０′ Ｅ',
    `SE 77°30'`,
    `77°30' S.E.`,
    `along the creek S. 77 deg. 30' E.`,
    'S. 77 degrees and 30 minutes E.',
    'South seventy-seven degrees and thirty minutes East',
    `south seventy-seven degrees thirty minutes east (S. 77° 30' E.)`,
    '77 degrees 30 minutes southeast, east',
    '77 degrees 30 minutes east of south',
    `S. 77 deg. 30' due E.`,
    'S. 77½° E.',
    `S 77^0 30' E`,
    'S. 77&#xB0; 30&#146; E.',
    `S. 77 deg. 30' E. along Lot 8`,
  ])('reads %j without a warning', bearing => {
    expect(parseBearingText(bearing)).toMatchObject({
      courseCount: 4,
      bearingDeg: 102.5,
      distance: 30.5,
      warnings: [],
    });
  });

  it.each([
    ['Due North', 0],
    ['DUE EAST', 90],
    ['due S.', 180],
    ['West', 270],
    ['E.', 90],
  ])('reads the cardinal direction %j', (bearing, bearingDeg) => {
    expect(parseBearingText(bearing)).toMatchObject({
      bearingDeg,
      distance: 30.5,
      warnings: [],
    });
  });

  it('reads 90° without its first letter, which makes no difference', () => {
    expect(parseBearingText(`DUE 90 00' W`).bearingDeg).toBe(270);
  });

  it('reads decimal seconds', () => {
    expect(parseBearingText(`N 10°20'30.25" E`).bearingDeg).toBeCloseTo(
      10.341736111,
      8,
    );
  });

  it.each([
    `S. 77 deg. 3O' E`,
    `S 77030'00" E`,
    'S. 77 deg. 30 ft. E',
    `S. 770 30' E`,
    `S. 77030' E`,
    `S. 7 7 deg. 30' E`,
    `S. 77 deg. 3 0' E`,
    `S. 77 dog. 30' E`,
    `S. 77 0 30' E`,
    'S. 77? 30? E',
    'S. 77 deg. 301 E',
    `5. 77 deg. 30' E`,
    `S. 77 deg. 30' F`,
    'S 77 30? 0? E',
    'S77 30 OOE',
    `So. 77 deg. 30' E`,
    `S. 77 deg. 30' EL`,
    `S. 77 deg. 30' £`,
    `S.12 77° 30' E`,
  ])('reads the damaged %j and flags it', bearing => {
    expect(parseBearingText(bearing)).toMatchObject({
      bearingDeg: 102.5,
      distance: 30.5,
      warnings: ['doubtfulBearing'],
      flaggedTexts: [bearing],
    });
  });

  it.each([
    [`S.77'E`, 103],
    ['S 77-E', 103],
    [`S. 77 deg. E. 30'`, 103],
    [`S 77 deg. (3' E`, 102.95],
    ['S 77.3 00 E', 102.95],
    [`S 7- deg. 30' E`, 172.5],
    [`S 730'00" E`, 172.5],
  ])(
    'flags %j, which may have lost a digit or a field',
    (bearing, bearingDeg) => {
      expect(parseBearingText(bearing)).toMatchObject({
        bearingDeg,
        warnings: ['doubtfulBearing'],
      });
    },
  );

  it.each([`N. S. 77 deg. 30' E`, `S. 77 deg. 30' E. W`])(
    'flags the extra letter in %j',
    bearing => {
      expect(parseBearingText(bearing).warnings).toEqual(['doubtfulBearing']);
    },
  );

  it('shows what remains of an illegible bearing', () => {
    expect(
      parseSecondCourse('S 7730?, 30.50 m. to point 3;').flaggedTexts,
    ).toEqual(['S 7730?, 30.50 m. to point 3']);
  });

  it('keeps the thousands of a distance after an unreadable bearing', () => {
    expect(
      parseSecondCourse('thence S 7730?, 12,030.50 m. to point 3;'),
    ).toMatchObject({bearingDeg: null, distance: 12030.5});
  });

  it('does not extend a bearing without its last letter into the next course', () => {
    const {courses} = parseTechnicalDescription(
      '1-2 N12 30E 20.00\n2-3 S77 30 30.50\n3-4 S12 30W 20.00\n4-1 N77 30W 30.50',
    );
    expect(courses.map(({bearingDeg}) => bearingDeg)).toEqual([
      12.5,
      null,
      192.5,
      282.5,
    ]);
  });

  it.each([
    [`N. 59 deg. 75' E`, 60.25],
    [`N. 95 deg. 30' E`, 95.5],
    [`N 10°14'60" E`, 10.25],
  ])(
    'keeps the literal value of the out-of-range %j',
    (bearing, bearingDeg) => {
      expect(parseBearingText(bearing)).toMatchObject({
        bearingDeg: expect.closeTo(bearingDeg, 9),
        warnings: ['angleOutOfRange'],
        flaggedTexts: [bearing],
      });
    },
  );

  it.each([
    `S. 77 deg. 30' N.`,
    `E. 77 deg. 30' S.`,
    `S. 77 deg. 30'`,
    'S. 77-30',
    `77 deg. 30' E.`,
    `S. deg. 30' E.`,
    `S. 7? deg. 30' E.`,
    `S. 77 deg. x0' E.`,
    'S. 77 deg. IV E.',
    '[illegible]',
    'southeasterly',
    'South East',
    '',
  ])('keeps the row and distance of the unreadable %j', bearing => {
    expect(parseBearingText(bearing)).toMatchObject({
      courseCount: 4,
      bearingDeg: null,
      distance: 30.5,
      warnings: ['unreadableBearing'],
    });
  });
});

describe('distances', () => {
  it.each([
    ['30.50 meters', 30.5],
    ['30.50M.', 30.5],
    ['30.50', 30.5],
    ['-30.50 mts.', 30.5],
    ['30,50 m.', 30.5],
    ['30 m.', 30],
    ['a distance of 30.50 metres', 30.5],
    ['1,030.50 m.', 1030.5],
    ['1 030.50 m', 1030.5],
    ['1.030,50 m', 1030.5],
    ['30.50 m. along a road 8.00 m. wide', 30.5],
    ['thirty (30) meters', 30],
    ['thirty meters and fifty centimeters', 30.5],
    ['30 meters and 50 centimeters', 30.5],
    ['30 m. 50 cm.', 30.5],
    ['thirty and fifty one-hundredths meters', 30.5],
    ['30 1/2 meters', 30.5],
    ['30.50 rn.', 30.5],
    ['30.50 sq. m.', 30.5],
  ])('reads %j without a warning', (text, distance) => {
    expect(parseDistanceText(text)).toMatchObject({
      courseCount: 4,
      distance,
      warnings: [],
    });
  });

  it.each([
    ['30.50 m. (15 cm. cyl. conc. mon.)', 30.5],
    ['30.50 m., 15 cm. concrete monument,', 30.5],
    ['30.00 m. 15 cm. P.S. mon.', 30],
  ])('adds no centimetres to the decimal figure in %j', (text, distance) => {
    expect(parseDistanceText(text)).toMatchObject({courseCount: 4, distance});
  });

  it.each(['30 m. (15 cm.)', '30 m., 15 cm. concrete monument,'])(
    'flags centimetres that may be a monument size in %j',
    text => {
      expect(parseDistanceText(text).warnings).toEqual(['doubtfulDistance']);
    },
  );

  it.each([
    ['30. 50 m', 30.5],
    ['30 .50 m', 30.5],
    ['30, 50 m', 30.5],
    ['30-50 m', 30.5],
    ['30 50 m', 30.5],
    ['30..50 m', 30.5],
    ['30;50 m', 30.5],
    ['3 0.50 m', 30.5],
    ['3O.5O m', 30.5],
    ['30.5Om', 30.5],
    ['l0.50 m', 10.5],
    ['3S.50 m', 35.5],
    ['1.030.50 m', 1030.5],
    ['1,030,50 m', 1030.5],
    ['1, 030.50 m', 1030.5],
    ['1,03050 m', 1030.5],
    ['30.50 cm', 30.5],
    ['100 feet', 30.48],
    ['1.5 km', 1500],
  ])('reads the doubtful %j and flags it', (text, distance) => {
    expect(parseDistanceText(text)).toMatchObject({
      courseCount: 4,
      distance,
      warnings: ['doubtfulDistance'],
      flaggedTexts: [text],
    });
  });

  it('flags a distance that follows the end point of its course', () => {
    expect(
      parseDistanceText('to a post that stands 30.50 m. off the road,')
        .warnings,
    ).toEqual(['doubtfulDistance']);
  });

  it.each([
    ['prose', 'thence ', '2,000', 0],
    ['a list with shorter sides', '', '900', 0],
    ['a list that may have decimal commas throughout', '', '2,000', 4],
  ])('judges the thousands commas in %s', (_, prefix, width, warningCount) => {
    const text = [
      `N 12 30 E ${width}`,
      'S 77 30 E 3,050',
      `S 12 30 W ${width}`,
      'N 77 30 W 3,050',
    ]
      .map(course => prefix + course)
      .join('\n');
    expect(parseTechnicalDescription(text).warnings).toHaveLength(warningCount);
  });

  it('does not take a footnote number for the distance', () => {
    expect(parseDistanceText('(5) 30.50 m.')).toMatchObject({
      distance: 30.5,
      flaggedTexts: ['5'],
    });
  });

  it('flags a thousands comma that makes one side longer than all the others', () => {
    expect(parseDistanceText('30,500 m').warnings).toEqual([
      'doubtfulDistance',
    ]);
  });

  it.each(['0.00 m.', '100,000.01 m.'])('flags the out-of-range %j', text => {
    expect(parseDistanceText(text).warnings).toEqual(['distanceOutOfRange']);
  });

  it.each([
    '',
    'm.',
    '3?.50 m.',
    '?0.50 m.',
    '3x.50 m.',
    'T,030.50 m.',
    '3E.50',
    '30 varas',
    '30½ m.',
  ])('keeps the row and bearing of the unreadable %j', text => {
    expect(parseDistanceText(text)).toMatchObject({
      courseCount: 4,
      bearingDeg: 102.5,
      distance: null,
      warnings: ['unreadableDistance'],
    });
  });
});

describe('course wording', () => {
  it.each([
    'S. 77-30 E., 30.50 m. to point 3;',
    'thence S. 77-30 E., 30.50 m.;',
    'thenee S. 77-30 E., 30.50 m. to pint 3;',
    'thence S. 77-30 E., 30.50 m. to comer 3;',
    'th. S. 77-30 E., 30.50 m. to cor. No. 3;',
    'thenceS.77-30E.,30.50m.topoint3;',
    'thence 30.50 m. S. 77-30 E. to point 3;',
    'thence to point 3, S. 77-30 E., 30.50 m.;',
    'thence to point 3 with a distance of 30.50 m., bearing S. 77-30 E.;',
    'thence S. 77-30 E. to point 3 at a distance of 30.50 m.;',
    'thence 30.50 m. to point 3, bearing S. 77-30 E.;',
    'thence to point 3, 30.50 m., S. 77-30 E.;',
    'thence to point 3, which is S. 77-30 E., 30.50 m. from point 2;',
    'thence S. 77-30 E., 30.50 m. to point 3, which is 12 m. due south of the bridge;',
    'thence S. 77-30 E., 30.50 m. to point 3, whence a tree bears N. 10-00 E., 12 m.;',
    'thence S. 77-30 E., 30.50 m. to point 2-f;',
    'thence S. 77-30 E., 30.50 m. to point 3, identical to corner 8 of Lot 2;',
    'thence S. 77-30 E., 30.50 m. to point 3, which is N. 10-00 E., 5.00 m. from BM 7;',
    'S. 77-30 E., 30.50 m. Thence to point 3;',
    'from point 2, S. 77-30 E., 30.50 m. to point 3;',
    'thence S. 77-30 E., 30.50 m. from point 2 to point 3;',
    'thence S. 77-30 E.,\n\nPage 2 of 3\n\n30.50 m. to point 3;',
    'thence along a curve of radius 90.00 m., whose chord is S. 77-30 E., 30.50 m. to point 3;',
    'thence S. 77-30 E., 30.50 m. to point 3, a concrete monument 15 x 60 cm., 2.00 m. from the creek;',
  ])('reads %j', second => {
    expect(parseSecondCourse(second)).toMatchObject({
      courseCount: 4,
      bearingDeg: 102.5,
      distance: 30.5,
      warnings: [],
    });
  });

  it('prefers the length that is called the distance, and flags the other', () => {
    expect(
      parseSecondCourse(
        'thence S. 77-30 E., passing 2 m. from a well, for a distance of 30.50 m.;',
      ),
    ).toMatchObject({courseCount: 4, distance: 30.5, flaggedTexts: ['2 m']});
  });

  it('keeps a row for a course that has neither value', () => {
    expect(
      parseSecondCourse('thence following the river to point 3;'),
    ).toMatchObject({courseCount: 4, bearingDeg: null, distance: null});
  });
});

describe('corner numbers', () => {
  it('flags a gap once', () => {
    expect(parseSecondCourse('')).toMatchObject({
      courseCount: 3,
      warnings: ['cornerSequence'],
      flaggedTexts: ['to point 4'],
    });
  });

  it('flags a misprinted number once', () => {
    expect(
      parseSecondCourse('thence S. 77-30 E., 30.50 m. to point 8;')
        .flaggedTexts,
    ).toEqual(['to point 8']);
  });

  it('keeps and flags a repeated course', () => {
    expect(
      parseSecondCourse('thence S. 77-30 E., 30.50 m. to point 3; '.repeat(2)),
    ).toMatchObject({courseCount: 5, warnings: ['cornerSequence']});
  });

  it('does not end the lot at a misprinted corner 1', () => {
    expect(
      parseSecondCourse('thence S. 77-30 E., 30.50 m. to point 1;'),
    ).toMatchObject({courseCount: 4, warnings: ['cornerSequence']});
  });

  it('flags a text that stops before the point of beginning', () => {
    const {warnings} = parseTechnicalDescription(createTitleText({last: ''}));
    expect(warnings).toMatchObject([{kind: 'cornerSequence', courseIndex: 2}]);
  });
});
