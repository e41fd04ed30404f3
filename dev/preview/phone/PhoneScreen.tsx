import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import type { NetworkMonitor } from '../../../src/platform/network';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const CLOCK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('fr', { timeStyle: 'short' });
}

function SystemBars({ network }: { network: NetworkMonitor }): ReactElement {
  const time = useSyncExternalStore(subscribeToClock, formatCurrentTime);
  const isOnline = useSyncExternalStore(
    listener => network.onChange(listener),
    () => network.isOnline(),
  );
  const iconNames = isOnline
    ? (['signal', 'wifi', 'battery'] as const)
    : (['airplane', 'battery'] as const);
  return (
    <div aria-hidden>
      <div
        className="system-bar status-bar"
        data-text={time}
        style={{ height: SAFE_AREA_INSETS.top }}
      >
        <div>
          {iconNames.map(name => (
            <MaterialDesignIcons key={name} name={name} size={16} color="inherit" />
          ))}
        </div>
      </div>
      <div className="system-bar home-bar" style={{ height: SAFE_AREA_INSETS.bottom }} />
    </div>
  );
}

export function PhoneScreen({
  network,
  children,
}: PropsWithChildren<{ network: NetworkMonitor }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
      {createPortal(<SystemBars network={network} />, document.body)}
    </GestureHandlerRootView>
  );
}
