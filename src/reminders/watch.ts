import type { Core } from "@/records";

const TABLES_READ = ["game", "team", "venue", "availability", "log"] as const;

/** Calls the listener on each change that can alter a game's notifications, until the returned function is called. */
export function watchSituation({ records, settings }: Core, listener: () => void): () => void {
  const stopSettings = settings.store.subscribe(listener);
  const stopRecords = records.store.subscribe((tables, before) => {
    if (TABLES_READ.some((type) => tables[type] !== before[type])) listener();
  });
  return () => {
    stopSettings();
    stopRecords();
  };
}
