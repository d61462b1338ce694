/** Part of every key. A new format needs a new version and a migration. */
const FORMAT_VERSION = 'v1';

export const PROFILE_KEY = `${FORMAT_VERSION}/profile`;
export const THEME_KEY = `${FORMAT_VERSION}/theme`;

/** Signing out erases every key that starts with this prefix. */
export function getUserPrefix(userId: string) {
  return `${FORMAT_VERSION}/users/${userId}/`;
}

export function getClockKey(userId: string) {
  return `${getUserPrefix(userId)}clock`;
}

export function getEventListKey(userId: string) {
  return `${getUserPrefix(userId)}events`;
}

export function getAlertPageKey(userId: string) {
  return `${getUserPrefix(userId)}alerts/page`;
}

export function getHandledAlertsKey(userId: string) {
  return `${getUserPrefix(userId)}alerts/handled`;
}

export function getOutboxPrefix(userId: string) {
  return `${getUserPrefix(userId)}outbox/`;
}

/** Followed by `<eventId>/<generation>/` and then `header` or a shard index. */
export function getReplicasPrefix(userId: string) {
  return `${getUserPrefix(userId)}replicas/`;
}

export function getQuickAddKey(userId: string, eventId: string) {
  return `${getUserPrefix(userId)}quick-add/${eventId}`;
}
