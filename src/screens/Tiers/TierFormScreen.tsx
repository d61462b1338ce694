import {useState} from 'react';
import {RowGroup} from '../../components/Card';
import {DeleteGroupButton} from '../../components/DeleteGroupButton';
import {EventGate} from '../../components/EventGate';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {TextField} from '../../components/forms/TextField';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {TIER_PALETTE} from '../../constants/tierPalette';
import {tierSchema} from '../../domain/groupForms';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useDeleteTier, useSaveTier} from '../../queries/tiers';
import type {Tier} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {TierAvatar} from './TierAvatar';
import {describePayment} from './tierLabels';
import {TierPreview} from './TierPreview';
import {TierColorField, TierIconField} from './TierStyleFields';

export function TierFormScreen({route}: ScreenProps<'TierForm'>) {
  const {eventId, tierId} = route.params;
  const title = tierId ? 'Edit tier' : 'New tier';
  return (
    <EventGate eventId={eventId} title={title} permission="edit_event">
      {view => <TierForm view={view} tierId={tierId} title={title} />}
    </EventGate>
  );
}

interface TierFormProps {
  view: EventView;
  tierId?: string;
  title: string;
}

function TierForm({view, tierId, title}: TierFormProps) {
  const closeScreen = useCloseScreen();
  const {event, tiers} = view.details;
  // Read once, so that the form outlasts the tier's deletion.
  const [tier] = useState(() => tiers.find(({id}) => id === tierId));
  const saveTier = useSaveTier(event.id);
  const form = useForm({
    schema: tierSchema,
    initialValues: tier ?? buildNewTier(tiers),
    async onSubmit(input) {
      await saveTier.mutateAsync({...input, tierId});
      leaveScreen();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function leaveScreen() {
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      title={title}
      headerAction={
        tier && (
          <DeleteTierButton view={view} tier={tier} onDeleted={leaveScreen} />
        )
      }
      footer={<SaveFooter label={tierId ? 'Save' : 'Add tier'} form={form} />}>
      <OfflineNotice action="Saving a tier" />
      <TierPreview tier={form.values} />
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        {...form.getTextFieldProps('name')}
        // The return key only closes the keyboard, which covers the other fields.
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
      <TierColorField {...form.getFieldProps('color')} />
      <TierIconField
        tierColor={form.values.color}
        {...form.getFieldProps('icon')}
      />
      <RowGroup>
        <SwitchRow
          title="Notify on arrival"
          detail="Alerts the owner and managers"
          {...form.getFieldProps('notify_on_arrival')}
        />
        <SwitchRow
          title="Pays the ticket price"
          detail="Counts toward revenue and profit"
          {...form.getFieldProps('is_paying')}
        />
      </RowGroup>
    </Screen>
  );
}

interface DeleteTierButtonProps {
  view: EventView;
  tier: Tier;
  onDeleted(): void;
}

function DeleteTierButton({view, tier, onDeleted}: DeleteTierButtonProps) {
  const deleteTier = useDeleteTier(view.details.event.id);
  const replacements = view.details.tiers
    .filter(({id}) => id !== tier.id)
    .map(replacement => ({
      value: replacement.id,
      label: replacement.name,
      detail: describePayment(replacement),
      leading: <TierAvatar tier={replacement} />,
      warning:
        replacement.is_paying === tier.is_paying
          ? undefined
          : `These guests will ${tier.is_paying ? 'stop' : 'start'} counting toward revenue.`,
    }));
  return (
    <DeleteGroupButton
      noun="tier"
      name={tier.name}
      listedCount={view.counts.byTier[tier.id]?.listedCount ?? 0}
      replacements={replacements}
      onDelete={replacementId =>
        deleteTier.mutateAsync(
          {tierId: tier.id, replacementId},
          {onSuccess: onDeleted},
        )
      }
    />
  );
}

/** A new tier starts with a colour that the event does not use yet. */
function buildNewTier(tiers: readonly Tier[]): Omit<Tier, 'id'> {
  const unusedEntry = TIER_PALETTE.find(({color}) =>
    tiers.every(tier => tier.color !== color),
  );
  return {
    name: '',
    color: (unusedEntry ?? TIER_PALETTE[0]).color,
    icon: 'none',
    notify_on_arrival: false,
    is_paying: true,
  };
}
