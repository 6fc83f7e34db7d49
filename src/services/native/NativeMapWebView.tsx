import {useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';

import type {MapWebViewProps} from '../MapWebView';

/** The URL that both platforms give to `source={{html}}`. */
const PAGE_URL = 'about:blank';

export function NativeMapWebView({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: MapWebViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({postMessage: message => webViewRef.current?.postMessage(message)}),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{html}}
      accessibilityLabel={accessibilityLabel}
      // The library opens an origin outside this list in the system browser,
      // so every origin is listed and then refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === PAGE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      allowsLinkPreview={false}
      bounces={false}
      contentInsetAdjustmentBehavior="never"
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      // Avoids a white flash in the dark theme while the page loads.
      style={{backgroundColor: 'transparent'}}
    />
  );
}
