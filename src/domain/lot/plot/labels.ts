import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import type {Capsule, CollisionIndex} from './CollisionIndex';
import {type Point, getLeftNormal, movePoint} from './geometry';
import type {PlotLabel, PlotLabelRole} from './types';

export const LABEL_FONT_SIZE = 12;

/** Metrics of Pretendard Std SemiBold, in em. */
const CAP_HEIGHT = 0.707;
const LINE_HEIGHT = 1.25;
const DEFAULT_GLYPH_WIDTH = 1;

/** Advance widths, rounded up. SVG text cannot be measured synchronously on a phone. */
const GLYPH_WIDTHS = new Map(
  Object.entries({
    ' .,:·′Iijl': 0.28,
    '1°″²-/()frt': 0.46,
    EFJLabcdeghknñopqsuvxyz: 0.61,
    '023456789BPRS': 0.65,
    ACDGHKNÑOQTUVXYZ: 0.76,
    Mmw: 0.88,
  }).flatMap(([glyphs, width]) =>
    [...glyphs].map(glyph => [glyph, width] as const),
  ),
);

/** Returns an upper bound of the width of `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width += GLYPH_WIDTHS.get(text.charAt(index)) ?? DEFAULT_GLYPH_WIDTH;
  }
  return width * fontSize;
}

export function estimateBlockWidth(texts: readonly string[]): number {
  return Math.max(
    ...texts.map(text => estimateTextWidth(text, LABEL_FONT_SIZE)),
  );
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Returns the angle, in [-90, 90), of upright text parallel to `direction`. */
export function computeUprightAngle({x, y}: Point): number {
  const angleDeg =
    Math.round((Math.atan2(y, x) / RADIANS_PER_DEGREE) * 100) / 100;
  return ((angleDeg + 270) % 180) - 90;
}

function getTextDirection({angleDeg}: PlotLabel): Point {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return {x: Math.cos(angleRad), y: Math.sin(angleRad)};
}

/** Returns the middle of the label's baseline. */
export function getBaselinePoint(label: PlotLabel): Point {
  return movePoint(
    label.center,
    getLeftNormal(getTextDirection(label)),
    (-CAP_HEIGHT * label.fontSize) / 2,
  );
}

export function createLabel(
  role: PlotLabelRole,
  text: string,
  center: Point,
  fontSize = LABEL_FONT_SIZE,
): PlotLabel {
  return {role, text, fontSize, center, angleDeg: 0};
}

export function createLabelCapsule(label: PlotLabel): Capsule {
  const {center, fontSize, text} = label;
  const direction = getTextDirection(label);
  // Caps of radius 0.5 em cover the last 0.35 em of text of CAP_HEIGHT.
  const halfLength = Math.max(
    0,
    estimateTextWidth(text, fontSize) / 2 - 0.3 * fontSize,
  );
  return {
    start: movePoint(center, direction, -halfLength),
    end: movePoint(center, direction, halfLength),
    radius: fontSize / 2,
  };
}

/** Adds the first of `candidates` that is free to `collisions` and returns it. Returns no labels if none is. */
export function placeFirstFree(
  candidates: readonly PlotLabel[][],
  collisions: CollisionIndex,
): PlotLabel[] {
  return (
    candidates.find(labels =>
      collisions.tryAddCapsules(labels.map(createLabelCapsule)),
    ) ?? []
  );
}

/** Returns horizontal lines of text, one under another, centred on a point. */
export function createLabelBlock(
  role: PlotLabelRole,
  texts: readonly string[],
  {x, y}: Point,
  fontSize = LABEL_FONT_SIZE,
): PlotLabel[] {
  return texts.map((text, index) => {
    const offset = (index - (texts.length - 1) / 2) * LINE_HEIGHT * fontSize;
    return createLabel(role, text, {x, y: y + offset}, fontSize);
  });
}

/** Returns blocks of `texts` below, above and beside a circle of `radius` around `point`. */
export function listPointCandidates(
  role: PlotLabelRole,
  texts: readonly string[],
  point: Point,
  radius: number,
): PlotLabel[][] {
  const halfWidth = estimateBlockWidth(texts) / 2;
  const offsetX = radius + halfWidth + LABEL_FONT_SIZE / 2;
  const offsetY = radius + (texts.length * LINE_HEIGHT * LABEL_FONT_SIZE) / 2;
  const offsets = [
    {x: 0, y: offsetY},
    {x: offsetX, y: 0},
    ...[0.4 * halfWidth, 0.8 * halfWidth, offsetX].flatMap(x => [
      {x, y: offsetY},
      {x: -x, y: offsetY},
    ]),
  ];
  return offsets.flatMap(offset =>
    [1, -1].map(sign =>
      createLabelBlock(role, texts, movePoint(point, offset, sign)),
    ),
  );
}
