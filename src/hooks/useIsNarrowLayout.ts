import {useState} from 'react';
import {PixelRatio} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/**
 * Returns whether a full-width view is too narrow for decoration at the user's
 * text size, and that view's `onLayout` handler.
 */
export function useIsNarrowLayout() {
  const [isNarrow, setIsNarrow] = useState(false);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setIsNarrow(layout.width / PixelRatio.getFontScale() < MIN_REGULAR_WIDTH);
  }

  return [isNarrow, handleLayout] as const;
}
