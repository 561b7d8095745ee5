import { BUTTON_LABELS, CATEGORIES, CHANNEL_NAMES, CHANNELS, type Notifier } from "@/reminders";

import { createEvents, type Events } from "./events";
import type { Library, System } from "./library";
import { listedOf, opensApp, payloadOf } from "./payload";
import { trackTriggers } from "./triggers";

/** Declares Android's channels and iOS's sets of buttons. Each call does nothing on the other system. */
async function register({ default: notifee, AndroidImportance }: Library): Promise<void> {
  await notifee.createChannels(
    CHANNELS.map((id) => ({
      id,
      name: CHANNEL_NAMES[id],
      importance: id === "reminders" ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: "default",
      vibration: true,
    })),
  );
  await notifee.setNotificationCategories(
    Object.entries(CATEGORIES).map(([id, buttons]) => ({
      id,
      actions: buttons.map((button) => ({
        id: button,
        title: BUTTON_LABELS[button],
        foreground: opensApp("ios", button),
      })),
    })),
  );
}

export function createAdapter(
  library: Library,
  system: System,
): Pick<Events, "listen"> & { notifier: Notifier } {
  const { default: notifee, AlarmType, AndroidNotificationSetting, AuthorizationStatus } = library;
  const { listen, launchPress } = createEvents(library, system);
  const triggers = trackTriggers(library, system);
  let registered = false;

  async function ready(): Promise<void> {
    if (!registered) await register(library);
    registered = true;
  }

  const notifier: Notifier = {
    async schedule(id, fireAt, title, body, { category, arming }) {
      // Notifee refuses a time in the past, but takes NaN and never fires it.
      if (!Number.isFinite(fireAt)) throw new RangeError(`${id} has no time to fire at`);
      await ready();
      await triggers.untilFree(id);
      await notifee.createTriggerNotification(
        payloadOf(library, system, { id, title, body, arming }, category),
        {
          type: library.TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // Without the permission an exact alarm is accepted, listed and never fired.
          alarmManager: {
            type: arming.exact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },
    cancel: (id) => triggers.cancel([id]),
    async cancelAll() {
      await triggers.cancel(await triggers.liveIds());
      await notifee.cancelDisplayedNotifications();
    },
    async show(id, title, body, category) {
      await ready();
      await notifee.displayNotification(
        payloadOf(library, system, { id, title, body, arming: null }, category),
      );
    },
    dismiss: (id) => notifee.cancelDisplayedNotifications([id]),
    async pending() {
      const [ids, details] = await Promise.all([triggers.liveIds(), notifee.getTriggerNotifications()]);
      // iOS gives an empty entry for a request that Notifee did not make. Only the list of ids has those.
      const byId = new Map(details.map(({ notification }) => [notification?.id, notification]));
      return ids.map((id) => listedOf(id, byId.get(id)));
    },
    async showing() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id, notification }) => (id ? [listedOf(id, notification)] : []));
    },
    async access() {
      await ready();
      const [{ authorizationStatus, android }, blocked] = await Promise.all([
        notifee.getNotificationSettings(),
        Promise.all(CHANNELS.map((channel) => notifee.isChannelBlocked(channel))),
      ]);
      return {
        granted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
        exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
        blocked: CHANNELS.filter((_, index) => blocked[index]),
      };
    },
    async requestPermission() {
      await ready();
      await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
        provisional: false,
      });
    },
    openSettings: (page) =>
      page === "alarms" ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings(page),
    launchPress,
  };
  return { notifier, listen };
}
