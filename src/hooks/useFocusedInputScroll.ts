import {useEffect, useRef} from 'react';
import type {RefObject} from 'react';
import {Keyboard, TextInput} from 'react-native';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

/** Leaves room for the field's border and its error. */
const INPUT_MARGIN = 32;

/**
 * Returns the props of a `ScrollView` that scrolls its focused input above the
 * keyboard. iOS does so by itself only for a single-line input.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({offset: 0, height: 0});

  useEffect(() => {
    // `measureLayout` does not call back for an input outside of the content.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset =
            top + height + INPUT_MARGIN - viewportRef.current.height;
          if (minOffset > viewportRef.current.offset) {
            scrollViewRef.current?.scrollTo({y: minOffset});
          }
        },
      ),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 16,
    onLayout({nativeEvent}: LayoutChangeEvent) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
