import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../components/Chip';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import type {Option} from '../../components/sheets/OptionSheet';
import {TierMark} from '../../components/TierMark';
import {RSVP_LABELS} from '../../constants/labels';
import {SIZES} from '../../constants/layout';
import type {ArrivalFilter, GuestFilter} from '../../domain/guestFilter';
import type {Rsvp, Tier} from '../../types/entities';

const ARRIVAL_OPTIONS: Option<ArrivalFilter>[] = [
  {value: 'all', label: 'All'},
  {value: 'not_arrived', label: 'Not in yet'},
  {value: 'arrived', label: 'Checked in'},
];
const RSVP_OPTIONS = (Object.keys(RSVP_LABELS) as Rsvp[]).map(rsvp => ({
  value: rsvp,
  label: RSVP_LABELS[rsvp],
}));

interface GuestFiltersProps {
  tiers: readonly Tier[];
  filter: GuestFilter;
  onChange(filter: GuestFilter): void;
}

export function GuestFilters({tiers, filter, onChange}: GuestFiltersProps) {
  const tierChip = (
    <MenuChip
      title="Tier"
      anyLabel="Any tier"
      options={tiers.map(tier => ({
        value: tier.id,
        label: tier.name,
        leading: (
          <View style={styles.tierMark}>
            <TierMark tier={tier} size={SIZES.icon} />
          </View>
        ),
      }))}
      value={filter.tierId}
      onChange={tierId => onChange({...filter, tierId})}
    />
  );
  const rsvpChip = (
    <MenuChip
      title="RSVP"
      anyLabel="Any answer"
      options={RSVP_OPTIONS}
      value={filter.rsvp}
      onChange={rsvp => onChange({...filter, rsvp})}
    />
  );
  // The row is wider than a phone, so a filter that is in use moves to its start.
  return (
    <ChipRow key={`${filter.tierId}/${filter.rsvp}`}>
      {filter.tierId !== undefined && tierChip}
      {filter.rsvp !== undefined && rsvpChip}
      {ARRIVAL_OPTIONS.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter.arrival}
          onPress={() => onChange({...filter, arrival: value})}
        />
      ))}
      {filter.tierId === undefined && tierChip}
      {filter.rsvp === undefined && rsvpChip}
    </ChipRow>
  );
}

interface MenuChipProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function MenuChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selected ? `${title}: ${selected.label}` : title}
        isSelected={selected !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{value: undefined, label: anyLabel}, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tierMark: {width: SIZES.icon, alignItems: 'center'},
});
