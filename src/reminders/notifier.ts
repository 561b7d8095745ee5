import type { Instant, Zone } from "@/lib/time";

import type { Button, Category, Channel } from "./kinds";

/** What the system lets Laceup do. Android refuses before it has ever asked, so `granted` can't tell the two apart. */
export type Access = { granted: boolean; exactAlarms: boolean; blocked: Channel[] };

/** How a notification was armed. The device keeps this with it, so that a pass can judge it from the list alone. */
export type Arming = {
  /** When the plan wanted it. */
  dueAt: Instant;
  zone: Zone;
  exact: boolean;
  /** Differs for each start of the app's process. */
  launch: string;
};

/** A notification on the device. One that was shown at once, or that the widget put back, has no `arming`. */
export type Listed = { id: string; title: string; body: string; arming: Arming | null };

export type Press = {
  id: string;
  /** Null for a press on the notification itself. */
  button: Button | null;
  /** False when it is handled with no screen. */
  opensApp: boolean;
};

export type Notifier = {
  /** Replaces a pending notification with the same id. It rejects unless `fireAt` is in the future. */
  schedule: (
    id: string,
    fireAt: Instant,
    title: string,
    body: string,
    extras: { category: Category; arming: Arming },
  ) => Promise<void>;
  /** Cancels a pending notification, and leaves one that is showing. */
  cancel: (id: string) => Promise<void>;
  /** Removes every notification, pending or showing. */
  cancelAll: () => Promise<void>;
  show: (id: string, title: string, body: string, category: Category) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  pending: () => Promise<Listed[]>;
  showing: () => Promise<Listed[]>;
  access: () => Promise<Access>;
  /** Shows the system's prompt, if the system is still willing to. */
  requestPermission: () => Promise<void>;
  openSettings: (page: Channel | "alarms") => Promise<void>;
  /** The press that started the app, unless it has been reported already. */
  launchPress: () => Promise<Press | null>;
};
