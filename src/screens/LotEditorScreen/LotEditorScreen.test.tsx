// What the browser preview cannot show. e2e/lotEditor.spec.ts covers the rest.
import {fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../../../App';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  createDataset,
  createPointRecord,
} from '../../../dev/testing/generatePoints';
import {installBackButton} from '../../../dev/testing/installBackButton';

jest.useFakeTimers();

test('Back closes the keypad and stays in the editor', async () => {
  const pressBack = installBackButton();
  render(
    <App services={createTestServices(createDataset([createPointRecord()]))} />,
  );
  fireEvent.press(await screen.findByLabelText('Lots', {timeout: 30_000}));
  fireEvent.press(await screen.findByRole('button', {name: 'New Lot'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Add course'}));
  await screen.findByTestId('course-keypad');

  pressBack();

  expect(screen.getByRole('button', {name: 'Add course'})).toBeOnTheScreen();
});
