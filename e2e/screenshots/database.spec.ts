import {getButton, setDatabaseFault} from '../support/app';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('a database that does not open', async ({page, openApp}) => {
  await openApp();
  await setDatabaseFault(page, {pattern: 'user_version', effect: 'fail'});

  await page.reload();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'database-error');
});
