import * as general from "@notifee/react-native/dist/types/Notification";
import * as android from "@notifee/react-native/dist/types/NotificationAndroid";
import * as triggers from "@notifee/react-native/dist/types/Trigger";

import { type Clock, instantOf, MINUTE, wallTimeAt } from "@/lib/time";

const { AuthorizationStatus, EventType } = general;

const IOS_LIMIT = 64;
/** Android deletes a cancelled row this many calls later, or once time has passed. */
const DELETION_LAG = 12;

const fromHtml = (html: string) =>
  html
    .replace(/<[^>]*>/g, "")
    .replace(/&lt;/g, "<")
    .replace(/&gt;/g, ">")
    .replace(/&amp;/g, "&");

/** Notifee and the system behind it, with the faults that docs/reminders.md lists. It outlives the app's process. */
export function fakeNotifee(system: "ios" | "android", clock: Clock) {
  const isAndroid = system === "android";
  const rows = new Map();
  const displayed = new Map();
  const dying = new Map<string, number>();
  const channels = new Map();
  let categories = [];
  let handlers = {};
  let initial = null;

  const device = {
    permission: "granted" as "unasked" | "granted" | "denied",
    exactAlarms: true,
    blockedChannels: new Set<string>(),
    inForeground: false,
    /** Everything that was ever shown, as the player saw it. */
    deliveries: [] as ReturnType<typeof seen>[],
    writes: 0,
    /** Asked before each call. */
    fails: (_call: string, _argument?: unknown) => false,
    /** How late an inexact alarm is. */
    lateness: () => 40 * MINUTE,
    /** Starts the app's process, for an event that finds it dead. */
    wake: () => {},
    onDelivery: (_delivery: ReturnType<typeof seen>) => {},
  };

  function seen(notification, at: number) {
    const asRead = isAndroid ? fromHtml : String;
    const buttons = isAndroid
      ? notification.android.actions
      : categories.find(({ id }) => id === notification.ios?.categoryId)?.actions;
    return {
      id: notification.id as string,
      title: asRead(notification.title),
      body: asRead(notification.body),
      buttons: (buttons ?? []).map(({ title }) => title),
      sounds: Boolean(
        isAndroid ? channels.get(notification.android.channelId).sound : notification.ios?.sound,
      ),
      at,
    };
  }

  async function emit(type, detail) {
    if (!handlers.background) device.wake();
    await (device.inForeground ? handlers.foreground : handlers.background)?.({ type, detail });
  }

  function display(notification) {
    const channel = notification.android?.channelId;
    const channelOpen = !isAndroid || (channels.has(channel) && !device.blockedChannels.has(channel));
    if (device.permission !== "granted" || !channelOpen) return;
    const delivery = seen(notification, clock.now());
    displayed.set(notification.id, { notification, delivery });
    device.deliveries.push(delivery);
    device.onDelivery(delivery);
    if (isAndroid || device.inForeground) void emit(EventType.DELIVERED, { notification });
  }

  function ageDeletions(by: number) {
    for (const [id, left] of dying) {
      if (left > by) dying.set(id, left - by);
      else if (dying.delete(id)) rows.delete(id);
    }
  }

  function addRow(notification, trigger, foreign = false) {
    const { type = triggers.AlarmType.SET_EXACT } = trigger.alarmManager ?? {};
    const exact = type >= triggers.AlarmType.SET_EXACT;
    rows.delete(notification.id);
    rows.set(notification.id, {
      notification,
      trigger,
      foreign,
      zone: clock.region().zone,
      addedAt: clock.now(),
      armed: !Number.isNaN(trigger.timestamp) && !(isAndroid && exact && !device.exactAlarms),
      lateBy: isAndroid && !exact ? device.lateness() : 0,
    });
    if (!isAndroid && rows.size > IOS_LIMIT) rows.delete(rows.keys().next().value);
  }

  /** iOS fires when the clock, in whatever zone, next shows the wall time that it stored. */
  function arrivalOf({ trigger: { timestamp }, zone, addedAt, lateBy }) {
    if (isAndroid) return timestamp + lateBy;
    const { day, time } = wallTimeAt(timestamp, zone);
    const first = instantOf(day, time, clock.region().zone) + (timestamp % MINUTE);
    return first <= addedAt && zone === clock.region().zone ? timestamp : first;
  }

  function nextAlarm() {
    let next = { at: Infinity, row: null };
    for (const row of rows.values()) {
      if (!row.armed || dying.has(row.notification.id)) continue;
      const { zone } = clock.region();
      if (row.arrival?.zone !== zone) row.arrival = { zone, at: arrivalOf(row) };
      if (row.arrival.at < next.at) next = { at: row.arrival.at, row };
    }
    return next;
  }

  const settings = () => ({
    authorizationStatus: {
      granted: AuthorizationStatus.AUTHORIZED,
      denied: AuthorizationStatus.DENIED,
      unasked: isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED,
    }[device.permission],
    android: {
      alarm: android.AndroidNotificationSetting[!isAndroid || device.exactAlarms ? "ENABLED" : "DISABLED"],
    },
  });

  const reads = {
    getNotificationSettings: settings,
    requestPermission() {
      if (device.permission === "unasked") device.permission = "granted";
      return settings();
    },
    createChannels: (added) => added.forEach((channel) => channels.set(channel.id, channel)),
    setNotificationCategories: (all) => void (categories = all),
    isChannelBlocked: (id) => isAndroid && device.blockedChannels.has(id),
    getTriggerNotificationIds: () => [...rows.keys()],
    getTriggerNotifications: () =>
      [...rows.values()].map(({ notification, trigger, foreign }) =>
        foreign ? {} : { notification, trigger },
      ),
    getDisplayedNotifications: () => [...displayed].map(([id, { notification }]) => ({ id, notification })),
    getInitialNotification: () => initial,
  };

  const writes = {
    createTriggerNotification(notification, trigger) {
      addRow(notification, trigger);
      void emit(EventType.TRIGGER_NOTIFICATION_CREATED, { notification });
    },
    displayNotification: display,
    cancelTriggerNotifications(ids = [...rows.keys()]) {
      for (const id of ids) {
        if (isAndroid) dying.set(id, DELETION_LAG);
        else rows.delete(id);
      }
    },
    cancelDisplayedNotifications: (ids = [...displayed.keys()]) => ids.forEach((id) => displayed.delete(id)),
  };

  /** Notifee checks these before it returns a promise. */
  function validate(notification, trigger) {
    if (Object.values(notification?.data ?? {}).some((value) => typeof value === "boolean")) {
      throw new Error("data may not hold a boolean");
    }
    if (trigger?.timestamp <= clock.now()) throw new Error("the timestamp is not in the future");
  }

  const calls = Object.entries({ ...reads, ...writes }).map(([name, run]) => [
    name,
    (...given) => {
      validate(...given);
      return Promise.resolve().then(() => {
        ageDeletions(1);
        if (device.fails(name, given[0])) throw new Error(`${name} failed`);
        if (name in writes) device.writes++;
        return run(...given);
      });
    },
  ]);

  const notifee = {
    ...Object.fromEntries(calls),
    onBackgroundEvent: (handler) => void (handlers.background = handler),
    onForegroundEvent: (handler) => void (handlers.foreground = handler),
  };

  return Object.assign(device, {
    library: { ...general, ...android, ...triggers, default: notifee },
    /** What is listed as pending, the soonest first. */
    pending: () =>
      [...rows.values()]
        .filter(({ notification }) => !dying.has(notification.id))
        .map(({ notification, trigger }) => seen(notification, trigger.timestamp))
        .sort((a, b) => a.at - b.at),
    showing: () => [...displayed.values()].map(({ delivery }) => delivery),
    nextAlarmAt: () => nextAlarm().at,
    fireNextAlarm() {
      ageDeletions(Infinity);
      const { notification } = nextAlarm().row;
      rows.delete(notification.id);
      display(notification);
    },
    swipeAway: (id: string) => void displayed.delete(id),
    /** Presses a notification, or its button with this id, and says whether that opens the app. */
    async press(id: string, button?: string) {
      const { notification } = displayed.get(id);
      const pressAction = !isAndroid
        ? { id: button ?? "default", launchActivity: "default" }
        : (button
            ? notification.android.actions.find((one) => one.pressAction.id === button)
            : notification.android
          ).pressAction;
      displayed.delete(id);
      if (pressAction.launchActivity && !handlers.background) initial = { notification, pressAction };
      const send = () =>
        emit(button ? EventType.ACTION_PRESS : EventType.PRESS, { notification, pressAction });
      await send();
      return { opensApp: Boolean(pressAction.launchActivity), repeat: send };
    },
    endProcess() {
      ageDeletions(Infinity);
      handlers = {};
      initial = null;
      device.inForeground = false;
    },
    /** What a force-stop does on Android, beside ending the process. */
    clearAlarms() {
      for (const row of rows.values()) row.armed = false;
      displayed.clear();
    },
    /** The iOS widget's own calls, which go round Notifee. */
    removeNatively: (id: string) => void rows.delete(id),
    addNatively: ({ id, fireAt, title, body, category }) =>
      addRow(
        { id, title, body, ios: { categoryId: category, sound: "default" } },
        { timestamp: fireAt },
        true,
      ),
  });
}
