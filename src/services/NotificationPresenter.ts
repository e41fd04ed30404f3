import type { Notification } from '../api/schema';
import { NOTIFICATION_CHANNELS } from '../api/schemas/notifications';
import { getTranslator } from '../i18n/i18n';
import { selectLanguage, selectNow, selectSubscription } from '../store/selectors';
import { notificationsShown } from '../store/slices/notificationsSlice';
import { tickClock } from './clock';
import { logUnexpectedError } from './logging';
import { getNotificationData } from './notificationData';
import { isNotificationRelevant } from './rules/notifications';
import { SerialQueue } from './scheduling/SerialQueue';
import type { ServiceContext } from './ServiceContext';

/** Only the first of a batch sounds, so an all-clear must not precede an alert of its channel. */
function compareByUrgency(left: Notification, right: Notification): number {
  return (
    NOTIFICATION_CHANNELS.indexOf(right.channel) - NOTIFICATION_CHANNELS.indexOf(left.channel) ||
    Number(left.isExercise) - Number(right.isExercise) ||
    Number(right.kind === 'alert') - Number(left.kind === 'alert') ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}

/** The one path by which a notification reaches the user, from the stream or from a fetch. */
export class NotificationPresenter {
  private readonly queue = new SerialQueue();

  constructor(private readonly context: ServiceContext) {}

  /**
   * `received` is the device's whole active list. Each id alerts the user once, across restarts,
   * and a displayed notification that is no longer in the list is cancelled.
   */
  showNotifications(received: readonly Notification[]): Promise<void> {
    return this.queue.enqueue(() => this.applyActiveList(received));
  }

  /** Cancels, with no network, those that expired or no longer match the subscription. */
  cancelObsoleteNotifications(): Promise<void> {
    return this.queue.enqueue(async () => {
      const { active } = this.context.store.getState().notifications;
      if (this.filterPresentable(active).length < active.length) {
        await this.applyActiveList(active);
      }
    });
  }

  /** Most urgent first. An all-clear makes sense only on a phone that showed the alert. */
  private filterPresentable(received: readonly Notification[]): Notification[] {
    tickClock(this.context.store);
    const state = this.context.store.getState();
    const shownEventIds = new Set(state.notifications.shown.map(({ eventId }) => eventId));
    return received
      .filter(item => isNotificationRelevant(item, selectSubscription(state), selectNow(state)))
      .filter(item => item.kind !== 'allClear' || shownEventIds.has(item.eventId))
      .sort(compareByUrgency);
  }

  private async applyActiveList(received: readonly Notification[]): Promise<void> {
    const { store, flushStore } = this.context;
    const active = this.filterPresentable(received);
    const shownIds = new Set(store.getState().notifications.shown.map(({ id }) => id));
    const newIds = active.map(({ id }) => id).filter(id => !shownIds.has(id));

    // Display first, record second: a kill in between repeats an alert instead of losing it.
    const newBannerIds = await this.updateSystemNotifications(active, newIds).catch(
      (error: unknown) => {
        logUnexpectedError(error);
        return newIds;
      },
    );
    store.dispatch(notificationsShown({ active, newBannerIds }));
    await flushStore('notifications').catch(logUnexpectedError);
  }

  /** Resolves with those of `newIds` that the system does not allow to be displayed. */
  private async updateSystemNotifications(
    active: readonly Notification[],
    newIds: string[],
  ): Promise<string[]> {
    const center = this.context.platform.notifications;
    const state = this.context.store.getState();
    const displayedIds = await center.getDisplayedIds();
    // Android posts asynchronously, so `displayedIds` can lack one that was just displayed.
    const knownIds = new Set([...displayedIds, ...state.notifications.active.map(({ id }) => id)]);
    const obsoleteIds = [...knownIds].filter(id => !active.some(item => item.id === id));
    await Promise.all(obsoleteIds.map(id => center.cancel(id)));
    if ((await center.getPermission()) !== 'granted') {
      return newIds;
    }

    const t = getTranslator(selectLanguage(state));
    await center.configureChannels(t('notifications.channels', { returnObjects: true }));
    // The most urgent one is displayed last, which puts it on top.
    for (const notification of [...active].reverse()) {
      const { id, channel, title, body } = notification;
      const previous = state.notifications.active.find(item => item.id === id);
      const isRewritten = previous?.title !== title || previous.body !== body;
      if (!previous || (isRewritten && displayedIds.includes(id))) {
        const data = getNotificationData(notification);
        await center.display({ id, channel, title, body, data, isSilent: id !== newIds[0] });
      }
    }
    if (newIds.length > 1) {
      await center.displayGroupSummary(t('notifications.groupTitle'));
    }
    const blockedChannels = await center.getBlockedChannels();
    return active
      .filter(({ id, channel }) => newIds.includes(id) && blockedChannels.includes(channel))
      .map(({ id }) => id);
  }
}
