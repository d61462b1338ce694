import {ScanFilter} from './scanFilter';

const FRAME_INTERVAL_MS = 100;

function createFixture() {
  const filter = new ScanFilter();
  const submitCode = jest.fn((_code: string) => true);
  function showCodes(codes: string[], startTime: number, endTime = startTime) {
    for (let time = startTime; time <= endTime; time += FRAME_INTERVAL_MS) {
      codes.forEach(code => filter.handleFrame(code, time, submitCode));
    }
  }
  return {filter, submitCode, showCodes};
}

test('a code that stays in the frame is submitted once', () => {
  const {submitCode, showCodes} = createFixture();
  showCodes(['a'], 0, 60_000);
  expect(submitCode).toHaveBeenCalledTimes(1);
});

test('frames lost for less than a second do not repeat a scan', () => {
  const {submitCode, showCodes} = createFixture();
  showCodes(['a'], 0);
  showCodes(['a'], 999);
  expect(submitCode).toHaveBeenCalledTimes(1);
});

test('a code is submitted again after a second out of the frame', () => {
  const {submitCode, showCodes} = createFixture();
  showCodes(['a'], 0);
  showCodes(['a'], 1000);
  expect(submitCode).toHaveBeenCalledTimes(2);
});

test('two codes in one frame do not alternate', () => {
  const {submitCode, showCodes} = createFixture();
  showCodes(['a', 'b'], 0, 5000);
  expect(submitCode.mock.calls).toEqual([['a'], ['b']]);
});

test('a refused code is submitted until it is accepted', () => {
  const {submitCode, showCodes} = createFixture();
  submitCode.mockReturnValueOnce(false).mockReturnValueOnce(false);
  showCodes(['a'], 0, 5000);
  expect(submitCode).toHaveBeenCalledTimes(3);
});

describe('after a check-in', () => {
  test('the same code is ignored for 2 s', () => {
    const {filter, submitCode, showCodes} = createFixture();
    filter.handleCheckIn('a', 0);
    showCodes(['a'], 100);
    showCodes(['a'], 1999);
    expect(submitCode).not.toHaveBeenCalled();
  });

  test('the same code is submitted when it is shown again after 2 s', () => {
    const {filter, submitCode, showCodes} = createFixture();
    filter.handleCheckIn('a', 0);
    showCodes(['a'], 0, 500);
    showCodes(['a'], 2000);
    expect(submitCode).toHaveBeenCalledTimes(1);
  });

  test('the same code is ignored for as long as it stays in the frame', () => {
    const {filter, submitCode, showCodes} = createFixture();
    filter.handleCheckIn('a', 0);
    showCodes(['a'], 0, 60_000);
    expect(submitCode).not.toHaveBeenCalled();
  });

  test('another code is submitted at once', () => {
    const {filter, submitCode, showCodes} = createFixture();
    filter.handleCheckIn('a', 0);
    showCodes(['b'], 0);
    expect(submitCode).toHaveBeenCalledWith('b');
  });
});
