import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import type {LotComputation} from '@/domain/lot';
import {
  type LotShape,
  type Point,
  type Size,
  findNearestLine,
  layoutPlot,
} from '@/domain/lot/plot';

import {PlotCanvas} from './PlotCanvas';
import {ZoomControls} from './ZoomControls';
import {createPlotFrame} from './createPlotFrame';
import {createPlotGesture} from './createPlotGesture';
import {describePlot} from './describePlot';
import {usePlotViewport} from './usePlotViewport';

/** Half of a touch target, in points. */
const MAX_TAP_DISTANCE = 24;

export interface InteractivePlotProps {
  computation: LotComputation;
  size: Size;
  /** An index of `computation.courses`. */
  selectedCourseIndex?: number | null;
  onSelectCourse?: (courseIndex: number) => void;
  isTieLineSelected?: boolean;
  onSelectTieLine?: () => void;
  /** Drawn as a dashed second outline. */
  proposedComputation?: LotShape | null;
  tiePointName?: string | null;
  /** Keeps corners and labels clear of a floating `IconButton` at `left-3 top-3`. */
  hasTopLeftButton?: boolean;
}

export function InteractivePlot({
  computation,
  size,
  selectedCourseIndex = null,
  onSelectCourse,
  isTieLineSelected = false,
  onSelectTieLine,
  proposedComputation: proposedShape,
  tiePointName,
  hasTopLeftButton = false,
}: InteractivePlotProps) {
  const selectedLineId = isTieLineSelected ? 'tieLine' : selectedCourseIndex;
  const fittedFrame = useMemo(
    () => createPlotFrame(size, {hasTopLeftButton, isFitted: true}),
    [size, hasTopLeftButton],
  );
  const {viewport, isFitted, resetViewport, panBy, zoomBy} = usePlotViewport(
    computation,
    fittedFrame,
    selectedLineId,
    proposedShape,
  );
  const layout = useMemo(
    () =>
      layoutPlot(
        computation,
        viewport,
        createPlotFrame(size, {hasTopLeftButton, isFitted}),
        {
          selectedLineId,
          tiePointName,
          proposedShape,
        },
      ),
    [
      computation,
      viewport,
      size,
      hasTopLeftButton,
      isFitted,
      selectedLineId,
      tiePointName,
      proposedShape,
    ],
  );

  const selectLineAt = useLatestCallback((point: Point) => {
    const line = findNearestLine(layout.visibleLines, point);
    if (!line || line.distance > MAX_TAP_DISTANCE) {
      return;
    }
    if (line.id === 'tieLine') {
      onSelectTieLine?.();
    } else {
      onSelectCourse?.(line.id);
    }
  });

  // The middle of a lot is empty, so zooming in centres the selected or the nearest line.
  const zoomOnLine = useLatestCallback((factor: number) => {
    const center = {x: size.width / 2, y: size.height / 2};
    const selectedLine = layout.visibleLines.find(
      ({id}) => id === selectedLineId,
    );
    const line = findNearestLine(
      selectedLine ? [selectedLine] : layout.visibleLines,
      center,
    );
    if (line && factor > 1) {
      panBy({x: center.x - line.point.x, y: center.y - line.point.y});
    }
    zoomBy(factor, center);
  });

  const gesture = useMemo(
    () =>
      createPlotGesture({onTap: selectLineAt, onPan: panBy, onPinch: zoomBy}),
    [selectLineAt, panBy, zoomBy],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describePlot(computation)}
          collapsable={false}
          className="absolute inset-0">
          <PlotCanvas drawing={layout} size={size} />
        </View>
      </GestureDetector>
      <ZoomControls
        isFitted={isFitted}
        onZoom={zoomOnLine}
        onFit={resetViewport}
      />
    </>
  );
}
