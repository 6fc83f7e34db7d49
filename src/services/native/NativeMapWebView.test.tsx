import {fireEvent, render, screen} from '@testing-library/react-native';

import {NativeMapWebView} from './NativeMapWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

function renderWebView(props = {}) {
  render(
    <NativeMapWebView html="<p>Map</p>" accessibilityLabel="Map" {...props} />,
  );
  return screen.getByLabelText('Map');
}

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///data/sukat.db', false],
])('loading %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({url})).toBe(
    expected,
  );
});

test('a message from the page is passed on as text', () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({onMessage}), 'message', {
    nativeEvent: {data: '{"type":"ready"}'},
  });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  '%s reports a terminated process',
  eventName => {
    const onProcessTerminated = jest.fn();

    fireEvent(renderWebView({onProcessTerminated}), eventName);

    expect(onProcessTerminated).toHaveBeenCalled();
  },
);
