import {
  type FrameLocator,
  type Locator,
  type Page,
  expect,
} from '@playwright/test';

import {serializeDataset} from '@/domain/dataset';

import {
  createDataset,
  createPointRecord,
} from '../../dev/testing/generatePoints';
import {bundleDataset} from './app';

type MapName = 'Control point map' | 'Lot map';

/** Longer than Leaflet's animations and the page's wait for cells. */
const IDLE_INTERVAL_MS = 500;
/** Leaflet adds no inertia to a drag that rests this long before its release. */
const DRAG_REST_MS = 100;

export function getMapFrame(
  page: Page,
  name: MapName = 'Control point map',
): FrameLocator {
  return page.getByTitle(name, {exact: true}).contentFrame();
}

export function getClusters(page: Page): Locator {
  return getMapFrame(page).getByRole('button', {
    name: /^[\d,]+ control points$/,
  });
}

export function getPin(page: Page, monumentId: string): Locator {
  return getMapFrame(page).getByRole('button', {name: `${monumentId},`});
}

export function getSelectedPin(page: Page): Locator {
  return getMapFrame(page).getByRole('img', {name: /, selected$/});
}

export function getMapCard(page: Page): Locator {
  return page.getByTestId('map-card');
}

/** Returns the number of points in each pin and cluster, those just beyond the screen included. */
function readMarkerCounts(markers: Locator): Promise<number[]> {
  return markers.evaluateAll(elements =>
    elements.map(({ariaLabel}) =>
      ariaLabel?.endsWith(' control points')
        ? Number(ariaLabel.replace(/\D/g, ''))
        : 1,
    ),
  );
}

export async function countMapPoints(page: Page): Promise<number> {
  const counts = await readMarkerCounts(getMapFrame(page).getByRole('button'));
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Resolves once the page has drawn a view and stopped changing. */
export async function waitForMapIdle(
  page: Page,
  name?: MapName,
): Promise<void> {
  const frame = getMapFrame(page, name);
  await expect(frame.locator('.leaflet-control-scale-line')).not.toBeEmpty();
  await expect(async () => {
    const html = await frame.locator('#map').innerHTML();
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    expect(await frame.locator('#map').innerHTML()).toBe(html);
  }).toPass();
}

/** Of the clusters in the middle half of the screen's height, which no control covers. */
export async function getLargestCluster(page: Page): Promise<Locator> {
  const clusters = getClusters(page);
  const counts = await readMarkerCounts(clusters);
  const isUncovered = await clusters.evaluateAll(elements =>
    elements.map(element => {
      const {left, right, top, bottom} = element.getBoundingClientRect();
      return (
        left > 0 &&
        right < innerWidth &&
        top > innerHeight / 4 &&
        bottom < (innerHeight * 3) / 4
      );
    }),
  );
  const eligibleCounts = counts.map((count, index) =>
    isUncovered[index] ? count : 0,
  );
  return clusters.nth(eligibleCounts.indexOf(Math.max(...eligibleCounts)));
}

/** Drags from the middle of the window by the given pixels. */
export async function dragMap(
  page: Page,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  const {width = 0, height = 0} = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX, height / 2 + offsetY, {steps: 5});
  await page.waitForTimeout(DRAG_REST_MS);
  await page.mouse.up();
}

/** Bundles only BBM 1 to BBM 5, all at one position. */
export function bundleCoincidentPoints(page: Page): Promise<void> {
  const points = [1, 2, 3, 4, 5].map(number =>
    createPointRecord({monumentId: `BBM ${number}`}),
  );
  return bundleDataset(page, serializeDataset(createDataset(points)));
}
