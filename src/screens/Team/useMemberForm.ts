import {createMemberSchema} from '../../domain/team';
import type {MemberValues} from '../../domain/team';
import {useForm} from '../../hooks/useForm';
import type {GuestList} from '../../types/entities';

export type MemberForm = ReturnType<typeof useMemberForm>;

export function useMemberForm(
  lists: readonly GuestList[],
  initialValues: MemberValues,
  onSubmit: (values: MemberValues) => Promise<void>,
) {
  const form = useForm({
    schema: createMemberSchema(lists),
    initialValues,
    onSubmit,
  });
  // The lists can be out of view, so their error is shown in the footer below them.
  return {
    ...form,
    submitError: form.submitError ?? form.getFieldProps('list_ids').error,
  };
}
