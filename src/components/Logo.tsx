import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../constants/theme';

/** The mark of assets/logo.svg. */
export function Logo({size}: {size: number}) {
  const {colors} = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" strokeLinecap="round">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path
        d="M27 39c5 27 37 27 42 0"
        fill="none"
        stroke={colors.onCover}
        strokeWidth={7}
      />
      <Circle cx={26} cy={27} r={6.5} fill={colors.onPrimary} />
      <Circle cx={70} cy={27} r={6.5} fill={colors.onPrimary} />
      <Path
        d="M26 37v35M70 37v35M19 73h14M63 73h14"
        stroke={colors.onPrimary}
        strokeWidth={6}
      />
    </Svg>
  );
}
