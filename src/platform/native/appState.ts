import { AppState } from 'react-native';
import type { AppStateMonitor, AppStateStatus } from '../appState';

/** iOS reports `inactive` under a permission prompt or the Control Center, with the app visible. */
function getStatus(): AppStateStatus {
  return AppState.currentState === 'background' ? 'background' : 'active';
}

export const appStateMonitor: AppStateMonitor = {
  getStatus,

  onChange(listener) {
    let lastStatus = getStatus();
    const subscription = AppState.addEventListener('change', () => {
      if (getStatus() !== lastStatus) {
        lastStatus = getStatus();
        listener(lastStatus);
      }
    });
    return () => subscription.remove();
  },
};
