import { listOf } from "@/lib/text";

import { statValue } from "./figures";
import { statPhrase } from "./text";
import type { Check, Played, Role, Stat } from "./types";

/** The most that a figure can plausibly be, with the words for it. Null when that is unknown. */
export type Ceiling = (played: Played) => { most: number; words: string } | null;

export const OUR_SCORE: Ceiling = ({ log: { ourScore } }) =>
  ourScore === null ? null : { most: ourScore, words: `your team's score of ${ourScore}` };

export const THEIR_SCORE: Ceiling = ({ log: { theirScore } }) =>
  theirScore === null ? null : { most: theirScore, words: `their score of ${theirScore}` };

function ceilingOf(limit: Stat | Ceiling | number, played: Played): ReturnType<Ceiling> {
  if (typeof limit === "function") return limit(played);
  if (typeof limit === "number") return { most: limit, words: `the usual limit of ${limit}` };
  const most = statValue(limit, played);
  return most === null ? null : { most, words: statPhrase(limit, most) };
}

/** The entered ones among these stats, each alone or with its weight, add up to no more than the limit. */
export const atMost =
  (parts: (Stat | [weight: number, stat: Stat])[], limit: Stat | Ceiling | number): Check =>
  (played) => {
    const ceiling = ceilingOf(limit, played);
    const phrases: string[] = [];
    let total = 0;
    for (const part of parts) {
      const [weight, stat] = Array.isArray(part) ? part : [1, part];
      const value = played.log.stats[stat.key];
      if (!value) continue;
      total += weight * value;
      phrases.push(statPhrase(stat, value));
    }
    return ceiling && total > ceiling.most ? `${listOf(phrases)} won't fit in ${ceiling.words}.` : null;
  };

/** What looks wrong about a game played in these roles. House rules vary, so none of it stops a save. */
export function warningsFor(roles: readonly Role[], played: Played): string[] {
  const warnings = roles.flatMap(({ checks }) => checks.flatMap((check) => check(played) ?? []));
  return [...new Set(warnings)];
}
