import type { Measure } from "@/stats";

import { isTeamStat } from "../measures";
import type { Query, Refusal } from "../query";
import {
  aboveEven,
  comparison,
  edge,
  extremeGame,
  games,
  milestone,
  type Plan,
  prediction,
  schedule,
  split,
  streak,
  summary,
} from "./kinds";
import { BY_MONTH } from "./meanings";
import { NOTHING_READ, notUnderstood, type Parts, partsOf } from "./parts";
import { FILTER, type Phrase, type Reading } from "./terms";
import { isStatName } from "./vocabulary";

/** A kind of question: the further words that it can account for, and its query where the question is of that kind. */
type Kind = { takes: string; plan: (parts: Parts) => Plan | false | undefined };

/** Words that change nothing once filters and measures have been read. */
const HARMLESS = `me we did what list play career total game times that and for ${FILTER.replace(/\|/g, " ")}`;
const STRANGE = 10;
const TALLY = "measure record average perGame howMany";

/** The first kind that fits decides. */
const KINDS: Kind[] = [
  { takes: "", plan: prediction },
  {
    takes:
      "unlogged cancelled missed upcoming plays next will amount howMany howLong when who where until at vs",
    plan: schedule,
  },
  { takes: "even howMany away record current", plan: aboveEven },
  {
    takes:
      "streak drought between ordinal extreme current target ends record howMany howLong when who with single vs",
    plan: streak,
  },
  {
    takes:
      "measure target ordinal away reach next howMany howLong when who where until from to at vs current",
    plan: milestone,
  },
  {
    takes: "doubleheader sweep howMany",
    plan: ({ words }) => words.has("doubleheader") && { kind: "doubleheaders" },
  },
  {
    takes: `${TALLY} split span having amount extreme each per by who where vs with at to summary how`,
    plan: split,
  },
  { takes: `${TALLY} sides better compare summary how with to`, plan: comparison },
  {
    takes: "measure record extreme amount ordinal single howMany when who where with vs by outcome summary",
    plan: extremeGame,
  },
  {
    takes: "first last since ago span howMany howLong how when who where with single outcome vs",
    plan: edge,
  },
  { takes: "howMany howOften when who where outcome with single vs to", plan: games },
  {
    takes: `${TALLY} how summary current at`,
    plan: ({ words, measures, perGame }) =>
      measures.length > 0 && { kind: "figures", measures, perGame, inTimes: words.has("times") },
  },
  { takes: "summary how current", plan: summary },
];

const withOwnMeasure = (refusal: Refusal, measure?: Measure): Refusal => ({
  ...refusal,
  offers: refusal.offers?.map((offer) =>
    measure && offer === BY_MONTH && !isTeamStat(measure) ? `${measure.label} by month` : offer,
  ),
});

/** The query that accounts for every word, or why there is none. */
export function plan(words: Phrase, reading: Reading): Query | Refusal {
  const unknown = words.texts("unknown");
  if (words.has("refusal"))
    return { ...withOwnMeasure(words.get("refusal"), words.find("measure")), misses: unknown.length };
  const [word = ""] = unknown;
  const misses = STRANGE + unknown.length + unknown.filter(isStatName).length;
  if (unknown.length === 1 && isStatName(word))
    return {
      kind: "declined",
      sentence: `Not recorded: your logs don't keep “${word}” in that sense.`,
      misses,
    };
  if (word) return { ...notUnderstood(unknown), misses };
  const parts = partsOf(words, reading);
  if ("sentence" in parts) return parts;
  for (const kind of KINDS) {
    const planned = kind.plan(parts);
    if (!planned) continue;
    if ("sentence" in planned) return planned;
    const taken = `${HARMLESS} ${kind.takes}`.split(" ");
    const repeats = [
      words.only("split", "span"),
      words.only("amount", "having"),
      words.only("target", "ordinal"),
    ].flatMap((same) => same.slice(1));
    const left = [...words.terms.filter(({ tag }) => !taken.includes(tag)), ...repeats];
    return left.length > 0
      ? notUnderstood([...new Set(left.map(({ text }) => text))])
      : { filters: parts.filters, asksWhere: words.has("where"), ...planned };
  }
  return {
    kind: "declined",
    sentence: "I couldn't tell what to look up. Name a stat, a result or an opponent.",
    misses: NOTHING_READ,
  };
}
