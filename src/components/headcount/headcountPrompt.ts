import {
  assessHeadcountIncrease,
  FREE_HEADCOUNT_LIMIT,
  getRemainingFreeHeadcount,
  getRemainingListCapacity,
  isEventFull,
} from '../../domain/capacity';
import type {HeadcountIncrease, HeadcountVerdict} from '../../domain/capacity';
import {findList} from '../../domain/eventDetails';
import {hasPermission} from '../../domain/permissions';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import type {ConfirmationOptions} from '../Confirmation';

export interface HeadcountRequest extends HeadcountIncrease {
  /** The people are also checked in, so the event's capacity applies. */
  isCheckingIn?: boolean;
}

interface HeadcountPrompt extends ConfirmationOptions {
  verdict: Exclude<HeadcountVerdict, 'allowed'>;
}

/** The dialog that `request` needs, or `null` when it is within every limit. */
export function getHeadcountPrompt(
  view: EventView,
  request: HeadcountRequest,
): HeadcountPrompt | null {
  const verdict = assessHeadcountIncrease(view, request);
  if (verdict === 'free_limit_exceeded') {
    return {
      verdict,
      title: `The free plan holds ${FREE_HEADCOUNT_LIMIT} guests`,
      message: describeFreeLimit(view),
      confirmLabel: 'See plan',
      cancelLabel: 'Not now',
    };
  }
  if (verdict === 'list_capacity_exceeded') {
    return {
      verdict,
      title: 'No room on this list',
      message: `${describeListCapacity(view, request.listId)} Ask the event’s owner or a manager for more room.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    };
  }

  const warnings = [
    request.isCheckingIn && isEventFull(view) && describeFullEvent(view),
    verdict === 'needs_confirmation' &&
      describeListCapacity(view, request.listId),
  ].filter(Boolean);
  return warnings.length === 0
    ? null
    : {
        verdict: 'needs_confirmation',
        title: 'Over capacity',
        message: warnings.join(' '),
        confirmLabel: request.isCheckingIn ? 'Check in anyway' : 'Add anyway',
        isDestructive: true,
      };
}

function describeFreeLimit(view: EventView) {
  const remainingCount = getRemainingFreeHeadcount(view);
  const cause =
    remainingCount === 0
      ? 'This event has reached that limit, counting plus-ones.'
      : `There’s only room for ${remainingCount} more, counting plus-ones.`;
  return hasPermission(view.details.membership.role, 'change_plan')
    ? `${cause} Upgrade on the Plan screen to add more.`
    : `${cause} Ask the owner to upgrade on the Plan screen.`;
}

function describeListCapacity(view: EventView, listId: string) {
  const listName = findList(view.details, listId)?.name;
  const remainingCount = getRemainingListCapacity(view, listId);
  return remainingCount > 0
    ? `${listName} only has room for ${formatCount(remainingCount)} more.`
    : `${listName} is full.`;
}

function describeFullEvent({counts, details}: EventView) {
  return `The event is full, with ${formatCount(counts.arrivedCount)} of ${formatCount(details.event.capacity)} inside.`;
}
