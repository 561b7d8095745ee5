import { cachedPer } from "@/lib/memo";
import { initialsOf } from "@/lib/text";
import type { RecordOf } from "@/records";

import { role, sport } from "./define";
import { setFigures } from "./sets";
import type { Sport, Stat } from "./types";

type CustomSport = Omit<RecordOf<"sport">, "updatedAt">;

function customStat({ key, label, type, higherIsBetter, aggregate }: CustomSport["statDefs"][number]): Stat {
  const many = label.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  return {
    key,
    label,
    many,
    // Only a lone word with a plain plural is safe to make singular.
    one: many.replace(/^(\p{L}+(?:ch|sh|ss|x))es$|^(\p{L}+[^sui\s])s$/u, "$1$2"),
    abbr: label.includes(" ") ? initialsOf(label) : [...label].slice(0, 3).join("").toUpperCase(),
    aliases: [],
    type,
    direction: higherIsBetter ? "higher" : "lower",
    aggregate,
  };
}

export const MAIN_STATS = 5;

/** A sport that the player defined, in the shape of a built-in one. */
export const customSport = cachedPer(({ id, name, isSetBased, hasDoubles, statDefs }: CustomSport): Sport => {
  const stats = statDefs.filter(({ hidden }) => !hidden).map(customStat);
  const scoring = stats.filter(
    ({ type, direction, aggregate }) => type === "count" && direction === "higher" && aggregate === "sum",
  );
  const player = role("Player", "", {
    main: stats.slice(0, MAIN_STATS),
    further: stats.slice(MAIN_STATS),
    scoring: scoring.slice(0, 1),
    ...(isSetBased && setFigures("set")),
  });
  return sport({
    id,
    name,
    icon: "trophy-outline",
    roles: [player],
    setNoun: isSetBased ? "set" : null,
    hasDoubles,
  });
});
