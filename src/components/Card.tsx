import {Children, Fragment, isValidElement} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {Divider} from 'react-native-paper';
import {RADII, SPACING} from '../constants/layout';
import {useAppTheme} from '../constants/theme';

/** The fill, outline and radius of a card, for a control that looks like one. */
export function useCardStyle() {
  const {colors} = useAppTheme();
  return [
    styles.border,
    {backgroundColor: colors.surface, borderColor: colors.outline},
  ];
}

export function Card({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[useCardStyle(), styles.card, style]} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({children}: PropsWithChildren) {
  return (
    <View style={[useCardStyle(), styles.rows]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list. Consecutive segments look like a `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{isFirst: boolean; isLast: boolean}>) {
  return (
    <View
      style={[
        useCardStyle(),
        styles.rows,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  border: {borderWidth: 1, borderRadius: RADII.card},
  card: {padding: SPACING.cardPadding, gap: SPACING.gap},
  rows: {paddingHorizontal: SPACING.cardPadding},
  openTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
