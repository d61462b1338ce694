import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADII} from '../constants/layout';
import {useAppTheme} from '../constants/theme';

const ANIMATION = {duration: 300};

interface Segment {
  key: string;
  value: number;
  color: string;
}

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  color?: string;
  /** Splits `value` into coloured parts. */
  segments?: Segment[];
  height?: number;
}

export function ProgressBar({
  label,
  value,
  max,
  color,
  segments,
  height = 6,
}: ProgressBarProps) {
  const {colors} = useAppTheme();
  const shownSegments = segments ?? [
    {key: 'total', value, color: color ?? colors.primary},
  ];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.max(max, value)}
      aria-valuenow={value}
      style={[styles.track, {height, backgroundColor: colors.surfaceVariant}]}>
      {shownSegments.map(segment => (
        <SegmentFill
          key={segment.key}
          color={segment.color}
          percentage={(100 * segment.value) / Math.max(max, value, 1)}
          isSeparated={shownSegments.length > 1}
        />
      ))}
    </View>
  );
}

function SegmentFill({
  color,
  percentage,
  isSeparated,
}: {
  color: string;
  percentage: number;
  isSeparated: boolean;
}) {
  // Reanimated skips the animation when the system asks for reduced motion.
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, ANIMATION),
  }));
  return (
    <Animated.View
      style={[
        {backgroundColor: color},
        percentage > 0 && (isSeparated ? styles.separated : styles.rounded),
        widthStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADII.round, overflow: 'hidden'},
  separated: {marginRight: 2, minWidth: 3, flexShrink: 1},
  rounded: {borderRadius: RADII.round, minWidth: 6},
});
