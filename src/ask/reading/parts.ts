import { isRate, type Measure } from "@/stats";

import { isOutcome } from "../filters";
import { averageOf, RECORD } from "../measures";
import type { Filter, Refusal, Split, Tally } from "../query";
import type { Phrase, Reading } from "./terms";

/** A question after its words have been put together. */
export type Parts = Tally & {
  words: Phrase;
  filters: Filter[];
  outcomes: Filter[];
  settings: Filter[];
  by?: Split;
  reading: Reading;
};

export const NOTHING_READ = 1000;

export const NEEDS_A_CAREER: Refusal = {
  kind: "declined",
  sentence: "Name a stat, such as goals or our record.",
  misses: NOTHING_READ,
};

export const notUnderstood = (words: readonly string[]): Refusal => ({
  kind: "declined",
  sentence: `I didn't understand “${words.join("”, “")}” in that question.`,
});

function splitIn(words: Phrase, { teams }: Reading): Split | undefined {
  const [named, span] = [words.find("split"), words.find("span")];
  if (
    named === "team" &&
    (words.has("vs", "to") || words.says("result", /^beat|^defeated/) || teams.length === 1)
  )
    return "opponent";
  if (named === "team" && words.has("play") && !words.has("for", "with")) return "opponent";
  if (named) return named;
  if (span === "day")
    return words.has("since", "ago")
      ? undefined
      : words.has("play", "each", "by", "result") && !words.hasPair("howMany", "span")
        ? "weekday"
        : "day";
  if (span) return span === "weekend" || words.has("since", "ago") ? undefined : span;
  const isOfOneGame =
    words.has("single") ||
    (words.hasPair("extreme", "game", "result") && !words.says("extreme", /^(most|fewest|least)/));
  const asksWho = words.has("who") && !words.has("first", "last", "window", "dates", "sides", "better");
  if (!(words.has("extreme") || asksWho) || isOfOneGame) return undefined;
  return words.has("where")
    ? "venue"
    : !words.has("who")
      ? undefined
      : words.has("with")
        ? "partner"
        : "opponent";
}

export function partsOf(words: Phrase, reading: Reading): Parts | Refusal {
  const { filters } = words;
  const named = words.terms.flatMap(({ tag, value }) =>
    tag === "record" ? RECORD : tag === "measure" ? (value as Measure) : [],
  );
  const isBareAverage =
    words.has("average") &&
    (named.length === 0 ||
      words.hasPair("average", "and") ||
      (words.hasPair("and", "average") && !words.hasPair("average", "measure")));
  const average = averageOf(reading.scope.role);
  if (isBareAverage && !average) return NEEDS_A_CAREER;
  const measures = [...new Set(isBareAverage && average ? [average, ...named] : named)];
  // In "goals and points per game", the last words are a rate's name and hold for both.
  const saysPerGame = words.has("perGame") || words.says("measure", / (per|a) (game|match)$/);
  return {
    words,
    reading,
    filters,
    measures,
    perGame: (saysPerGame || (words.has("average") && !isBareAverage)) && !measures.every(isRate),
    outcomes: filters.filter(isOutcome),
    settings: filters.filter((one) => !isOutcome(one)),
    by: splitIn(words, reading),
  };
}
