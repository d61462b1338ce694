import Big from 'big.js';
import type {Attendance, EventView} from '../types/eventView';

export interface Finances {
  /** People of paying tiers who are checked in. */
  ticketCount: number;
  revenue: Big;
  cost: Big;
  profit: Big;
  /** The fewest tickets that cover the cost; `null` when tickets are free. */
  breakEvenCount: number | null;
}

/** Only the views of owners and managers have a price and a cost. */
export function calculateFinances({
  details: {event, tiers},
  counts,
}: Pick<EventView, 'details' | 'counts'>): Finances {
  const ticketPrice = new Big(event.ticket_price ?? 0);
  const cost = new Big(event.cost ?? 0);
  const ticketCount = tiers
    .filter(tier => tier.is_paying)
    .reduce((total, tier) => total + counts.byTier[tier.id].arrivedCount, 0);
  const revenue = ticketPrice.times(ticketCount);
  return {
    ticketCount,
    revenue,
    cost,
    profit: revenue.minus(cost),
    breakEvenCount: ticketPrice.eq(0)
      ? null
      : cost.div(ticketPrice).round(0, Big.roundUp).toNumber(),
  };
}

/**
 * A whole percentage that is 0 or 100 only when that is exact, or `null` when
 * nobody is listed.
 */
export function calculateTurnout({listedCount, arrivedCount}: Attendance) {
  if (listedCount === 0) {
    return null;
  }
  const lowerBound = arrivedCount > 0 ? 1 : 0;
  const upperBound = arrivedCount < listedCount ? 99 : 100;
  const percentage = Math.round((100 * arrivedCount) / listedCount);
  return Math.min(Math.max(percentage, lowerBound), upperBound);
}
