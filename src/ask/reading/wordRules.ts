import { dayOf } from "@/games";
import { careersOf } from "@/stats";

import { threshold, WON } from "../filters";
import { statOf, teamStatsOf, unitOf } from "../measures";
import { seasonsSoFar } from "./periods";
import { filterTerm, type Pass, type Phrase, type Reading, rule, type Term, term } from "./terms";
import { measureWords } from "./vocabulary";

/** In "how many sets did we win", winning is a part of the stat. */
function wonOrLost(found: Phrase, { scope: { role } }: Reading): Term | false {
  const name = `${found.terms[1]?.text} ${found.get("result") === WON ? "won" : "lost"}`;
  const measure = role && measureWords(role).get(name.replace(/-/g, " "));
  if (measure) return term("measure", measure);
  const countsGames = found.has("unit") || found.all("measure").some((one) => "feat" in one);
  return found.has("did") && !countsGames && term("unknown", undefined, name);
}

/** For a player with no games in goal, "our clean sheets" can only be the team's. */
function teamShutouts(found: Phrase, { tables, scope: { sport } }: Reading, question: Phrase): Term | false {
  if (
    !sport ||
    unitOf(sport) === "point" ||
    !question.has("we") ||
    !found.says("unknown", /^(clean sheet|shutout)s?$/)
  )
    return false;
  return (
    !careersOf(tables).some(({ role }) => statOf(role, "shutouts")) &&
    filterTerm(threshold(teamStatsOf(sport).allowed, "exactly", 0))
  );
}

/** Nothing is being split in "team record" or "vs winning teams". */
function unaskedSplit(found: Phrase, _: Reading, question: Phrase): Term | false {
  const isAskedFor =
    question.has("by", "each", "per", "howMany", "list", "who") ||
    question.hasPair("what", "split") ||
    question.hasPair("extreme", "split", "record") ||
    (question.has("extreme") && question.hasPair("vs", "split"));
  return !isAskedFor && term(found.says("split", /^team$/) ? "we" : "unknown");
}

const opensWith = ({ terms: [first] }: Phrase, words: RegExp): boolean => words.test(first?.text ?? "");

/** Words with two meanings, of which their neighbours choose the less usual. */
const SECOND_MEANINGS: Pass[] = [
  // So how many…; SO wins.
  rule(
    "(^) measure|unknown (howMany|howOften|howLong|how|what|who|when|where|did)",
    (found) => opensWith(found, /^so$/) && [],
  ),
  rule(
    "measure|unknown (result|record)",
    (found, { scope }) =>
      opensWith(found, /^so$/) && Boolean(scope.sport?.deciders.shootout) && term("extra", "shootout"),
  ),
  // Did I record; did I pitch.
  rule(
    "(me|we) record",
    (found, _, question) =>
      opensWith(found, /^(i|we)$/) && question.has("did") && !question.has("partner") && [],
  ),
  rule(
    "(me) (last|first|career*) measure",
    (found) => opensWith(found, /^i$/) && found.says("measure", /^pitch$/) && term("play"),
  ),
  // Was there a game with a homer; did I top 100 pitches; when did I hit 40 wins.
  rule(
    "perGame",
    (found, _, question) =>
      opensWith(found, /^an? /) &&
      !question
        .before(found)
        .has("measure", "unit", "hit", "score", "allow", "howMany", "average", "teamStat") &&
      term("game"),
  ),
  rule(
    "(me|we) extreme (number)",
    (found) => opensWith(found, /^(i|we)$/) && found.says("extreme", /^top$/) && term("bound", "over"),
  ),
  rule("(when) (did) (me|we) hit (number) (result)", (found) => found.get("number") >= 10 && term("reach")),
  // Games over .500; a winning record.
  rule(
    "result|game? did? we? bound|at? number",
    (found, _, question) =>
      found.says("number", /^0?\.500$/) &&
      !question.has("measure", "average", "bat", "hit") && [...found.only("we"), term("even")],
  ),
  rule("result (record)", (found) => opensWith(found, /ing$/) && []),
  // The longest run of wins; back-to-back wins; how many days did the streak last.
  rule("(extreme) unit (result|game|not|with)", (found) => found.says("unit", /^run$/) && term("streak")),
  rule(
    "backToBack game?",
    (_, __, question) => !question.has("record", "average") && [term("number", 2), term("streak")],
  ),
  rule("(streak) (did|me|we*) last|bound ($)", () => []),
  rule("(howMany) span", (found, _, question) => found.get("span") === "day" && question.has("streak") && []),
  // Only 1 goal; the only goal; a win over the Otters; over my career; goals plus assists; walk more than I strike out;
  // 2-3 hits; a plus-minus of -2; goal number 50.
  rule("followUp (number)", (found) => opensWith(found, /only|just/) && term("bound", "exactly")),
  rule(
    "followUp (measure|unit|hit)",
    (found, _, question) =>
      opensWith(found, /only|just/) &&
      !/^(and|my|what about|how about|)$/.test(question.before(found).terms.at(-1)?.text ?? "") &&
      term("unknown"),
  ),
  rule("(result) bound (opponent)", (found) => found.says("bound", /^over$/) && term("vs")),
  rule("bound (did|me|we|career|last|first|this|$)", (found) => opensWith(found, /^(over|exactly)$/) && []),
  rule("(measure|unit) boundAfter (measure|unit)", () => term("and")),
  rule(
    "(measure) bound me (measure)",
    (found) => found.says("bound", /than$/) && [term("better"), term("compare")],
  ),
  rule("scoreline (measure|unit|hit)", (found) => {
    const [low, high] = found.get("scoreline");
    return low < high && [term("number", low), term("until"), term("number", high)];
  }),
  rule(
    "to number",
    (found, _, question) =>
      opensWith(found, /^-$/) &&
      question.all("measure").some((one) => "signed" in one) &&
      term("number", -found.get("number")),
  ),
  rule("measure|unit|result|game numbered number", (found) => [
    term("ordinal", found.get("number")),
    ...found.terms.slice(0, 1),
  ]),
  // What day was my first goal; the first team I played; most in one season; with Priya as my partner.
  rule(
    "what span",
    (found, _, question) =>
      found.says("span", /^(day|month|year)$/) &&
      question.has("streak", "first", "last", "ordinal", "next", "reach") &&
      question.only("span").length === 1 &&
      (question.has("streak") || !question.has("extreme")) &&
      term("when"),
  ),
  rule(
    "what split",
    (found, _, question) =>
      found.says("split", /^(team|opponent)$/) &&
      question.has("vs") &&
      (["first", "last", "ordinal"] as const).some((tag) =>
        question.hasPair(tag, "measure", "unit", "result", "game"),
      ) &&
      term("who"),
  ),
  rule(
    "(first|last|next) split",
    (found) => (found.get("split") === "team" || found.get("split") === "opponent") && term("game"),
  ),
  rule(
    "number (span|split)",
    (found, _, question) => found.get("number") === 1 && question.has("extreme") && [],
  ),
  rule("(partner) me? split", (found) => found.get("split") === "partner" && []),
  rule("split", unaskedSplit),
  // Who do we play most.
  rule(
    "plays",
    (found, { looksAhead }) => !looksAhead && [term(opensWith(found, / we /) ? "we" : "me"), term("play")],
  ),
];

/** Wordings that leave something unsaid. */
const IMPLIED: Pass[] = [
  // "What am I hitting?" is about the season under way.
  rule(
    "(what|how) (did) (me) bat current? ($)",
    (found, reading) =>
      found.says("did", /^am$/) &&
      seasonsSoFar(reading).length > 0 && [...found.only("bat"), term("this"), term("span", "season")],
  ),
  rule("(howMany|extreme) measure|unknown|unit did? me|we result", wonOrLost),
  rule("unknown", teamShutouts),
  // How many saves until 2000, which is a year only if there were games by then.
  rule("(howMany) (measure|unit|result|game) until number|year ($)", (found, { scope: { games } }) => {
    const year = found.find("year");
    return (
      (!year || !games[0] || dayOf(games[0].game) > `${year}-12-31`) && [
        term("away"),
        term("number", found.get("number", "year")),
      ]
    );
  }),
  // How many did we win by; goals for; highest score.
  rule(
    "howMany unit? did me|we result",
    (found, _, question) =>
      question.has("by") && !question.has("number") && [term("teamStat", "margin"), ...found.only("result")],
  ),
  rule("unit for (perGame|$)", (found) => [term("we"), ...found.only("unit")]),
  rule(
    "extreme|average score",
    (found, _, question) =>
      found.says("score", /^score$/) && !question.has("me") && [term("we"), ...found.terms],
  ),
  // In "did the Otters score", the opponent is the subject.
  rule("(did|times|that) opponent (score|hit|result|measure|me|we|did|$)", (found) => [
    term("they"),
    ...found.only("opponent"),
  ]),
  rule("they (opponent) (we|that)", () => []),
  // Games with 7 total goals.
  rule(
    "(number) (boundAfter?) total unit",
    (_, __, question) =>
      question.has("game") && !question.has("me", "we", "away", "reach") && term("teamStat", "combined"),
  ),
  rule("with (partner|team|sport|role|opponent)", () => []),
];

export const WORD_RULES = [...SECOND_MEANINGS, ...IMPLIED];
