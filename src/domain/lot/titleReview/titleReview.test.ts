import {
  SAMPLE_COURSES,
  SAMPLE_TIE_LINE,
  createTitleText,
} from '../../../../dev/testing/descriptionFixtures';
import {
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
} from '../../../../dev/testing/lotFixtures';
import {findBlunderCandidates} from '../blunder';
import {parseTechnicalDescription} from '../description';
import {computeCourseBetween, computeLot, createLot} from '../traverse';
import {
  INITIAL_REVIEW_STATE,
  computeRemainingCourse,
  computeReview,
  computeTrueBearingShift,
  confirmBoundaryRows,
  correctRow,
  createStatedTiePoint,
  insertRow,
} from './index';

const SECOND_COURSE = {bearingDeg: 102.5, distance: 30.5};
const UNREADABLE = {second: 'thence S. 77-30 N., 30.50 m. to point 3;'};

function reviewTitle(
  overrides: Parameters<typeof createTitleText>[0],
  state = INITIAL_REVIEW_STATE,
  openLot = createLot('lot'),
) {
  return computeReview(
    openLot,
    parseTechnicalDescription(createTitleText(overrides)),
    state,
  );
}

describe('computeReview', () => {
  it('fills the lot from a clean title, without choosing a tie point', () => {
    expect(reviewTitle({}).lot).toMatchObject({
      name: 'Lot 7, Block 3, Psd-04-123456',
      tiePoint: null,
      tieLine: SAMPLE_TIE_LINE,
      courses: SAMPLE_COURSES,
      declaredArea: 610,
    });
  });

  it('keeps a name that was typed for the empty lot', () => {
    expect(
      reviewTitle({}, undefined, {...createLot('lot'), name: 'Farm'}).lot.name,
    ).toBe('Farm');
  });

  it('keeps the tie line, area and basis of an empty lot when the text states none', () => {
    const openLot = createTagaytayLot({
      courses: [],
      declaredArea: 600,
      bearingBasis: 'true',
    });
    expect(
      reviewTitle({tie: '', area: '', notes: ''}, undefined, openLot).lot,
    ).toMatchObject({
      tieLine: openLot.tieLine,
      declaredArea: 600,
      bearingBasis: 'true',
    });
  });

  it.each([
    ["S. 77 deg. 80' E.", 'S 77°80′ E'],
    ['South 97-30 East', 'S 97°30′ E'],
  ])(
    'keeps the digits of the out-of-range bearing %s',
    (sourceText, bearingText) => {
      expect(
        reviewTitle({second: `thence ${sourceText}, 30.50 m. to point 3;`}).lot
          .courses[1],
      ).toMatchObject({bearingText});
    },
  );

  it('lets the blunder search correct minutes of 60 or more', () => {
    const {lot} = reviewTitle({
      second: "thence S. 77 deg. 80' E., 30.50 m. to point 3;",
    });
    expect(
      findBlunderCandidates(lot.courses, lot.declaredArea)[0],
    ).toMatchObject({
      courseIndex: 1,
      course: {bearingText: 'S 77°30′ E'},
    });
  });

  it('keeps no tie line, area or adjustment of the replaced courses', () => {
    const openLot = createTagaytayLot({
      declaredArea: 3400,
      isAdjusted: true,
      hasComputedClosingCourse: true,
    });
    expect(
      reviewTitle({tie: '', area: ''}, undefined, openLot).lot,
    ).toMatchObject({
      tiePoint: TAGAYTAY_TIE_POINT,
      tieLine: null,
      declaredArea: null,
      isAdjusted: false,
      hasComputedClosingCourse: false,
    });
  });

  it('gives no verdict while a course is unreadable', () => {
    expect(
      reviewTitle({last: 'thence N. 77-30 W. to the point of beginning;'})
        .computation,
    ).toMatchObject({verdict: null, area: null});
  });

  it('closes once the unreadable row is corrected', () => {
    const state = correctRow(
      INITIAL_REVIEW_STATE,
      reviewTitle(UNREADABLE).rows[2]?.key ?? '',
      SECOND_COURSE,
    );
    expect(reviewTitle(UNREADABLE, state).computation.verdict).toBe('closes');
  });

  it('renumbers the rows after one that is left out', () => {
    const state = correctRow(
      INITIAL_REVIEW_STATE,
      reviewTitle({}).rows[2]?.key ?? '',
      null,
    );
    expect(reviewTitle({}, state).rows.map(({label}) => label)).toEqual([
      'TP–1',
      '1–2',
      '–',
      '2–3',
      '3–1',
    ]);
  });

  it('adds a missing course at its index', () => {
    expect(
      reviewTitle(
        {second: ''},
        insertRow(INITIAL_REVIEW_STATE, 1, SECOND_COURSE),
      ).lot.courses,
    ).toMatchObject(SAMPLE_COURSES);
  });

  it('gives an illegible tie line a flagged row', () => {
    expect(
      reviewTitle({tie: 'Beginning at point 1, being [torn] from BBM 4;'})
        .rows[0],
    ).toMatchObject({label: 'TP–1', status: 'flagged', course: null});
  });

  it('uses the line of the chosen tie', () => {
    const tie =
      'Beginning at point 1, being S. 40-15 W., 50 m. from BBM 4 and N. 10-00 E., 90 m. from BBM 5;';
    expect(
      reviewTitle({tie}, {...INITIAL_REVIEW_STATE, tieIndex: 1}).lot.tieLine,
    ).toMatchObject({bearingDeg: 10, distance: 90});
  });
});

describe('confirmBoundaryRows', () => {
  it('leaves a doubtful tie line flagged', () => {
    const damage = {
      tie: 'Beginning at point 1, being S. 4O-15 W., 50 m. from BBM 4;',
      second: 'thence S. 77-30 E., 30-50 m. to point 3;',
    };
    const state = confirmBoundaryRows(
      INITIAL_REVIEW_STATE,
      reviewTitle(damage).rows,
    );
    expect(reviewTitle(damage, state).rows.map(({status}) => status)).toEqual([
      'flagged',
      'clean',
      'confirmed',
      'clean',
      'clean',
    ]);
  });
});

describe('computeRemainingCourse', () => {
  it('returns the course that the other rows leave open', () => {
    const {rows} = reviewTitle(UNREADABLE);
    expect(computeRemainingCourse(rows, rows[2]?.key ?? '')).toMatchObject({
      bearingDeg: expect.closeTo(102.5, 6),
      distance: expect.closeTo(30.5, 6),
    });
  });
});

describe('computeTrueBearingShift', () => {
  it('equals the largest distance between the grid and true positions of a corner', () => {
    const lot = createTagaytayLot({
      tiePoint: {...TAGAYTAY_TIE_POINT, easting: 600_000},
    });
    const trueCorners =
      computeLot({...lot, bearingBasis: 'true'}).gridCorners ?? [];
    const shifts = (computeLot(lot).gridCorners ?? []).map(
      (corner, index) =>
        computeCourseBetween(corner, trueCorners[index] ?? corner).distance,
    );
    expect(computeTrueBearingShift(lot)).toBeCloseTo(Math.max(...shifts), 6);
  });
});

describe('createStatedTiePoint', () => {
  it('projects geographic coordinates and names the point without them', () => {
    expect(
      createStatedTiePoint('MMA-1 with coordinates 14°35′ N', {
        geographic: {latitude: 14.5, longitude: 121},
        datum: 'Luzon 1911',
        zone: 3,
      }),
    ).toMatchObject({
      value: {name: 'MMA-1', datum: 'Luzon 1911', easting: 500_000},
    });
  });

  it('refuses local plane coordinates', () => {
    expect(
      createStatedTiePoint('BLLM 1', {
        grid: {easting: 20_000, northing: 20_000},
        datum: 'PRS92',
        zone: 3,
      }),
    ).toEqual({error: expect.stringContaining('local plane')});
  });
});
