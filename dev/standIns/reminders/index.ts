import type { ReminderServices } from "@/reminders";

export const reminderStandIns: ReminderServices = {};
