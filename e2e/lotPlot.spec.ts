import type {Locator, Page} from '@playwright/test';

import {getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {
  RECTANGLE_LOT,
  TAGAYTAY_LOT,
  createLot,
  getCourseRow,
} from './support/lotEditor';
import {getPlot} from './support/lotPlot';

const GESTURE_STEP_COUNT = 10;

function getLayer(page: Page, layer: string): Locator {
  return getPlot(page).getByTestId(`plot:${layer}`);
}

function measureBoundary(page: Page): Promise<DOMRect> {
  return getLayer(page, 'boundary').evaluate(
    path => path.getBoundingClientRect().toJSON() as DOMRect,
  );
}

/** Moves two fingers apart from the middle of the lot. */
async function pinchOpen(page: Page): Promise<void> {
  const {x, y, width, height} = await measureBoundary(page);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(side => ({
        x: x + width / 2 + side * (30 + 6 * step),
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.use({hasTouch: true});

test.beforeEach(({openApp}) => openApp());

test('a tap on a line selects its course', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const {x, y, width} = await measureBoundary(page);

  await page.touchscreen.tap(x + width / 2, y + 10);

  await expect(getCourseRow(page, 'Course 2–3')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(getLayer(page, 'selection')).toBeAttached();
});

test('a drag pans the plot and selects nothing', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const {x, y, width} = await measureBoundary(page);

  await page.mouse.move(x + width / 2, y);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 80, y, {steps: GESTURE_STEP_COUNT});
  await page.mouse.up();

  await expect
    .poll(async () => (await measureBoundary(page)).x)
    .toBeLessThan(x - 50);
  await expect(getLayer(page, 'selection')).not.toBeAttached();
});

test('a pinch zooms in, and Fit restores the view', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const fitted = await measureBoundary(page);

  await pinchOpen(page);
  await expect
    .poll(async () => (await measureBoundary(page)).width)
    .toBeGreaterThan(1.5 * fitted.width);

  await getButton(page, 'Fit the lot').click();
  await expect.poll(() => measureBoundary(page)).toEqual(fitted);
});

test('zooming in on a selected course labels its neighbour', async ({page}) => {
  await createLot(page, TAGAYTAY_LOT);
  await getCourseRow(page, 'Course 2–3').click();
  await expect(getPlot(page)).toContainText('7.17 m');
  await expect(getPlot(page)).not.toContainText('N 83°13′ E');

  await getButton(page, 'Zoom in').click({clickCount: 2});

  await expect(getPlot(page)).toContainText('N 83°13′ E');
});

test('a lot that does not close shows its gap and describes it', async ({
  page,
}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses.slice(0, 3)});

  await expect(getPlot(page)).toContainText('Gap 30.000 m');
  await expect(getPlot(page)).toHaveAccessibleName(/Does not close: 30.000 m/);
});
