import {useState} from 'react';
import {PixelRatio} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/**
 * Returns whether a view is narrower than `minWidth` at the user's text size,
 * and that view's `onLayout` handler. The default is for a full-width view.
 */
export function useIsNarrowLayout(minWidth = MIN_REGULAR_WIDTH) {
  const [isNarrow, setIsNarrow] = useState(false);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setIsNarrow(layout.width / PixelRatio.getFontScale() < minWidth);
  }

  return [isNarrow, handleLayout] as const;
}
