import {useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {LotComputation} from '@/domain/lot';
import {
  type LotShape,
  type PlotFrame,
  type PlotLineId,
  type Point,
  type Viewport,
  clampCenter,
  clampScale,
  fitLot,
  panViewport,
  revealLine,
  zoomViewport,
} from '@/domain/lot/plot';

/** The viewport fits the lot as it changes, until the user pans or zooms. */
export function usePlotViewport(
  computation: LotComputation,
  frame: PlotFrame,
  selectedLineId: PlotLineId | null,
  proposedShape?: LotShape | null,
) {
  const fitted = useMemo(
    () => fitLot(computation, frame, proposedShape),
    [computation, frame, proposedShape],
  );
  const [userViewport, setUserViewport] = useState<Viewport | null>(null);

  const [revealedLineId, setRevealedLineId] = useState(selectedLineId);
  if (selectedLineId !== revealedLineId) {
    setRevealedLineId(selectedLineId);
    if (userViewport && selectedLineId !== null) {
      setUserViewport(
        revealLine(selectedLineId, computation, userViewport, frame),
      );
    }
  }

  const updateViewport = (update: (viewport: Viewport) => Viewport) =>
    setUserViewport(current =>
      clampCenter(update(current ?? fitted), fitted, frame),
    );

  // The callbacks are stable, so a redraw rebuilds neither the gestures nor the buttons.
  return {
    viewport: userViewport ?? fitted,
    isFitted: userViewport === null,
    resetViewport: useLatestCallback(() => setUserViewport(null)),
    panBy: useLatestCallback((translation: Point) =>
      updateViewport(viewport => panViewport(viewport, translation)),
    ),
    zoomBy: useLatestCallback((factor: number, focalPoint: Point) =>
      updateViewport(viewport =>
        zoomViewport(
          viewport,
          clampScale(viewport.scale * factor, computation, fitted),
          focalPoint,
          frame,
        ),
      ),
    ),
  };
}
