import { screen } from '@testing-library/react-native';
import { BERRE, SALON } from '../../../dev/demo/municipalities';
import { renderAgentHome, submitSignIn } from '../../../dev/testing/agentScreens';
import { STAFF_EVENTS_PATH } from '../../../dev/testing/FakeStaffRoutes';
import { enterText, pressMap } from '../../../dev/testing/formActions';
import { applyChange, restartApp } from '../../../dev/testing/renderApp';
import { createHtmlResponse } from '../../../dev/testing/responses';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const SUBMIT_LABEL = 'Review before publishing';

let server, staff, phone;

async function fillEventForm(snapshot = {}) {
  ({ server, staff, phone } = await renderAgentHome({
    snapshot: { crisisLevel: 'active', ...snapshot },
  }));
  await pressButton('Publish an event');
  await pressControl('radio', 'Technological');
  await pressControl('radio', 'Extreme');
  await enterText('Title in French', 'Fuite de gaz');
  await enterText('Description in French', 'Un nuage se déplace.');
  await pressMap(BERRE.position);
}

async function publishWithLostResponse() {
  const removeRoute = server.addRoute('POST', STAFF_EVENTS_PATH, async (request, { id }) => {
    await staff.storeEvent(request, id);
    return createHtmlResponse(504);
  });
  await pressButton(SUBMIT_LABEL, 'Publish and alert');
  removeRoute();
}

describe('permissions', () => {
  it('tells an agent why they cannot publish outside a crisis', async () => {
    await renderAgentHome();

    await pressControl('tab', 'Events');

    expect(screen.getByText(/only while the crisis cell is active/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Publish an event' })).toBeNull();
  });

  it('lets an editor publish outside a crisis', async () => {
    await renderAgentHome({ account: { role: 'editor' } });

    expect(getButton('Publish an event')).toBeVisible();
  });

  it('blocks publication and keeps the text when the crisis ends', async () => {
    await fillEventForm();

    await applyChange(() => server.updateSnapshot(BERRE.id, { crisisLevel: 'none' }));

    expect(getButton(SUBMIT_LABEL)).toBeDisabled();
    expect(screen.getByLabelText('Title in French')).toHaveDisplayValue('Fuite de gaz');
  });
});

describe('confirmation', () => {
  it('shows the notification and the device count before publishing', async () => {
    await fillEventForm();

    await pressButton(SUBMIT_LABEL);

    expect(getHeading('Alert 4,812 devices?')).toBeVisible();
    expect(screen.getByText(/what people in Berre/)).toBeVisible();
    expect(screen.getByText('Evacuate the area.')).toBeVisible();
    expect(staff.publishedEvents).toEqual([]);
  });

  it.each([
    [{ willNotify: false }, /Nobody will be notified/],
    [{ isMapped: false }, /not on the map/],
  ])('explains a preview with %j', async (preview, message) => {
    await fillEventForm();
    Object.assign(staff.preview, preview);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText(message)).toBeVisible();
  });

  it('refuses a pin outside the municipality', async () => {
    await fillEventForm();

    await pressMap(SALON.position);
    await pressButton(SUBMIT_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent('Place the pin inside the municipality.');
  });
});

describe('publication', () => {
  it('sends the instruction, the zone, the sheet and the English text', async () => {
    await fillEventForm();
    await pressButton(/^Instruction/);
    await pressControl('radio', 'Evacuate the area');
    await pressButton(/^Affected zone/);
    await pressControl('radio', /^2\skm/);
    await pressButton(/^Reflex sheet/);
    await pressControl('radio', 'Flood');
    await pressControl('switch', /Add English/);
    await enterText('Title in English', 'Gas leak');

    await pressButton(SUBMIT_LABEL, 'Publish and alert');

    expect(screen.getByText('Event published')).toBeVisible();
    expect(staff.publishedEvents).toMatchObject([
      {
        category: 'technological',
        severity: 4,
        title: { fr: 'Fuite de gaz', en: 'Gas leak' },
        description: { fr: 'Un nuage se déplace.', en: null },
        instruction: 'evacuate',
        radiusMeters: 2000,
        articleId: 'flood',
        ...BERRE.position,
      },
    ]);
  });

  it('publishes once when a lost response is retried after a kill', async () => {
    await fillEventForm();
    await publishWithLostResponse();

    await restartApp(phone);
    await pressButton('Settings', /^Agent/, /Continue the draft/, SUBMIT_LABEL);

    expect(screen.getByText('Event published')).toBeVisible();
    expect(staff.publishedEvents).toHaveLength(1);
  });

  it('returns to sign-in on a 401 and keeps the draft', async () => {
    await fillEventForm();
    staff.hasSession = false;

    await pressButton(SUBMIT_LABEL);
    expect(screen.getByText('Your session has expired. Your draft is kept.')).toBeVisible();
    await submitSignIn();
    await pressButton(/Continue the draft/);

    expect(screen.getByLabelText('Title in French')).toHaveDisplayValue('Fuite de gaz');
  });
});

describe('a draft edited after a lost response', () => {
  async function publishEditedDraft(label, text) {
    await fillEventForm();
    await publishWithLostResponse();
    await pressButton('Edit');
    await enterText(label, text);
    await pressButton(SUBMIT_LABEL);
  }

  it.each([
    ['Description in French', 'Le nuage atteint le port.', 'Le nuage atteint le port.'],
    ['Title in French', 'Fuite de chlore', 'Fuite de chlore\nUn nuage se déplace.'],
  ])('becomes an update that holds the edited "%s"', async (label, text, expectedMessage) => {
    await publishEditedDraft(label, text);

    await pressButton('Update this event');

    expect(screen.getByLabelText('Message in French')).toHaveProp('value', expectedMessage);
  });

  it('can be published as another event', async () => {
    await publishEditedDraft('Title in French', 'Fuite de chlore');

    await pressButton('Make it another event', SUBMIT_LABEL, 'Publish and alert');

    const titles = staff.publishedEvents.map(event => event.title.fr);
    expect(titles).toEqual(['Fuite de gaz', 'Fuite de chlore']);
  });

  it('is kept when the agent leaves without choosing', async () => {
    await publishEditedDraft('Title in French', 'Fuite de chlore');

    await pressButton('Close', /Continue the draft/);

    expect(screen.getByLabelText('Title in French')).toHaveDisplayValue('Fuite de chlore');
  });

  it('is removed once it has become an update', async () => {
    await publishEditedDraft('Title in French', 'Fuite de chlore');

    await pressButton('Update this event', 'Close', 'Keep for later');

    expect(getButton(/^Continue the/)).toHaveAccessibleName(/Continue the update/);
  });
});

describe('exercise', () => {
  it('tells the server that the form showed an exercise', async () => {
    await fillEventForm({ isExercise: true });
    expect(screen.getByText('Exercise')).toBeVisible();

    await pressButton(SUBMIT_LABEL, 'Publish and alert');

    expect(staff.publishedEvents).toMatchObject([{ expectedIsExercise: true }]);
  });

  it('warns when an exercise’s draft would become a real event', async () => {
    await fillEventForm({ isExercise: true });

    await applyChange(() => server.updateSnapshot(BERRE.id, { isExercise: false }));

    expect(screen.getByText('The exercise is over')).toBeVisible();
  });
});
