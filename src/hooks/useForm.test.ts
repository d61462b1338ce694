import {act, renderHook} from '@testing-library/react-native';
import * as v from 'valibot';
import {useForm} from './useForm';

const schema = v.object({name: v.string(), venue: v.string()});
const savedValues = {name: 'Ember Nights', venue: 'The Foundry'};
const remoteValues = {...savedValues, venue: 'Pier 9'};

function renderForm() {
  return renderHook(options =>
    useForm({
      schema,
      initialValues: savedValues,
      onSubmit: jest.fn(),
      ...options,
    }),
  );
}

test('a field that the user has not edited follows a remote edit', async () => {
  const {result, rerender} = renderForm();

  await act(async () => rerender({initialValues: remoteValues}));

  expect(result.current.values.venue).toBe('Pier 9');
});

test('a field that the user has edited survives a remote edit', async () => {
  const {result, rerender} = renderForm();
  await act(async () => result.current.setValue('venue', 'Studio K'));

  await act(async () => rerender({initialValues: remoteValues}));

  expect(result.current.values.venue).toBe('Studio K');
});

test('a remote edit is not an unsaved edit', async () => {
  const {result, rerender} = renderForm();

  await act(async () => rerender({initialValues: remoteValues}));

  expect(result.current.isDirty).toBe(false);
});

test('locking a field reverts only the edit to that field', async () => {
  const {result, rerender} = renderForm();
  await act(async () =>
    result.current.setValues({name: 'Gallery Preview', venue: 'Studio K'}),
  );

  await act(async () => rerender({lockedValues: {venue: 'The Foundry'}}));

  expect(result.current.values).toEqual({
    name: 'Gallery Preview',
    venue: 'The Foundry',
  });
});
