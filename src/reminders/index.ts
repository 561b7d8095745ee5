export {
  type Button,
  BUTTON_LABELS,
  CATEGORIES,
  type Category,
  type Channel,
  CHANNEL_NAMES,
  channelOf,
  CHANNELS,
  readId,
} from "./kinds";
export type { Listed, Notifier, Press } from "./notifier";
export { notificationsIfIn, planNotifications } from "./plan";
export { createReminders, type Reminders, type ReminderServices } from "./reminders";
