import { expect } from '@playwright/test';

import type { StaffClient } from '../../dev/demo/staffClient';
import type { LocalNotification } from '../../src/platform/notifications';
import type { Phone } from './phone';

/** Waits until the displayed notifications, as title and body, match `patterns` one for one. */
export async function expectNotifications(
  phone: Phone,
  patterns: RegExp[],
): Promise<LocalNotification[]> {
  await expect
    .poll(async () => (await phone.getNotifications()).map(({ title, body }) => `${title} ${body}`))
    .toEqual(patterns.map(pattern => expect.stringMatching(pattern)));
  return phone.getNotifications();
}

/** Waits for the notification of the event or warning `subjectId`, and presses it. */
export async function openNotification(phone: Phone, subjectId: string): Promise<void> {
  await expect(async () => {
    const notifications = await phone.getNotifications();
    const notification = notifications.find(({ data }) => Object.values(data).includes(subjectId));
    await phone.pressNotification(notification.id);
  }).toPass();
}

/** Every notification that has alerted the user, oldest first. */
export async function getAudibleNotifications(phone: Phone): Promise<LocalNotification[]> {
  return (await phone.getDeviceState()).notificationHistory.filter(({ isSilent }) => !isSilent);
}

export async function expectRegisteredDeviceCount(
  staff: StaffClient,
  municipalityId: string,
  expectedCount: number,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await expect
    .poll(async () => (await staff.GET('/staff/municipalities/{id}/statistics', { params })).data)
    .toMatchObject({ registeredDeviceCount: expectedCount });
}
