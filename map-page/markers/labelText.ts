import {createElement} from '../elements';

/** Pixels. The colors are in styles.css, under the same names. */
const LABEL_STYLES = {
  grid: {fontSize: 11, letterSpacing: 0},
  sea: {fontSize: 11, letterSpacing: 0.6},
  province: {fontSize: 11, letterSpacing: 1},
  city: {fontSize: 13, letterSpacing: 0},
  town: {fontSize: 12, letterSpacing: 0},
  village: {fontSize: 11, letterSpacing: 0},
  monument: {fontSize: 12, letterSpacing: 0},
  lot: {fontSize: 12, letterSpacing: 0},
};
const LINE_HEIGHT_PX = 15;
const MAX_LABEL_LENGTH = 28;

export type LabelStyle = keyof typeof LABEL_STYLES;

const measuringContext = document.createElement('canvas').getContext('2d');
/** Widths at a font size of 1 pixel. */
const widthsByCharacter = new Map<string, number>();

function getFont(style: LabelStyle): string {
  return `${LABEL_STYLES[style].fontSize}px/${LINE_HEIGHT_PX}px MapLabel, sans-serif`;
}

function truncateLabel(text: string): string {
  return text.length > MAX_LABEL_LENGTH
    ? `${text.slice(0, MAX_LABEL_LENGTH - 1)}…`
    : text;
}

/** Labels can only be measured once this resolves. */
export function loadLabelFont(): Promise<unknown> {
  return document.fonts.load(getFont('town'));
}

/** Measures on a canvas, because measuring an element would force a layout. */
function measureCharacter(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    if (!measuringContext) {
      throw new Error('The canvas has no 2d context');
    }
    measuringContext.font = getFont('town');
    width =
      measuringContext.measureText(character).width /
      LABEL_STYLES.town.fontSize;
    widthsByCharacter.set(character, width);
  }
  return width;
}

/** Sums character widths, which is much faster than shaping each name. It ignores kerning. */
export function measureLabel(
  text: string,
  style: LabelStyle,
): {width: number; height: number} {
  const {fontSize, letterSpacing} = LABEL_STYLES[style];
  const lineWidths = truncateLabel(text)
    .split('\n')
    .map(line =>
      [...line].reduce(
        (sum, character) =>
          sum + measureCharacter(character) * fontSize + letterSpacing,
        0,
      ),
    );
  return {
    width: Math.max(...lineWidths),
    height: lineWidths.length * LINE_HEIGHT_PX,
  };
}

export function createLabelElement(
  text: string,
  style: LabelStyle,
  offset: {x: number; y: number},
): HTMLElement {
  const element = createElement('span', `label ${style}`, truncateLabel(text));
  element.style.left = `${offset.x}px`;
  element.style.top = `${offset.y}px`;
  element.style.font = getFont(style);
  element.style.letterSpacing = `${LABEL_STYLES[style].letterSpacing}px`;
  // A screen reader gets the pins, which carry their own names.
  element.setAttribute('aria-hidden', 'true');
  return element;
}
