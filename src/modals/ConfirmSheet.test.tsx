import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {ConfirmSheet} from './ConfirmSheet';

jest.useFakeTimers();

function renderSheet() {
  const handlers = {onConfirm: jest.fn(), onClose: jest.fn()};
  render(
    <ConfirmSheet
      isVisible
      title="Delete lot?"
      message="This cannot be undone."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  return handlers;
}

test("Android's Back closes the sheet", () => {
  const {onClose} = renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});

test('on iOS, the action waits for the native dismissal', () => {
  const {onConfirm} = renderSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
  expect(onConfirm).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
