import {Gesture} from 'react-native-gesture-handler';

import type {Point} from '@/domain/lot/plot';

/** Points that a finger may move before a tap becomes a pan. */
const TAP_SLOP = 8;

interface PlotGestureHandlers {
  onTap: (point: Point) => void;
  onPan: (translation: Point) => void;
  onPinch: (factor: number, focalPoint: Point) => void;
}

/** The handlers run on the JavaScript thread, because each movement lays the labels out again. */
export function createPlotGesture({
  onTap,
  onPan,
  onPinch,
}: PlotGestureHandlers) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({x, y}) => onTap({x, y}));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => onPan({x: changeX, y: changeY}));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX, focalY}) =>
      onPinch(scaleChange, {x: focalX, y: focalY}),
    );
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
