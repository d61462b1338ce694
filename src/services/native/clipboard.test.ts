import SystemClipboard from '@react-native-clipboard/clipboard';
import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('copyText writes to the system clipboard', () => {
  clipboard.copyText('K7QD-29XM');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('K7QD-29XM');
});
