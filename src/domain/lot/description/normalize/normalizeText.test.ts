import fc from 'fast-check';

import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../../dev/testing/descriptionFixtures';
import {parseTechnicalDescription} from '../parseTechnicalDescription';
import {normalizeText} from './normalizeText';

const TITLE = createTitleText();

/** Lists the copies of the sample title with `insertion` at one match of `position`. */
function listVariants(position: RegExp, insertion: string): string[] {
  return Array.from(
    TITLE.matchAll(position),
    ({index}) => TITLE.slice(0, index) + insertion + TITLE.slice(index),
  );
}

describe('normalizeText', () => {
  it.each([
    ['a soft hyphen', /(?<=\w)/g, '\u00AD'],
    ['a zero-width space', /(?<=\w)/g, '\u200B'],
    [
      'a line-break hyphen',
      /(?<=[a-z]{2})(?=[a-z]{2})|(?<=[A-Z]{2})(?=[A-Z]{2})/g,
      '-\r\n',
    ],
    ['a watermark', /(?<=\.)(?=[ ,])/g, '1âwphi1.nêt'],
    ['a watermark in words', /(?<=\.)/g, 'chanroblesvirtualawlibrary'],
    [
      'the certification of an electronic title',
      /(?= )/g,
      '\nThis is a Certified True Copy of TCT 040-2000000001 on file.\nRef. No.: 2000000002 Amt. Paid: 273.35\n',
    ],
    ['a watermark among decimals', /(?<=\d\.)(?=\d)/g, '1avvphil'],
    ['a footnote number in brackets', /(?<=[,;])(?= )/g, '[12]'],
    ['a raised footnote number', /(?<=[.,;])(?= )/g, '<sup>8</sup>'],
    ['a page number', /(?= )/g, '\n\n- 4 -\n\n'],
    [
      'the page header of a decision',
      /(?= )/g,
      '\nDecision 5 G.R. No. 100001\n',
    ],
    [
      'the page break of an electronic title',
      /(?= )/g,
      '\n(Continued on next page)\nTCT No. 040-2000000001\nPage No.: 2\n',
    ],
  ])(
    'lets a title be read with %s at any position',
    (_, position, insertion) => {
      for (const text of listVariants(position, insertion)) {
        expect(parseTechnicalDescription(text)).toMatchObject({
          tieLine: SAMPLE_TIE_LINE,
          courses: SAMPLE_COURSES,
          declaredArea: 610,
          warnings: [],
        });
      }
    },
  );

  it.each(['S. [77] deg. 30 E.', 'E., [30].50 m.', '30.[50] m.'])(
    'keeps the bracketed correction in %j',
    text => {
      expect(normalizeText(text)).toBe(text);
    },
  );

  it('preserves the length of any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        '&#176;',
        '&#x27;',
        '<sup>',
        '2',
        '</sup>',
        '*',
        '^o',
        'ab',
        '-\r\n',
        '\u00AD',
        '1awphil',
        '|',
        ' ',
        '--- | |',
        'İ',
        'm²',
      ),
      fc.string({unit: 'binary', maxLength: 2}),
    );
    fc.assert(
      fc.property(fc.array(fragment, {maxLength: 40}), fragments => {
        const text = fragments.join('');
        expect(normalizeText(text)).toHaveLength(text.length);
      }),
      {seed: 1911, numRuns: 500},
    );
  });
});
