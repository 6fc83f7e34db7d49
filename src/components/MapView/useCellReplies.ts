import {useCallback, useEffect, useRef} from 'react';

import type {AppMessage, PointCell, Viewport} from '@/domain/map';

/** Resolves to null if the page should keep the cells that it has. */
export type ViewportCellLoader = (
  viewport: Viewport,
) => Promise<PointCell[] | null>;

/**
 * Returns a function that answers a viewport with its cells. The latest one is
 * answered again when `loadCells` changes. No state is involved, because
 * rendering after each pan would delay the pins.
 */
export function useCellReplies(
  loadCells: ViewportCellLoader | undefined,
  sendMessage: (message: AppMessage) => void,
): (viewport: Viewport) => Promise<void> {
  const latestRequestRef = useRef<{viewport: Viewport}>(null);

  const answerViewport = useCallback(
    async (viewport: Viewport) => {
      const request = {viewport};
      latestRequestRef.current = request;
      const cells = await loadCells?.(viewport);
      if (cells && latestRequestRef.current === request) {
        sendMessage({type: 'setCells', viewportId: viewport.id, cells});
      }
    },
    [loadCells, sendMessage],
  );

  useEffect(() => {
    if (latestRequestRef.current) {
      void answerViewport(latestRequestRef.current.viewport);
    }
  }, [answerViewport]);

  return answerViewport;
}
