import {
  type Button,
  BUTTON_LABELS,
  CATEGORIES,
  type Category,
  channelOf,
  type Listed,
  readId,
} from "@/reminders";
import { PALETTES } from "@/theme";

import type { Library, Notification, System } from "./library";

/** The id of a press on the notification itself, on both systems. */
export const BODY_PRESS = "default";

/** Android answers In and Out with no screen. iOS can't be relied on to, so there every press opens the app. */
export const opensApp = (system: System, button: Button | null): boolean =>
  system === "ios" || (button !== "in" && button !== "out");

const escapeHtml = (text: string): string =>
  text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;");

export function payloadOf(
  library: Library,
  system: System,
  listed: Listed,
  category: Category,
): Notification {
  const { id, title, body } = listed;
  // Notifee reads Android's texts as HTML.
  const asShown = system === "android" ? escapeHtml : String;
  return {
    id,
    title: asShown(title),
    body: asShown(body),
    // One string, because `data` refuses booleans.
    data: { listed: JSON.stringify(listed) },
    android: {
      channelId: channelOf(readId(id).kind),
      category: library.AndroidCategory.REMINDER,
      importance: library.AndroidImportance.HIGH,
      sound: "default",
      // Expo makes this resource from the adaptive icon's monochrome picture.
      smallIcon: "ic_launcher_monochrome",
      color: PALETTES.light.brand,
      autoCancel: true,
      style: { type: library.AndroidStyle.BIGTEXT, text: asShown(body) },
      pressAction: { id: BODY_PRESS, launchActivity: "default" },
      actions: CATEGORIES[category].map((button) => ({
        title: BUTTON_LABELS[button],
        pressAction: { id: button, ...(opensApp("android", button) && { launchActivity: "default" }) },
      })),
    },
    ios: {
      categoryId: category,
      sound: "default",
      interruptionLevel: "active",
      foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
    },
  };
}

/** One that the widget put back did not go through Notifee, and has no `data`. */
export function listedOf(id: string, notification: Notification | undefined): Listed {
  const kept = notification?.data?.listed;
  if (typeof kept === "string") return JSON.parse(kept) as Listed;
  return { id, title: notification?.title ?? "", body: notification?.body ?? "", arming: null };
}
