import { following, isOutcome, joined, opposite } from "../filters";
import { MARGIN, RECORD } from "../measures";
import type { Filter } from "../query";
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

const ASKING = "howMany|what|did|me|we";
const TWO_QUESTIONS = refusal("That is two questions. Ask them one at a time.");
const CAREER: Filter = { kind: "dates", label: "in your career", test: () => true };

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

/** "Without a regulation loss" denies the two together. */
function asOneResult(found: Phrase): Term {
  const [result, decider] = [found.get("result"), found.get("decider")];
  const [one, many] = (result.noun ?? ["game", "games"]).map((noun) => `${noun} ${decider.label}`) as [
    string,
    string,
  ];
  return filterTerm({ ...joined([result, decider], "and"), label: `in ${many}`, noun: [one, many] });
}

const andTheRest = (found: Phrase): Term => term("sides", [found.filter, opposite(found.filter)]);

/** Makes the outcomes among some terms pick the games that the rest of the question is about. */
const takenFirst = (terms: readonly Term[]): Term[] =>
  terms.map((one) => {
    const [filter] = new Phrase([one]).filters;
    return filter && isOutcome(filter) ? { ...one, value: { ...filter, swapsSide: true } } : one;
  });

/** Joins, negates, pairs and orders the filters. */
export const JOIN_RULES: Pass[] = [
  rule("(measure|record) or|vs (measure|record)", () => term("and")),
  // "ERA in wins and ERA in losses" and "2014 record vs 2015 record" name one measure.
  rule(
    `(${FILTER}) (and|vs|or|compare) ${ASKING}* measure|record|average (${FILTER})`,
    (found, _, question) => {
      const [again] = found.only("measure", "record", "average");
      return (
        question.before(found).terms.some(({ tag, value }) => tag === again?.tag && value === again.value) &&
        []
      );
    },
  ),
  rule(
    `(${FILTER}) measure|record|average (and|vs|or|compare) (me|we?) (${FILTER}) (measure|record|average)`,
    (found) => {
      const [first, again] = found.only("measure", "record", "average");
      return first?.tag === again?.tag && first?.value === again?.value && [];
    },
  ),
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
  rule("(not) (me|we|did|career*) decider result", asOneResult),
  rule("(not) (me|we|did|career*) result decider", asOneResult),
  rule(`not me|we|did|career|with* ${OUTCOME}`, (found) => [
    ...found.only("we"),
    filterTerm(opposite(found.filter)),
  ]),
  rule(
    `${SETTING}|result (${SETTING}|result) (and|or)`,
    (found) =>
      found.terms[0]?.tag === found.terms[1]?.tag && [...found.terms.slice(0, 1), ...found.terms.slice(2)],
  ),
  rule(
    `${FILTER}|sides game? vs|compare|or|and|with|to vs|with|at|for|to|that|me|we|did|howMany* ${FILTER}`,
    pair,
  ),
  rule(`${SETTING}|window vs|compare|and me? career`, (found) => term("sides", [found.filter, CAREER])),
  rule(
    `${SETTING} or vs|with|at|for? ${SETTING}`,
    (found, _, question) => !question.has("better", "compare") && filterTerm(joined(found.filters, "or")),
  ),
  rule(
    `not vs|with|at|for|game* ${SETTING}`,
    (found) => !found.says("not", /nt$|never|fail|^no$/) && filterTerm(opposite(found.filter)),
  ),
  rule("vs (team|partner)", (found) =>
    refusal(
      `You have no opponent called ${found.filter.label.replace(/^\S+ /, "")}.`,
      "Our record by opponent",
    ),
  ),
  rule(`vs|at|for|to|by|from|during (${SETTING}|window|sides)`, () => []),
  rule(`during (${OUTCOME})`, () => []),
  rule("(result) by", (_, __, question) => question.find("measure") === MARGIN && []),
  rule(`(window) ${SETTING}* that|with me|we|did|and|${OUTCOME}*`, (found) =>
    takenFirst(found.terms.slice(1)),
  ),
  rule(
    `that me|we|did|and|${OUTCOME}*`,
    (found, _, question) =>
      question.has("howOften") && found.says("that", /^(when|if|whenever)$/) && takenFirst(found.terms),
  ),
  rule(
    `(howOften) me|we? ${OUTCOME} (did)`,
    (found) => !found.says("howOften", /^how/) && takenFirst(found.terms.slice(1, -1)),
  ),
  rule(`with|by (${OUTCOME}|sides)`, () => []),
  rule(`(game) (window) (did) ${SETTING}`, (found) =>
    filterTerm({ ...(found.filters.at(-1) as Filter), swapsSide: true }),
  ),
  // A query has one set of filters and one kind, so the second of two questions would be lost or would change the first.
  rule(
    `(${FILTER}) and ${ASKING}* measure|record me|we|did|that* ${FILTER}`,
    (found, _, question) => question.before(found).has("measure", "record") && TWO_QUESTIONS,
  ),
  rule(
    `and howMany (game|did|${FILTER})`,
    (found, _, question) => question.before(found).terms.length > 0 && TWO_QUESTIONS,
  ),
  rule(
    `and ${ASKING}* record`,
    (_, __, question) => question.has("extreme", "streak") && !question.has("split", "span") && TWO_QUESTIONS,
  ),
];
