import { z } from "zod";

import { isZone } from "@/lib/time";

import { gameLength, id, instant, name, optionalText } from "./fields";

/** What a schedule says about a game. */
const scheduled = z.object({
  opponent: name("Who are you playing?"),
  startAt: instant,
  durationMin: gameLength.default(60),
  venueId: id.nullable().default(null),
  cancelled: z.boolean().default(false),
});

export const game = scheduled.extend({
  id,
  teamId: id,
  zone: z.string().refine(isZone, "This time zone isn't known on this device"),
  /** False for a past game that came with no time. Its `startAt` then only orders it within its day. */
  timeKnown: z.boolean().default(true),
  notes: optionalText(),
  /** The start that a re-import moved it from. */
  movedFrom: instant.nullable().default(null),
  importBatchId: id.nullable().default(null),
  /** The source's own id for the game, such as a calendar event's UID. */
  sourceKey: z.string().nullable().default(null),
  /** What its source last said, so that a re-import can tell the player's edits from the league's. */
  imported: scheduled.nullable().default(null),
});

/** Has its game's id. It is apart from the game so that an edit on one device can't undo an Out on another. */
export const availability = z.object({ id, value: z.enum(["unknown", "in", "out"]) });

/** Has its game's id. The start that the player last saw, so that viewing a game never edits it. */
export const viewing = z.object({ id, startAt: instant });
