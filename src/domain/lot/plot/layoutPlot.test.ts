import {generateBoundary} from '../../../../dev/testing/generateBoundary';
import {
  RECTANGLE_COURSES,
  createTagaytayLot,
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {computeLot} from '../traverse';
import type {Lot} from '../types';
import {fitLot} from './fitLot';
import {layoutPlot} from './layoutPlot';
import type {PlotLabelRole} from './types';

const FRAME = {width: 390, height: 264, reservedRects: []};
const RECTANGLE = createTestLot(RECTANGLE_COURSES);
const OPEN_COURSES = ['N, 20', 'E, 30', 'S, 20', 'W, 20'];

function layoutLot(lot: Lot, options?: Parameters<typeof layoutPlot>[3]) {
  const computation = computeLot(lot);
  const viewport = fitLot(computation, FRAME, options?.proposedShape);
  const layout = layoutPlot(computation, viewport, FRAME, options);
  const getTexts = (role: PlotLabelRole) =>
    layout.labels.filter(label => label.role === role).map(({text}) => text);
  return {...layout, viewport, getTexts};
}

/** Returns the x coordinates of a path that has only M and L commands. */
function parsePathXs(data = ''): number[] {
  return [...data.matchAll(/[ML](\S+) /g)].map(([, x]) => Number(x));
}

describe('corners and courses', () => {
  it('numbers each corner', () => {
    expect(layoutLot(RECTANGLE).getTexts('corner')).toEqual([
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  it('draws north up and east to the right, at one scale', () => {
    const {visibleLines, viewport} = layoutLot(RECTANGLE);
    const offsets = visibleLines.map(({segment: {start, end}}) => [
      (end.x - start.x) / viewport.scale,
      (end.y - start.y) / viewport.scale,
    ]);
    expect(offsets.slice(0, 2)).toEqual([
      [0, expect.closeTo(-20)],
      [expect.closeTo(30), 0],
    ]);
  });

  it('numbers corners that are closer together than a badge is wide', () => {
    expect(layoutLot(createTagaytayLot()).getTexts('corner').sort()).toEqual([
      '1',
      '2',
      '3',
      '4',
      '5',
    ]);
  });

  it.each([
    ['clockwise', RECTANGLE_COURSES],
    ['counterclockwise', ['E, 30', 'N, 20', 'W, 30', 'S, 20']],
  ])('labels a %s boundary on its outside', (_, courses) => {
    const {labels, viewport} = layoutLot(createTestLot(courses));
    const outsideLabels = labels.filter(
      ({role, center}) =>
        role === 'course' &&
        (Math.abs(center.x - FRAME.width / 2) > 15 * viewport.scale ||
          Math.abs(center.y - FRAME.height / 2) > 10 * viewport.scale),
    );
    expect(outsideLabels).toHaveLength(4);
  });

  it('labels a short course only after zooming in', () => {
    const lot = createTagaytayLot();
    const zoomed = layoutPlot(
      computeLot(lot),
      {center: {easting: 11, northing: 107}, scale: 30},
      FRAME,
    );
    expect(layoutLot(lot).getTexts('course').join()).not.toContain('7.17');
    expect(zoomed.labels.map(({text}) => text)).toContain(
      'N 85°41′ E · 7.17 m',
    );
  });

  it('labels the selected course however short it is', () => {
    expect(
      layoutLot(createTagaytayLot(), {selectedLineId: 1}).getTexts('selection'),
    ).toEqual(['N 85°41′ E', '7.17 m']);
  });

  it('ignores a selected index that has no course', () => {
    expect(layoutLot(RECTANGLE, {selectedLineId: 4}).paths.selection).toBe('');
  });

  it('bounds the labels and path data of 5,000 courses', () => {
    const {labels, paths} = layoutLot(
      createTestLot([], {courses: generateBoundary(5000)}),
    );
    expect(labels.length).toBeLessThan(40);
    expect(parsePathXs(paths.boundary).length).toBeLessThan(2000);
  });

  it.each([
    [[]],
    [['N, 10']],
    [['E, 10']],
    [['N, 10', 'S, 10']],
    [['N, 0.001', 'E, 0.001', 'S, 100000']],
  ])('has finite coordinates for the courses %j', courses => {
    const {paths, labels} = layoutLot(
      createTestLot(courses, {tieLine: createTestCourse('N, 50')}),
    );
    expect(Object.values(paths).join()).not.toMatch(/NaN|Infinity/);
    expect(
      labels.every(({center}) => Number.isFinite(center.x + center.y)),
    ).toBe(true);
  });
});

describe('closure', () => {
  it('draws and measures the gap of a lot that does not close', () => {
    const {paths, viewport, getTexts} = layoutLot(createTestLot(OPEN_COURSES));
    const [startX = 0, endX = 0] = parsePathXs(paths.gap);
    expect((startX - endX) / viewport.scale).toBeCloseTo(10);
    expect(getTexts('gap')).toEqual(['Gap 10.000 m']);
  });

  it.each([
    ['closes', createTagaytayLot()],
    ['has two courses', createTestLot(['N, 20', 'E, 30'])],
    ['is adjusted', createTestLot(OPEN_COURSES, {isAdjusted: true})],
  ])('draws no gap for a lot that %s', (_, lot) => {
    expect(layoutLot(lot).paths.gap).toBeUndefined();
  });

  it('draws a computed closing course on its own layer', () => {
    const {paths} = layoutLot(
      createTestLot(['N, 20', 'E, 30'], {hasComputedClosingCourse: true}),
    );
    expect(parsePathXs(paths.boundary)).toHaveLength(3);
    expect(parsePathXs(paths.closingCourse)).toHaveLength(2);
  });

  it('keeps course labels off a proposed outline', () => {
    const proposedShape = computeLot(
      createTestLot(['N, 20', 'E, 31', 'S, 20', 'W, 31']),
    );
    const {labels, paths} = layoutLot(RECTANGLE, {proposedShape});
    const eastSideX = Math.max(...parsePathXs(paths.proposedBoundary));
    expect(
      labels.filter(
        ({role, center, fontSize}) =>
          role === 'course' && Math.abs(center.x - eastSideX) < fontSize / 2,
      ),
    ).toEqual([]);
  });

  it('fits a proposed outline that is larger than the lot', () => {
    const proposedShape = computeLot(
      createTestLot(['N, 20', 'E, 300', 'S, 20', 'W, 300']),
    );
    const xs = parsePathXs(
      layoutLot(RECTANGLE, {proposedShape}).paths.proposedBoundary,
    );
    expect(xs).toHaveLength(5);
    expect(Math.max(...xs)).toBeLessThan(FRAME.width);
  });
});

describe('tie line', () => {
  const layoutTie = (text: string) =>
    layoutLot(
      {...RECTANGLE, tieLine: createTestCourse(text)},
      {tiePointName: 'BLLM 5'},
    );

  it('shortens a long tie line toward its monument, with a break mark', () => {
    const {paths, getTexts} = layoutTie('E, 900');
    expect(paths.tieBreak).toBeDefined();
    expect(Math.min(...parsePathXs(paths.monument))).toBeGreaterThan(0);
    expect(Math.max(...parsePathXs(paths.monument))).toBeLessThan(
      Math.min(...parsePathXs(paths.boundary)),
    );
    expect(getTexts('tie')).toContain('BLLM 5');
  });

  it('draws a short tie line to scale, with no break mark', () => {
    const {paths, viewport} = layoutTie('E, 5');
    const [cornerX = 0, monumentX = 0] = parsePathXs(paths.tieLine);
    expect((cornerX - monumentX) / viewport.scale).toBeCloseTo(5);
    expect(paths.tieBreak).toBeUndefined();
  });

  it('draws the monument outside a lot that the tie line crosses', () => {
    const {paths} = layoutTie('S 70 W, 900');
    expect(Math.min(...parsePathXs(paths.monument))).toBeGreaterThan(
      Math.max(...parsePathXs(paths.boundary)),
    );
  });
});

describe('scale bar', () => {
  it.each([0.3, 7, 130, 45_000])(
    'has a round length that is true to scale for a side of %d m',
    side => {
      const {paths, viewport, getTexts} = layoutLot(
        createTestLot([`N, ${side}`, `E, ${side}`]),
      );
      const [text = ''] = getTexts('legend');
      const xs = parsePathXs(paths.scaleBar);
      const statedLength = parseFloat(text) * (text.endsWith('km') ? 1000 : 1);
      expect(text).toMatch(/^(0\.0*)?[125]0* k?m$/);
      expect(Math.max(...xs) - Math.min(...xs)).toBeCloseTo(
        statedLength * viewport.scale,
        1,
      );
    },
  );
});

describe('caption', () => {
  it('is centred in a rectangle', () => {
    const {labels} = layoutLot(RECTANGLE, {captionLines: ['Lot 1']});
    expect(labels.find(({role}) => role === 'caption')?.center).toEqual({
      x: expect.closeTo(195),
      y: expect.closeTo(132),
    });
  });

  it('is left out of a lot that is too narrow', () => {
    const lot = createTestLot(['N, 200', 'E, 3', 'S, 200', 'W, 3']);
    expect(
      layoutLot(lot, {captionLines: ['Lot 1']}).getTexts('caption'),
    ).toEqual([]);
  });
});
