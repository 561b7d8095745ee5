import { fromIsoWallTime } from "@/lib/time";

import { clock, device, type Permission, requestPermission, setClock } from "./standIns/device";

const OPTIONS = ["sample", "now", "assistance", "notifications"];

/**
 * Reads the options in the page's address, then takes them off it so that a reload does not apply them again.
 * `?now=2027-01-13T18:15` sets the clock, `?notifications=granted` that permission, and `?assistance=off` hides
 * Ask. `?sample` fills an empty app with the sample player, and `?sample=5000` with one who has that many games.
 */
export function applyAddressOptions(): { sample: string | null } {
  const address = new URL(location.href);
  const [sample = null, now, assistance, notifications] = OPTIONS.map((name) =>
    address.searchParams.get(name),
  );
  if (now) setClock(fromIsoWallTime(now, clock.region().zone));
  if (assistance) device.setState({ assistance: assistance !== "off" });
  if (sample !== null) requestPermission("notifications");
  if (notifications) device.setState({ notifications: notifications as Permission });
  for (const name of OPTIONS) address.searchParams.delete(name);
  history.replaceState(null, "", address);
  return { sample };
}
