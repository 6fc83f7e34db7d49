// What the browser preview cannot show. e2e/map.spec.ts covers the rest.
import {fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../../../App';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  createDataset,
  createPointRecord,
} from '../../../dev/testing/generatePoints';
import {installBackButton} from '../../../dev/testing/installBackButton';

jest.useFakeTimers();

const WAIT_OPTIONS = {timeout: 30_000};

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name}, WAIT_OPTIONS);
}

test('Back closes the summary, then the list, and only then leaves the app', async () => {
  const pressBack = installBackButton();
  render(
    <App services={createTestServices(createDataset([createPointRecord()]))} />,
  );
  fireEvent.press(await findButton('Locate me'));
  fireEvent.press(await findButton(/BLLM 1/));
  await findButton('Plot a lot');

  expect(pressBack()).toBe(true);
  expect(screen.queryByText('Plot a lot')).toBeNull();
  expect(screen.getByText('Nearest points')).toBeOnTheScreen();

  expect(pressBack()).toBe(true);
  expect(pressBack()).toBe(false);
});

test('a page that never reports ready shows an error, which Retry clears', async () => {
  render(
    <App services={createTestServices(createDataset([createPointRecord()]))} />,
  );
  const retryButton = await findButton('Retry');
  expect(screen.getByText('The map did not start')).toBeOnTheScreen();

  fireEvent.press(retryButton);

  expect(screen.queryByText('The map did not start')).toBeNull();
});
