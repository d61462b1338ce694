import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {hasPermission} from '../../domain/permissions';
import type {EventView} from '../../types/eventView';
import {useConfirmation} from '../Confirmation';
import {NoListNotice} from '../NoListNotice';
import {Sheet} from '../sheets/Sheet';
import {QuickAddForm} from './QuickAddForm';
import {useQuickAddSelection} from './useQuickAddSelection';

interface QuickAddSheetProps {
  view: EventView;
  initialText?: string;
  /** Overrides the last used list. */
  initialListId?: string;
  onClose(): void;
}

/** Adds one guest after another. It is open while it is mounted. */
export function QuickAddSheet({
  view,
  initialText = '',
  initialListId,
  onClose,
}: QuickAddSheetProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {event, membership} = view.details;
  const [selection, saveSelection] = useQuickAddSelection(
    view.details,
    initialListId,
  );
  // The form unmounts while another screen, such as Plan, has focus.
  const [draftText, setDraftText] = useState(initialText);
  const [isDismissed, setIsDismissed] = useState(false);

  async function closeSheet() {
    if (draftText.trim() === '' || draftText === initialText) {
      return onClose();
    }
    // The sheet has already slid away. Mounting it again opens it.
    setIsDismissed(true);
    const shouldDiscard = await requestConfirmation({
      title: 'Discard this guest?',
      message: 'What you typed hasn’t been added.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    return shouldDiscard ? onClose() : setIsDismissed(false);
  }

  function openImport(pastedText: string) {
    onClose();
    navigation.navigate('Import', {
      eventId: event.id,
      ...selection,
      pastedText,
    });
  }

  return isDismissed ? null : (
    <Sheet title="Quick add" onClose={closeSheet}>
      {selection ? (
        <QuickAddForm
          view={view}
          initialText={draftText}
          selection={selection}
          onChangeText={setDraftText}
          onChangeSelection={saveSelection}
          onPasteLines={
            hasPermission(membership.role, 'edit_guests')
              ? openImport
              : undefined
          }
        />
      ) : (
        <NoListNotice />
      )}
    </Sheet>
  );
}
