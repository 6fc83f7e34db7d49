import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';

import {generateBoundary} from '../../../../dev/testing/generateBoundary';
import {createTestLot} from '../../../../dev/testing/lotFixtures';
import {readPdfAssets} from '../../../../dev/testing/readPdfAssets';
import {computeLot, createLotCourse} from '../traverse';
import {fitLot} from './fitLot';
import type {Point, Rect} from './geometry';
import {estimateTextWidth} from './labels';
import {layoutPlot} from './layoutPlot';
import {getLegendRects} from './legend';
import type {PlotLabel} from './types';

const font = fontkit.create(readPdfAssets().fonts.semibold);
const BUTTON_RECT = {x: 12, y: 12, width: 48, height: 48};

function measureText(text: string, fontSize: number): number {
  const advance = font
    .glyphsForString(text)
    .reduce((sum, {advanceWidth}) => sum + advanceWidth, 0);
  return (advance * fontSize) / font.unitsPerEm;
}

function listRectVertices({x, y, width, height}: Rect): Point[] {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

/** Returns the label's box from the font's own metrics, independently of the layout's estimate. */
function listLabelVertices({
  text,
  fontSize,
  center,
  angleDeg,
}: PlotLabel): Point[] {
  const width = measureText(text, fontSize);
  const height = (font.capHeight * fontSize) / font.unitsPerEm;
  const angleRad = (angleDeg * Math.PI) / 180;
  return listRectVertices({x: -width / 2, y: -height / 2, width, height}).map(
    ({x, y}) => ({
      x: center.x + x * Math.cos(angleRad) - y * Math.sin(angleRad),
      y: center.y + x * Math.sin(angleRad) + y * Math.cos(angleRad),
    }),
  );
}

/** Separating axis test for clockwise convex polygons. */
function hasSeparatingEdge(polygon: Point[], other: Point[]): boolean {
  return polygon.some((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    return other.every(
      ({x, y}) =>
        (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x) <=
        0,
    );
  });
}

const courseArbitrary = fc
  .record({
    bearingDeg: fc.integer({min: 0, max: 359}),
    distance: fc.integer({min: 1, max: 900}),
  })
  .map(course => createLotCourse(course, 'course'));

const layoutArbitrary = fc
  .record({
    courses: fc.oneof(
      fc.array(courseArbitrary, {minLength: 1, maxLength: 12}),
      fc
        .tuple(fc.constantFrom(4, 7, 15, 40, 200), fc.string())
        .map(([count, seed]) => generateBoundary(count, seed)),
    ),
    tieLine: fc.option(courseArbitrary),
    size: fc.constantFrom(
      {width: 320, height: 150},
      {width: 390, height: 264},
      {width: 760, height: 740},
    ),
    zoom: fc.constantFrom(1, 1, 3, 12),
    medium: fc.constantFrom('screen', 'paper'),
    selectedLineId: fc.option(fc.nat(5)),
  })
  .map(({courses, tieLine, size, zoom, ...options}) => {
    const computation = computeLot(createTestLot([], {courses, tieLine}));
    const frame = {...size, reservedRects: [BUTTON_RECT]};
    const fitted = fitLot(computation, frame);
    const viewport =
      zoom === 1
        ? fitted
        : {center: computation.endPoint, scale: fitted.scale * zoom};
    const {labels, visibleLines} = layoutPlot(
      computation,
      viewport,
      frame,
      options,
    );
    return {
      frame,
      visibleLines,
      labels: labels.filter(({role}) => role !== 'legend'),
    };
  });

const layouts = fc.sample(layoutArbitrary, {seed: 1, numRuns: 200});

function isOverlapping(first: Point[], second: Point[]): boolean {
  return !hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first);
}

it('never estimates a character narrower than the font draws it', () => {
  const printableAscii = Array.from({length: 95}, (_, index) =>
    String.fromCharCode(32 + index),
  );
  const underestimated = [...printableAscii, ...'°′″²·…ñÑ'].filter(
    character => estimateTextWidth(character, 1) < measureText(character, 1),
  );
  expect(underestimated).toEqual([]);
});

it('never overlaps a label with another, the legend or a reserved area', () => {
  const overlappingLabels = layouts.flatMap(({frame, labels}) => {
    const obstacles = [BUTTON_RECT, ...getLegendRects(frame)].map(
      listRectVertices,
    );
    return labels.filter(label => {
      const box = listLabelVertices(label);
      const hasOverlap = obstacles.some(obstacle =>
        isOverlapping(box, obstacle),
      );
      obstacles.push(box);
      return hasOverlap;
    });
  });
  expect(layouts.flatMap(({labels}) => labels).length).toBeGreaterThan(1000);
  expect(overlappingLabels).toEqual([]);
});

it('never puts a label other than a corner number on a line', () => {
  const crossedLabels = layouts.flatMap(({labels, visibleLines}) =>
    labels.filter(label => {
      const box = listLabelVertices(label);
      return (
        label.role !== 'corner' &&
        visibleLines.some(({segment}) =>
          isOverlapping(box, [segment.start, segment.end]),
        )
      );
    }),
  );
  expect(crossedLabels).toEqual([]);
});

it('never cuts a label off at the frame', () => {
  const cutLabels = layouts.flatMap(({frame, labels}) =>
    labels.filter(label =>
      listLabelVertices(label).some(
        ({x, y}) => x < 0 || y < 0 || x > frame.width || y > frame.height,
      ),
    ),
  );
  expect(cutLabels).toEqual([]);
});

it('never turns a label upside down', () => {
  const angles = layouts.flatMap(({labels}) =>
    labels.map(({angleDeg}) => angleDeg),
  );
  expect(Math.min(...angles)).toBeGreaterThanOrEqual(-90);
  expect(Math.max(...angles)).toBeLessThan(90);
});
