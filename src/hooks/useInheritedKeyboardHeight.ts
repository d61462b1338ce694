import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useKeyboardHeight} from './useKeyboardHeight';

/**
 * The height of a keyboard that the previous screen left open, until its next
 * event, and 0 otherwise. `KeyboardAvoidingView` reacts only to events, and
 * Android emits none when focus moves from one field to another.
 */
export function useInheritedKeyboardHeight() {
  const height = useKeyboardHeight();
  const [isInherited, setIsInherited] = useState(
    () => Platform.OS === 'android' && Keyboard.isVisible(),
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      setIsInherited(false),
    );
    return () => subscription.remove();
  }, []);

  return isInherited ? height : 0;
}
