import {createTitleText} from '../../../../../dev/testing/descriptionFixtures';
import {parseTechnicalDescription} from '../parseTechnicalDescription';

/** A rectangle whose minutes have a leading zero and whose distances have no trailing one. */
const TITLE = createTitleText()
  .replaceAll('12 deg. 30', '12 deg. 05')
  .replaceAll('77 deg. 30', '77 deg. 55')
  .replaceAll('30.50', '30.58');

function listFlaggedTexts(text: string): string[] {
  return parseTechnicalDescription(text).warnings.map(({span}) =>
    text.slice(span.start, span.end),
  );
}

describe('a number that is written unlike the others', () => {
  it.each([
    ['a lost decimal point', '30.58 m', '3058 m'],
    ['a lost decimal', '30.58 m', '30.8 m'],
    ['a lost digit of the minutes', `S. 77 deg. 55' E`, `S. 77 deg. 5' E`],
    ['a space inside the degrees', `S. 77 deg. 55' E`, 'S. 7 7 55 E'],
    ['a lost decimal point in the tie line', '1,250.75 m', '25075 m'],
    ['a lost digit in the tie line', `S. 40 deg. 15' W`, `S. 40 deg. 5' W`],
  ])('is flagged for %s', (_, original, damaged) => {
    expect(listFlaggedTexts(TITLE.replace(original, damaged))).toEqual([
      damaged,
    ]);
  });

  it('is flagged when its decimals are in the next cell', () => {
    const rows = [
      'N 12 30 E | 20.00',
      'S 77 30 E | 30 | 50',
      'S 12 30 W | 20.00',
      'N 77 30 W | 30.50',
    ];
    expect(listFlaggedTexts(rows.join('\n'))).toEqual(['30']);
  });

  it('keeps the value as written', () => {
    const {courses} = parseTechnicalDescription(TITLE.replace('30.58', '3058'));
    expect(courses[1]?.distance).toBe(3058);
  });

  it('is flagged for a lost decimal point although another course is unreadable', () => {
    const text = TITLE.replace('30.58', '3058').replace('N. 12', 'N. 1?');
    expect(listFlaggedTexts(text)).toContain('3058 m');
  });

  it.each([
    ['20.00 m', '20 m'],
    ['20.00 m', '20.0 m'],
    ['12 deg. 05', '12 deg. 5'],
  ])(
    'is not flagged when %j is shortened to %j and the lot closes',
    (original, shortened) => {
      expect(listFlaggedTexts(TITLE.replace(original, shortened))).toEqual([]);
    },
  );

  it('is not flagged when the misclosure lies along another course', () => {
    const text = TITLE.replace('20.00', '20.0').replace('30.58', '30.85');
    expect(listFlaggedTexts(text)).toEqual([]);
  });
});
