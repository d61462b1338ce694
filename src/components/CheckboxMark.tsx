import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {Icon} from './Icon';

/** The box of a row that has the checkbox role. */
export function CheckboxMark({isChecked}: {isChecked: boolean}) {
  const {colors} = useAppTheme();
  const colorStyle = isChecked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.textSecondary};
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.badge,
  },
});
