import { capitalize } from "@/lib/text";
import { parseStat } from "@/sports";
import { bestGames, GAMES_PLAYED, isRate, type Measure } from "@/stats";

import { type Bound, joined, limitOf, moreThan, opposite, threshold, withAny } from "../filters";
import {
  allowedStat,
  averageOf,
  isTotal,
  nameOf,
  ratioOf,
  scoredStat,
  shareOf,
  statOf,
  storedPerUnit,
  sumOf,
} from "../measures";
import { statsAsConditions } from "./clauses";
import { filterTerm, type Pass, type Phrase, type Reading, refusal, rule, type Term, term } from "./terms";
import { aroundAGame, aroundAStreak, inOneGame } from "./windowRules";

/** A number as its measure is stored: 5.2 innings as 17 outs, 90 per cent as 0.9, a "300" hitter as .300. */
export function stored(measure: Measure, number: number): number {
  if (!isRate(measure)) return parseStat(measure, String(number)) ?? number * storedPerUnit(measure);
  if (measure.display === "percent") return number > 1 ? number / 100 : number;
  return measure.display === "average" && number > 5 ? number / (number > 100 ? 1000 : 100) : number;
}

/** A bare "3 hits" is three or more, but "1 hit" and "2 goals against" are exact. The answer gives the other reading too. */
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
  if (!isOfGames) {
    const isAverage = isRate(measure) || question.has("average", "perGame");
    const mostInAGame = isAverage ? 0 : (bestGames(measure, scope.games, "higher")?.value ?? 0);
    if (question.has("span") || (question.has("split") && limit > mostInAGame))
      return [
        ...found.only("measure"),
        term("having", limitOf(measure, bound ?? (limit ? "atLeast" : "exactly"), limit)),
      ];
    // The figure itself answers "is my ERA under 2".
    if (isAverage && question.terms[0]?.tag === "did") return found.only("measure");
    if (!isAverage && isTotal(measure) && limit > Math.max(4, 2 * mostInAGame))
      return [term("target", number), ...found.only("measure")];
  }
  if (bound === "atLeast" && limit === 1 && isTotal(measure) && measure.type === "count")
    return filterTerm(withAny(measure));
  if (bound) return filterTerm(threshold(measure, bound, limit));
  const [usual, other]: [Bound, Bound] =
    measure.direction === "lower" || number === 1 ? ["exactly", "atLeast"] : ["atLeast", "exactly"];
  return filterTerm(
    limit === 0 && !isRate(measure) && !measure.signed
      ? opposite(withAny(measure))
      : { ...threshold(measure, usual, limit), otherwise: threshold(measure, other, limit) },
  );
}

/** "When was my ERA lowest" and "was I ever hitting .400" ask how a rate stood, which no one game's rate tells. */
function asItStood(found: Phrase, { scope }: Reading, question: Phrase): Term | false {
  const rate = found.find("measure") ?? (!question.has("measure") && averageOf(scope.role));
  if (!rate || !isRate(rate) || question.has("game", "single", "result", "span", "split")) return false;
  const [[amount], [extreme]] = [question.texts("amount"), question.texts("extreme")];
  const asksWhen =
    question.has("when", "howLong") ||
    (question.has("first", "last") && question.has("times")) ||
    question.hasPair("extreme", "me", "we");
  if (amount ? !asksWhen && !question.says("career", /^ever$/) : !asksWhen || !extreme) return false;
  return refusal(
    "I don't work out how an average rose and fell. A split by month, or single games, come closest.",
    capitalize(`${nameOf(rate)} by month`),
    capitalize(amount ? `games with ${amount} ${nameOf(rate)}` : `${extreme} ${nameOf(rate)} in a game`),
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

/** Doubles are hits, and earned runs are runs. */
const isPartOf = (part: Measure, whole: Measure): boolean =>
  /^(hits\w* (singles|doubles|triples|homeRuns|extraBaseHits)|points (goals|assists)$)/.test(
    `${whole.key} ${part.key}`,
  ) || nameOf(part).split(" ").includes(nameOf(whole).replace(/ .*/, ""));

/** A "penalty shot" is neither a penalty nor a shot. "A double, a triple and a homer" is a list. */
function compound(found: Phrase): Term | false {
  const [first, second] = found.texts("measure").map((text) => /^\p{L}{3,}[^s]$/u.test(text));
  return (
    Boolean(first && isTotal(found.get("measure")) && !(second && found.has("and", "or"))) && term("unknown")
  );
}

/** Turns amounts of stats into filters, targets and ratios. */
export const CONDITION_RULES: Pass[] = [
  aroundAStreak,
  rule("measure did|me|we|amount|extreme* measure", oneStat),
  rule("measure measure (and|or?)", compound),
  rule("(howMany) measure did me measure", () => term("unknown")),
  rule("(measure) to|per measure ratio", (found) => [term("per"), ...found.only("measure").slice(1)]),
  rule("measure and measure", (found, _, question) => {
    const parts = found
      .all("measure")
      .filter(isTotal)
      .filter(({ type }) => type === "count");
    const isSum =
      found.says("and", /plus|\+/) &&
      !question.has("amount", "game", "single", "times", "when", "that", "with");
    return isSum && parts.length === 2 && term("measure", sumOf(parts));
  }),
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
  rule("howOften me|we? measure did? measure?", (found) => {
    const [whole, part] = found.all("measure").filter(isTotal);
    return (
      !found.says("howOften", /^how/) &&
      !whole?.feat &&
      (whole && part ? term("measure", shareOf(part, whole)) : term("unknown"))
    );
  }),
  // How many of my hits were doubles.
  rule("(howMany) (me?) measure did measure", (found) => {
    const [whole, part] = found.all("measure") as [Measure, Measure];
    if (!isTotal(whole) || whole.feat) return false;
    return isPartOf(part, whole) ? found.terms.slice(-1) : term("unknown");
  }),
  // Top 3 strikeout games.
  rule(
    "extreme amount measure (game)",
    (found) =>
      found.says("extreme", /^(top|best|worst)$/) &&
      found.says("game", /s$/) && [...found.only("measure"), ...found.only("extreme", "amount")],
  ),
  rule("between? amount and|or|to|until amount measure", (found) => {
    const measure = found.get("measure");
    const [low = 0, high = 0] = found.all("amount").map(({ number }) => stored(measure, number));
    if (found.all("amount").some(({ bound }) => bound) || (found.has("and") && !found.has("between")))
      return term("unknown");
    return filterTerm(
      found.has("or")
        ? joined([threshold(measure, "exactly", low), threshold(measure, "exactly", high)], "or")
        : joined([threshold(measure, "atLeast", low), threshold(measure, "atMost", high)], "and"),
    );
  }),
  rule("ordinal (game|result?) (streak)", (found) => term("target", found.get("ordinal"))),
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
  rule("amount", (found, { scope }, question) => {
    const rate = scope.role?.rates.find(({ display }) => display === "average");
    return (
      rate &&
      !question.has("measure", "we") &&
      found.says("amount", /(^|\D)\.\d{3}/) && [...found.terms, term("measure", rate)]
    );
  }),
  // Where ten is a mark of its own, "double figures" are of the scoring stat.
  rule("amount", (found, { scope }, question) => {
    const scoring = scope.role?.scoring.find(
      ({ atLeast }) => atLeast === found.get("amount").number && atLeast > 1,
    );
    return (
      scoring &&
      found.get("amount").bound &&
      !question.has("measure") && [...found.terms, term("measure", scoring.stat)]
    );
  }),
  rule("measure|average", asItStood),
  rule("amount career|total? measure", ofAmount),
  rule("measure did? amount", ofAmount),
  rule("better measure compare measure", (found, _, question) => {
    const measures = found.all("measure").filter(isTotal);
    const [larger, smaller] = found.says("better", /more/) ? measures : measures.reverse();
    return (
      larger &&
      smaller &&
      question.has("game", "times", "howOften", "when") &&
      filterTerm(moreThan(larger, smaller))
    );
  }),
  rule("bound (measure)", (found) => found.get("bound") === "atLeast" && []),
  rule("scoreless", (_, { scope: { role } }) => {
    const stat = scoredStat(role) ?? allowedStat(role);
    return stat ? filterTerm(opposite(withAny(stat))) : term("unknown");
  }),
  rule("(howMany|^) game did? me? play? and howMany? (measure)", () => [
    term("measure", GAMES_PLAYED),
    term("and"),
  ]),
  aroundAGame,
  inOneGame,
  statsAsConditions,
];
