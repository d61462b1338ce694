import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import * as v from 'valibot';
import {useForm} from '../hooks/useForm';
import {formatQuantity} from '../utils/formatNumber';
import {AppText} from './AppText';
import {Button} from './Button';
import {useConfirmation} from './Confirmation';
import {InlineError} from './forms/Field';
import {SelectField} from './forms/PickerField';
import {IconButton} from './IconButton';
import {Notice} from './Notice';
import type {Option} from './sheets/OptionSheet';
import {Sheet} from './sheets/Sheet';

const deletionSchema = v.object({replacementId: v.string()});

interface DeleteGroupProps {
  noun: 'tier' | 'list';
  name: string;
  listedCount: number;
  hint?: string;
  /** The event's other tiers or lists. A `warning` shows while its option is selected. */
  replacements: readonly (Option<string> & {warning?: string})[];
  onDelete(replacementId: string): Promise<unknown>;
}

/** Deletes a tier or a list, after asking which other one takes its guests. */
export function DeleteGroupButton(props: DeleteGroupProps) {
  const {noun, name, replacements} = props;
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);

  function startDeletion() {
    Keyboard.dismiss();
    if (replacements.length > 0) {
      setIsOpen(true);
      return;
    }
    requestConfirmation({
      title: `This is the only ${noun}`,
      message: `Every guest needs a ${noun}. Add another one before you delete this one.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={`Delete ${noun}`}
        onPress={startDeletion}
      />
      {isOpen && replacements.length > 0 && (
        <Sheet title={`Delete “${name}”?`} onClose={() => setIsOpen(false)}>
          <DeletionForm {...props} />
        </Sheet>
      )}
    </>
  );
}

function DeletionForm({
  listedCount,
  hint,
  replacements,
  onDelete,
}: DeleteGroupProps) {
  const form = useForm({
    schema: deletionSchema,
    initialValues: {replacementId: replacements[0].value},
    onSubmit: ({replacementId}) => onDelete(replacementId),
  });
  const warning = replacements.find(
    option => option.value === form.values.replacementId,
  )?.warning;
  return (
    <>
      <AppText color="textSecondary">
        {listedCount > 0
          ? `It has ${formatQuantity(listedCount, 'guest')}. Invitations and check-ins stay as they are.`
          : 'It has no guests now, but a phone that is offline may still add some.'}
      </AppText>
      <SelectField
        label="Move guests to"
        hint={hint}
        options={replacements}
        {...form.getFieldProps('replacementId')}
      />
      {warning && listedCount > 0 ? (
        <Notice tone="warning" message={warning} />
      ) : null}
      <InlineError message={form.submitError} />
      <Button
        label={listedCount > 0 ? 'Move guests and delete' : 'Delete'}
        variant="danger"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
