import type { Reminders, ReminderServices } from "@/reminders";

export const reminderServices: ReminderServices = {};

export function listenForNotifications(
  _open: () => Promise<{ reminders: Reminders; refresh: () => Promise<void> }>,
): void {}
