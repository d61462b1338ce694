import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {Connectivity} from '../network';

const OFFLINE_PROBE_INTERVAL_MS = 2_000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Online means a network connection on which the last probe did not fail. */
export function createConnectivity(serverUrl: string): Connectivity {
  const isOnlineStore = createStore<boolean>(() => true);

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    async reachabilityTest(response) {
      // Android's own "no internet" result reaches the listener in spite of
      // `useNativeReachability`, and NetInfo emits a probe's result only when
      // it differs from the previous probe's. So every result is stored here.
      isOnlineStore.setState(response.ok);
      return response.ok;
    },
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    isOnlineStore.setState(
      isConnected !== false && isInternetReachable !== false,
    );
  });
  // iOS does not deliver network changes to an app in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      listener(isOnlineStore.getState());
      return isOnlineStore.subscribe(isOnline => listener(isOnline));
    },
  };
}
