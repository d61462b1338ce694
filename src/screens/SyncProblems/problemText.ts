import {
  describeFailureCode,
  FAILURE_MESSAGES,
} from '../../constants/failureMessages';
import {getHeadcount} from '../../domain/arrival';
import {getRemainingFreeHeadcount} from '../../domain/capacity';
import {hasPermission} from '../../domain/permissions';
import type {EventState, SyncProblem} from '../../sync/types';
import type {GuestFields, Operation} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatPastTime} from '../../utils/formatTime';

const ACTION_LABELS = {
  'guests.create': 'added',
  'guests.delete': 'deleted',
  'check_ins.create': 'checked in',
  'check_ins.undo': 'check-in undone',
};

const FIELD_LABELS: Record<keyof GuestFields, string> = {
  name: 'name',
  contact: 'contact',
  list_id: 'list',
  tier_id: 'tier',
  plus_ones: 'plus-ones',
  note: 'note',
  rsvp: 'RSVP',
};

interface ProblemCause {
  message: string;
  tone: 'error' | 'warning' | 'success';
  /** A retry would fail until the event is upgraded. */
  needsUpgrade?: boolean;
}

/** "Added and checked in at 22:14". The time is that of the first change. */
export function describeChanges(
  {operations, timeZone}: SyncProblem,
  currentTime: number,
) {
  const labels = [...new Set(operations.map(describeOperation))];
  const lastLabel = labels.pop();
  const actions = [labels.join(', '), lastLabel].filter(Boolean).join(' and ');
  const time = formatPastTime(operations[0].created_at, timeZone, currentTime);
  return `${actions[0].toUpperCase()}${actions.slice(1)} at ${time}`;
}

/** Explains a failure in the light of the event's present state. */
export function describeCause(
  problem: SyncProblem,
  eventState: EventState,
): ProblemCause {
  const view = eventState.status === 'ready' ? eventState.view : undefined;
  if (eventState.status === 'no_access') {
    return {tone: 'error', message: 'You no longer have access to this event.'};
  }
  if (problem.cause === 'retries_exhausted') {
    return {
      tone: 'warning',
      message:
        'Couldn’t reach Ropeline. This is sent again when you reconnect.',
    };
  }
  if (problem.failureCode === 'free_limit_reached' && view) {
    return describeFreeLimit(problem, view);
  }
  return {tone: 'error', message: describeRejection(problem, view)};
}

function describeOperation(operation: Operation) {
  if (operation.kind !== 'guests.update') {
    return ACTION_LABELS[operation.kind];
  }
  const changedLabels = Object.entries(FIELD_LABELS)
    .filter(([field]) => field in operation.row)
    .map(([, label]) => label);
  return `${changedLabels.length === 1 ? changedLabels[0] : 'details'} changed`;
}

function describeFreeLimit(
  {guestId, operations: [operation]}: SyncProblem,
  view: EventView,
): ProblemCause {
  const guest = view.guests.getById(guestId);
  const addedHeadcount =
    getHeadcount({plus_ones: 0, ...operation.row}) -
    (guest ? getHeadcount(guest) : 0);
  if (addedHeadcount <= getRemainingFreeHeadcount(view)) {
    return {tone: 'success', message: 'The plan now has room for this guest.'};
  }
  const canUpgrade = hasPermission(view.details.membership.role, 'change_plan');
  return {
    tone: 'error',
    message:
      FAILURE_MESSAGES.free_limit_reached +
      (canUpgrade ? '' : ' Ask the owner to upgrade.'),
    needsUpgrade: true,
  };
}

function describeRejection(
  {failureCode, listName}: SyncProblem,
  view: EventView | undefined,
) {
  const isAccessFailure =
    failureCode === 'forbidden' || failureCode === 'not_found';
  const hasLostList =
    view?.details.membership.role === 'promoter' &&
    !view.details.lists.some(list => list.name === listName);
  if (isAccessFailure && hasLostList) {
    return `You no longer have access to ${listName}.`;
  }
  return describeFailureCode(failureCode);
}
