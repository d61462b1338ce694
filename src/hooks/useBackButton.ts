import {useEffect, useRef} from 'react';
import {BackHandler} from 'react-native';

/** Handles Android's back button while mounted. The latest mounted caller wins. */
export function useBackButton(onPress: () => void) {
  // Subscribing again for a new callback would take priority over later callers.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPressRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
