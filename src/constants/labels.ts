import type {Role, Rsvp} from '../types/entities';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  door: 'Door',
  promoter: 'Promoter',
};

export const RSVP_LABELS: Record<Rsvp, string> = {
  pending: 'Pending',
  yes: 'Yes',
  maybe: 'Maybe',
  no: 'No',
};
