import NetInfo from '@react-native-community/netinfo';
import { ListenerSet } from '../ListenerSet';
import type { NetworkMonitor } from '../network';

/** A suspended app receives no network events, so its status can be obsolete when it runs again. */
export async function refreshNetworkStatus(): Promise<void> {
  await NetInfo.refresh();
}

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new ListenerSet<boolean>();
  let isOnline = true;

  // The default configuration probes a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, onChange: listener => listeners.add(listener) };
}
