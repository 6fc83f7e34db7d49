import type {ComponentType, Ref} from 'react';

export interface MapWebViewHandle {
  /** The page receives a `message` event: on `document` on Android, on `window` elsewhere. */
  postMessage(message: string): void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  /** A self-contained document. The view follows no navigation away from it. */
  html: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The system ended the page's process. The caller must remount the view. */
  onProcessTerminated: () => void;
}

/** Fills its parent. */
export type MapWebView = ComponentType<MapWebViewProps>;
