import { screen } from '@testing-library/react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { renderAgentHome } from '../../../dev/testing/agentScreens';
import { buildEvent } from '../../../dev/testing/builders';
import { enterText } from '../../../dev/testing/formActions';
import { applyChange } from '../../../dev/testing/renderApp';
import { createHtmlResponse } from '../../../dev/testing/responses';
import { getButton, pressButton, pressControl } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const SUBMIT_LABEL = 'Review before publishing';
const UPDATES_PATH = '/staff/events/{id}/updates';

const event = buildEvent({ severity: 2 });
let server;

async function openEvent(snapshot = {}) {
  ({ server } = await renderAgentHome({
    snapshot: { crisisLevel: 'active', events: [event], ...snapshot },
  }));
  await pressControl('tab', /Events/);
  await pressButton(/Gas leak/);
}

async function publishFailingUpdate() {
  await openEvent();
  server.addRoute('POST', UPDATES_PATH, () => createHtmlResponse(504));
  await enterText('Message in French', 'Le vent tourne.');
  await pressButton(SUBMIT_LABEL, 'Publish and alert', 'Edit');
}

function getRequestBodies(path) {
  return Promise.all(server.getRequests('POST', path).map(request => request.json()));
}

it('sends only the fields that the agent changed', async () => {
  await openEvent();
  await enterText('Message in French', 'Le vent tourne.');
  await pressControl('radio', 'Extreme');

  await pressButton(SUBMIT_LABEL, 'Publish and alert');

  expect(await getRequestBodies(UPDATES_PATH)).toMatchObject([
    { updateText: { fr: 'Le vent tourne.' }, severity: 4, instruction: null, radiusMeters: null },
  ]);
});

it('retries an unchanged draft under the same id', async () => {
  await publishFailingUpdate();
  await pressButton('Close', 'Keep for later', /Continue the update/);

  await pressButton(SUBMIT_LABEL, 'Publish and alert');

  const [firstBody, secondBody] = await getRequestBodies(UPDATES_PATH);
  expect(secondBody.id).toBe(firstBody.id);
});

it('sends an edited draft under a new id', async () => {
  await publishFailingUpdate();
  await enterText('Message in French', 'Le vent tombe.');

  await pressButton(SUBMIT_LABEL, 'Publish and alert');

  const [firstBody, secondBody] = await getRequestBodies(UPDATES_PATH);
  expect(secondBody.id).not.toBe(firstBody.id);
});

it('closes an event with no message', async () => {
  await openEvent();
  await pressControl('radio', 'Close the event');

  await pressButton(SUBMIT_LABEL, 'Close and notify');

  expect(await getRequestBodies('/staff/events/{id}/close')).toEqual([{}]);
});

it('requires the French message of a closure that has an English one', async () => {
  await openEvent();
  await pressControl('radio', 'Close the event');
  await pressControl('switch', /Add English/);
  await enterText('Message in English', 'The leak is sealed.');

  await pressButton(SUBMIT_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent('Say what has changed.');
});

it('says when a colleague closed the event', async () => {
  await openEvent();

  await applyChange(() =>
    server.updateSnapshot(BERRE.id, { events: [{ ...event, status: 'closed' }] }),
  );

  expect(screen.getByText('This event is already closed.')).toBeVisible();
});

it('keeps an agent from changing a real event during an exercise', async () => {
  await openEvent({ isExercise: true });

  expect(getButton(SUBMIT_LABEL)).toBeDisabled();
});
