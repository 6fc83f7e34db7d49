import {
  LineCapStyle,
  LineJoinStyle,
  type PDFFont,
  type PDFPage,
  PageSizes,
  type RGB,
  degrees,
  setLineJoin,
} from 'pdf-lib';

import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import type {LayerStyle, Point, Rect} from '../../plot';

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
  fonts: Record<PdfFontName, PDFFont>;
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
  private currentFont: PdfFontName | null = null;

  constructor(page: PDFPage, resources: PdfResources) {
    this.page = page;
    this.resources = resources;
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  measureText(text: string, {size, font = 'regular'}: TextStyle): number {
    return this.resources.fonts[font].widthOfTextAtSize(text, size);
  }

  /** `point` is on the baseline. */
  drawText(text: string, point: Point, style: TextStyle): void {
    const {
      font = 'regular',
      color = 'foreground',
      align = 'left',
      angleDeg = 0,
      maxWidth,
    } = style;
    // Measuring shapes the text, which is most of the cost of a long table.
    const width =
      align === 'left' && !maxWidth ? 0 : this.measureText(text, style);
    const shrinkFactor = maxWidth && width > maxWidth ? maxWidth / width : 1;
    const offset = ALIGNMENT_FRACTIONS[align] * width * shrinkFactor;
    const angleRad = angleDeg * RADIANS_PER_DEGREE;

    // pdf-lib adds a resource entry to the page each time a font is set.
    if (font !== this.currentFont) {
      this.page.setFont(this.resources.fonts[font]);
      this.currentFont = font;
    }
    this.page.drawText(text, {
      x: point.x - offset * Math.cos(angleRad),
      y: PAGE_HEIGHT - point.y + offset * Math.sin(angleRad),
      size: style.size * shrinkFactor,
      color: this.resources.getColor(color),
      rotate: degrees(-angleDeg),
    });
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
