import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useAppTheme} from '../constants/theme';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {AppText} from './AppText';
import {Column} from './Flex';
import {Icon} from './Icon';

/** Below this width the text wraps, and a smaller illustration keeps it in view. */
const MIN_FULL_SIZE_WIDTH = 300;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An illustration and one sentence. `children` are its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const {colors} = useAppTheme();
  const [isNarrow, handleLayout] = useIsNarrowLayout(MIN_FULL_SIZE_WIDTH);
  const scale = isNarrow ? 0.6 : 1;
  return (
    <Column onLayout={handleLayout} style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg
          width={184 * scale}
          height={172 * scale}
          viewBox="0 0 184 172"
          strokeLinecap="round">
          <Circle cx={92} cy={84} r={82} fill={colors.primaryContainer} />
          <Path
            d="M21 84c13 65 129 65 142 0"
            fill="none"
            stroke={colors.primary}
            strokeWidth={9}
          />
          <Circle cx={20} cy={68} r={9} fill={colors.text} />
          <Circle cx={164} cy={68} r={9} fill={colors.text} />
          <Path
            d="M20 82v80M164 82v80M6 163h28M150 163h28"
            stroke={colors.text}
            strokeWidth={7}
          />
        </Svg>
        <View style={[styles.icon, {top: 40 * scale}]}>
          <Icon icon={icon} color="primaryText" size={52 * scale} />
        </View>
      </View>
      <Column gap={8} style={styles.texts}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingTop: 24,
    paddingBottom: 72,
  },
  illustration: {alignSelf: 'center', alignItems: 'center'},
  icon: {position: 'absolute'},
  texts: {marginVertical: 12},
});
