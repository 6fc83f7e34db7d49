import {CONTROL_SYMBOL} from '@/constants/controlSymbol';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** A string in `children` becomes a text node, so no name is ever parsed as HTML. */
export function createElement(
  tagName: 'div' | 'span' | 'button',
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

/** A drawing that a screen reader announces as `label`. */
export function createImage(
  label: string,
  className: string,
  ...children: Node[]
): HTMLElement {
  const element = createElement('span', className, ...children);
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label);
  return element;
}

function createSvgElement(
  tagName: string,
  attributes: Record<string, string | number>,
): SVGElement {
  const element = document.createElementNS(SVG_NAMESPACE, tagName);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, String(value));
  }
  return element;
}

/** The control symbol on a disc. */
export function createPinSymbol(): HTMLElement {
  const svg = createSvgElement('svg', {
    viewBox: '0 0 24 24',
    'aria-hidden': 'true',
  });
  svg.append(
    createSvgElement('path', {
      d: CONTROL_SYMBOL.trianglePath,
      'stroke-width': CONTROL_SYMBOL.strokeWidth,
    }),
    createSvgElement('circle', CONTROL_SYMBOL.dot),
  );
  return createElement('span', 'pin', svg);
}
