import { z } from "zod";

import { day, gameLength, id, instant, name, optionalText } from "./fields";

const REGULATION_RULE = "Enter a whole number from 1 to 999";

export const team = z.object({
  id,
  name: name("Give the team a name"),
  sportId: z.string("Choose a sport").min(1, "Choose a sport"),
  /** The default role of a new log. */
  role: z.string().nullable().default(null),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  defaultVenueId: id.nullable().default(null),
  gameLengthMin: gameLength.default(60),
  /** Minutes or innings in a full game, for rates. Null takes the sport's. */
  regulation: z
    .int(REGULATION_RULE)
    .min(1, REGULATION_RULE)
    .max(999, REGULATION_RULE)
    .nullable()
    .default(null),
  /** Keys of stats that this team's scorers don't keep, which rates then do without. */
  untrackedStats: z.array(z.string()).default([]),
  archived: z.boolean().default(false),
  createdAt: instant,
});

export const season = z
  .object({
    id,
    teamId: id,
    name: name("Give the season a name"),
    startDate: day,
    endDate: day.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ["endDate"],
    error: "The season can't end before it starts",
  });

export const venue = z.object({
  id,
  name: name("Give the venue a name"),
  address: optionalText(500),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  notes: optionalText(),
  /** The player was asked for the address and chose to go by the name. */
  addressAsked: z.boolean().default(false),
});
