import { BERRE } from '../../dev/demo/municipalities';
import {
  createOpenShelter,
  fetchSnapshot,
  publishEvent,
  setCrisis,
  setReporting,
} from '../../dev/demo/staffActions';
import { runQuery } from '../../dev/server/database';
import { expect } from '../support/fixtures';
import { expectNotifications, expectRegisteredDeviceCount } from '../support/notifications';
import { expireSessions, SHELTER, submitReport } from '../support/testData';
import { test } from './reportFixtures';

const SUBMIT_LABEL = 'Review before publishing';

test.describe('review queue', () => {
  test('the second reviewer sees the first one’s decision', async ({
    server,
    staff,
    openAgent,
  }) => {
    await setReporting(staff, BERRE.id, true);
    await submitReport(server, { note: 'Flooded road' });
    const editor = await openAgent('editeur.berre');
    await editor.pressButton(/Flooded road/);

    await (await openAgent()).pressButton(/Flooded road/, 'Accept');

    await editor.expectText(/Already accepted by agent.berre/);
  });

  test('scrolling 5,000 pending reports loads pages and unmounts earlier rows', async ({
    server,
    openAgent,
  }) => {
    await runQuery(
      server.installation.settings.DATABASE_URL,
      `INSERT INTO report (id, municipality_id, theme_id, lat, lng, note, status, created_at, received_at)
       SELECT gen_random_uuid(), $1, 'natural', 43.48 + n * 0.00001, 5.17, 'Report ' || n, 'pending',
              now() - n * interval '1 second', now() - n * interval '1 second'
       FROM generate_series(1, 5000) AS n`,
      [BERRE.id],
    );
    const agent = await openAgent();
    await agent.expectText('Pending (5,000)');
    const list = agent.phone.page.getByTestId('agent-list');

    await expect(async () => {
      await list.evaluate(element => element.scrollBy(0, element.scrollHeight));
      expect(await agent.getText(/^Report [3-9]\d\d$/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });

    expect(await agent.getText(/^Report \d+$/).count()).toBeLessThan(200);
  });
});

test.describe('during a crisis', () => {
  test.beforeEach(({ staff }) => setCrisis(staff, BERRE.id, { level: 'active' }));

  test('a resident receives the notification that the agent confirmed', async ({
    staff,
    openAgent,
    openResident,
  }) => {
    const resident = await openResident({ notificationPermission: 'granted' });
    await expectRegisteredDeviceCount(staff, BERRE.id, 1);
    const agent = await openAgent();
    await agent.fillEvent();
    await agent.pressButton(SUBMIT_LABEL);
    await agent.expectText('Alert 1 device?');
    const confirmationText = await agent.phone.page.getByRole('dialog').textContent();

    await agent.pressButton('Publish and alert');

    const [notification] = await expectNotifications(resident.phone, [/uite de gaz/]);
    expect(confirmationText).toContain(notification.title + notification.body);
  });

  test('a new instruction reaches a resident', async ({ staff, openAgent, openResident }) => {
    await publishEvent(staff, BERRE);
    const resident = await openResident({ notificationPermission: 'granted' });
    const agent = await openAgent();
    await agent.getControl('tab', /Events/).click();
    await agent.pressButton(/Gas leak/);
    await agent.getControl('textbox', 'Message in French').fill('Le vent tourne.');
    await agent.selectOption('Instruction', 'Evacuate the area');

    await agent.pressButton(SUBMIT_LABEL, 'Publish and alert');

    await expectNotifications(resident.phone, [/Evacuate the area/]);
  });

  test('an agent closes an event', async ({ staff, openAgent }) => {
    await publishEvent(staff, BERRE);
    const agent = await openAgent();
    await agent.getControl('tab', /Events/).click();
    await agent.pressButton(/Gas leak/);
    await agent.getControl('radio', 'Close the event').click();

    await agent.pressButton(SUBMIT_LABEL, 'Close and notify');

    await agent.expectText('Ended');
  });

  test('an event whose response was lost is published once', async ({ staff, openAgent }) => {
    const agent = await openAgent();
    await agent.fillEvent();
    await agent.publishWithLostResponse();

    await agent.pressButton('Publish and alert');

    await agent.expectText('Event published');
    expect((await fetchSnapshot(staff, BERRE.id)).events).toHaveLength(1);
  });

  test('a title edited after a lost response is published in an update', async ({
    staff,
    openAgent,
  }) => {
    const agent = await openAgent();
    await agent.fillEvent();
    await agent.publishWithLostResponse();
    await agent.pressButton('Edit');
    await agent.getControl('textbox', 'Title in French').fill('Fuite de chlore');

    await agent.pressButton(SUBMIT_LABEL, 'Update this event', SUBMIT_LABEL, 'Publish');

    await agent.expectText('Update published');
    const [event] = (await fetchSnapshot(staff, BERRE.id)).events;
    expect(event.updates[0].text.fr).toContain('Fuite de chlore');
  });

  test('a draft is published after an expired session and a kill', async ({
    server,
    openAgent,
  }) => {
    const agent = await openAgent();
    await agent.fillEvent();
    await agent.pressButton(SUBMIT_LABEL);
    await agent.expectText('Publish and alert');
    await expireSessions(server);
    await agent.pressButton('Publish and alert');
    await agent.expectText('Your session has expired. Your draft is kept.');

    await agent.phone.restartApp();
    await agent.signIn();
    await agent.pressButton(/Continue the draft/, SUBMIT_LABEL, 'Publish and alert');

    await agent.expectText('Event published');
    await agent.expectText('Fuite de gaz sur le site industriel');
  });

  test('an agent marks a shelter as full', async ({ staff, openAgent }) => {
    await createOpenShelter(staff, BERRE.id, SHELTER);
    const agent = await openAgent();
    await agent.getControl('tab', 'Shelters').click();

    await agent.getControl('radio', 'Full').click();

    await expect(agent.getControl('radio', 'Full')).toBeChecked();
    await expect
      .poll(() => fetchSnapshot(staff, BERRE.id))
      .toMatchObject({ shelters: [{ status: 'full' }] });
  });
});

test('an exercise that ends during the confirmation publishes nothing real', async ({
  staff,
  openAgent,
}) => {
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
  const agent = await openAgent();
  await agent.fillEvent();
  await agent.pressButton(SUBMIT_LABEL);
  await agent.expectText('Publish and alert');
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: false });

  await agent.pressButton('Publish and alert');

  await agent.expectText(/An exercise has just started or ended/);
  expect((await fetchSnapshot(staff, BERRE.id)).events).toEqual([]);
});

test('an editor is told that a minor event will be silent and unmapped', async ({ openAgent }) => {
  const editor = await openAgent('editeur.berre');
  await editor.fillEvent();
  await editor.getControl('radio', 'Minor').click();

  await editor.pressButton(SUBMIT_LABEL);

  await editor.expectText(/Nobody will be notified/);
  await editor.expectText(/not on the map/);
});
