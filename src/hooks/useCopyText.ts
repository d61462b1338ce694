import {showToast} from '../components/Toast';
import {useServices} from '../context/services';

/** Returns a function that copies `text` to the clipboard and shows `toastTitle`. */
export function useCopyText(text: string, toastTitle: string) {
  const {clipboard} = useServices();
  return function copyText() {
    clipboard.copyText(text);
    showToast({tone: 'success', title: toastTitle});
  };
}
