import {useCallback, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {RADII, SPACING} from '../constants/layout';
import {createRequiredContext} from '../context/createRequiredContext';
import {useAppTheme} from '../constants/theme';
import type {AppTheme} from '../constants/theme';
import {useIsTapGuardActive} from '../hooks/useIsTapGuardActive';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {ModalBackground} from './ModalBackground';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** `null` leaves only the confirming button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  /** The caller's theme, which is always dark on the scanner. */
  theme: AppTheme;
  onAnswer(isConfirmed: boolean): void;
}

const [Provider, useOpenDialog] =
  createRequiredContext<(request: ConfirmationRequest) => void>('Confirmation');

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation() {
  const openDialog = useOpenDialog();
  const theme = useAppTheme();
  return useCallback(
    (options: ConfirmationOptions) =>
      new Promise<boolean>(resolve => {
        Keyboard.dismiss();
        openDialog({...options, theme, onAnswer: resolve});
      }),
    [openDialog, theme],
  );
}

export function ConfirmationProvider({children}: PropsWithChildren) {
  const appTheme = useAppTheme();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  function answerRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.onAnswer(isConfirmed);
  }

  return (
    <Provider value={setRequest}>
      <Portal.Host>
        <ModalBackground isCovered={request !== null}>
          {children}
        </ModalBackground>
        {request && (
          <Portal theme={request.theme.dark ? request.theme : appTheme}>
            <ConfirmationDialog {...request} onAnswer={answerRequest} />
          </Portal>
        )}
      </Portal.Host>
    </Provider>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmationRequest) {
  const isTapGuardActive = useIsTapGuardActive();
  return (
    <Modal
      visible
      dismissable={!isTapGuardActive}
      onDismiss={() => onAnswer(false)}
      style={styles.modal}
      contentContainerStyle={styles.container}>
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.message}>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLocked={isTapGuardActive}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        )}
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {paddingHorizontal: SPACING.gutter},
  // Paper draws a shadow around the container, so it has the dialog's shape.
  // On iOS, `width` and `maxWidth` reach different views, which breaks centring.
  container: {
    minWidth: 280,
    maxWidth: 400,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADII.sheet,
  },
  dialog: {flexShrink: 1, padding: 24, gap: 10, borderRadius: RADII.sheet},
  message: {flexGrow: 0, marginBottom: 10},
});
