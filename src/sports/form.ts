import type { z } from "zod";

import { nameKey } from "@/lib/text";
import { type RecordInput, schemas, type Tables } from "@/records";

import { allSports } from "./catalogue";

export type SportForm = RecordInput<"sport">;
export type StatDef = SportForm["statDefs"][number];

export const newStatDef = (key: string): StatDef => ({
  key,
  label: "",
  type: "count",
  higherIsBetter: true,
  aggregate: "sum",
  hidden: false,
});

/** Two sports, or two stats of one, can't share a name: pickers, imports and Ask all go by it. */
export const sportForm = (tables: Pick<Tables, "sport">): z.ZodType<SportForm, SportForm> =>
  schemas.sport.superRefine(({ id, name, statDefs }, context) => {
    if (allSports(tables).some((other) => other.id !== id && nameKey(other.name) === nameKey(name)))
      context.addIssue({
        code: "custom",
        path: ["name"],
        message: "There is already a sport with this name",
      });
    const labels = statDefs.map(({ label, hidden }) => (hidden ? null : nameKey(label)));
    labels.forEach((label, place) => {
      if (label !== null && labels.indexOf(label) < place)
        context.addIssue({
          code: "custom",
          path: ["statDefs", place, "label"],
          message: "Another stat has this name",
        });
    });
  });

/** The keys of the stats that some log has a value for. */
export function loggedStatKeys({ log }: Pick<Tables, "log">, statDefs: readonly StatDef[]): string[] {
  const logs = [...log.values()];
  return statDefs
    .map(({ key }) => key)
    .filter((key) => logs.some(({ stats }) => typeof stats[key] === "number"));
}
