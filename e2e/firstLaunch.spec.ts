import {
  getButton,
  getVisibleText,
  openTab,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {TOTAL_COUNT_TEXT, bundleSearchPoints} from './support/search';

/** Runs after every point has been inserted, before the commit. */
const METADATA_INSERT = 'INSERT INTO dataset_meta';

test.beforeEach(({page}) => bundleSearchPoints(page));

test('an interrupted import starts again at the next launch', async ({
  page,
  openApp,
}) => {
  await setDatabaseFault(page, {pattern: METADATA_INSERT, effect: 'block'});
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect(getVisibleText(page, `of ${TOTAL_COUNT_TEXT}`)).toBeVisible();
  await page.goto('about:blank');

  await setDatabaseFault(page, null);
  await openApp();
  await openTab(page, 'Search');
  await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
});

test('a failed import can be retried', async ({page}) => {
  await setDatabaseFault(page, {pattern: METADATA_INSERT, effect: 'fail'});
  await page.goto('/');
  await expect(
    getVisibleText(page, 'The control points could not be stored'),
  ).toBeVisible();

  await setDatabaseFault(page, null);
  await getButton(page, 'Retry').click();
  await openTab(page, 'Search');
  await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
});
