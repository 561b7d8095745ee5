import { createStore } from "zustand/vanilla";

import type { KeyValueStorage, ReadableStore } from "@/records";

import type { Notifier } from "./notifier";
import type { ReminderReconciler } from "./reconciler";

const STORAGE_KEY = "reminders/asking";

/** How far asking has got. "Postponed" means that the player closed our own sheet before the system's prompt. */
type Asking = "unasked" | "postponed" | "asked";

export type Permission = {
  /** Null until it has been read from storage. */
  asking: ReadableStore<Asking | null>;
  /** Shows the system's prompt, arms everything if the player agrees, and says whether they did. */
  askPermission: () => Promise<boolean>;
  postponeAsking: () => Promise<void>;
};

export function createPermission(
  storage: KeyValueStorage,
  notifier: Notifier,
  { reconcile, health }: ReminderReconciler,
): Permission {
  const asking = createStore<Asking | null>(() => null);

  // If storage fails here or below, the worst outcome is that the player is asked once more.
  void storage
    .getItem(STORAGE_KEY)
    .catch(() => null)
    .then((saved) => asking.setState((known) => known ?? (saved as Asking | null) ?? "unasked", true));

  function remember(value: Asking): Promise<void> {
    asking.setState(value, true);
    return storage.setItem(STORAGE_KEY, value).catch(() => undefined);
  }

  return {
    asking,
    postponeAsking: () => remember("postponed"),
    async askPermission() {
      await notifier.requestPermission();
      await reconcile();
      await remember("asked");
      return health.getState().access?.granted ?? false;
    },
  };
}
