import {
  LineCapStyle,
  LineJoinStyle,
  PDFName,
  type PDFPage,
  PageSizes,
  type RGB,
  beginText,
  endText,
  rotateAndSkewTextRadiansAndTranslate,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
} from 'pdf-lib';

import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import type {LayerStyle, Point, Rect} from '../../plot';
import type {CachedFont} from './CachedFont';

export type PdfColor =
  | 'surface'
  | 'muted'
  | 'border'
  | 'foreground'
  | 'secondary'
  | 'accent'
  | 'danger';

export type PdfFontName = 'regular' | 'semibold' | 'mono';

export interface PdfResources {
  fonts: Record<PdfFontName, CachedFont>;
  getColor: (name: PdfColor) => RGB;
}

export interface TextStyle {
  size: number;
  font?: PdfFontName;
  color?: PdfColor;
  align?: 'left' | 'center' | 'right';
  /** Clockwise, about the given point. */
  angleDeg?: number;
  /** Wider text is set smaller, so that no figure is cut off. */
  maxWidth?: number;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 36;
const FOOTER_HEIGHT = 12;

/** The part of a page inside the margins and above the footer. */
export const CONTENT = {
  left: MARGIN,
  top: MARGIN,
  right: PAGE_WIDTH - MARGIN,
  bottom: PAGE_HEIGHT - MARGIN - FOOTER_HEIGHT,
  width: PAGE_WIDTH - 2 * MARGIN,
};

const ALIGNMENT_FRACTIONS = {left: 0, center: 0.5, right: 1};

/** An A4 page in points, with the origin at the top left and y down, as in a plot. */
export class PdfCanvas {
  private readonly page: PDFPage;
  private readonly resources: PdfResources;

  constructor(page: PDFPage, resources: PdfResources) {
    this.page = page;
    this.resources = resources;
    for (const [name, {embeddedFont}] of Object.entries(resources.fonts)) {
      page.node.setFontDictionary(PDFName.of(name), embeddedFont.ref);
    }
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  /** `point` is on the baseline. */
  drawText(text: string, point: Point, style: TextStyle): void {
    const {
      font = 'regular',
      color = 'foreground',
      align = 'left',
      angleDeg = 0,
      maxWidth = Infinity,
    } = style;
    const {codes, width} = this.resources.fonts[font].encodeText(text);
    const size = Math.min(style.size, maxWidth / width);
    const offset = ALIGNMENT_FRACTIONS[align] * width * size;
    const angleRad = angleDeg * RADIANS_PER_DEGREE;
    this.page.pushOperators(
      beginText(),
      setFillingColor(this.resources.getColor(color)),
      setFontAndSize(font, size),
      rotateAndSkewTextRadiansAndTranslate(
        -angleRad,
        0,
        0,
        point.x - offset * Math.cos(angleRad),
        PAGE_HEIGHT - point.y + offset * Math.sin(angleRad),
      ),
      showText(codes),
      endText(),
    );
  }

  /** `data` is SVG path data. It and the lengths of `style` are multiplied by `scale`. */
  drawPath(
    data: string,
    style: LayerStyle<PdfColor>,
    origin: Point = {x: 0, y: 0},
    scale = 1,
  ): void {
    const {getColor} = this.resources;
    this.page.drawSvgPath(data, {
      x: origin.x,
      y: PAGE_HEIGHT - origin.y,
      scale,
      color: style.fill && getColor(style.fill),
      opacity: style.fillOpacity,
      borderColor: style.stroke && getColor(style.stroke),
      borderWidth: style.strokeWidth,
      borderDashArray: style.dashes,
      borderLineCap: LineCapStyle.Round,
    });
  }

  drawRect({x, y, width, height}: Rect, style: LayerStyle<PdfColor>): void {
    this.drawPath(`M0 0H${width}V${height}H0Z`, style, {x, y});
  }
}

export const FRAME_STYLE: LayerStyle<PdfColor> = {
  stroke: 'foreground',
  strokeWidth: 0.6,
};
