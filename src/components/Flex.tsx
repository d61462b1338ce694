import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {SPACING} from '../constants/layout';

interface FlexProps extends ViewProps {
  gap?: number;
  /** The share of the parent's free space. */
  flex?: number;
}

/** Lays children out from left to right, centred vertically. */
export function Row({
  gap = SPACING.gap,
  flex,
  isSpread,
  style,
  ...viewProps
}: FlexProps & {isSpread?: boolean}) {
  return (
    <View
      {...viewProps}
      style={[styles.row, isSpread && styles.spread, {gap, flex}, style]}
    />
  );
}

/** Lays children out from top to bottom. */
export function Column({
  gap = SPACING.gap,
  flex,
  style,
  ...viewProps
}: FlexProps) {
  return <View {...viewProps} style={[{gap, flex}, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
});
