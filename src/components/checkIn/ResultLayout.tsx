import type {LucideIcon} from 'lucide-react-native';
import {useEffect, useEffectEvent} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {DARK_COLORS} from '../../constants/colors';
import {SPACING} from '../../constants/layout';
import {useServices} from '../../context/services';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';
import {joinDetails} from '../../utils/formatText';
import {AppText} from '../AppText';
import {Button} from '../Button';
import type {ButtonProps} from '../Button';
import {Row} from '../Flex';
import {Icon} from '../Icon';
import {usePopup} from './popupContext';
import type {ResultTone} from './popupContext';

export interface ResultHeading {
  /** The colour of the heading, and the vibration. */
  tone: ResultTone;
  icon: LucideIcon;
  title: string;
}

interface ResultLayoutProps extends ResultHeading {
  /** What a screen reader says after `title`. */
  announcement: string;
  /** Stays visible above the buttons while the content scrolls. */
  footer?: ReactNode;
  /** Secondary buttons, unless they have a `variant`. */
  actions: ButtonProps[];
  actionDirection?: 'row' | 'column';
  /** Applies the tap guard even to the first result of a scan. */
  followsTap?: boolean;
}

/** A result in the pop-up. It vibrates and is announced once, when it mounts. */
export function ResultLayout({
  tone,
  icon,
  title,
  announcement,
  footer,
  actions,
  actionDirection = 'row',
  followsTap = false,
  children,
}: PropsWithChildren<ResultLayoutProps>) {
  const {haptics} = useServices();
  const {needsTapGuard, onToneChange} = usePopup();
  const isLocked = useIsTapGuardActive() && (needsTapGuard || followsTap);
  const paddingBottom = useBottomPadding();

  const playFeedback = useEffectEvent(() => {
    haptics.playFeedback(tone);
    AccessibilityInfo.announceForAccessibility(
      joinDetails(title, announcement),
    );
  });
  useEffect(() => playFeedback(), []);
  useEffect(() => {
    onToneChange?.(tone);
    return () => onToneChange?.(null);
  }, [onToneChange, tone]);

  // A result has the same bright colour in both themes, to read at arm's length.
  return (
    <>
      <Row
        gap={10}
        style={[styles.heading, {backgroundColor: DARK_COLORS[tone]}]}>
        <Icon icon={icon} color="onPrimary" size={26} />
        <AppText variant="title" color="onPrimary" role="heading">
          {title}
        </AppText>
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        persistentScrollbar
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View
        style={[
          styles.actions,
          {flexDirection: actionDirection, paddingBottom},
        ]}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="secondary"
            flex={1}
            isLocked={isLocked}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

/** The button that closes a result which needs no decision. */
export function useDismissAction(): ButtonProps {
  const {isOverCamera, onClose} = usePopup();
  return {
    label: isOverCamera ? 'Scan next' : 'Close',
    flex: 3,
    onPress: onClose,
  };
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.gutter, paddingVertical: 18},
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
  },
  footer: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap},
  actions: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.cardPadding,
  },
});
