import { listOf } from "@/lib/text";
import { careersOf, groupGames } from "@/stats";

import { WON } from "../filters";
import { statOf, unitOf } from "../measures";
import { HOME_AND_AWAY, OTHER_PLAYERS, PART_OF_A_GAME } from "./meanings";
import { isNextTo } from "./parts";
import { seasonsSoFar } from "./periods";
import { filterTerm, type Pass, refusal, rule, term } from "./terms";
import { isStatName, measureWords } from "./vocabulary";

const FEW_OPPONENTS = 16;

/** Words whose part depends on their neighbours. These run before dates are read. */
export const WORD_RULES: Pass[] = [
  rule(
    "(^) measure|unknown (howMany|howOften|howLong|how|what|who|when|where|did)",
    (found) => found.terms[0]?.text === "so" && [],
  ),
  rule(
    "measure|unknown (result|record)",
    (found, { scope }) =>
      found.terms[0]?.text === "so" && Boolean(scope.sport?.deciders.shootout) && term("extra", "shootout"),
  ),
  rule(
    "(me|we) record (number|bound|measure|unit|not|first|last|ordinal|$)",
    (found, _, question) => /^(i|we)$/.test(found.terms[0]?.text ?? "") && question.has("did") && [],
  ),
  rule("(did) (me|we) record", (found) => /^(i|we)$/.test(found.terms[1]?.text ?? "") && []),
  rule("(extreme) unit (result|game|not|with)", (found) => found.says("unit", /^run$/) && term("streak")),
  rule("followUp (number)", (found) => found.says("followUp", /only|just/) && term("bound", "exactly")),
  rule(
    "bound (did|me|we|career|last|first|this|$)",
    (found) => found.says("bound", /^(over|exactly)$/) && [],
  ),
  rule("(measure|unit) boundAfter (measure|unit)", () => term("and")),
  rule(
    "first|last|ordinal measure",
    (found) => found.says("measure", /^(inning|minute|at.bat|pitch)$/) && PART_OF_A_GAME,
  ),
  // "What am I hitting?" is about the season under way.
  rule(
    "(what|how) (did) (me) bat current? ($)",
    (found, reading) =>
      found.says("did", /^am$/) &&
      seasonsSoFar(reading).length > 0 && [...found.only("bat"), term("this"), term("span", "season")],
  ),
  rule("batters", (_, __, question) =>
    question.all("measure").some(({ key }) => /Thrown$|^walksAllowed/.test(key)) ? [] : term("unknown"),
  ),
  rule(
    "backToBack game?",
    (_, __, question) => !question.has("record", "average") && [term("number", 2), term("streak")],
  ),
  rule("vs unknown unknown*", (found, { tables, scope }) => {
    const name = found
      .only("unknown")
      .map(({ text }) => text)
      .join(" ");
    const opponents = groupGames(tables, scope.games, "opponent").map((group) => group.name);
    const hint =
      opponents.length > 0 && opponents.length <= FEW_OPPONENTS
        ? ` You have played ${listOf(opponents.sort())}.`
        : "";
    return (
      !isStatName(name) && refusal(`You have no opponent called “${name}”.${hint}`, "Our record by opponent")
    );
  }),
  rule(
    "(me) (last|first|career*) measure",
    (found) => found.says("me", /^i$/) && found.says("measure", /^pitch$/) && term("play"),
  ),
  rule(
    "result",
    (found, _, question) =>
      found.says("result", /^(draw|drew|drawn)$/) && question.says("measure", /^(walk|bb)/) && [],
  ),
  // In "how many sets did we win", winning is a part of the stat.
  rule("(howMany|extreme) measure|unknown|unit did? me|we result", (found, { scope: { role } }) => {
    const name = `${found.terms[1]?.text} ${found.get("result") === WON ? "won" : "lost"}`;
    const measure = role && measureWords(role).get(name.replace(/-/g, " "));
    if (measure) return term("measure", measure);
    return (
      found.has("did") &&
      !found.has("unit") &&
      !found.all("measure").some((one) => "feat" in one) &&
      term("unknown", undefined, name)
    );
  }),
  rule(
    "howMany unit? did me|we result",
    (found, _, question) =>
      question.has("by") && !question.has("number") && [term("teamStat", "margin"), ...found.only("result")],
  ),
  rule("(did) partner (score|hit|did|$)", () => OTHER_PLAYERS),
  rule(
    "who (did?) (score|extreme|measure|hit)",
    (_, __, question) => !question.has("me", "we") && OTHER_PLAYERS,
  ),
  rule(
    "ordinal ($)",
    (_, __, { terms }) => !["me", "we", "game", undefined].includes(terms.at(-2)?.tag) && PART_OF_A_GAME,
  ),
  rule(
    "(howMany|extreme) measure (did?) (me?) (not)",
    (found) => found.get("measure").direction === "workload" && PART_OF_A_GAME,
  ),
  rule("measure|unit|result|game numbered number", (found) => [
    term("ordinal", found.get("number")),
    ...found.terms.slice(0, 1),
  ]),
  rule(
    "what span",
    (found, _, question) =>
      found.says("span", /^day$/) &&
      question.has("streak", "first", "last", "ordinal", "next", "reach") &&
      term("when"),
  ),
  // For a player with no games in goal, "our clean sheets" can only be the team's.
  rule("unknown", (found, { tables, scope }, question) => {
    const isTeams =
      scope.sport &&
      unitOf(scope.sport) !== "point" &&
      found.says("unknown", /^(clean sheet|shutout)s?$/) &&
      question.has("we") &&
      !careersOf(tables).some(({ role }) => statOf(role, "shutouts"));
    return (
      isTeams &&
      filterTerm({
        kind: "condition",
        label: "with nothing conceded",
        test: ({ log }) => (log.theirScore === null ? null : log.theirScore === 0),
      })
    );
  }),
  rule("at (opponent)", () => HOME_AND_AWAY),
  rule(
    "plays",
    (found, { looksAhead }) => !looksAhead && [term(found.says("plays", / we /) ? "we" : "me"), term("play")],
  ),
  rule("(streak) last ($)", () => []),
  rule("(howMany) span", (found, _, question) => found.get("span") === "day" && question.has("streak") && []),
  rule(
    "number (span|split)",
    (found, _, question) => found.get("number") === 1 && question.has("extreme") && [],
  ),
  // Nothing is being split in "team record" or "vs winning teams".
  rule("split", (found, _, question) => {
    const isAskedFor =
      question.has("by", "each", "per", "howMany", "list", "who") ||
      isNextTo(question, "what", "split") ||
      isNextTo(question, "extreme", "split", "record") ||
      (question.has("extreme") && isNextTo(question, "vs", "split"));
    return !isAskedFor && term(found.says("split", /^team$/) ? "we" : "unknown");
  }),
  rule("unit for (perGame|$)", (found) => [term("we"), ...found.only("unit")]),
  rule(
    "extreme score",
    (found, _, question) =>
      found.says("score", /^score$/) && !question.has("me") && [term("we"), ...found.terms],
  ),
  rule("scoreline (measure|unit|hit)", (found) => {
    const [low, high] = found.get("scoreline");
    return low < high && [term("number", low), term("until"), term("number", high)];
  }),
  rule(
    "to number",
    (found, _, question) =>
      found.says("to", /^-$/) &&
      question.all("measure").some((one) => "signed" in one) &&
      term("number", -found.get("number")),
  ),
  rule("with (partner|team|sport|role|opponent)", () => []),
  rule("(partner) split", (found) => found.get("split") === "partner" && []),
  rule("(did|times|that) opponent (score|hit|result|measure|me|we|did|$)", (found) => [
    term("they"),
    ...found.only("opponent"),
  ]),
];
