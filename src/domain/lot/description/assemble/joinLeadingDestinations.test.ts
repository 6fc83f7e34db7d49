import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../../dev/testing/descriptionFixtures';
import {formatBearing, formatDistance} from '../../traverse';
import {parseTechnicalDescription} from '../parseTechnicalDescription';

describe('a course that names its corner first', () => {
  it.each([
    'thence to CORNER, equal to MBM No. 31, Cad-999, at the limit of Talon, BEARING, distance DISTANCE;',
    'thence to CORNER with a bearing of approximately BEARING and a distance of about DISTANCE;',
    'thence to CORNER at a distance of about DISTANCE on a bearing of approximately BEARING;',
    'thence to CORNER, a 15 x 60 cm. monument 5 m. from the creek, BEARING, DISTANCE;',
    'thence to CORNER, an old monument, DISTANCE, BEARING;',
    'thence to CORNER, a concrete post, being BEARING, DISTANCE;',
    'thence to CORNER on the ridge BEARING, DISTANCE',
    'to CORNER, a molave post, BEARING, DISTANCE;',
  ])('is read from %j', template => {
    const [first, second, third, last] = SAMPLE_COURSES.map(
      ({bearingDeg, distance}, index) =>
        template
          .replace(
            'CORNER',
            index === 3 ? 'the point of beginning' : `corner ${index + 2}`,
          )
          .replace('BEARING', formatBearing(bearingDeg))
          .replace('DISTANCE', formatDistance(distance)),
    );
    expect(
      parseTechnicalDescription(createTitleText({first, second, third, last})),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it.each([
    [
      'the next sentence',
      {
        second: 'thence to point 3 along the creek;',
        third: `S. 12 deg. 30' W., 20.00 m.;`,
      },
    ],
    [
      'a course to another corner',
      {
        second: 'thence to point 3 along the creek and',
        third: `S. 12 deg. 30' W., 20.00 m. to point 4;`,
      },
    ],
    [
      'a line from a monument',
      {
        second: `thence to point 3, a post set N. 5 deg. 10' E., 4.00 m. from BM 7;`,
      },
    ],
  ])('does not take the values of %s', (_, overrides) => {
    expect(
      parseTechnicalDescription(createTitleText(overrides)).courses,
    ).toMatchObject([
      SAMPLE_COURSES[0],
      {bearingDeg: null, distance: null},
      ...SAMPLE_COURSES.slice(2),
    ]);
  });
});
