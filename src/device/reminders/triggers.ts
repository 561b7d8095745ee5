import type { Library, System } from "./library";

const MOST_LOOKS = 20;

/**
 * Android deletes a cancelled trigger's row some time after the cancel has resolved. Until then the trigger is
 * still listed, and one created with the same id is deleted in its place.
 */
type Triggers = {
  /** The ids that are pending and have not been cancelled. */
  liveIds: () => Promise<string[]>;
  cancel: (ids: string[]) => Promise<void>;
  /** Resolves once a trigger with this id can safely be created. */
  untilFree: (id: string) => Promise<void>;
};

export function trackTriggers({ default: notifee }: Library, system: System): Triggers {
  const leaving = new Set<string>();

  async function liveIds(): Promise<string[]> {
    const ids = await notifee.getTriggerNotificationIds();
    for (const id of leaving) if (!ids.includes(id)) leaving.delete(id);
    return ids.filter((id) => !leaving.has(id));
  }

  return {
    liveIds,
    async cancel(ids) {
      await notifee.cancelTriggerNotifications(ids);
      if (system === "android") for (const id of ids) leaving.add(id);
    },
    async untilFree(id) {
      for (let looks = 0; leaving.has(id) && looks < MOST_LOOKS; looks++) await liveIds();
      leaving.delete(id);
    },
  };
}
