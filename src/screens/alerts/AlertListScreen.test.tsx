import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/testing/builders';
import {
  getButton,
  getHeading,
  pressButton,
  renderBerre,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const EVENT_COUNT = 100;
/** Home shows one event as its lead card and 20 as rows. */
const SHOW_MORE_LABEL = 'Show 79 more';

function renderManyEvents() {
  const events = Array.from({ length: EVENT_COUNT }, () => buildEvent());
  return renderBerre({ snapshot: { events } });
}

it('says how many open events Home leaves out', async () => {
  await renderManyEvents();

  expect(getButton(SHOW_MORE_LABEL)).toBeOnTheScreen();
});

it('opens the events in a virtualized list', async () => {
  await renderManyEvents();

  await pressButton(SHOW_MORE_LABEL);

  expect(getHeading('Events in progress')).toBeOnTheScreen();
  expect(screen.getAllByText('Gas leak').length).toBeLessThan(EVENT_COUNT);
});
