import type {Alert} from '../../types/entities';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {joinDetails, summarizeNames} from '../../utils/formatText';

/** The texts of an alert's row and of its notification. */
export function describeAlert({kind, payload, event_name}: Alert): {
  title: string;
  detail: string;
} {
  const {
    guest_name,
    guest_count = 1,
    added_by_names,
    headcount = 0,
    capacity = 0,
  } = payload;
  const occupancy = `${formatCount(headcount)} of ${formatCount(capacity)}`;
  switch (kind) {
    case 'vip_arrival':
      return {
        title: `${guest_name} arrived`,
        detail: joinDetails(payload.tier_name, event_name),
      };
    case 'event_full':
      return {
        title: `${event_name} is full`,
        detail: `${occupancy} checked in`,
      };
    case 'list_full':
      return {
        title: `${payload.list_name} is full`,
        detail: joinDetails(occupancy, event_name),
      };
    case 'new_guest': {
      const quantity = formatQuantity(guest_count, 'new guest');
      return {
        title: guest_name ? `${quantity}: ${guest_name}` : quantity,
        detail: joinDetails(
          added_by_names && `Added by ${summarizeNames(added_by_names)}`,
          event_name,
        ),
      };
    }
  }
}
