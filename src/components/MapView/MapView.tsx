import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';

import {
  type AppMessage,
  type Camera,
  type CameraMove,
  type LotScene,
  type MapFix,
  type MapInsets,
  type MapSelection,
  type PageMessage,
  allowTileRequests,
  parsePageMessage,
} from '@/domain/map';
import {MAP_PAGE_HTML} from '@/generated/mapPage';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useThemeName} from '@/hooks/useTheme';
import type {MapWebViewHandle} from '@/services/MapWebView';
import {useServices} from '@/services/ServicesContext';

import {PageCover} from './PageCover';
import {type ViewportCellLoader, useCellReplies} from './useCellReplies';

interface MapViewProps {
  accessibilityLabel: string;
  /** Applied once for each new object. */
  cameraMove: CameraMove;
  insets: MapInsets;
  loadCells?: ViewportCellLoader;
  selection?: MapSelection | null;
  fix?: MapFix | null;
  lotScene?: LotScene;
  onMessage?: (message: PageMessage) => void;
}

/** One load of the page. */
interface PageSession {
  postMessage(text: string): void;
}

/** Sends `message` whenever its content changes, and again to each new session. */
function usePageState(
  session: PageSession | null,
  message: AppMessage | undefined,
): void {
  const text = message && JSON.stringify(message);
  useEffect(() => {
    if (text) {
      session?.postMessage(text);
    }
  }, [session, text]);
}

/** Hosts the map page and keeps it in step with the props. Fills its parent. */
export function MapView({
  accessibilityLabel,
  cameraMove,
  insets,
  loadCells,
  selection = null,
  fix = null,
  lotScene,
  onMessage,
}: MapViewProps) {
  const {MapWebView, tileSource} = useServices();
  const theme = useThemeName();
  const isOnline = useIsOnline();
  const [session, setSession] = useState<PageSession | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const webViewRef = useRef<MapWebViewHandle>(null);
  const sentMoveRef = useRef<CameraMove>(null);
  /** Null until the page reports the outcome of the latest move. */
  const cameraRef = useRef<Camera>(null);

  const tileLayer = tileSource.getTileLayer();
  const urlTemplate = tileLayer?.urlTemplate;
  const html = useMemo(
    () =>
      urlTemplate
        ? allowTileRequests(MAP_PAGE_HTML, urlTemplate)
        : MAP_PAGE_HTML,
    [urlTemplate],
  );

  const sendMessage = useCallback(
    (message: AppMessage) =>
      webViewRef.current?.postMessage(JSON.stringify(message)),
    [],
  );

  usePageState(session, {type: 'setTheme', theme});
  usePageState(session, {type: 'setInsets', insets});
  useEffect(() => {
    if (!session) {
      return;
    }
    if (sentMoveRef.current !== cameraMove) {
      sentMoveRef.current = cameraMove;
      cameraRef.current = null;
    }
    const camera = cameraRef.current;
    sendMessage({
      type: 'moveCamera',
      move: camera ? {kind: 'restore', camera} : cameraMove,
    });
  }, [session, cameraMove, sendMessage]);
  usePageState(session, {
    type: 'setTileLayer',
    tileLayer: isOnline ? tileLayer : null,
  });
  usePageState(session, {type: 'setSelection', selection});
  usePageState(session, {type: 'setFix', fix});
  usePageState(session, lotScene && {type: 'setLotScene', lotScene});
  const answerViewport = useCellReplies(loadCells, sendMessage);

  function handleMessage(text: string): void {
    const message = parsePageMessage(text);
    if (!message) {
      return;
    }
    if (message.type === 'ready') {
      setSession({postMessage: json => webViewRef.current?.postMessage(json)});
    } else if (message.type === 'viewportChanged') {
      cameraRef.current = message.viewport.camera;
      void answerViewport(message.viewport);
    }
    onMessage?.(message);
  }

  function remountPage(): void {
    setSession(null);
    setRemountCount(count => count + 1);
  }

  return (
    <View key={remountCount} className="flex-1 overflow-hidden bg-map-sea">
      <MapWebView
        ref={webViewRef}
        html={html}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
        onProcessTerminated={remountPage}
      />
      {!session && <PageCover onRetry={remountPage} />}
    </View>
  );
}
