import {keepAwake} from './keepAwake';

let mockIsAwake = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test('the screen stays awake until the wake lock is released', () => {
  keepAwake.acquireWakeLock();
  expect(mockIsAwake).toBe(true);

  keepAwake.releaseWakeLock();
  expect(mockIsAwake).toBe(false);
});
