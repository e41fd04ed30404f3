import { AppState } from 'react-native';
import { appStateMonitor } from './appState';

function changeAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('ignores the inactive state of a permission prompt', () => {
  const listener = jest.fn();
  appStateMonitor.onChange(listener);

  ['inactive', 'active'].forEach(changeAppState);

  expect(listener).not.toHaveBeenCalled();
});

test('reports leaving and resuming once each', () => {
  const listener = jest.fn();
  appStateMonitor.onChange(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(changeAppState);

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});
