import {createTitleText} from '../../../../dev/testing/descriptionFixtures';
import {createTagaytayLot} from '../../../../dev/testing/lotFixtures';
import {parseTechnicalDescription} from '../description';
import {createReport} from '../report/createReport';
import {formatCsv} from '../report/csv';
import {formatText} from '../report/text';
import {createLot} from '../traverse';
import type {CourseCorrection, Lot} from '../types';
import {
  INITIAL_REVIEW_STATE,
  computeRemainingCourse,
  computeReview,
  correctRow,
} from './index';

function reviewText(text: string, state = INITIAL_REVIEW_STATE) {
  return computeReview(
    createLot('lot'),
    parseTechnicalDescription(text),
    state,
  );
}

describe.each([
  ['text report', formatText],
  ['CSV', formatCsv],
])('a pasted %s', (_, formatReport) => {
  const {courses} = createTagaytayLot();
  const formatLot = (overrides: Partial<Lot>) =>
    formatReport(createReport(createTagaytayLot(overrides), new Date(0)));
  const formatCorrectedLot = (correction: CourseCorrection) =>
    formatLot({courses: courses.with(2, {...courses[2], correction})});

  it.each<CourseCorrection>([
    {kind: 'inserted'},
    {kind: 'repeatRemoved'},
    {
      kind: 'changed',
      asWritten: {
        bearingDeg: 83.25,
        bearingText: 'N 83°15′ E',
        distance: 14.83,
      },
    },
  ])('keeps a correction of the kind $kind', correction => {
    const {lot} = reviewText(formatCorrectedLot(correction));
    expect(lot.courses.map(course => course.correction)).toEqual([
      null,
      null,
      correction,
      null,
      null,
    ]);
  });

  it('drops the correction of a course that gets another value', () => {
    const text = formatCorrectedLot({kind: 'inserted'});
    const state = correctRow(
      INITIAL_REVIEW_STATE,
      reviewText(text).rows[3].key,
      {bearingDeg: 83, distance: 25},
    );
    expect(reviewText(text, state).lot.courses[2].correction).toBeNull();
  });

  it('keeps a computed closing course that is confirmed unchanged', () => {
    const text = formatLot({
      courses: courses.slice(0, -1),
      hasComputedClosingCourse: true,
    });
    const {key, course} = reviewText(text).rows[5];
    expect(
      reviewText(text, correctRow(INITIAL_REVIEW_STATE, key, course))
        .computation.verdict,
    ).toBe('notChecked');
  });
});

describe('a course that is computed in the review', () => {
  const text = createTitleText({second: 'thence along the creek to point 3;'});
  const {rows} = reviewText(text);
  const {key} = rows[2];
  const state = correctRow(
    INITIAL_REVIEW_STATE,
    key,
    computeRemainingCourse(rows, key),
  );

  it('gives an area but no closure verdict', () => {
    expect(reviewText(text, state).computation).toMatchObject({
      area: expect.closeTo(610),
      verdict: 'notChecked',
    });
  });

  it('stays computed when it is confirmed unchanged', () => {
    const confirmed = correctRow(state, key, {
      bearingDeg: 102.5,
      distance: 30.5,
    });
    expect(reviewText(text, confirmed).computation.verdict).toBe('notChecked');
  });
});
