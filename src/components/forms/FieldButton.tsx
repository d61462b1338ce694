import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** An icon button at the end of a text field. */
export function FieldButton({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {padding: 12, marginHorizontal: -12},
});
