import type {EventView} from '../../types/eventView';
import {Chip, ChipRow} from '../Chip';
import {TierMark} from '../TierMark';
import {Field} from './Field';
import type {FieldProps} from './Field';

interface TierFieldProps extends Partial<FieldProps> {
  view: EventView;
  /** A tier id. */
  value: string;
  onChange(tierId: string): void;
}

export function TierField({
  view,
  value,
  onChange,
  ...fieldProps
}: TierFieldProps) {
  return (
    <Field label="Tier" {...fieldProps}>
      <ChipRow>
        {view.details.tiers.map(tier => (
          <Chip
            key={tier.id}
            label={tier.name}
            leading={<TierMark tier={tier} />}
            isSelected={tier.id === value}
            onPress={() => onChange(tier.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
