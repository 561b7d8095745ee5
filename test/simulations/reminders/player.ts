import { fromIsoWallTime, isoTime, plusDays, wallTimeAt } from "@/lib/time";

import type { DeviceOptions } from "../../support/device";
import { addTeam } from "../../support/records";
import { reminderPhone } from "./phone";

export const SYSTEMS = ["ios", "android"] as const;
const HOME = "America/New_York";

/** `reminder:otters 2027-01-13T19:15`, on New York's clocks. */
function line({ id, at }: { id: string; at: number }) {
  const { day, time } = wallTimeAt(at, HOME);
  return `${id} ${day}T${isoTime(time)}`;
}

/** A phone with the app open and one team in it, for tests that tell a short story. */
export async function player(system: (typeof SYSTEMS)[number], options?: DeviceOptions) {
  const phone = await reminderPhone(system, options);
  const { core, reminders } = await phone.open();
  await addTeam(core);
  await phone.settle();
  const listing = (read: () => { id: string; at: number }[]) => () =>
    phone.settle().then(() => read().map(line));
  return {
    ...phone,
    core,
    reminders,
    pending: listing(phone.notifee.pending),
    showing: listing(phone.notifee.showing),
    delivered: listing(() => phone.notifee.deliveries),
    /** Replaces every game with Wednesdays at 9:15 pm from January 13, as an import would. */
    importWeekly: (weeks: number, prefix = "week") =>
      core.records.commit((draft) => {
        for (const id of draft.tables.game.keys()) draft.remove("game", id);
        for (let week = 0; week < weeks; week++) {
          const startAt = fromIsoWallTime(`${plusDays("2027-01-13", 7 * week)}T21:15`, HOME);
          draft.put("game", {
            id: `${prefix}${week + 1}`,
            teamId: "owls",
            opponent: "Otters",
            startAt,
            zone: HOME,
          });
        }
      }),
  };
}

export const at = (wallTime: string) => fromIsoWallTime(wallTime, HOME);
