import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorName} from '../constants/colors';
import {SIZES} from '../constants/layout';
import {useAppTheme} from '../constants/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
}: IconProps) {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
