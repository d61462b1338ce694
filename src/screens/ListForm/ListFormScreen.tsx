import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {DeleteGroupButton} from '../../components/DeleteGroupButton';
import {EventGate} from '../../components/EventGate';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {TextField} from '../../components/forms/TextField';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {getRemainingListCapacity} from '../../domain/capacity';
import {createListSchema, MAX_LIST_COUNT} from '../../domain/groupForms';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useDeleteList, useSaveList} from '../../queries/lists';
import type {GuestList} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

export function ListFormScreen({route}: ScreenProps<'ListForm'>) {
  const {eventId, listId} = route.params;
  const title = listId ? 'Edit list' : 'New list';
  return (
    <EventGate eventId={eventId} title={title} permission="edit_event">
      {view => <ListForm view={view} listId={listId} title={title} />}
    </EventGate>
  );
}

interface ListFormProps {
  view: EventView;
  listId?: string;
  title: string;
}

function ListForm({view, listId, title}: ListFormProps) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const {event, lists} = view.details;
  // Read once, so that the form outlasts the list's deletion.
  const [list] = useState(() => lists.find(({id}) => id === listId));
  const saveList = useSaveList(event.id);
  const form = useForm({
    schema: createListSchema(event.capacity),
    initialValues: {
      name: list?.name ?? '',
      capacity: String(list?.capacity ?? ''),
    },
    fieldsByFailure: {list_capacity_exceeds_event: 'capacity'},
    async onSubmit(input) {
      await saveList.mutateAsync({...input, listId});
      allowLeaving();
      closeScreen();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const listedCount = list ? getListedCount(view, list) : 0;
  const capacity = Number(form.values.capacity);

  // The previous screen shows the guests of the deleted list.
  function returnToEventHome() {
    allowLeaving();
    navigation.navigate('EventHome', {eventId: event.id}, {pop: true});
  }

  return (
    <Screen
      title={title}
      headerAction={
        list && (
          <DeleteListButton
            view={view}
            list={list}
            onDeleted={returnToEventHome}
          />
        )
      }
      footer={<SaveFooter label={listId ? 'Save' : 'Add list'} form={form} />}>
      <OfflineNotice action="Saving a list" />
      {!listId && lists.length >= MAX_LIST_COUNT && (
        <Notice
          tone="warning"
          message={`An event can have ${MAX_LIST_COUNT} lists. Delete one to add another.`}
        />
      )}
      <TextField
        label="Name"
        placeholder="Press, crew, a promoter…"
        autoFocus={!listId}
        autoComplete="off"
        {...form.getTextFieldProps('name', 'capacity')}
      />
      <TextField
        label="Capacity"
        isOptional
        placeholder="No limit"
        hint={`Up to the event’s ${formatCount(event.capacity)}, with plus-ones. Promoters can’t add past it, and everyone else is asked first.`}
        inputMode="numeric"
        {...form.getTextFieldProps('capacity')}
      />
      {capacity > 0 && capacity < listedCount && (
        <Notice
          tone="warning"
          message={`${formatCount(listedCount)} guests are already on this list`}
          detail="They all stay, and the list counts as full."
        />
      )}
    </Screen>
  );
}

interface DeleteListButtonProps {
  view: EventView;
  list: GuestList;
  onDeleted(): void;
}

function DeleteListButton({view, list, onDeleted}: DeleteListButtonProps) {
  const deleteList = useDeleteList(view.details.event.id);
  const listedCount = getListedCount(view, list);
  const replacements = view.details.lists
    .filter(({id}) => id !== list.id)
    .map(replacement => {
      const excessCount =
        listedCount - getRemainingListCapacity(view, replacement.id);
      return {
        value: replacement.id,
        label: replacement.name,
        detail: `${formatCount(getListedCount(view, replacement))} listed`,
        warning:
          excessCount > 0
            ? `That list will be ${formatCount(excessCount)} over its capacity.`
            : undefined,
      };
    });
  return (
    <DeleteGroupButton
      noun="list"
      hint="Promoters of that list will see them."
      name={list.name}
      listedCount={listedCount}
      replacements={replacements}
      onDelete={replacementId =>
        deleteList.mutateAsync(
          {listId: list.id, replacementId},
          {onSuccess: onDeleted},
        )
      }
    />
  );
}

/** Zero once the list is deleted. */
function getListedCount({counts}: EventView, list: GuestList) {
  return counts.byList[list.id]?.listedCount ?? 0;
}
