// A busy phone delivers queued input events with no render in between, as one `act` does.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';

installAppEnvironment();

let nameField;

beforeEach(async () => {
  await renderEventHome();
  await pressButton('Quick add');
  nameField = screen.getByLabelText('Guest name');
});

test('a double tap on "Add & check in" admits one guest', async () => {
  fireEvent.changeText(nameField, 'Sam Lee');
  const button = screen.getByRole('button', {name: 'Add & check in'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(screen.getByText('1 of 100')).toBeVisible();
});

test('Enter right after the last letter adds the whole name', async () => {
  fireEvent.changeText(nameField, 'Sam Le');

  await act(async () => {
    fireEvent.changeText(nameField, 'Sam Lee');
    fireEvent(nameField, 'submitEditing');
  });

  expect(screen.getByText('Sam Lee added to Main list')).toBeVisible();
});
