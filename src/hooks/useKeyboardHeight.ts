import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The distance from the bottom of the screen to the top of the keyboard, or 0. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);

  useEffect(() => {
    // Android has no "will" events, and a caller that mounts late misses them on iOS.
    const subscriptions = (['Will', 'Did'] as const).flatMap(phase => [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ]);
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
