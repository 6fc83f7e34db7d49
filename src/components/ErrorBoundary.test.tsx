import {fireEvent, render, screen} from '@testing-library/react-native';

import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

test('Retry renders the children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isFailing = true;
  function Content() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Lots</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  isFailing = false;

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Lots')).toBeOnTheScreen();
});
