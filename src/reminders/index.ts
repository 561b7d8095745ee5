export {
  type Button,
  BUTTON_LABELS,
  CATEGORIES,
  type Category,
  type Channel,
  CHANNEL_NAMES,
  channelOf,
  CHANNELS,
  notificationIdsOf,
  readId,
} from "./kinds";
export type { Listed, Notifier, Press } from "./notifier";
export { notificationsIfIn, type Planned, planNotifications, type Situation } from "./plan";
export { createReminders, type Reminders, type ReminderServices } from "./reminders";
export { watchSituation } from "./watch";
export { cachedDates } from "./wording";
