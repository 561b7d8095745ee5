import type { AskServices } from "@/ask/hooks";
import { type Calendar, type CalendarServices, createCalendar } from "@/calendar";
import type { SystemServices } from "@/components/ui";
import { createGlance, type Glance, type GlanceServices } from "@/glance";
import { createPhotos, type HighlightServices, type Photos } from "@/highlights";
import { type Core, type CoreServices, openCore, type Settings } from "@/records";
import { createReminders, type Reminders, type ReminderServices } from "@/reminders";
import type { ScanServices } from "@/scans/hooks";
import type { SourceServices } from "@/sources/hooks";
import { createSync, type Sync, type SyncServices } from "@/sync";
import type { VenueServices } from "@/venues/hooks";

/** Everything that the app needs from a device. An entry point hands them in. */
export type Services = CoreServices &
  SystemServices &
  VenueServices &
  ReminderServices &
  CalendarServices &
  GlanceServices &
  HighlightServices &
  SourceServices &
  ScanServices &
  SyncServices &
  AskServices & {
    /** Calls the listener each time the app comes to the front, until the returned function is called. */
    onForeground: (listener: () => void) => () => void;
    /** Makes the system's own parts, such as pickers and the keyboard, match the chosen appearance. */
    setSystemAppearance: (appearance: Settings["appearance"]) => void;
  };

/** The app without its screens. A notification, a widget or a background task can run it alone. */
export type Runtime = {
  core: Core;
  reminders: Reminders;
  calendar: Calendar;
  glance: Glance;
  photos: Photos;
  sync: Sync;
  /** Brings everything outside the database up to date. It runs at launch, on foreground and in the background. */
  refresh: () => Promise<void>;
};

export async function openRuntime(services: Services): Promise<Runtime> {
  const core = await openCore(services);
  const glance = createGlance(core, services);
  const followers = {
    reminders: createReminders(core, services),
    calendar: createCalendar(core, services),
    photos: createPhotos(core, services),
    sync: createSync(core, services),
  };

  async function refresh(): Promise<void> {
    // An Out tapped on the widget must be in the records first, or its reminder would be armed again.
    await glance.reconcile();
    await Promise.all(Object.values(followers).map((follower) => follower.reconcile()));
  }

  followers.sync.onGamesMoved(followers.reminders.announceMoves);
  for (const reconciler of [glance, ...Object.values(followers)]) reconciler.watch();
  services.onForeground(() => void refresh());
  void refresh();
  return { core, glance, ...followers, refresh };
}
