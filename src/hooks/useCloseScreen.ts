import {useNavigation} from '@react-navigation/native';

/**
 * Use it in place of `goBack` after a request. If the user has left in the
 * meantime, `goBack` would close whichever screen is now on top.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
