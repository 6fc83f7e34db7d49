import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
} from '../../../../../dev/testing/descriptionFixtures';
import {formatCourse} from '../../traverse';
import {parseTechnicalDescription} from '../parseTechnicalDescription';

const TIE_TEXT = `Beginning at a point being ${formatCourse(SAMPLE_TIE_LINE)} from BBM 4;`;

function createProse(endCorners: readonly (number | string)[]): string {
  return SAMPLE_COURSES.map(
    (course, index) =>
      `thence ${formatCourse(course)} to point ${endCorners[index]};`,
  ).join(' ');
}

describe('corner numbers of a lot that closes', () => {
  it.each([
    ['start at 0', [1, 2, 3, 0]],
    ['start at an unnamed 0', [1, 2, 3, 'of beginning']],
    ['start at 7', [8, 9, 10, 'of beginning']],
    ['descend', [4, 3, 2, 1]],
    ['give corner 1 a second number', [2, 3, 4, 5]],
  ])('may %s', (_, endCorners) => {
    expect(
      parseTechnicalDescription(`${TIE_TEXT} ${createProse(endCorners)}`),
    ).toMatchObject({
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('may start at 0 in a table without a tie line', () => {
    const rows = SAMPLE_COURSES.map(
      (course, index) => `${index}-${(index + 1) % 4} ${formatCourse(course)}`,
    );
    expect(parseTechnicalDescription(rows.join('\n'))).toMatchObject({
      tieLine: null,
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });

  it('do not start a second lot where they restart', () => {
    expect(
      parseTechnicalDescription(createProse([2, 1, 2, 3])).lots,
    ).toMatchObject([{courses: SAMPLE_COURSES}]);
  });

  it('need no course after the closing words', () => {
    expect(
      parseTechnicalDescription(
        `${createProse([2, 3, 4, 5])} thence to the point of beginning.`,
      ),
    ).toMatchObject({courses: SAMPLE_COURSES, warnings: []});
  });
});
