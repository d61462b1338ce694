import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import type {ScrollView} from 'react-native-gesture-handler';
import type {EventView} from '../../types/eventView';
import {Chip, ChipRow} from '../Chip';
import {TierMark} from '../TierMark';
import {Field} from './Field';
import type {FieldProps} from './Field';

/** The selected chip scrolls to this distance from the start of the row. */
const SELECTED_CHIP_INSET = 96;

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
  const rowRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const [tappedId, setTappedId] = useState<string>();
  // A tapped chip is already visible, and must not move under the finger.
  const targetOffset = value === tappedId ? undefined : offsetsById[value];

  useEffect(() => {
    if (targetOffset !== undefined) {
      rowRef.current?.scrollTo({
        x: Math.max(targetOffset - SELECTED_CHIP_INSET, 0),
        animated: false,
      });
    }
  }, [targetOffset]);

  return (
    <Field label="Tier" {...fieldProps}>
      <ChipRow ref={rowRef}>
        {view.details.tiers.map(tier => (
          <View
            key={tier.id}
            onLayout={({nativeEvent: {layout}}) =>
              setOffsetsById(offsets => ({...offsets, [tier.id]: layout.x}))
            }>
            <Chip
              label={tier.name}
              leading={<TierMark tier={tier} />}
              isSelected={tier.id === value}
              onPress={() => {
                setTappedId(tier.id);
                onChange(tier.id);
              }}
            />
          </View>
        ))}
      </ChipRow>
    </Field>
  );
}
