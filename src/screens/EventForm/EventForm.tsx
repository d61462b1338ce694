import {AppText} from '../../components/AppText';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {TextField} from '../../components/forms/TextField';
import type {TextFieldProps} from '../../components/forms/TextField';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {getDecimalCount} from '../../domain/currency';
import {createEventSchema} from '../../domain/eventForm';
import type {EventFormValues} from '../../domain/eventForm';
import {hasPermission} from '../../domain/permissions';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {EventDetails, Schemas} from '../../types/entities';
import {DeleteEventButton} from './DeleteEventButton';
import {buildCurrencyOption, listCurrencyOptions} from './pickerOptions';
import {ScheduleFields} from './ScheduleFields';
import {SearchableSelectField} from './SearchableSelectField';

interface EventFormProps {
  /** Absent for a new event. */
  details?: EventDetails;
  initialValues: EventFormValues;
  saveEvent(input: Schemas['EventInput']): Promise<unknown>;
}

export function EventForm({details, initialValues, saveEvent}: EventFormProps) {
  const closeScreen = useCloseScreen();
  const form = useForm({
    schema: createEventSchema(details?.lists ?? []),
    initialValues,
    fieldsByFailure: {list_capacity_exceeds_event: 'capacity'},
    async onSubmit(input) {
      await saveEvent(input);
      allowLeaving();
      closeScreen();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const {currency} = form.values;
  const startError = form.getFieldProps('starts_at').error;
  const endError = form.getFieldProps('ends_at').error;
  // A picker takes no focus, so its own error is not scrolled into view.
  const submitError =
    startError || endError ? 'Check the start and end times' : form.submitError;

  return (
    <Screen
      title={details ? 'Edit event' : 'New event'}
      headerAction={
        details &&
        hasPermission(details.membership.role, 'delete_event') && (
          <DeleteEventButton event={details.event} onDeleted={allowLeaving} />
        )
      }
      footer={
        <SaveFooter
          label={details ? 'Save' : 'Create event'}
          form={{...form, submitError}}
        />
      }>
      <OfflineNotice action="Saving an event" />
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        {...form.getTextFieldProps('name', 'venue')}
      />
      <TextField
        label="Venue"
        isOptional
        autoCapitalize="words"
        {...form.getTextFieldProps('venue', 'capacity')}
      />
      <TextField
        label="Capacity"
        hint="How many people can be inside, with plus-ones."
        inputMode="numeric"
        {...form.getTextFieldProps('capacity', 'ticket_price')}
      />
      <SectionHeader title="When" />
      <ScheduleFields
        schedule={form.values}
        startError={startError}
        endError={endError}
        onChange={changes => form.setValues({...form.values, ...changes})}
      />
      <SectionHeader title="Money" />
      <SearchableSelectField
        label="Currency"
        searchLabel="Search by name or code"
        searchAdvice="Try the three-letter code, like EUR."
        selected={buildCurrencyOption(currency)}
        listOptions={listCurrencyOptions}
        onChange={code => form.setValue('currency', code)}
      />
      <MoneyField
        label="Ticket price"
        hint="What each guest in a paying tier pays."
        currency={currency}
        {...form.getTextFieldProps('ticket_price', 'cost')}
      />
      <MoneyField
        label="Cost"
        hint="What the whole event costs you."
        currency={currency}
        {...form.getTextFieldProps('cost')}
      />
    </Screen>
  );
}

function MoneyField({
  currency,
  ...fieldProps
}: TextFieldProps & {currency: string}) {
  const decimalCount = getDecimalCount(currency);
  return (
    <TextField
      isOptional
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      placeholder={(0).toFixed(decimalCount)}
      trailing={
        <AppText variant="small" color="textSecondary">
          {currency}
        </AppText>
      }
      {...fieldProps}
    />
  );
}
