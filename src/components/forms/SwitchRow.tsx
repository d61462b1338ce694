import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useAppTheme} from '../../constants/theme';
import {ListRow} from '../ListRow';
import type {ListRowProps} from '../ListRow';
import {Touchable} from '../Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'leading'
> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because a native switch is under 44 dp high. */
export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.detail}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              color={colors.primary}
              value={value}
              disabled={isDisabled}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
