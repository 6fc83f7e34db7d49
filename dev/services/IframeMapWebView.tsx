import {useEffect, useImperativeHandle, useRef} from 'react';

import type {MapWebViewProps} from '@/services/MapWebView';

/** Dispatch this event on `window` to simulate the system ending the page's process. */
const TERMINATE_EVENT = 'terminate-map-process';

/** What react-native-webview injects. It precedes the page's Content-Security-Policy. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, '*')}</script>`;

export function IframeMapWebView({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: MapWebViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    addEventListener('message', forwardMessage);
    addEventListener(TERMINATE_EVENT, onProcessTerminated);
    return () => {
      removeEventListener('message', forwardMessage);
      removeEventListener(TERMINATE_EVENT, onProcessTerminated);
    };
  }, [onMessage, onProcessTerminated]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{position: 'absolute', width: '100%', height: '100%', border: 0}}
    />
  );
}
