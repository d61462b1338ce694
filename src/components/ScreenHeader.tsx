import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READABLE_WIDTH, SIZES, SPACING} from '../constants/layout';
import {AppText} from './AppText';
import {BackButton} from './BackButton';
import {Row} from './Flex';

/** The style of a row of controls at the top of a screen, below the status bar. */
export function useHeaderStyle() {
  return [styles.header, {paddingTop: useSafeAreaInsets().top + 10}];
}

export function ScreenHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  return (
    <Row style={useHeaderStyle()}>
      <BackButton />
      <AppText
        variant="heading"
        role="heading"
        isCentered
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_WIDTH,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  title: {flex: 1},
  action: {minWidth: SIZES.touchTarget},
});
