import { plural } from "@/lib/text";
import type { GameLog } from "@/records";
import { setsWonAndLost } from "@/sports";
import { isRate } from "@/stats";

import { atEnd, boundText, decided, inDoubleheader, joined, LOST, threshold, WON } from "../filters";
import { MARGIN, statOf } from "../measures";
import type { Filter } from "../query";
import { PART_OF_A_GAME } from "./meanings";
import { filterTerm, type Pass, type Phrase, rule, SETTING, type Term, term } from "./terms";

function byMargin(found: Phrase): Term {
  const { bound = "exactly", number } = found.get("amount");
  const amount = bound === "exactly" ? String(number) : boundText(bound, String(number));
  return filterTerm({ ...threshold(MARGIN, bound, number), kind: "decider", label: `decided by ${amount}` });
}

/** Either way round, since players say "we lost 5-3". */
function byScore(found: Phrase): Term {
  const [first, second] = found.get("scoreline");
  const test: Filter["test"] = ({ log }) => {
    const { won, lost } =
      log.sets.length > 0 ? setsWonAndLost(log.sets) : { won: log.ourScore, lost: log.theirScore };
    const fits = (ours: number, theirs: number): boolean =>
      (ours === first && theirs === second) || (ours === second && theirs === first);
    return won === null || lost === null
      ? null
      : fits(won, lost) || log.sets.some(({ our, their }) => fits(our, their));
  };
  return filterTerm({ kind: "decider", label: `with a ${first}–${second} score`, test });
}

const bySets = (label: string, holds: (sets: GameLog["sets"]) => boolean): Term[] => [
  filterTerm({ kind: "decider", label, test: ({ log }) => (log.sets.length > 0 ? holds(log.sets) : null) }),
  filterTerm({ kind: "slot", label: "", test: ({ sport }) => sport.setNoun !== null }),
];

/** Turns the words that pick out games by their place, score or ending into filters. */
export const GAME_RULES: Pass[] = [
  rule("to", (found) => found.says("to", /^-$/) && []),
  rule("they opponent? result", (found) => [
    ...found.only("opponent"),
    filterTerm(found.get("result") === WON ? LOST : found.get("result") === LOST ? WON : found.get("result")),
  ]),
  rule("first|ordinal game doubleheader", (found, reading) =>
    filterTerm(inDoubleheader(reading, found.find("ordinal") ?? 1)),
  ),
  rule("game number doubleheader", (found, reading) =>
    filterTerm(inDoubleheader(reading, found.get("number"))),
  ),
  rule("doubleheader", (found, reading, question) => {
    const before = question.before(found).terms.at(-1);
    if (before?.tag === "howMany" || question.has("sweep")) return null;
    const asOne =
      question.has("extreme") &&
      !question.has("single", "game") &&
      found.says("doubleheader", /(er|bill|dh)$/);
    return [filterTerm(inDoubleheader(reading)), ...(asOne ? [term("split", "day")] : [])];
  }),
  rule(
    "extra or|and|per extra",
    (_, __, question) => !question.has("better", "compare") && term("extra", "either"),
  ),
  rule("to? extra", (found, reading, question) => {
    if (question.has("measure", "unit") && !question.has("game", "times", "result", "that", "when"))
      return PART_OF_A_GAME;
    const how = found.get("extra");
    const mayGoFurther =
      how === "overtime" &&
      reading.scope.games.some(({ log }) => log.decidedIn === "shootout") &&
      !question.has("decider") &&
      question.all("extra").length === 1;
    return filterTerm(
      mayGoFurther
        ? {
            ...decided("either", reading),
            otherwise: { ...decided(how, reading), label: "decided before a shootout" },
          }
        : decided(how, reading),
    );
  }),
  rule("(last) number (vs|$)", (found) => [...found.only("number"), term("game")]),
  rule(
    "(last) number (measure|record|average)",
    (found) =>
      found.all("measure").every(isRate) &&
      found.says("number", /^\w+$/) && [...found.only("number"), term("game")],
  ),
  rule("number last (game|result)", (found) => [...found.only("last"), ...found.only("number")]),
  rule("during|for|from? first|last|until|after number sport|role? game|result", (found) => {
    const [count, result] = [found.get("number"), found.find("result")];
    if (!Number.isInteger(count) || count < 1) return null;
    const window = atEnd(found.has("last") ? "last" : "first", count, result?.noun);
    return [
      ...found.only("sport", "role"),
      filterTerm(window),
      ...(result ? [filterTerm({ ...result, label: "", swapsSide: true })] : []),
    ];
  }),
  rule("(howMany) window", (found) => [term("game"), ...found.only("window")]),
  rule(
    "game number ($)",
    (found, _, question) =>
      !question.has("by", "result") && [term("ordinal", found.get("number")), term("game")],
  ),
  rule("number for number", (found, { scope }) => {
    const stats = [statOf(scope.role, "hits"), statOf(scope.role, "atBats")];
    const parts = found
      .all("number")
      .flatMap((count, index) => (stats[index] ? threshold(stats[index], "exactly", count) : []));
    return parts.length === 2 ? filterTerm(joined(parts, "and")) : term("unknown");
  }),
  rule("straightSets", () =>
    bySets("in straight sets", (sets) => Math.min(...Object.values(setsWonAndLost(sets))) === 0),
  ),
  rule("tieBreak", () =>
    bySets("with a 7–6 set", (sets) =>
      sets.some(({ our, their }) => our + their === 13 && Math.max(our, their) === 7),
    ),
  ),
  rule("to? number unknown", (found) => {
    const count = found.get("number");
    return (
      found.says("unknown", /^(sets?|setters?)$/) &&
      bySets(`in ${plural(count, "set")}`, ({ length }) => length === count)
    );
  }),
  rule("by? outcome? scoreline", byScore),
  rule("(number) measure|unit|hit|game boundAfter", (found) => found.terms.slice(1).reverse()),
  rule("bound? number times? boundAfter? times?", (found) =>
    term("amount", { bound: found.find("bound", "boundAfter"), number: found.get("number") }),
  ),
  rule("by amount unit?", byMargin),
  rule("amount unit (result)", (found) => found.says("unit", /[^s]$/) && byMargin(found)),
  rule(
    "amount unit (measure)",
    (found) =>
      found.says("unit", /^run$/) &&
      /^(homeRuns|doubles|triples|singles|outs)/.test(found.get("measure").key) &&
      PART_OF_A_GAME,
  ),
  rule("amount unit (game)", (found) => {
    const { bound, number } = found.get("amount");
    return number === 1 && !bound && byMargin(found);
  }),
  rule(`(${SETTING}) game (measure|unit|record|average|summary)`, () => []),
];
