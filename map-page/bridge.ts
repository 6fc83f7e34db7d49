import {type AppMessage, type PageMessage, parseAppMessage} from '@/domain/map';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(message: string): void};
  }
}

export function sendMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Calls `onMessage` for each valid message from the app, and ignores the rest. */
export function listenToApp(onMessage: (message: AppMessage) => void): void {
  // Android dispatches on `document` and iOS on `window`. The capture phase of
  // `window` sees both, once.
  window.addEventListener(
    'message',
    ({data}: MessageEvent<unknown>) => {
      const message = typeof data === 'string' ? parseAppMessage(data) : null;
      if (message) {
        onMessage(message);
      }
    },
    {capture: true},
  );
}
