import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/forms/EmailField';
import {InlineError} from '../../components/forms/Field';
import {ListField} from '../../components/forms/ListField';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {Stepper} from '../../components/forms/Stepper';
import {TextField} from '../../components/forms/TextField';
import {TierField} from '../../components/forms/TierField';
import {FreeLimitNotice} from '../../components/headcount/FreeLimitNotice';
import {ListFullNotice} from '../../components/headcount/ListFullNotice';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {SameNameNotice} from '../../components/SameNameNotice';
import {Screen} from '../../components/Screen';
import {hideToast} from '../../components/Toast';
import {RSVP_LABELS} from '../../constants/labels';
import {MAX_PLUS_ONES} from '../../domain/guestSchema';
import {formatQuantity} from '../../utils/formatNumber';
import {CheckInSection} from './CheckInSection';
import {GuestAttributes} from './GuestAttributes';
import {InviteCodeSection} from './InviteCodeSection';
import {useGuestForm} from './useGuestForm';
import type {GuestFormOptions} from './useGuestForm';

export function GuestForm(options: GuestFormOptions) {
  const {view, guest} = options;
  const navigation = useNavigation();
  const {form, arrivalDelta, isLocked, deleteGuest} = useGuestForm(options);
  // The toast for the previous guest would cover the name field.
  useEffect(hideToast, []);

  const footer = (
    <>
      {guest && (
        <Button
          label="Share invitation"
          icon={QrCode}
          variant="secondary"
          flex={1}
          onPress={() =>
            navigation.navigate('Invitation', {
              eventId: view.details.event.id,
              guestId: guest.id,
            })
          }
        />
      )}
      <Button
        label="Save"
        style={styles.saveButton}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      title={guest ? 'Edit guest' : 'New guest'}
      footer={footer}
      headerAction={
        guest &&
        !isLocked && (
          <IconButton
            icon={Trash}
            label="Delete guest"
            onPress={() => deleteGuest(guest)}
          />
        )
      }>
      {!guest && <FreeLimitNotice view={view} />}
      {guest?.qr_code === null && (
        <Notice
          tone="neutral"
          icon={QrCode}
          message="The QR and invite code appear once this guest has synced."
        />
      )}
      <InlineError message={form.submitError} />
      <TextField
        label="Name"
        autoFocus={!guest}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...form.getTextFieldProps('name', 'contact')}
      />
      {!guest && <SameNameNotice view={view} name={form.values.name} />}
      <EmailField
        label="Email or phone"
        isOptional
        autoComplete="off"
        {...form.getTextFieldProps('contact', 'note')}
      />
      {guest && isLocked ? (
        <>
          <Notice
            tone="neutral"
            icon={Lock}
            message="This guest is checked in, so only a manager can change their tier, list or plus-ones, or delete them."
          />
          <GuestAttributes details={view.details} guest={guest} />
        </>
      ) : (
        <>
          <TierField view={view} {...form.getFieldProps('tier_id')} />
          <ListField view={view} {...form.getFieldProps('list_id')} />
          <ListFullNotice view={view} listId={form.values.list_id} />
          <Stepper
            label="Plus-ones"
            min={0}
            max={MAX_PLUS_ONES}
            {...form.getFieldProps('plus_ones')}
          />
          {arrivalDelta !== 0 && (
            <Notice
              tone="warning"
              message={describeArrivalDelta(arrivalDelta)}
            />
          )}
        </>
      )}
      <SegmentedControl
        label="RSVP"
        labels={RSVP_LABELS}
        {...form.getFieldProps('rsvp')}
      />
      <TextField
        label="Note"
        placeholder="Shown to your team at the door"
        multiline
        {...form.getTextFieldProps('note')}
        enterKeyHint="enter"
        submitBehavior="newline"
        onSubmitEditing={undefined}
      />
      {guest && <CheckInSection details={view.details} guest={guest} />}
      {guest?.qr_code ? <InviteCodeSection code={guest.qr_code} /> : null}
    </Screen>
  );
}

function describeArrivalDelta(arrivalDelta: number) {
  const people = formatQuantity(Math.abs(arrivalDelta), 'person', 'people');
  return arrivalDelta > 0
    ? `This party is checked in, so saving adds ${people} to the count.`
    : `This party is checked in, so saving takes ${people} off the count.`;
}

const styles = StyleSheet.create({
  // It takes the free space, and leaves any shrinking to the longer label.
  saveButton: {flexGrow: 12},
});
