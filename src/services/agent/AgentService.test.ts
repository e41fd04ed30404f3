import { BERRE } from '../../../dev/demo/municipalities';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  DEVICE_TOKEN,
  FakeStaffRoutes,
  STAFF_CREDENTIALS,
  STAFF_REPORTS_PATH,
  STAFF_TOKEN,
} from '../../../dev/testing/FakeStaffRoutes';
import { createProblemResponse } from '../../../dev/testing/responses';
import { launchPhone } from '../../../dev/testing/TestPhone';
import { advanceTime } from '../../../dev/testing/time';

jest.useFakeTimers();

let server, staff, phone;

beforeEach(async () => {
  server = new FakeServer();
  staff = new FakeStaffRoutes(server);
  phone = await launchPhone({ server });
  await phone.runtime.agent.signIn(STAFF_CREDENTIALS);
});

const getSessionStatus = () => phone.getState().agent.sessionStatus;
const getStoredText = storage => [...storage.values.values()].join();
const refreshReports = () => phone.runtime.agent.reviewQueue.refreshReports(BERRE.id);

it('keeps the token in the keychain and nowhere else', async () => {
  await phone.runtime.flushStore();

  expect(getStoredText(phone.platform.keychain)).toContain(STAFF_TOKEN);
  expect(getStoredText(phone.platform.storage)).not.toContain(STAFF_TOKEN);
  expect(JSON.stringify(phone.getState())).not.toContain(STAFF_TOKEN);
});

it('restores the session after a restart with no network', async () => {
  await phone.restart({ isOnline: false });

  expect(getSessionStatus()).toBe('signedIn');
});

it('ends the session after 12 hours with no request', async () => {
  jest.setSystemTime(Date.now() + 12 * 60 * 60 * 1000);

  await advanceTime(1000);

  expect(getSessionStatus()).toBe('expired');
  expect(getStoredText(phone.platform.keychain)).not.toContain(STAFF_TOKEN);
});

it('ends the session on a 401', async () => {
  staff.hasSession = false;

  await expect(refreshReports()).rejects.toMatchObject({ status: 401 });

  expect(getSessionStatus()).toBe('expired');
});

it('ignores a late 401 for an earlier session', async () => {
  server.addRoute('GET', STAFF_REPORTS_PATH, async () => {
    await phone.runtime.agent.signIn(STAFF_CREDENTIALS);
    return createProblemResponse(401, 'unauthorized');
  });

  await expect(refreshReports()).rejects.toMatchObject({ status: 401 });

  expect(getSessionStatus()).toBe('signedIn');
});

it('signs out with no network', async () => {
  await phone.updateDevice({ isOnline: false });

  await phone.runtime.agent.signOut();
  await phone.restart();

  expect(getSessionStatus()).toBe('signedOut');
});

it('sends the device token again after a sign-out and a restart', async () => {
  await phone.runtime.agent.signOut();
  await phone.restart();

  await phone.runtime.agent.signIn(STAFF_CREDENTIALS);

  const [, request] = server.getRequests('POST', '/sessions');
  expect(await request.json()).toEqual({ ...STAFF_CREDENTIALS, deviceToken: DEVICE_TOKEN });
});

it('removes both tokens when the user erases their data', async () => {
  await phone.runtime.eraseData();

  expect(getStoredText(phone.platform.keychain)).not.toContain(DEVICE_TOKEN);
  expect(getStoredText(phone.platform.keychain)).not.toContain(STAFF_TOKEN);
});
