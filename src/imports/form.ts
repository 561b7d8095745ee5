import { z } from "zod";

import { needingTime } from "@/games";
import type { Day } from "@/lib/time";
import { LIMITS, schemas } from "@/records";

import type { Edit, Entry } from "./entries";

const { opponent, durationMin } = schemas.game.shape;

const fields = z.object({
  day: z.iso.date("Choose a date"),
  time: z.number().nullable(),
  opponent,
  venue: z.string().trim().max(LIMITS.name, `Keep it to ${LIMITS.name} characters`),
  durationMin: durationMin.unwrap().nullable(),
});

export type RowForm = z.output<typeof fields>;

export const rowForm = (today: Day): typeof fields => needingTime(fields, today);

export const rowFormOf = (entry: Entry): RowForm => ({
  day: entry.day ?? "",
  time: entry.time,
  opponent: entry.opponent ?? "",
  venue: entry.venue ?? "",
  durationMin: entry.durationMin,
});

/** Only what differs from the source is kept, so that a later answer still reaches the row's other fields. */
export function editFrom(form: RowForm, entry: Entry): Edit {
  const read = rowFormOf(entry.unedited ?? entry);
  return Object.fromEntries(
    Object.entries(form).filter(([name, value]) => value !== read[name as keyof RowForm]),
  );
}
