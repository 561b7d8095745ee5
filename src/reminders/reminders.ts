import { PlayerError } from "@/lib/errors";
import type { Core } from "@/records";

import { channelOf, idOf } from "./kinds";
import type { Notifier } from "./notifier";
import { createPermission, type Permission } from "./permission";
import { createPresses, type Presses } from "./presses";
import { createReconciler, type ReminderReconciler } from "./reconciler";

export type ReminderServices = { notifier: Notifier };

export type Reminders = ReminderReconciler &
  Permission &
  Presses &
  Pick<Notifier, "openSettings"> & { sendTest: () => Promise<void> };

export function createReminders(core: Core, { notifier }: ReminderServices): Reminders {
  const reconciler = createReconciler(core, notifier);
  const permission = createPermission(core.storage, notifier, reconciler);

  async function sendTest(): Promise<void> {
    const { granted, blocked } = await notifier.access();
    if (blocked.includes(channelOf("test")) || !(granted || (await permission.askPermission()))) {
      throw new PlayerError("Allow Laceup's reminders in the system settings first.");
    }
    await notifier.show(
      idOf("test"),
      "Test reminder",
      "This is how you'll hear about your next game.",
      "plain",
    );
  }

  return {
    ...reconciler,
    ...permission,
    ...createPresses(core, notifier),
    openSettings: notifier.openSettings,
    sendTest,
  };
}
