import fc from 'fast-check';

import type {GeographicPosition} from '@/domain/geodesy';
import {type PointCell, createPositionBounds} from '@/domain/map';

import {abbreviateCount, clusterCells} from './clusterCells';

const RADIUS_PX = 48;
const PROPERTY_OPTIONS = {seed: 5};

function projectPosition({latitude, longitude}: GeographicPosition) {
  return {x: longitude, y: latitude};
}

function createCell(x: number, y: number, pointCount = 1): PointCell {
  return {
    ...createPositionBounds({latitude: y, longitude: x}),
    pointCount,
    point:
      pointCount === 1
        ? {id: `${x} ${y}`, monumentId: 'BLLM 1', description: 'Capas'}
        : null,
  };
}

function sumCounts(items: readonly {pointCount: number}[]): number {
  return items.reduce((sum, {pointCount}) => sum + pointCount, 0);
}

const cellsArbitrary = fc.array(
  fc
    .tuple(fc.nat(400), fc.nat(800), fc.integer({min: 1, max: 500}))
    .map(values => createCell(...values)),
  {maxLength: 300, size: 'max'},
);

test('counts every point exactly once', () => {
  fc.assert(
    fc.property(cellsArbitrary, cells => {
      const clusters = clusterCells(cells, projectPosition, RADIUS_PX);
      expect(sumCounts(clusters)).toBe(sumCounts(cells));
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps clusters at least the radius apart', () => {
  fc.assert(
    fc.property(cellsArbitrary, cells => {
      const pixels = clusterCells(cells, projectPosition, RADIUS_PX).map(
        ({pixel}) => pixel,
      );
      const distances = pixels.flatMap((first, index) =>
        pixels
          .slice(index + 1)
          .map(second => Math.hypot(first.x - second.x, first.y - second.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(RADIUS_PX);
    }),
    PROPERTY_OPTIONS,
  );
});

test('puts a cluster on its fullest cell, with the bounds of all its cells', () => {
  const clusters = clusterCells(
    [createCell(0, 0), createCell(10, 20, 7)],
    projectPosition,
    RADIUS_PX,
  );
  expect(clusters).toMatchObject([
    {pixel: {x: 10, y: 20}, bounds: {south: 0, west: 0, north: 20, east: 10}},
  ]);
});

test('names the point only of a cell that stays alone', () => {
  const cells = [createCell(0, 0), createCell(5, 0), createCell(100, 0)];
  const clusters = clusterCells(cells, projectPosition, RADIUS_PX);
  expect(clusters.map(({point}) => point?.id)).toEqual([undefined, '100 0']);
});

test.each([
  [999, '999'],
  [1000, '1.0k'],
  [9949, '9.9k'],
  [9951, '10k'],
  [500_000, '500k'],
])('abbreviateCount(%d) is %s', (count, expected) => {
  expect(abbreviateCount(count)).toBe(expected);
});
