import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RADII, SIZES, SPACING} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {RowGroup} from './Card';
import {Column, Row} from './Flex';

interface SkeletonProps {
  /** The heights of the cards above the rows. */
  cardHeights?: number[];
  rowCount?: number;
}

/** The outline of content that is loading. */
export function Skeleton({cardHeights = [], rowCount = 5}: SkeletonProps) {
  const {colors} = useAppTheme();
  const fill = {backgroundColor: colors.outline};
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, pulseStyle]}>
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, fill, {height}]} />
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({length: rowCount}, (_, index) => (
            <Row key={index} style={styles.row}>
              <View style={[styles.avatar, fill]} />
              <Column flex={1} gap={8}>
                <View style={[styles.line, fill]} />
                <View style={[styles.line, styles.shortLine, fill]} />
              </Column>
            </Row>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.gap},
  card: {borderRadius: RADII.card},
  row: {height: SIZES.row},
  avatar: {width: 42, height: 42, borderRadius: RADII.round},
  line: {width: '62%', height: 12, borderRadius: RADII.round},
  shortLine: {width: '36%'},
});
