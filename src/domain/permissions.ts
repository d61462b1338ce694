import type {Role} from '../types/entities';

const ROLES_BY_PERMISSION = {
  view_event: ['owner', 'manager', 'door', 'promoter'],
  add_guests: ['owner', 'manager', 'door', 'promoter'],
  edit_guests: ['owner', 'manager', 'promoter'],
  check_in: ['owner', 'manager', 'door'],
  undo_any_check_in: ['owner', 'manager'],
  edit_event: ['owner', 'manager'],
  view_reports: ['owner', 'manager'],
  manage_team: ['owner'],
  change_plan: ['owner'],
  delete_event: ['owner'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
