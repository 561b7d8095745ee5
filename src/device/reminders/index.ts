import * as library from "@notifee/react-native";
import { Platform } from "react-native";

import type { ReminderServices } from "@/reminders";

import { createAdapter } from "./adapter";

// The only file that loads Notifee. The rest take it as an argument, so that tests can hand in a fake.
const { notifier, listen } = createAdapter(library, Platform.OS === "ios" ? "ios" : "android");

export const reminderServices: ReminderServices = { notifier };
export const listenForNotifications = listen;
