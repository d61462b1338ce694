import type {Schemas} from '../types/entities';

type Access = Pick<Schemas['Membership'], 'role' | 'list_ids'>;

/** Whether a member could read something as `previous` that they cannot read as `next`. */
export function isReadAccessReduced(previous: Access, next: Access): boolean {
  if (next.role === 'owner' || next.role === 'manager') {
    return false;
  }
  return (
    previous.role !== next.role ||
    previous.list_ids.some(listId => !next.list_ids.includes(listId))
  );
}
