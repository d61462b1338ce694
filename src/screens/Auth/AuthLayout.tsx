import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BackButton} from '../../components/BackButton';
import {Button} from '../../components/Button';
import {Cover} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {Logo} from '../../components/Logo';
import {ScreenFrame, ScrollContent} from '../../components/Screen';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {RADII} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';

interface AuthLayoutProps {
  title: string;
  hasBackButton?: boolean;
  /** A question at the foot of the screen, with the link that answers it. */
  prompt?: {question: string; label: string; onPress(): void};
}

export function AuthLayout({
  title,
  hasBackButton,
  prompt,
  children,
}: PropsWithChildren<AuthLayoutProps>) {
  return (
    <ScreenFrame hasDarkTop>
      <ScrollContent top={<BrandHeader hasBackButton={hasBackButton} />}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        {children}
        {prompt && (
          <Row gap={4} style={styles.prompt}>
            <AppText variant="small" color="textSecondary">
              {prompt.question}
            </AppText>
            <Button
              label={prompt.label}
              onPress={prompt.onPress}
              variant="text"
              layout="compact"
              style={styles.promptLink}
            />
          </Row>
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}

/** Shrinks on a small screen or with the keyboard open, so that the form stays in view. */
function BrandHeader({hasBackButton}: Pick<AuthLayoutProps, 'hasBackButton'>) {
  const {colors} = useAppTheme();
  const headerStyle = useHeaderStyle();
  const [isNarrow, handleLayout] = useIsNarrowLayout();
  const isCompact = useKeyboardHeight() > 0 || isNarrow || hasBackButton;
  return (
    <Cover onLayout={handleLayout}>
      {isCompact ? (
        <Row style={[headerStyle, styles.compactBrand]}>
          {hasBackButton && <BackButton variant="cover" />}
          <Logo size={44} />
          <AppText variant="headline" color="onCover">
            Ropeline
          </AppText>
        </Row>
      ) : (
        <Column gap={4} style={[headerStyle, styles.brand]}>
          <Logo size={64} />
          <AppText variant="display" color="onCover" style={styles.name}>
            Ropeline
          </AppText>
          <AppText color="onCover">Every list, every door, one count.</AppText>
        </Column>
      )}
      <View style={[styles.sheetEdge, {backgroundColor: colors.background}]} />
    </Cover>
  );
}

const styles = StyleSheet.create({
  brand: {marginTop: 72, marginBottom: 14},
  compactBrand: {marginBottom: 14},
  name: {marginTop: 12},
  sheetEdge: {
    height: RADII.sheet,
    marginBottom: -1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  prompt: {marginTop: 'auto', justifyContent: 'center', flexWrap: 'wrap'},
  promptLink: {paddingHorizontal: 0},
});
