import type {Locator, Page} from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;

/** Waits until `locator` is in view, stable and uncovered. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover({trial: true});
  return locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

/** Moves one finger along each of `strokes`, all at once. Playwright's own touch API only taps. */
export async function dragFingers(
  page: Page,
  ...strokes: {from: Point; to: Point}[]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({from, to}) => ({
        x: from.x + fraction * (to.x - from.x),
        y: from.y + fraction * (to.y - from.y),
      })),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
