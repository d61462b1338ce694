import {renderHook} from '@testing-library/react-native';
import {useQrCodeOutput as useAndroidOutput} from './useQrCodeOutput.android';
import {useQrCodeOutput as useIosOutput} from './useQrCodeOutput.ios';

// Each fake output is the options object that created it.
jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

function renderOutput(useOutput) {
  const handlers = {onCodeScanned: jest.fn(), onError: jest.fn()};
  const {result} = renderHook(() => useOutput(handlers));
  return {...handlers, output: result.current};
}

describe.each([
  {
    platform: 'Android',
    useOutput: useAndroidOutput,
    emitFrame: (output, codes) =>
      output.onBarcodeScanned(codes.map(rawValue => ({rawValue}))),
  },
  {
    platform: 'iOS',
    useOutput: useIosOutput,
    emitFrame: (output, codes) =>
      output.onObjectsScanned(codes.map(value => ({value}))),
  },
])('$platform', ({useOutput, emitFrame}) => {
  test('a frame reports each of its readable codes', () => {
    const {output, onCodeScanned} = renderOutput(useOutput);

    emitFrame(output, [undefined, 'code-1', 'code-2']);

    expect(onCodeScanned.mock.calls).toEqual([['code-1'], ['code-2']]);
  });

  test('a frame without a code reports nothing', () => {
    const {output, onCodeScanned} = renderOutput(useOutput);

    emitFrame(output, []);

    expect(onCodeScanned).not.toHaveBeenCalled();
  });
});

test('an Android decoder error is reported', () => {
  const {output, onError} = renderOutput(useAndroidOutput);
  const error = new Error('Decoder failed');

  output.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
