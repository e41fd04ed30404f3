import { BERRE } from '../../dev/demo/municipalities';
import {
  createOpenShelter,
  publishEvent,
  publishWarning,
  setCrisis,
  updateEvent,
} from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import { expectNotifications, openNotification } from '../support/notifications';

const IN_BERRE = { systemLanguage: 'en', locationMode: 'foreground', position: BERRE.position };

async function openMap(openPhone) {
  const phone = await openPhone(IN_BERRE);
  await phone.page.getByRole('tab', { name: 'Map' }).click();
  return phone;
}

test('the Map shows no marker until a warning is in force', async ({ staff, openPhone }) => {
  await publishEvent(staff, BERRE);
  const { page } = await openMap(openPhone);
  await expect(page.getByText('No current warning — no events to display.')).toBeVisible();
  await expect(page.getByTestId('map-marker')).toHaveCount(0);

  await publishWarning(staff, [BERRE.id]);

  await expect(page.getByTestId('map-marker')).toHaveCount(1);
});

test('a marker opens its event, which says that the phone is in the zone', async ({
  staff,
  openPhone,
}) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await publishEvent(staff, BERRE, { lat: 43.487, lng: 5.176 });
  const { page } = await openMap(openPhone);

  await page.getByTestId('map-marker').click();

  await expect(page.getByText('You are inside the zone', { exact: true })).toBeVisible();
});

test.describe('the list sheet', () => {
  const DRAG_STEP_COUNT = 10;

  const getSheetHeader = page => page.getByRole('button', { name: '1 event in progress' });

  async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Playwright's touchscreen can only tap. */
  async function dragWithTouch(page, { x, y }, offsetY) {
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [{ x, y }]);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await sendTouch('touchMove', [{ x, y: y + (offsetY * step) / DRAG_STEP_COUNT }]);
    }
    await sendTouch('touchEnd', []);
  }

  async function dragWithMouse({ mouse }, { x, y }, offsetY) {
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x, y + offsetY, { steps: DRAG_STEP_COUNT });
    await mouse.up();
  }

  test.beforeEach(async ({ staff }) => {
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await publishEvent(staff, BERRE);
  });

  for (const [pointerType, dragPointer] of [
    ['touch', dragWithTouch],
    ['mouse', dragWithMouse],
  ]) {
    test(`expands and collapses with a ${pointerType} drag`, async ({ openPhone }) => {
      const { page } = await openMap(openPhone);
      const header = getSheetHeader(page);
      const collapsedCenter = await getCenter(header);

      await dragPointer(page, collapsedCenter, -150);
      await expect(header).toHaveAttribute('aria-expanded', 'true');
      await expect
        .poll(async () => (await getCenter(header)).y)
        .toBeLessThan(collapsedCenter.y - 150);

      await dragPointer(page, await getCenter(header), 150);
      await expect.poll(() => getCenter(header)).toEqual(collapsedCenter);
    });
  }
});

test.describe('shelters', () => {
  async function startEvacuation(staff) {
    for (const [name, lat] of [
      ['Far school', 43.53],
      ['Near gym', 43.5],
      ['Exposed hall', 43.478],
    ]) {
      const shelter = {
        name,
        lat,
        lng: 5.168,
        address: '1 rue Exemple',
        isWheelchairAccessible: true,
      };
      await createOpenShelter(staff, BERRE.id, shelter);
    }
    await setCrisis(staff, BERRE.id, { level: 'active' });
    return publishEvent(staff, BERRE, { instruction: 'evacuate', radiusMeters: 1000 });
  }

  const getShelterNames = page =>
    page.getByText(/^(Far school|Near gym|Exposed hall)$/).filter({ visible: true });

  test('outside the zone are listed nearest first, offline too', async ({ staff, openPhone }) => {
    await startEvacuation(staff);
    const phone = await openPhone(IN_BERRE);
    await expectNotifications(phone, [/Evacuate/]);
    await phone.runBackgroundTask('periodicFetch');

    await phone.setOnline(false);
    await phone.restartApp();
    await phone.page.getByRole('tab', { name: 'Map' }).click();

    await expect(getShelterNames(phone.page)).toHaveText(['Near gym', 'Far school']);
  });

  test('are suggested on an evacuation, until it says to shelter indoors', async ({
    staff,
    openPhone,
  }) => {
    const event = await startEvacuation(staff);
    const phone = await openPhone(IN_BERRE);
    await openNotification(phone, event.id);
    await expect(getShelterNames(phone.page)).toHaveText(['Near gym', 'Far school']);

    await updateEvent(staff, event.id, {
      updateText: { fr: 'Le vent a tourné.', en: null },
      instruction: 'shelterIndoors',
    });

    await expect(getShelterNames(phone.page)).toHaveCount(0);
  });
});

test.describe('an exercise', () => {
  async function startExercise(staff) {
    await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
    return publishEvent(staff, BERRE, { severity: 4 });
  }

  test('is labelled in its notification, which is not urgent', async ({ staff, openPhone }) => {
    await startExercise(staff);

    const [notification] = await expectNotifications(await openPhone(IN_BERRE), [/exercise/i]);

    expect(notification.channel).not.toBe('urgent');
  });

  test('is labelled on its marker, its detail and its shared text', async ({
    staff,
    openPhone,
  }) => {
    await startExercise(staff);
    const phone = await openMap(openPhone);
    await expect(phone.page.getByTestId('map-marker')).toHaveAccessibleName(/^Exercise/);

    await phone.page.getByTestId('map-marker').click();
    await expect(phone.page.getByText('This is an exercise', { exact: true })).toBeVisible();
    await phone.page.getByRole('button', { name: 'Share' }).click();

    const [sharedContent] = (await phone.getDeviceState()).sharedContents;
    expect(sharedContent.message).toMatch(/^\[EXERCISE\]/);
  });

  test('does not label a real warning', async ({ staff, openPhone }) => {
    await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
    await publishWarning(staff, [BERRE.id]);

    const [{ title, body }] = await expectNotifications(await openPhone(IN_BERRE), [/Orange/]);

    expect(title + body).not.toMatch(/exercise/i);
  });

  test('leaves the Map when a real crisis starts', async ({ staff, openPhone }) => {
    await startExercise(staff);
    const { page } = await openMap(openPhone);
    await expect(page.getByTestId('map-marker')).toHaveCount(1);

    await setCrisis(staff, BERRE.id, { level: 'active' });

    await expect(page.getByTestId('map-marker')).toHaveCount(0);
    await expect(page.getByRole('button', { name: /^Exercise, Gas leak.*Ended/ })).toBeVisible();
  });
});
