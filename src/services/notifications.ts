import { getAdapters } from "@/adapters/adapters";
import type { LocalNotification } from "@/adapters/notifications";
import { getServerNow } from "@/stores/clock.store";
import { useMuteStore } from "@/stores/mute.store";

interface AppNotification extends LocalNotification {
  /** A server time in milliseconds. Without it the notification is shown now. */
  scheduledAt?: number;
  /** Shown in phone-away mode too: only the rescue call and the safety check-in reminder. */
  isUrgent?: boolean;
}

/** The OS refuses a trigger that has passed by the time it is registered. */
const MIN_SCHEDULE_DELAY_MS = 1000;

/** Every notification passes through here, which is how phone-away mode mutes them. */
export async function presentNotification(notification: AppNotification): Promise<void> {
  const { notifications } = getAdapters();
  const now = getServerNow();
  const time = notification.scheduledAt ?? now;
  if (time < useMuteStore.getState().mutedUntil && !notification.isUrgent) {
    await notifications.cancel(notification.id);
  } else if (time - now < MIN_SCHEDULE_DELAY_MS) {
    await notifications.show(notification);
  } else {
    await notifications.schedule(notification, new Date(Date.now() + time - now));
  }
}

export type Reminder = Omit<AppNotification, "channel"> & { scheduledAt: number };

/** Makes the future ones of `reminders` the only scheduled notifications of `group`. */
export async function replaceReminders(group: string, reminders: Reminder[]): Promise<void> {
  const { notifications } = getAdapters();
  const upcoming = reminders
    .filter(({ scheduledAt }) => scheduledAt > getServerNow())
    .map((reminder) => ({
      ...reminder,
      id: `${group}:${reminder.id}`,
      channel: "reminders" as const,
    }));
  const obsoleteIds = (await notifications.listScheduledIds()).filter(
    (id) => id.startsWith(`${group}:`) && !upcoming.some((reminder) => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map((id) => notifications.cancel(id)),
    ...upcoming.map(presentNotification),
  ]);
}
