import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RouteParams} from '../../navigation/routes';
import type {Alert} from '../../types/entities';

/** Returns a function that opens the guest, list or event that an alert is about. */
export function useOpenAlertSubject() {
  const navigation = useNavigation();
  return useCallback(
    (alert: Alert) => navigation.dispatch(getSubjectAction(alert)),
    [navigation],
  );
}

function getSubjectAction({kind, payload, event_id: eventId}: Alert) {
  if (payload.guest_id) {
    return buildPushAction('GuestForm', {eventId, guestId: payload.guest_id});
  }
  return kind === 'event_full'
    ? buildPushAction('EventHome', {eventId})
    : buildPushAction('GuestList', {eventId, listId: payload.list_id});
}

/** `navigate` would reuse an open guest form and discard its edits. */
function buildPushAction<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
) {
  return StackActions.push(name, params);
}
