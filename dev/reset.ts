import { deleteDatabaseAsync } from "expo-sqlite";

const ASKED = "device/reset";

/** The database can't be deleted while it is open, so the next launch does the erasing. */
export function resetDevice(): void {
  sessionStorage.setItem(ASKED, "yes");
  location.assign("/");
}

/** Erases everything if a reset was asked for, and then launches again instead of resolving. */
export async function finishReset(): Promise<void> {
  if (!sessionStorage.getItem(ASKED)) return;
  await Promise.all([deleteDatabaseAsync("laceup.db"), caches.delete("photos")]);
  localStorage.clear();
  sessionStorage.clear();
  await new Promise(() => location.reload());
}
