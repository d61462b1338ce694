import {screen, waitFor} from '@testing-library/react-native';
import {
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';
import {buildGuest} from '../support/eventView';

installAppEnvironment();

const RENDER_ERROR = new Error('Simulated rendering failure');

let services;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services = await renderEventHome({guests: [buildGuest({name: 'Sam Lee'})]});
  services.camera.CameraView.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await pressButton('Scan');
});

test('a rendering error reaches the crash reporter', () => {
  expect(services.crashReporter.reportError.mock.calls).toEqual([
    [RENDER_ERROR, {source: 'render'}],
  ]);
});

test('"Restart screen" renders the failed screen again', async () => {
  services.camera.CameraView.mockImplementation(() => null);

  await pressButton('Restart screen');

  expect(screen.getByRole('button', {name: 'Close scanner'})).toBeVisible();
});

test('check-ins are still stored after a screen has failed', async () => {
  await pressButton('Go back');
  await pressButton('Search guests');
  await pressButton('Check in Sam Lee');

  await waitFor(() =>
    expect(services.disk.containsText('check_ins.create')).toBe(true),
  );
});
