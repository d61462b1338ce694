import type {PropsWithChildren} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams} from 'react-native-toast-message';
import {SHADOWS} from '../constants/colors';
import type {Tone} from '../constants/colors';
import {getFailureMessage} from '../constants/failureMessages';
import {RADII, READABLE_WIDTH, SPACING} from '../constants/layout';
import {useAppTheme, useToneColors} from '../constants/theme';
import {joinDetails} from '../utils/formatText';
import {AppText} from './AppText';
import {Button} from './Button';
import {useCardStyle} from './Card';
import {Column, Row} from './Flex';

interface ToastContent {
  tone: Tone;
  title: string;
  detail?: string;
}

interface ToastOptions extends ToastContent {
  action?: {label: string; onPress(): void};
}

export function showToast(content: ToastOptions) {
  ToastMessage.show({type: 'card', props: content});
  AccessibilityInfo.announceForAccessibility(
    joinDetails(content.title, content.detail),
  );
}

export function hideToast() {
  ToastMessage.hide();
}

/** `title` says what failed, such as "Couldn’t delete the tier". */
export function showFailureToast(title: string, error: unknown) {
  showToast({tone: 'error', title, detail: getFailureMessage(error)});
}

/** A floating card with an accent bar. `children` follow the text. */
export function ToastCard({
  tone,
  title,
  detail,
  children,
}: PropsWithChildren<ToastContent>) {
  const {colors, dark} = useAppTheme();
  const {foreground} = useToneColors(tone);
  const cardStyle = useCardStyle();
  return (
    <View style={styles.container}>
      <Row
        style={[
          cardStyle,
          styles.card,
          dark && {backgroundColor: colors.surfaceVariant},
        ]}>
        <View style={[styles.accent, {backgroundColor: foreground}]} />
        <Column flex={1} gap={0}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="small" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </Column>
        {children}
      </Row>
    </View>
  );
}

function ActionToast({action, ...content}: ToastOptions) {
  return (
    <ToastCard {...content}>
      {action && (
        <Button
          label={action.label}
          variant="tonal"
          layout="compact"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </ToastCard>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: ({props}: ToastConfigParams<ToastOptions>) => (
    <ActionToast {...props} />
  ),
  // The library renders its default type, off screen, until the first toast.
  success: () => null,
};

export function ToastHost() {
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + 64}
    />
  );
}

const styles = StyleSheet.create({
  container: {...READABLE_WIDTH, paddingHorizontal: SPACING.cardPadding},
  card: {
    minHeight: 64,
    paddingVertical: 9,
    paddingLeft: 14,
    paddingRight: 10,
    boxShadow: SHADOWS.floating,
  },
  accent: {width: 5, height: 36, borderRadius: RADII.round},
});
