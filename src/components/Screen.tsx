import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_STYLE} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {useFocusedInputScroll} from '../hooks/useFocusedInputScroll';
import {useInheritedKeyboardHeight} from '../hooks/useInheritedKeyboardHeight';
import {useRefreshControlProps} from '../hooks/useRefreshControlProps';
import {BottomBar} from './BottomBar';
import {ScreenHeader} from './ScreenHeader';

/**
 * The root of every screen: its background, status bar and keyboard avoidance.
 * `hasDarkTop` is for a screen that starts with a cover.
 */
export function ScreenFrame({
  hasDarkTop,
  children,
}: PropsWithChildren<{hasDarkTop?: boolean}>) {
  const {colors, dark} = useAppTheme();
  const isFocused = useIsFocused();
  const marginBottom = useInheritedKeyboardHeight();
  // The app is edge-to-edge, so the keyboard resizes the window on neither platform.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}>
      {isFocused && (
        <StatusBar
          barStyle={dark || hasDarkTop ? 'light-content' : 'dark-content'}
        />
      )}
      <View style={[styles.fill, {marginBottom}]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  /** Full-width content above the padded content. */
  top?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Without a bar, the content itself keeps clear of the home indicator. */
  hasBottomBar?: boolean;
  onScroll?(offset: number): void;
}

export function ScrollContent({
  top,
  onRefresh,
  hasBottomBar,
  onScroll,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const scrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollProps}
      onScroll={event => {
        scrollProps.onScroll(event);
        onScroll?.(event.nativeEvent.contentOffset.y);
      }}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      contentContainerStyle={[
        styles.grow,
        !hasBottomBar && {paddingBottom: insets.bottom},
      ]}>
      {top}
      <View style={[styles.grow, CONTENT_STYLE]}>{children}</View>
    </ScrollView>
  );
}

interface ScreenProps extends Pick<ScrollContentProps, 'onRefresh'> {
  title: string;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
  /** The buttons of the bottom bar. */
  footer?: ReactNode;
}

/** The usual screen: a header, scrolling content and the main actions. */
export function Screen({
  title,
  headerAction,
  footer,
  onRefresh,
  children,
}: PropsWithChildren<ScreenProps>) {
  return (
    <ScreenFrame>
      <ScreenHeader title={title} action={headerAction} />
      <ScrollContent onRefresh={onRefresh} hasBottomBar={Boolean(footer)}>
        {children}
      </ScrollContent>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
});
