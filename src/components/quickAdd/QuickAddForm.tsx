import CircleCheck from 'lucide-react-native/icons/circle-check';
import {getHeadcount} from '../../domain/arrival';
import {hasPermission} from '../../domain/permissions';
import {Badge} from '../Badge';
import {Button} from '../Button';
import {CapacityNotices} from '../checkIn/CapacityNotices';
import {Row} from '../Flex';
import {ListField} from '../forms/ListField';
import {TextField} from '../forms/TextField';
import {TierField} from '../forms/TierField';
import {FreeLimitNotice} from '../headcount/FreeLimitNotice';
import {ListFullNotice} from '../headcount/ListFullNotice';
import {Notice} from '../Notice';
import {SameNameNotice} from '../SameNameNotice';
import {SyncBadge} from '../sync/SyncBadge';
import {useQuickAddForm} from './useQuickAddForm';
import type {QuickAddFormOptions} from './useQuickAddForm';
import type {QuickAddSelection} from './useQuickAddSelection';

interface QuickAddFormProps extends QuickAddFormOptions {
  onChangeSelection(selection: QuickAddSelection): void;
}

export function QuickAddForm({
  onChangeSelection,
  ...options
}: QuickAddFormProps) {
  const {view, selection} = options;
  const form = useQuickAddForm(options);
  const headcount = getHeadcount(form.parsedGuest ?? {});
  const canCheckIn = hasPermission(view.details.membership.role, 'check_in');

  // The sheet grows upwards, so a notice above the controls does not move them.
  return (
    <>
      <SyncBadge view={view} />
      {form.successMessage && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={form.successMessage}
        />
      )}
      <FreeLimitNotice view={view} />
      {canCheckIn ? (
        <CapacityNotices
          view={view}
          admission={{listId: selection.listId, admittedCount: headcount}}
        />
      ) : (
        <ListFullNotice view={view} listId={selection.listId} />
      )}
      <SameNameNotice view={view} name={form.parsedGuest?.name ?? ''} />
      <TextField
        ref={form.inputRef}
        label="Guest name"
        isLabelHidden
        isInSheet
        isCompact
        multiline
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        placeholder="Name, or “Sam Lee +2”"
        value={form.text}
        error={form.error}
        onChangeText={form.changeText}
        onSubmitEditing={() => form.addGuest({isCheckingIn: false})}
        trailing={
          headcount > 1 && (
            <Badge label={`Party of ${headcount}`} tone="primary" />
          )
        }
      />
      <ListField
        view={view}
        isLabelHidden
        value={selection.listId}
        onChange={listId => onChangeSelection({...selection, listId})}
      />
      <TierField
        view={view}
        isLabelHidden
        value={selection.tierId}
        onChange={tierId => onChangeSelection({...selection, tierId})}
      />
      <Row gap={10}>
        <Button
          label="Add"
          variant={canCheckIn ? 'secondary' : 'primary'}
          flex={1}
          onPress={() => form.addGuest({isCheckingIn: false})}
        />
        {canCheckIn && (
          <Button
            label="Add & check in"
            flex={1.5}
            onPress={() => form.addGuest({isCheckingIn: true})}
          />
        )}
      </Row>
    </>
  );
}
