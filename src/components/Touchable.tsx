import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed. */
export function Touchable({onPress, style, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

export const DISABLED_STYLE = {opacity: 0.45};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});
