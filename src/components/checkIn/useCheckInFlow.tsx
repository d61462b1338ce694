import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {hasPermission} from '../../domain/permissions';
import type {Guest} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {CheckInPopup} from './CheckInPopup';
import type {PopupContext} from './popupContext';
import {TapGuardOverlay} from './TapGuardOverlay';
import {useCheckInState} from './useCheckInState';

interface CheckInFlowOptions extends Pick<PopupContext, 'onToneChange'> {
  /** Over the camera, the pop-up has no backdrop and offers "Scan next". */
  isOverCamera?: boolean;
  /** Called after a check-in from the pop-up. */
  onCheckIn?(guest: Guest): void;
}

export type CheckInFlow = ReturnType<typeof useCheckInFlow>;

/**
 * The check-in flow of Scanner, Search and the guest list. Its functions keep
 * their identity. Render `popup` as the last child of the `ScreenFrame`.
 */
export function useCheckInFlow(
  view: EventView,
  {isOverCamera = false, onCheckIn, onToneChange}: CheckInFlowOptions = {},
) {
  const navigation = useNavigation();
  const {popupVersion, confirmCheckIn, ...state} = useCheckInState(
    view,
    onCheckIn,
  );
  const {result, openPopup, closePopup} = state;
  const eventId = view.details.event.id;
  const canEdit = hasPermission(view.details.membership.role, 'edit_guests');

  useEffect(
    () => navigation.addListener('blur', closePopup),
    [closePopup, navigation],
  );

  /** Opens the Guest form, or the pop-up for a role that cannot edit guests. */
  const openGuest = useCallback(
    (guestId: string) =>
      canEdit
        ? navigation.navigate('GuestForm', {eventId, guestId})
        : openPopup(guestId),
    [canEdit, eventId, navigation, openPopup],
  );

  const popup = result ? (
    <CheckInPopup
      view={view}
      result={result}
      version={popupVersion}
      isOverCamera={isOverCamera}
      onCheckIn={confirmCheckIn}
      onClose={closePopup}
      onToneChange={onToneChange}
    />
  ) : (
    popupVersion > 0 && <TapGuardOverlay />
  );

  return {...state, openGuest, popup};
}
