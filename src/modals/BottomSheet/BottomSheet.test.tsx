import {fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions, ScrollView, TextInput} from 'react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import {Button} from '@/components/Button';
import {TextField} from '@/components/TextField';

import {BottomSheet} from './BottomSheet';

const INPUT_TOP = 300;
const INPUT_HEIGHT = 48;

jest.useFakeTimers();

function renderSheet(heightAboveKeyboard = 500) {
  const onClose = jest.fn();
  const height = Dimensions.get('window').height - heightAboveKeyboard;
  useKeyboardState.mockReturnValue({isVisible: true, height});
  KeyboardController.isVisible.mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, INPUT_TOP, 350, INPUT_HEIGHT),
  });
  render(
    <BottomSheet
      isVisible
      title="Course 1–2"
      onClose={onClose}
      footer={<Button label="Confirm" onPress={onClose} />}>
      <TextField label="Distance" />
    </BottomSheet>,
  );
  return {onClose};
}

/** Returns the resulting scroll offset. */
function resizeViewport(height: number): number {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height}}});
  return scrollView.instance.scrollTo.mock.lastCall[0].y;
}

test('a sheet that the keyboard shrinks shows the focused field with room for its error', () => {
  renderSheet();

  const viewportBottom = resizeViewport(260) + 260;

  expect(viewportBottom).toBe(INPUT_TOP + INPUT_HEIGHT + 48);
});

test('a viewport too short for the error starts at the field', () => {
  renderSheet();

  expect(resizeViewport(70)).toBe(INPUT_TOP);
});

test.each([
  [500, 2],
  [170, 0],
])(
  'with %d points above the keyboard, the sheet shows %d buttons',
  (height, buttonCount) => {
    renderSheet(height);

    expect(screen.queryAllByRole('button')).toHaveLength(buttonCount);
  },
);

test('a tap on the backdrop closes the sheet', () => {
  const {onClose} = renderSheet();

  fireEvent.press(
    screen.getByTestId('sheet-backdrop', {includeHiddenElements: true}),
  );

  expect(onClose).toHaveBeenCalled();
});
