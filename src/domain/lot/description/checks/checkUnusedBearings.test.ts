import fc from 'fast-check';

import {
  SAMPLE_COURSES,
  createTitleText,
} from '../../../../../dev/testing/descriptionFixtures';
import {formatCourseLabel} from '../../traverse';
import {parseTechnicalDescription} from '../parseTechnicalDescription';

const BEARING = /[NS] \d\d°\d\d' [EW]/g;
const INSERTIONS = [
  'Beginning at point 1, being',
  'from BLLM 1',
  'thence',
  'to the point of beginning.',
  'containing 610 sq. m.',
  'Tie line',
  'Declination:',
  '\nLot 8\n',
  'DISTANCE',
  '12',
  '???',
];

/** One array of cells per course. No two bearings are equal. */
const tableArbitrary = fc
  .record({
    quadrants: fc.array(fc.constantFrom('NE', 'SE', 'SW', 'NW'), {
      minLength: 3,
      maxLength: 12,
    }),
    columnIndexes: fc.constantFrom(
      [0, 2, 3],
      [2, 3],
      [0, 3, 2],
      [1, 2, 3, 4],
      [1, 4, 2, 3],
      [2],
    ),
  })
  .map(({quadrants, columnIndexes}) =>
    quadrants.map(([meridian, side], index) => {
      const cells = [
        formatCourseLabel(index, quadrants.length),
        'thence',
        `${meridian} ${10 + 6 * index}°${15 + index}' ${side}`,
        `${20 + 7 * index}.25 m.`,
        `to point ${((index + 1) % quadrants.length) + 1}`,
      ];
      return columnIndexes.map(columnIndex => cells[columnIndex] ?? '');
    }),
  );

const editArbitrary = fc.record({
  kind: fc.constantFrom('delete', 'move', 'insert'),
  sourceIndex: fc.nat(),
  targetIndex: fc.nat(),
  insertion: fc.constantFrom(...INSERTIONS),
});

function transposeTable(rows: string[][]): string[][] {
  return (rows[0] ?? []).map((_, index) => rows.map(row => row[index] ?? ''));
}

const damagedTextArbitrary = fc
  .record({
    rows: fc.oneof(tableArbitrary, tableArbitrary.map(transposeTable)),
    cellSeparator: fc.constantFrom(' ', ', ', '\t', ' | ', '\n'),
    rowSeparator: fc.constantFrom(' ', '; ', '\t', '\n'),
    edits: fc.array(editArbitrary, {maxLength: 6}),
    prefix: fc.constantFrom('', `${createTitleText()}\n`),
  })
  .map(({rows, cellSeparator, rowSeparator, edits, prefix}) => {
    const cells = rows.flatMap(row =>
      row.map(
        (cell, index) =>
          cell + (index < row.length - 1 ? cellSeparator : rowSeparator),
      ),
    );
    for (const {kind, sourceIndex, targetIndex, insertion} of edits) {
      const movedCells =
        kind === 'insert'
          ? [`${insertion} `]
          : cells.splice(sourceIndex % cells.length, 1);
      if (kind !== 'delete') {
        cells.splice(targetIndex % (cells.length + 1), 0, ...movedCells);
      }
    }
    return prefix + cells.join('');
  });

/** Lists the bearings of `text` that are in no row, no tie line and no warning. */
function listLostBearings(text: string): string[] {
  const description = parseTechnicalDescription(text);
  const lots = [description, ...description.lots];
  const lines = lots.flatMap(({ties, courses}) => [
    ...ties.map(tie => tie.line),
    ...courses,
  ]);
  const warnings = [...lots, ...lines]
    .flatMap(owner => owner?.warnings ?? [])
    .filter(({kind}) => kind !== 'multipleLots');
  return Array.from(text.matchAll(BEARING))
    .filter(
      ({0: bearingText, index}) =>
        !lines.some(line => line?.bearingText.includes(bearingText)) &&
        !warnings.some(
          ({span}) =>
            span.start < index + bearingText.length && index < span.end,
        ),
    )
    .map(([bearingText]) => bearingText);
}

describe('a bearing in the text', () => {
  it('is in a row, a tie line or a warning, in any layout and after any edits', () => {
    fc.assert(
      fc.property(damagedTextArbitrary, text => {
        expect(listLostBearings(text)).toEqual([]);
      }),
      {seed: 1911, numRuns: 2000},
    );
  });

  it('is flagged in the lot whose text holds it', () => {
    const bearingText = `N. 33 deg. 10' E`;
    const text = [
      createTitleText(),
      createTitleText({notes: `The fence runs ${bearingText}.`}),
    ].join('\n');
    const start = text.indexOf(bearingText);
    expect(parseTechnicalDescription(text).lots).toMatchObject([
      {warnings: []},
      {
        warnings: [
          {
            kind: 'unusedCourse',
            span: {start, end: start + bearingText.length},
          },
        ],
      },
    ]);
  });

  it('is a course after an empty declination', () => {
    const text = createTitleText({first: `Declination: N 12°30' E 20.00 m;`});
    expect(parseTechnicalDescription(text).courses).toMatchObject(
      SAMPLE_COURSES,
    );
  });

  it.each([
    `Declination:\nN 0°45' E\nDate of survey:`,
    `Magnetic variation being N. 0 deg. 55' E.;`,
    `The declination of the needle is about N. 0 deg. 55' E.`,
    'Bounded on the S., by Lot 9, Blk. 3; and on the W., by Lot 4.',
    `Corner 3 is at N14°26'10"-120°59'40"E.`,
    'It adjoins Lot 5-N-1-E.',
  ])('is no course and has no warning in %j', notes => {
    expect(parseTechnicalDescription(createTitleText({notes}))).toMatchObject({
      courses: SAMPLE_COURSES,
      warnings: [],
    });
  });
});
