import {
  getButton,
  getVisibleText,
  selectSegment,
  setDatabaseFault,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  BARE_CONTROL_LIST,
  CONTROL_LIST,
  CONTROL_LIST_NAME,
  chooseCsvFile,
  importControlList,
  openPointImport,
} from '../support/importPoints';
import {captureScreen} from './captureScreen';

test('my points', async ({page, openApp}) => {
  await openApp();
  await importControlList(page);
  const removeButton = getButton(page, `Remove ${CONTROL_LIST_NAME}`);
  await removeButton.evaluate(button =>
    button.scrollIntoView({block: 'center'}),
  );
  await captureScreen(page, 'import-files');
  await removeButton.click();
  await captureScreen(page, 'import-remove');
  await getButton(page, 'Cancel').click();

  await openPointImport(page);
  await captureScreen(page, 'import-start');
  await chooseCsvFile(page, Buffer.from('Las Piñas', 'latin1'));
  await captureScreen(page, 'import-unreadable');

  await chooseCsvFile(page, BARE_CONTROL_LIST, 'site.csv');
  await selectSegment(page, 'PRS92');
  await page.getByRole('textbox', {name: 'Province'}).fill('davao');
  await captureScreen(page, 'import-questions');

  await getButton(page, 'Previous').click();
  await chooseCsvFile(page, CONTROL_LIST);
  await getButton(page, 'Import 2 points').waitFor();
  await captureScreen(page, 'import-review');
  await getVisibleText(page, 'local plane').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-refused-rows');
  const pattern = '^INSERT INTO place_spellings';
  await setDatabaseFault(page, {pattern, effect: 'block'});
  await getButton(page, 'Import 2 points').click();
  await captureScreen(page, 'import-progress');
  await setDatabaseFault(page, {pattern, effect: 'fail'});
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-failed');
});
