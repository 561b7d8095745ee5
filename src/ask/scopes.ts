import { groupBy } from "@/lib/lists";
import { capitalize } from "@/lib/text";
import { derived } from "@/records";
import { careersOf, LOG_TABLES, loggedGames } from "@/stats";

import type { Finding } from "./answers/answer";
import type { Scope } from "./query";

const MOST_AT_ONCE = 3;

/** From the widest to the narrowest. A question is answered at the first level that can read it. */
export const scopeLevels = derived(LOG_TABLES, (tables): [[Scope], ...(readonly Scope[])[]] => {
  const games = loggedGames(tables);
  const sports = [...groupBy(games, ({ sport }) => sport)].map(([sport, own]) => ({
    name: sport.name,
    sport,
    games: own,
  }));
  const careers = careersOf(tables);
  return sports[0] && sports.length === 1
    ? [[sports[0]], careers]
    : [[{ name: "All sports", games }], sports, careers];
});

/** What came of putting a question to one scope. */
export type Attempt = {
  scope: Scope;
  finding: Finding;
  /** It leant on the questions before it. */
  follows: boolean;
  /** The start of the game that "my last game" is in this scope. */
  lastGameAt?: number;
};

/** The same question, for one sport or career alone. */
function narrowedTo({ sport, role }: Scope, question: string): string {
  const inRole =
    role && sport && sport.roles.length > 1 ? `${sport.hasDoubles ? "" : " as"} ${role.name}` : "";
  return capitalize(question.replace(/[\s?.!]+$/, "")) + ` in ${sport?.name}${inRole}`.toLowerCase();
}

/** A question that a few sports or roles can answer gets each answer, and a way to choose one. */
function together(attempts: readonly Attempt[], question: string): Finding {
  const offers = attempts.map(({ scope }) => narrowedTo(scope, question));
  if (attempts.length > MOST_AT_ONCE)
    return { kind: "choice", sentence: "That has an answer in each of your sports.", offers };
  const each = <Item>(pick: (finding: Finding, name: string) => Item | readonly Item[]): Item[] =>
    attempts.flatMap(({ finding, scope }) => pick(finding, scope.name));
  return {
    kind: "answer",
    sentence: each(({ sentence }, name) => `${name}: ${sentence}`).join("\n"),
    figures: each(({ figures = [] }, name) =>
      figures.slice(0, 1).map(({ text }) => ({ text, caption: name })),
    ),
    notes: each<string>(({ notes = [] }, name) =>
      notes.some(Boolean) ? `${name}: ${notes.filter(Boolean).join(", ")}` : [],
    ),
    chips: each(({ chips = [] }) => chips),
    games: [...new Set(each(({ games = [] }) => games))].sort((a, b) => b.startAt - a.startAt),
    offers,
  };
}

/** What the scopes of one level say between them. Nothing, if none could read the question. */
export function settle(attempts: readonly Attempt[], question: string): Finding | undefined {
  // "My last game" is one game, not each career's last.
  const latest = Math.max(...attempts.map(({ lastGameAt = -Infinity }) => lastGameAt));
  const ofKind = (kind: Finding["kind"]): Attempt[] =>
    attempts.filter(({ finding, lastGameAt = latest }) => finding.kind === kind && lastGameAt === latest);
  const [answers, choices, empties] = [ofKind("answer"), ofKind("choice"), ofKind("empty")];
  if (answers[0]) return answers.length > 1 ? together(answers, question) : answers[0].finding;
  if (!choices[0]) return (empties.find(({ finding }) => finding.isBlank) ?? empties[0])?.finding;
  const offers = choices.flatMap(({ scope, finding }) =>
    (finding.offers ?? []).map((offer) => narrowedTo(scope, offer)),
  );
  return choices.length > 1 ? { ...choices[0].finding, offers } : choices[0].finding;
}
