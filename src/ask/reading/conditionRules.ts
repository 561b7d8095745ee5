import { parseStat } from "@/sports";
import { bestGames, GAMES_PLAYED, isRate, type Measure } from "@/stats";

import { atEnd, type Bound, following, joined, opposite, threshold, windowOf, withAny } from "../filters";
import { allowedStat, isTotal, ratioOf, RECORD, scoredStat, statOf, storedPerUnit } from "../measures";
import type { Filter } from "../query";
import { longestRun, usualStreak } from "../streaks";
import { statsAsConditions } from "./clauses";
import {
  FILTER,
  filterTerm,
  OUTCOME,
  type Pass,
  Phrase,
  type Reading,
  refusal,
  rule,
  SETTING,
  type Term,
  term,
} from "./terms";

/** A number as its measure is stored: 5.2 innings as 17 outs, 90 per cent as 0.9, a "300" hitter as .300. */
export function stored(measure: Measure, number: number): number {
  if (!isRate(measure)) return parseStat(measure, String(number)) ?? number * storedPerUnit(measure);
  if (measure.display === "percent") return number > 1 ? number / 100 : number;
  return measure.display === "average" && number > 5 ? number / (number > 100 ? 1000 : 100) : number;
}

const earlierThan = (found: Phrase, { terms }: Phrase): Phrase =>
  new Phrase(terms.slice(0, terms.indexOf(found.terms[0] as Term)));

/** A bare "3 hits" is three or more, and a bare "1 goal against" exactly one. The answer gives the other reading too. */
function ofAmount(found: Phrase, { scope }: Reading, question: Phrase): Term | Term[] | null {
  const [measure, { bound, number }] = [found.get("measure"), found.get("amount")];
  const limit = stored(measure, number);
  const isOfGames = question.has(
    "game",
    "times",
    "single",
    "that",
    "with",
    "howOften",
    "streak",
    "first",
    "last",
  );
  if (!isOfGames && question.has("split", "span")) return null;
  if (!isOfGames && !question.has("when") && (isRate(measure) || question.has("average", "perGame")))
    return found.only("measure");
  if (
    !isOfGames &&
    isTotal(measure) &&
    limit > Math.max(4, 2 * (bestGames(measure, scope.games, "higher")?.value ?? 0))
  )
    return [term("target", number), ...found.only("measure")];
  if (bound) return filterTerm(threshold(measure, bound, limit));
  const [usual, other]: [Bound, Bound] =
    measure.direction === "lower" ? ["exactly", "atLeast"] : ["atLeast", "exactly"];
  return filterTerm(
    limit === 0 && !isRate(measure) && !measure.signed
      ? opposite(withAny(measure))
      : { ...threshold(measure, usual, limit), otherwise: threshold(measure, other, limit) },
  );
}

/** A noun and a verb that name one stat between them, as in "shots I stopped" and "bases I stole". */
const NOUN_AND_VERB = ["shotsAgainst saves", "totalBases stolenBases", "runs rbi", "runsAllowed earnedRuns"];

function oneStat(found: Phrase): Term[] | false {
  const [noun, verb] = found.all("measure") as [Measure, Measure];
  const isOne =
    noun === verb ||
    (NOUN_AND_VERB.includes(`${noun.key} ${verb.key}`) && !/s$|^rbi$/.test(found.terms.at(-1)?.text ?? ""));
  if (isOne) return [...found.terms.slice(-1), ...found.terms.slice(1, -1)];
  return (
    NOUN_AND_VERB.includes(`${verb.key} ${noun.key}`) &&
    !/s$|^rbi$/.test(found.terms[0]?.text ?? "") && [...found.terms.slice(1, -1), ...found.terms.slice(0, 1)]
  );
}

/** "Last game" is a window when something is asked of that game, and else the game that is being asked for. */
function oneGame(found: Phrase, _: Reading, question: Phrase): Term[] | false {
  const earlier = earlierThan(found, question);
  const next = question.terms[earlier.terms.length + found.terms.length];
  const isAskedOf =
    earlier.has("measure", "result", "condition") ||
    question.has("howMany", "summary") ||
    next?.tag === "measure";
  if (!isAskedOf || question.has("since", "ago")) return false;
  const measure = found.find("measure");
  const outcomes = measure ? [withAny(measure)] : found.filters;
  return [
    atEnd(found.has("last") ? "last" : "first", 1),
    ...outcomes.map((one) => ({ ...one, swapsSide: true })),
  ].map(filterTerm);
}

function duringStreak(found: Phrase, { scope }: Reading, question: Phrase): Term | false {
  const isAskedOf = earlierThan(found, question).has("measure", "record", "average", "summary", "how");
  if (!found.has("during") && !(isAskedOf && found.says("streak", /^streak$/) && found.terms.length > 1))
    return false;
  const measure = found.find("measure");
  const of = found.find("result") ?? (measure ? withAny(measure) : scope.role && usualStreak(scope.role));
  return of
    ? filterTerm(
        windowOf(`in your longest run of ${of.noun?.[1] ?? `games ${of.label}`}`, (games) =>
          longestRun(games, of),
        ),
      )
    : term("unknown");
}

/** Two filters of a kind are set against each other or taken together. */
function pair(found: Phrase, _: Reading, question: Phrase): Term | null {
  const sides = [...(found.find("sides") ?? []), ...found.filters];
  const [first, last] = [sides[0], sides.at(-1)] as [Filter, Filter];
  if (first.kind !== last.kind) return null;
  const link = found.terms.slice(1).find(({ tag }) => tag !== "game")?.tag;
  const contrasts =
    link === "vs" || link === "compare" || found.has("sides") || question.has("better", "compare");
  if (contrasts || (link === "and" && (first.kind === "result" || first.pick))) return term("sides", sides);
  if (first.pick || (link !== "or" && link !== "and")) return null;
  const narrows =
    first.kind === "condition" || /^(since|after|before|through|starting (after|before)) /.test(first.label);
  return link === "and" && narrows ? null : filterTerm(joined(sides, "or"));
}

const andTheRest = (found: Phrase): Term => term("sides", [found.filter, opposite(found.filter)]);

/** Turns amounts of stats into filters, then joins, negates and pairs the filters. */
export const CONDITION_RULES: Pass[] = [
  rule("measure did|me|we|amount|extreme* measure", oneStat),
  rule("measure per|each amount? measure?", (found, { scope }) => {
    const [above, below = statOf(scope.role, "outs")] = found.all("measure");
    const count = found.find("amount")?.number ?? 1;
    return (
      found.terms.length > 2 &&
      above &&
      below &&
      isTotal(above) &&
      isTotal(below) &&
      term("measure", ratioOf(above, below, count))
    );
  }),
  rule("amount game|result? streak", (found) => [
    term("target", found.get("amount").number),
    ...found.terms.slice(1),
  ]),
  rule("amount (game) (result|measure|not) (streak|drought)", (found) =>
    term("target", found.get("amount").number),
  ),
  rule("(streak) amount (game|result|$)", (found) => term("target", found.get("amount").number)),
  rule(
    "amount (measure) (streak)",
    (found) => !found.get("amount").bound && found.says("streak", /in a row|straight/) && term("unknown"),
  ),
  rule(
    "(first|last) amount (measure)",
    (found, _, question) =>
      !found.get("amount").bound &&
      found.says("measure", /s$/) &&
      !question.has("game", "when") &&
      term("unknown"),
  ),
  rule("reach", (_, __, question) => question.has("times", "that", "single", "howOften", "last") && []),
  rule(
    "amount",
    (found, _, question) =>
      question.has("away", "reach") && !question.has("target") && term("target", found.get("amount").number),
  ),
  rule("amount career|total? measure", ofAmount),
  rule("measure did? amount", ofAmount),
  rule("bound (measure)", (found) => found.get("bound") === "atLeast" && []),
  rule("scoreless", (_, { scope: { role } }) => {
    const stat = scoredStat(role) ?? allowedStat(role);
    return stat ? filterTerm(opposite(withAny(stat))) : term("unknown");
  }),
  rule("(howMany|^) game play? and howMany? (measure)", () => [term("measure", GAMES_PLAYED), term("and")]),
  rule("first|last game|result|condition|measure game?", oneGame),
  rule("during? me|we? extreme? target? game? measure|result? streak", duringStreak),
  statsAsConditions,
  rule("result (and) (howMany?) (measure)", () => term("measure", RECORD)),
  rule("(measure) (and) (howMany?) result", () => term("measure", RECORD)),
  rule("after game? that? me|we? result|condition", (found, reading) =>
    filterTerm(following(found.filter, reading)),
  ),
  rule(
    `${OUTCOME} or me|we|did* ${OUTCOME}`,
    (found, _, question) => !question.has("better", "compare") && filterTerm(joined(found.filters, "or")),
  ),
  rule(`with? and|or|vs not ${FILTER}`, (found) => found.has("with") && andTheRest(found)),
  rule(`${FILTER} vs|compare|or|and that|me|we|did|vs* not|rest ($)`, andTheRest),
  rule(`not me|we|did|career|with* ${OUTCOME}`, (found) => [
    ...found.only("we"),
    filterTerm(opposite(found.filter)),
  ]),
  rule(
    `not vs|with|at|for|game* ${SETTING}`,
    (found) => !found.says("not", /nt$|never|fail|^no$/) && filterTerm(opposite(found.filter)),
  ),
  rule(
    `${SETTING}|result (${SETTING}|result) (and|or)`,
    (found) =>
      found.terms[0]?.tag === found.terms[1]?.tag && [...found.terms.slice(0, 1), ...found.terms.slice(2)],
  ),
  rule(`${FILTER}|sides game? vs|compare|or|and|with|to vs|with|at|for|that|me|we|did* ${FILTER}`, pair),
  rule("vs (team|partner)", (found) =>
    refusal(
      `You have no opponent called ${found.filter.label.replace(/^\S+ /, "")}.`,
      "Our record by opponent",
    ),
  ),
  rule(`vs|at|for|to|by|from|during (${SETTING}|window|sides)`, () => []),
  rule(`during (${OUTCOME})`, () => []),
  rule(`(window) ${SETTING}* that|with me|we|did|and|${OUTCOME}*`, (found) =>
    found.terms
      .slice(1)
      .map((one) =>
        OUTCOME.split("|").includes(one.tag)
          ? { ...one, value: { ...(one.value as Filter), swapsSide: true } }
          : one,
      ),
  ),
  rule(`(game) (window) (did) ${SETTING}`, (found) =>
    filterTerm({ ...(found.filters.at(-1) as Filter), swapsSide: true }),
  ),
];
