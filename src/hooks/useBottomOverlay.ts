import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {create} from 'zustand';
import {useAppTheme} from '../constants/theme';
import type {AppTheme} from '../constants/theme';

interface BottomOverlay {
  height: number;
  /** Differs from the app's theme on the scanner, which is always dark. */
  theme: AppTheme;
}

const useOverlayStore = create<{overlays: BottomOverlay[]}>(() => ({
  overlays: [],
}));

/**
 * Registers a bar or sheet at the bottom of the focused screen, so that the undo
 * bar stays above it. Returns its `onLayout` handler.
 */
export function useBottomOverlay(extraHeight = 0) {
  const isFocused = useIsFocused();
  const theme = useAppTheme();
  const [layoutHeight, setLayoutHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const overlay = {height: layoutHeight + extraHeight, theme};
    useOverlayStore.setState(({overlays}) => ({
      overlays: [...overlays, overlay].sort(
        (first, second) => second.height - first.height,
      ),
    }));
    return () =>
      useOverlayStore.setState(({overlays}) => ({
        overlays: overlays.filter(other => other !== overlay),
      }));
  }, [extraHeight, isFocused, layoutHeight, theme]);

  return (event: LayoutChangeEvent) =>
    setLayoutHeight(event.nativeEvent.layout.height);
}

export function useTallestBottomOverlay() {
  return useOverlayStore(({overlays}) => overlays.at(0));
}
