import {
  RECTANGLE_COURSES,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {ORIGIN, computeLot} from '../traverse';
import {fitLot} from './fitLot';
import {layoutPlot} from './layoutPlot';
import {
  clampCenter,
  clampScale,
  findNearestLine,
  revealLine,
} from './navigation';
import {panViewport, projectPosition, zoomViewport} from './viewport';

const FRAME = {width: 390, height: 264, reservedRects: []};
const computation = computeLot(createTestLot(RECTANGLE_COURSES));
const fitted = fitLot(computation, FRAME);
const firstCorner = projectPosition(ORIGIN, fitted, FRAME);

it('fits the corners clear of a reserved area', () => {
  const frame = {
    ...FRAME,
    reservedRects: [{x: 0, y: 0, width: 70, height: 70}],
  };
  const {x, y} = projectPosition(
    {easting: 0, northing: 20},
    fitLot(computation, frame),
    frame,
  );
  expect(Math.max(x, y)).toBeGreaterThan(80);
});

it('keeps the focal point fixed while zooming', () => {
  const zoomed = zoomViewport(fitted, 3 * fitted.scale, firstCorner, FRAME);
  expect(projectPosition(ORIGIN, zoomed, FRAME)).toEqual({
    x: expect.closeTo(firstCorner.x),
    y: expect.closeTo(firstCorner.y),
  });
});

it('moves the drawing by the translation of a pan', () => {
  expect(
    projectPosition(ORIGIN, panViewport(fitted, {x: 10, y: -20}), FRAME),
  ).toEqual({
    x: expect.closeTo(firstCorner.x + 10),
    y: expect.closeTo(firstCorner.y - 20),
  });
});

it('stops a pan at the edge of the fitted area', () => {
  const {center} = clampCenter(
    panViewport(fitted, {x: 1e6, y: 0}),
    fitted,
    FRAME,
  );
  expect(projectPosition(center, fitted, FRAME).x).toBeCloseTo(0);
});

it('limits zooming out to half of the fitted scale', () => {
  expect(clampScale(0, computation, fitted)).toBe(fitted.scale / 2);
});

it('allows a scale at which the shortest course has room for its label', () => {
  const thinLot = computeLot(
    createTestLot(['N, 500', 'E, 0.5', 'S, 500', 'W, 0.5']),
  );
  expect(
    clampScale(Infinity, thinLot, fitLot(thinLot, FRAME)) * 0.5,
  ).toBeCloseTo(200);
});

it('finds the course nearest to a point', () => {
  const {visibleLines} = layoutPlot(computation, fitted, FRAME);
  expect(
    findNearestLine(visibleLines, {x: 195, y: firstCorner.y + 5}),
  ).toMatchObject({id: 3, distance: expect.closeTo(5)});
});

describe('revealLine', () => {
  const zoomed = {center: ORIGIN, scale: 100};

  it('centres a course that is out of view', () => {
    expect(revealLine(1, computation, zoomed, FRAME)).toEqual({
      center: {easting: 15, northing: 20},
      scale: 100,
    });
  });

  it('does not move for a course that is partly in view', () => {
    expect(revealLine(0, computation, zoomed, FRAME)).toBe(zoomed);
  });
});
