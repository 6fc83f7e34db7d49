import type {Point, Rect, Segment, Size} from './geometry';

/** In drawing order. A plot has one path for each, however many courses it has. */
export const PLOT_LAYERS = [
  'grid',
  'lotFill',
  'tieLine',
  'tieBreak',
  'proposedBoundary',
  'boundary',
  'closingCourse',
  'selection',
  'gap',
  'leaders',
  'monument',
  'monumentDot',
  'cornerDots',
  'gapEnd',
  'cornerBadges',
  'scaleBar',
  'northArrow',
] as const;

/** A screen circles the corner numbers while few are in view. Paper cannot zoom, so it shows more of them. */
export type PlotMedium = 'screen' | 'paper';

export type PlotLayer = (typeof PLOT_LAYERS)[number];

export type PlotLabelRole =
  'corner' | 'course' | 'selection' | 'tie' | 'gap' | 'caption' | 'legend';

/** One line of text in the semibold font. */
export interface PlotLabel {
  role: PlotLabelRole;
  text: string;
  fontSize: number;
  center: Point;
  /** Clockwise, in [-90, 90), so the text is never upside down. */
  angleDeg: number;
}

/** SVG path data. A layer with nothing to draw is empty or absent. */
export type PlotPaths = Partial<Record<PlotLayer, string>>;

export interface PlotDrawing {
  paths: PlotPaths;
  labels: PlotLabel[];
}

export interface PlotFrame extends Size {
  /** Areas that the caller covers, such as floating buttons. */
  reservedRects: readonly Rect[];
}

/** A boundary course's index, or the tie line. */
export type PlotLineId = number | 'tieLine';

/** The part of a line that is inside the frame. */
export interface VisibleLine {
  id: PlotLineId;
  segment: Segment;
}

export interface PlotLayout extends PlotDrawing {
  visibleLines: VisibleLine[];
}

/** Lengths are plot units. Line caps and joins are round. */
export interface LayerStyle<Color> {
  fill?: Color;
  fillOpacity?: number;
  stroke?: Color;
  strokeWidth?: number;
  dashes?: number[];
}

export interface PlotTheme<Color> {
  layers: Record<PlotLayer, LayerStyle<Color>>;
  labelColors: Record<PlotLabelRole, Color>;
}
