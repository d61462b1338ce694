import {act, render, screen, waitFor} from '@testing-library/react-native';
import App from '../../App';
import {
  createFakeServices,
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';
import {buildGuest} from '../support/eventView';

installAppEnvironment();

test('without a stored session, the app opens on Sign in', async () => {
  render(<App services={createFakeServices()} />);

  expect(await screen.findByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('a guest of a cached event is scanned and checked in without a connection', async () => {
  const {camera, disk} = await renderEventHome({
    guests: [buildGuest({name: 'Sam Lee', qr_code: 'code'})],
  });

  await pressButton('Scan');
  act(() => camera.CameraView.mock.lastCall[0].onCodeScanned('code'));
  await pressButton('Check in');

  expect(screen.getByText('Sam Lee is in')).toBeVisible();
  expect(screen.getByLabelText('1 of 100 checked in')).toBeVisible();
  await waitFor(() => expect(disk.containsText('check_ins.create')).toBe(true));
});
