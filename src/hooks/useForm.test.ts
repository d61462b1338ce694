import {act, renderHook} from '@testing-library/react-native';
import * as v from 'valibot';
import {useForm} from './useForm';

const schema = v.object({name: v.string(), venue: v.string()});
const savedValues = {name: 'Ember Nights', venue: 'The Foundry'};

function renderForm() {
  return renderHook(
    initialValues => useForm({schema, initialValues, onSubmit: jest.fn()}),
    {initialProps: savedValues},
  );
}

test('a field that the user has not edited follows a remote edit', async () => {
  const {result, rerender} = renderForm();

  await act(async () => rerender({...savedValues, venue: 'Pier 9'}));

  expect(result.current.values.venue).toBe('Pier 9');
});

test('a field that the user has edited survives a remote edit', async () => {
  const {result, rerender} = renderForm();
  await act(async () => result.current.setValue('venue', 'Studio K'));

  await act(async () => rerender({...savedValues, venue: 'Pier 9'}));

  expect(result.current.values.venue).toBe('Studio K');
});

test('a remote edit is not an unsaved edit', async () => {
  const {result, rerender} = renderForm();

  await act(async () => rerender({...savedValues, venue: 'Pier 9'}));

  expect(result.current.isDirty).toBe(false);
});
