import { z } from "zod";

import { id, instant } from "./fields";

export const importBatch = z.object({
  id,
  sourceType: z.enum(["pdf", "image", "sheet", "ics", "web", "text"]),
  teamId: id,
  createdAt: instant,
  itemCount: z.int().min(0),
  /** The calendar name or web address by which a later import is known to be the same source. */
  origin: z.string().nullable().default(null),
  /** What the source called the player's team. */
  listedAs: z.string().nullable().default(null),
  /** The earlier imports that were found to be the same source. */
  follows: z.array(id).default([]),
  /** The rows whose date the player had to fill in, each by a digest of its text, and the games that they were. */
  datedByHand: z.array(z.object({ row: id, gameId: id })).default([]),
});
