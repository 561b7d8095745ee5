import { z } from "zod";

import { id, name } from "./fields";

const statDef = z.object({
  key: id,
  label: name("Give the stat a name"),
  type: z.enum(["count", "decimal", "time", "bool"]),
  role: z.string().nullable().default(null),
  higherIsBetter: z.boolean(),
  aggregate: z.enum(["sum", "avg", "max"]),
  hidden: z.boolean().default(false),
});

/** A sport that the player defined. Built-in sports are code, not records. */
export const sport = z.object({
  id,
  name: name("Give the sport a name"),
  isSetBased: z.boolean(),
  hasDoubles: z.boolean(),
  statDefs: z.array(statDef),
});
