import { fromIsoWallTime } from "@/lib/time";
import type { Core, RecordInput } from "@/records";
import { TEAM_COLORS } from "@/theme";

/** Adds the Night Owls, with the id `owls`, unless told otherwise. */
export async function addTeam({ records }: Core, fields: Partial<RecordInput<"team">> = {}) {
  const owls = {
    id: "owls",
    name: "Night Owls",
    sportId: "ice-hockey",
    role: "skater",
    color: TEAM_COLORS.Blue,
  };
  return (await records.commit((draft) => draft.put("team", { ...owls, createdAt: draft.now, ...fields })))
    .result;
}

/** Adds a Night Owls game against the Otters at a wall time such as `2027-01-13T21:15`. */
export async function addGame(
  { records, clock, newId }: Core,
  start: string,
  fields: Partial<RecordInput<"game">> = {},
) {
  const zone = fields.zone ?? clock.region().zone;
  const game = {
    id: newId(),
    teamId: "owls",
    opponent: "Otters",
    startAt: fromIsoWallTime(start, zone),
    zone,
    ...fields,
  };
  return (await records.commit((draft) => draft.put("game", game))).result;
}
