import type {Event} from '../types/entities';

type EventPhase = 'upcoming' | 'in_progress' | 'past';

export function getEventPhase(
  event: Pick<Event, 'starts_at' | 'ends_at'>,
  currentTime: number,
): EventPhase {
  if (currentTime < Date.parse(event.starts_at)) {
    return 'upcoming';
  }
  return currentTime < Date.parse(event.ends_at) ? 'in_progress' : 'past';
}
