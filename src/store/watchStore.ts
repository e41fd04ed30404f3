import type { Unsubscribe } from '../platform/types';
import type { AppStore, RootState } from './store';

/** Calls `onChange` whenever the selected value changes. `onChange` may dispatch. */
export function watchStore<T>(
  store: AppStore,
  select: (state: RootState) => T,
  onChange: (value: T) => void,
): Unsubscribe {
  let previous = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previous) {
      previous = value;
      onChange(value);
    }
  });
}

/** Runs `effect` now, and again after its cleanup whenever the selected value changes. */
export function runStoreEffect<T>(
  store: AppStore,
  select: (state: RootState) => T,
  effect: (value: T) => Unsubscribe | undefined,
): Unsubscribe {
  let cleanup = effect(select(store.getState()));
  const unwatch = watchStore(store, select, value => {
    cleanup?.();
    cleanup = effect(value);
  });
  return () => {
    unwatch();
    cleanup?.();
  };
}
