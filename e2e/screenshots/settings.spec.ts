import type {Page} from '@playwright/test';

import {TABLET_MIN_WIDTH} from '@/constants/tokens';

import {
  getButton,
  getVisibleText,
  openTab,
  setDatabaseFault,
} from '../support/app';
import {test} from '../support/fixtures';
import {startUpdate} from '../support/settings';
import {captureScreen} from './captureScreen';

async function captureState(page: Page, text: string, name: string) {
  await getVisibleText(page, text).evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
  await captureScreen(page, `settings-${name}`);
}

test('settings and about', async ({page, openApp, viewport}) => {
  await openApp();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-default');
  if (viewport.width < TABLET_MIN_WIDTH) {
    await getButton(page, /^About Sukat/).click();
    await captureScreen(page, 'about-top');
  }
  await getVisibleText(page, 'Open Font License').scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-credits');
});

test('a slow or failed read', async ({page, openApp}) => {
  const pattern = '^SELECT.*FROM (dataset_meta|imported_files)';
  await openApp();
  await setDatabaseFault(page, {pattern, effect: 'block'});
  await openTab(page, 'Settings');
  await captureState(page, 'Control point database', 'loading');
  await setDatabaseFault(page, {pattern, effect: 'fail'});
  await captureState(page, 'could not be read', 'read-error');
});

test('a successful update', async ({page, openApp}) => {
  await openApp({update: 'good'});
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO dataset_meta',
    effect: 'block',
  });
  await startUpdate(page);
  await captureState(page, 'Installing', 'installing');
  await setDatabaseFault(page, null);
  await captureState(page, 'are ready', 'updated');
  await startUpdate(page);
  await captureState(page, 'Up to date', 'up-to-date');
});

test('a cancelled update', async ({page, openApp}) => {
  await openApp({update: 'slow'});
  await startUpdate(page);
  await captureState(page, 'MB of', 'downloading');
  await getButton(page, 'Cancel').click();
  await captureState(page, 'Update cancelled', 'cancelled');
});

test('a failed update', async ({page, openApp}) => {
  await openApp({update: 'corrupt'});
  await startUpdate(page);
  await captureState(page, 'Not updated', 'failed');
});

test('no updates', async ({page, openApp}) => {
  await openApp({network: 'offline'});
  await openTab(page, 'Settings');
  await captureState(page, 'Updates need a signal', 'offline');
  await openApp({update: 'none'});
  await openTab(page, 'Settings');
  await captureState(page, 'no update server', 'no-server');
});
