import type { Notification, Topic } from '../../api/schema';

/** What a device asks to be alerted about. */
export interface Subscription {
  municipalityIds: string[];
  topics: Topic[];
}

/** An all-clear and a test do not depend on the toggles. */
export function matchesTopics(notification: Notification, topics: readonly Topic[]): boolean {
  return notification.kind !== 'alert' || notification.topics.some(topic => topics.includes(topic));
}

/** The server filters too, but by the last registration that reached it, which can be outdated. */
export function isNotificationRelevant(
  notification: Notification,
  subscription: Subscription,
  now: number,
): boolean {
  const hasExpired = notification.expiresAt !== null && now >= Date.parse(notification.expiresAt);
  const matchesMunicipality =
    notification.kind === 'test' ||
    notification.municipalityIds.some(id => subscription.municipalityIds.includes(id));
  return !hasExpired && matchesMunicipality && matchesTopics(notification, subscription.topics);
}
