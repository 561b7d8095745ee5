import { groupBy } from "@/lib/lists";
import { teamsIn } from "@/stats";

import type { Context, Query, Refusal } from "../query";
import { MEASURE_RULES } from "./clauses";
import { CONDITION_RULES } from "./conditionRules";
import { continued, isFollowUp, opensMidway } from "./followUps";
import { GAME_RULES } from "./gameRules";
import { JOIN_RULES } from "./joinRules";
import { plan } from "./plan";
import { LINK_RULES, REACH_RULES } from "./reachRules";
import { scan } from "./scan";
import type { Spelt } from "./spelling";
import { type Pass, Phrase, type Reading, type Term } from "./terms";
import { TIME_RULES } from "./timeRules";
import { VOICE_RULES } from "./voiceRules";
import { WORD_RULES } from "./wordRules";

const PHRASE_RULES = [
  ...LINK_RULES,
  ...VOICE_RULES,
  ...WORD_RULES,
  ...REACH_RULES,
  ...TIME_RULES,
  ...GAME_RULES,
  ...MEASURE_RULES,
];

const rewritten = (terms: readonly Term[], passes: Pass[], reading: Reading): readonly Term[] =>
  passes.reduce((sofar, pass) => pass(sofar, reading), terms);

function readingOf(words: Phrase, context: Context): Reading {
  const { scope, tables } = context;
  const owners = [
    ...groupBy(words.all("team", "sport", "role", "opponent", "partner"), ({ kind }) => kind).values(),
  ];
  const games =
    owners.length > 0
      ? scope.games.filter((logged) => owners.every((any) => any.some(({ test }) => test(logged))))
      : scope.games;
  const isHabit = words.has("extreme", "better", "howOften", "how", "average", "away", "record", "perGame");
  const isPresent = words.says("did", /^(is|are)$/) || /^whe\w+s$/.test(words.terms[0]?.text ?? "");
  const asksOfAFixture =
    isPresent &&
    words.has("when", "where") &&
    !words.has("first", "last", "ordinal", "measure", "unit", "result", "streak", "unknown");
  const looksAhead =
    (words.has("next", "upcoming", "will", "plays") || words.find("daysAway") === 1 || asksOfAFixture) &&
    !isHabit;
  return {
    ...context,
    looksAhead,
    saysThis: words.has("this"),
    teams: looksAhead ? [...tables.team.values()] : teamsIn(games.length > 0 ? games : scope.games),
  };
}

/** Reads a question in one scope. `follows` says that it leant on the questions before it. */
export function read(
  question: Spelt,
  earlier: readonly Spelt[],
  context: Context,
): { query: Query | Refusal; follows: boolean } {
  const scanned = scan(question, context);
  let reading = readingOf(new Phrase(scanned), context);
  let terms = rewritten(scanned, PHRASE_RULES, reading);
  const follows = earlier.length > 0 && isFollowUp(terms);
  if (follows) {
    const turns = [...earlier.map((one) => scan(one, context)), scanned];
    reading = readingOf(new Phrase(turns.flat()), context);
    terms = turns.map((turn) => rewritten(turn, PHRASE_RULES, reading)).reduce(continued);
  }
  const words = new Phrase(
    rewritten(
      terms.filter(({ tag }) => tag !== "followUp"),
      [...CONDITION_RULES, ...JOIN_RULES],
      reading,
    ),
  );
  const query = plan(words, reading);
  if (
    follows ||
    !opensMidway(terms) ||
    !words.has("dates", "opponent") ||
    words.has("measure", "record", "result", "summary", "how", "howMany", "game", "streak")
  )
    return { query, follows };
  const rest = question.source.replace(/^\W*(and\s+)?((what|how) about\s+)?|\W+$/gi, "");
  const offers = [`My stats ${rest}`, `Our record ${rest}`];
  return {
    query: {
      kind: "choice",
      sentence: "There is no earlier question to go on. What would you like to know?",
      offers,
    },
    follows,
  };
}
