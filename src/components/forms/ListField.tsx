import {getRemainingListCapacity} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import type {FieldProps} from './Field';
import {SelectField} from './PickerField';

interface ListFieldProps extends Partial<FieldProps> {
  view: EventView;
  /** A list id. */
  value: string;
  isDisabled?: boolean;
  onChange(listId: string): void;
}

/** Picks one of the member's lists, and shows the remaining capacity of each. */
export function ListField({view, ...fieldProps}: ListFieldProps) {
  const options = view.details.lists.map(list => ({
    value: list.id,
    label: list.name,
    detail: formatRemainingCapacity(getRemainingListCapacity(view, list.id)),
  }));
  return <SelectField label="List" options={options} {...fieldProps} />;
}

function formatRemainingCapacity(remainingCount: number) {
  if (remainingCount === Infinity) {
    return undefined;
  }
  return remainingCount > 0 ? `${formatCount(remainingCount)} left` : 'Full';
}
