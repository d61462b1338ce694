import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {create} from 'zustand';

const useOverlayStore = create<{overlays: {height: number}[]}>(() => ({
  overlays: [],
}));

/**
 * Registers a bar or sheet at the bottom of the focused screen, so that the undo
 * bar stays above it. Returns its `onLayout` handler.
 */
export function useBottomOverlay(extraHeight = 0) {
  const isFocused = useIsFocused();
  const [layoutHeight, setLayoutHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const overlay = {height: layoutHeight + extraHeight};
    useOverlayStore.setState(({overlays}) => ({
      overlays: [...overlays, overlay],
    }));
    return () =>
      useOverlayStore.setState(({overlays}) => ({
        overlays: overlays.filter(other => other !== overlay),
      }));
  }, [extraHeight, isFocused, layoutHeight]);

  return (event: LayoutChangeEvent) =>
    setLayoutHeight(event.nativeEvent.layout.height);
}

/** The height of the tallest registered overlay, or 0. */
export function useBottomOverlayHeight() {
  return useOverlayStore(({overlays}) =>
    Math.max(0, ...overlays.map(overlay => overlay.height)),
  );
}
