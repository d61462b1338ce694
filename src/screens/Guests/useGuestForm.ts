import {useNavigation} from '@react-navigation/native';
import {useConfirmation} from '../../components/Confirmation';
import {useHeadcountGuard} from '../../components/headcount/useHeadcountGuard';
import {showToast} from '../../components/Toast';
import {useSyncEngine} from '../../context/session';
import {deriveArrival} from '../../domain/arrival';
import {
  getFormValues,
  getHeadcountIncrease,
  getLockedValues,
  getUpdateFields,
  guestFormSchema,
  isGuestLocked,
} from '../../domain/guestEdit';
import type {GuestFormValues} from '../../domain/guestEdit';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {Guest} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';

export interface GuestFormOptions {
  view: EventView;
  /** Absent for a new guest. */
  guest?: Guest;
  initialListId?: string;
}

export function useGuestForm({view, guest, initialListId}: GuestFormOptions) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const requestConfirmation = useConfirmation();
  const confirmIncrease = useHeadcountGuard(view);
  const {event, membership, lists, tiers} = view.details;

  const savedValues: GuestFormValues = guest
    ? getFormValues(guest)
    : {
        name: '',
        contact: '',
        plus_ones: 0,
        note: '',
        list_id: initialListId ?? lists.at(0)?.id ?? '',
        tier_id: tiers[0].id,
        rsvp: 'pending',
      };
  const form = useForm({
    schema: guestFormSchema,
    initialValues: savedValues,
    lockedValues: guest && getLockedValues(guest, membership.role),
    onSubmit: saveGuest,
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  // A check-in of the whole party follows the party's size.
  const arrivalDelta = guest
    ? deriveArrival({...guest, plus_ones: form.values.plus_ones})
        .arrived_count - guest.arrived_count
    : 0;

  function closeForm(title: string, guestName: string) {
    showToast({tone: 'success', title, detail: guestName});
    allowLeaving();
    navigation.goBack();
  }

  async function saveGuest(values: GuestFormValues) {
    const increase = getHeadcountIncrease(guest, values);
    if (
      !(await confirmIncrease({...increase, isCheckingIn: arrivalDelta > 0}))
    ) {
      return;
    }
    if (guest) {
      engine.updateGuest(
        event.id,
        guest.id,
        getUpdateFields(savedValues, values),
      );
    } else {
      engine.addGuests(event.id, [values]);
    }
    closeForm(guest ? 'Guest saved' : 'Guest added', values.name);
  }

  async function deleteGuest({id, name, arrived_count}: Guest) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this guest?',
      message:
        arrived_count > 0
          ? `${name} is already checked in. Deleting undoes that, and takes ${formatQuantity(arrived_count, 'person', 'people')} off the count.`
          : `${name} will be taken off the list, and their invitation will stop working.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      engine.deleteGuest(event.id, id);
      closeForm('Guest deleted', name);
    }
  }

  return {
    form,
    arrivalDelta,
    isLocked: guest !== undefined && isGuestLocked(guest, membership.role),
    deleteGuest,
  };
}
