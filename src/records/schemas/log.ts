import { z } from "zod";

import { id, instant, LIMITS, optionalText } from "./fields";

const SCORE_RULE = `Scores go from 0 to ${LIMITS.score}`;
const score = z.int(SCORE_RULE).min(0, SCORE_RULE).max(LIMITS.score, SCORE_RULE);

/** Has its game's id. */
export const log = z.object({
  id,
  ourScore: score.nullable().default(null),
  theirScore: score.nullable().default(null),
  result: z.enum(["W", "L", "T", "forfeitW", "forfeitL"]).nullable().default(null),
  resultOverridden: z.boolean().default(false),
  decidedIn: z.enum(["overtime", "shootout"]).nullable().default(null),
  roles: z.array(z.string()).default([]),
  /** A stat that is null or absent is unknown. Innings are outs, times are seconds, yes and no are 1 and 0. */
  stats: z.record(z.string(), z.number().nullable()).default({}),
  sets: z
    .array(z.object({ our: score, their: score }))
    .max(LIMITS.sets, `A game has at most ${LIMITS.sets} sets`)
    .default([]),
  partner: optionalText(LIMITS.name),
  loggedAt: instant,
});

export const highlight = z.object({
  id,
  gameId: id,
  text: optionalText(),
  /** Names a photo in the photo store, which alone knows its path on this device. */
  photoId: z.uuid().nullable().default(null),
  createdAt: instant,
});
