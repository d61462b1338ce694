import axios, {AxiosError} from 'axios';
import type {Connectivity} from '../../src/services/network';
import {previewDevice, useDeviceState} from './device';

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && !previewDevice.getState().isAirplaneMode);
    const unsubscribeFromDevice = useDeviceState.subscribe(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      unsubscribeFromDevice();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** Applies to the axios instances that are created after this call. */
export function blockRequestsInAirplaneMode() {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = config =>
    previewDevice.getState().isAirplaneMode
      ? Promise.reject(
          new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config),
        )
      : sendRequest(config);
}
