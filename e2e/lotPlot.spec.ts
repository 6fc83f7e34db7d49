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
import {dragFingers} from './support/touch';

function getLayer(page: Page, layer: string): Locator {
  return getPlot(page).getByTestId(`plot:${layer}`);
}

function measureBoundary(page: Page): Promise<DOMRect> {
  return getLayer(page, 'boundary').evaluate(
    path => path.getBoundingClientRect().toJSON() as DOMRect,
  );
}

/** Closing the keypad resizes the plot, which is redrawn only after its layout event. */
async function measureFittedBoundary(page: Page): Promise<DOMRect> {
  await expect(page.getByTestId('course-keypad')).toBeHidden();
  await expect
    .poll(() =>
      getPlot(page).evaluate(
        plot =>
          plot.clientHeight -
          Number(plot.querySelector('svg')?.getAttribute('height')),
      ),
    )
    .toBe(0);
  return measureBoundary(page);
}

test.use({hasTouch: true});

test.beforeEach(({openApp}) => openApp());

test('a tap on a line selects its course', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const {x, y, width} = await measureFittedBoundary(page);

  await page.touchscreen.tap(x + width / 2, y + 10);

  await expect(getCourseRow(page, 'Course 2–3')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(getLayer(page, 'selection')).toBeAttached();
});

test('a tap on a line scrolls its row into view', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const {x, width, bottom} = await measureFittedBoundary(page);

  await page.touchscreen.tap(x + width / 2, bottom);

  await expect(getCourseRow(page, 'Course 4–1')).toBeInViewport({ratio: 0.9});
});

test('a drag pans the plot and selects nothing', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const {x, y, width} = await measureFittedBoundary(page);

  await dragFingers(page, {
    from: {x: x + width / 2, y},
    to: {x: x + width / 2 - 80, y},
  });

  await expect
    .poll(async () => (await measureBoundary(page)).x)
    .toBeLessThan(x - 50);
  await expect(getLayer(page, 'selection')).not.toBeAttached();
});

test('a pinch zooms in, and Fit restores the view', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  const fitted = await measureFittedBoundary(page);

  const x = fitted.x + fitted.width / 2;
  const y = fitted.y + fitted.height / 2;
  await dragFingers(
    page,
    {from: {x: x - 30, y}, to: {x: x - 90, y}},
    {from: {x: x + 30, y}, to: {x: x + 90, y}},
  );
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
