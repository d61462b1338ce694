import {VisionCamera} from 'react-native-vision-camera';
import {createCamera} from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the system status %s is %s', (systemStatus, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = systemStatus;

  expect(createCamera().getPermission()).toBe(expectedPermission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request that returns %s is %s', async (isGranted, expectedPermission) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await createCamera().requestPermission()).toBe(expectedPermission);
});

test.each([
  ['not-determined', 'denied'],
  ['authorized', 'granted'],
])(
  'after a refusal, the system status %s is %s',
  async (systemStatus, expectedPermission) => {
    const camera = createCamera();
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    await camera.requestPermission();

    VisionCamera.cameraPermissionStatus = systemStatus;

    expect(camera.getPermission()).toBe(expectedPermission);
  },
);
