import { findPrefectureAtPoint } from '@meguricho/domain/map/japanLayout';
import {
  getPointAtAnchor,
  isZoomedIn,
  panViewBox,
  zoomViewBox,
  type Point,
  type ViewBox,
} from '@meguricho/domain/map/viewBox';
import { useState, type Dispatch, type SetStateAction } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

export interface MapGestureOptions {
  viewBox: ViewBox;
  setViewBox: Dispatch<SetStateAction<ViewBox>>;
  onSelectPrefecture: (prefectureCode: number) => void;
}

/** Pinch to zoom, drag to pan and tap to select. `onLayout` goes on the view that `gesture` is attached to. */
export function useMapGesture({ viewBox, setViewBox, onSelectPrefecture }: MapGestureOptions) {
  const [size, setSize] = useState({ width: 1, height: 1 });

  function toFraction(x: number, y: number): Point {
    return { x: x / size.width, y: y / size.height };
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setViewBox((current) => zoomViewBox(current, scaleChange, toFraction(focalX, focalY))),
    );

  // Until the map is zoomed in, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomedIn(viewBox))
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setViewBox((current) => panViewBox(current, toFraction(changeX, changeY))),
    );

  // Resolving the position, unlike a press on a path, also accepts a tap just off a small island.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const prefectureCode = findPrefectureAtPoint(getPointAtAnchor(viewBox, toFraction(x, y)));
      if (prefectureCode !== null) onSelectPrefecture(prefectureCode);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout),
  };
}
