import type {EventDetails, GuestList, Tier} from '../types/entities';

/**
 * An unsent guest can name a tier that was deleted meanwhile. The first tier
 * is shown until the server assigns the replacement.
 */
export function getTier({tiers}: EventDetails, tierId: string): Tier {
  return tiers.find(tier => tier.id === tierId) ?? tiers[0];
}

/** `undefined` for a list that was deleted or that the member has lost. */
export function findList(
  {lists}: EventDetails,
  listId: string,
): GuestList | undefined {
  return lists.find(list => list.id === listId);
}

/** `undefined` for a user who has left the team. */
export function findMemberName(
  {members}: EventDetails,
  userId: string | null,
): string | undefined {
  return members.find(member => member.id === userId)?.display_name;
}
