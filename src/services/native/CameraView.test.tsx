import {act, renderAsync} from '@testing-library/react-native';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';
import {CameraView} from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  useObjectOutput: () => 'qr-output',
}));

const BACK_CAMERA = {id: 'back', hasTorch: true};
const setTorchMode = jest.fn();
const onError = jest.fn();

function createView(props) {
  return <CameraView isActive isTorchOn={false} onError={onError} {...props} />;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function emitCameraEvent(handlerName) {
  return act(async () => getCameraProps()[handlerName]());
}

beforeEach(() => {
  jest.clearAllMocks();
  setTorchMode.mockResolvedValue();
  getDefaultCameraDevice.mockResolvedValue(BACK_CAMERA);
  Camera.mockImplementation(({ref}) => {
    ref.current = {controller: {setTorchMode}};
    return null;
  });
});

test('the back camera feeds the QR output', async () => {
  await renderAsync(createView());

  expect(getCameraProps()).toMatchObject({
    device: BACK_CAMERA,
    outputs: ['qr-output'],
    isActive: true,
  });
});

test('an inactive view releases the camera', async () => {
  await renderAsync(createView({isActive: false}));

  expect(getCameraProps().isActive).toBe(false);
});

test('a pending device lookup is not an error', async () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  await renderAsync(createView());

  expect(onError).not.toHaveBeenCalled();
});

test('a phone without a camera reports one error', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const view = await renderAsync(createView());
  await view.rerenderAsync(createView({onError: error => onError(error)}));

  expect(onError.mock.calls).toEqual([
    [new Error('No camera device has the position "back"')],
  ]);
});

test('a session error is reported', async () => {
  const error = new Error('Camera in use');
  await renderAsync(createView());

  getCameraProps().onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('the torch follows isTorchOn while the camera runs', async () => {
  const view = await renderAsync(createView({isTorchOn: true}));
  await emitCameraEvent('onStarted');

  await view.rerenderAsync(createView({isTorchOn: false}));

  expect(setTorchMode.mock.calls).toEqual([['on'], ['off']]);
});

test('the torch is set again after the camera restarts', async () => {
  await renderAsync(createView({isTorchOn: true}));

  await emitCameraEvent('onStarted');
  await emitCameraEvent('onStopped');
  await emitCameraEvent('onStarted');

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('the torch is not set on a camera without one', async () => {
  getDefaultCameraDevice.mockResolvedValue({...BACK_CAMERA, hasTorch: false});
  await renderAsync(createView({isTorchOn: true}));

  await emitCameraEvent('onStarted');

  expect(setTorchMode).not.toHaveBeenCalled();
});

test('a torch failure is not a camera error', async () => {
  setTorchMode.mockRejectedValue(new Error('Camera is not active'));
  await renderAsync(createView({isTorchOn: true}));

  await emitCameraEvent('onStarted');

  expect(onError).not.toHaveBeenCalled();
});
