import type {ActivityFilter} from '../../domain/activity';

export const ACTIVITY_LABELS: Record<ActivityFilter, string> = {
  all: 'All',
  double_entry: 'Double entry',
  over_capacity: 'Over capacity',
  after_removal: 'After removal',
  undone: 'Undone',
};
