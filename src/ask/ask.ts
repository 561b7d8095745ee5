import { groupBy } from "@/lib/lists";
import { capitalize } from "@/lib/text";
import { dayAt, formatsFor, type Moment } from "@/lib/time";
import { derived, type Tables } from "@/records";
import { careersOf, LOG_TABLES, loggedGames } from "@/stats";

import { answer, chipsOf } from "./answers";
import type { Finding } from "./answers/answer";
import { LAST_GAME, narrow } from "./filters";
import { searchNotes } from "./notes";
import type { Context, Refusal, Scope } from "./query";
import { read } from "./reading";
import { spell, type Spelt } from "./reading/spelling";
import { suggestionsFor } from "./suggestions";

export const LONGEST_QUESTION = 300;
const MOST_FOLLOW_UPS = 20;
const MOST_OFFERS = 3;
const MOST_AT_ONCE = 3;

export type Answer = Omit<Finding, "notes"> & {
  notes: readonly string[];
  /** How the question was read. */
  chips: readonly string[];
  /** The questions that a follow-up would lean on. */
  thread: readonly string[];
};

type Attempt = Finding &
  Pick<Refusal, "misses"> & { scope: Scope; chips: readonly string[]; follows: boolean; lastGameAt?: number };

/** From the widest to the narrowest. A question is answered at the first level that can read it. */
const scopeLevels = derived(LOG_TABLES, (tables): [[Scope], ...Scope[][]] => {
  const games = loggedGames(tables);
  const sports = [...groupBy(games, ({ sport }) => sport)].map(([sport, own]) => ({
    name: sport.name,
    sport,
    games: own,
  }));
  const careers = [...careersOf(tables)];
  return sports[0] && sports.length === 1
    ? [[sports[0]], careers]
    : [[{ name: "All sports", games }], sports, careers];
});

function attempt(question: Spelt, earlier: readonly Spelt[], context: Context): Attempt {
  const { scope } = context;
  const { query, follows } = read(question, earlier, context);
  if ("sentence" in query) return { ...query, scope, follows, chips: [] };
  const lastGame = query.filters.includes(LAST_GAME) ? narrow(scope.games, query.filters) : undefined;
  const lastGameAt = (lastGame?.among[0] ?? lastGame?.blanks.at(-1))?.game.startAt;
  return {
    ...answer(query, context),
    scope,
    follows,
    lastGameAt,
    chips: [...chipsOf(query), ...(scope.sport ? [scope.name] : [])],
  };
}

/** The same question, for one sport or career alone. */
function narrowedTo({ sport, role }: Scope, question: string): string {
  const roleName = sport && sport.roles.length > 1 && role?.name.toLowerCase();
  return `${capitalize(question.replace(/[\s?.!]+$/, ""))} in ${sport?.name.toLowerCase()}${roleName ? `${sport.hasDoubles ? "" : " as"} ${roleName}` : ""}`;
}

/** A question that several sports or roles can answer gets each answer, and a way to choose one. */
function together(attempts: readonly Attempt[], question: string): Attempt {
  const [first] = attempts as [Attempt];
  if (attempts.length === 1) return first;
  if (first.kind === "choice")
    return {
      ...first,
      offers: attempts.flatMap(({ scope, offers = [] }) => offers.map((offer) => narrowedTo(scope, offer))),
    };
  const offers = attempts.map(({ scope }) => narrowedTo(scope, question));
  if (attempts.length > MOST_AT_ONCE)
    return {
      kind: "choice",
      sentence: "That has an answer in each of your sports.",
      offers,
      scope: first.scope,
      follows: false,
      chips: [],
    };
  return {
    kind: "answer",
    scope: first.scope,
    follows: first.follows,
    sentence: attempts.map(({ scope, sentence }) => `${scope.name}: ${sentence}`).join("\n"),
    figures: attempts.flatMap(({ scope, figures = [] }) =>
      figures.slice(0, 1).map(({ text, caption }) => ({ text, caption: `${caption}\n${scope.name}` })),
    ),
    notes: attempts.flatMap(({ scope, notes = [] }) =>
      notes.some(Boolean) ? `${scope.name}: ${notes.filter(Boolean).join(", ")}` : [],
    ),
    chips: attempts.flatMap(({ chips }) => chips),
    games: [...new Set(attempts.flatMap(({ games = [] }) => games))].sort((a, b) => b.startAt - a.startAt),
    offers,
  };
}

function respond(question: Spelt, earlier: readonly Spelt[], base: Omit<Context, "scope">): Attempt {
  const levels = scopeLevels(base.tables);
  const refused: Attempt[] = [];
  for (const scopes of levels) {
    const attempts = scopes.map((scope) => attempt(question, earlier, { ...base, scope }));
    // "My last game" is one game, not each career's last.
    const latest = Math.max(...attempts.map(({ lastGameAt = -Infinity }) => lastGameAt));
    const byKind = groupBy(
      attempts.filter(({ lastGameAt = latest }) => lastGameAt === latest),
      ({ kind }) => kind,
    );
    const understood =
      byKind.get("answer") ??
      byKind.get("choice") ??
      byKind
        .get("empty")
        ?.sort((a, b) => Number(Boolean(b.isBlank)) - Number(Boolean(a.isBlank)))
        .slice(0, 1);
    if (understood) return together(understood, question.source);
    refused.push(...attempts);
  }
  const [[scope]] = levels;
  const found = searchNotes(question.source, { ...base, scope });
  if (found) return { ...found, scope, chips: ["Notes and highlights"], follows: false };
  const refusal = refused.reduce((closest, one) =>
    (one.misses ?? 0) <= (closest.misses ?? 0) ? one : closest,
  );
  const asTyped = question.mended.reduce(
    (text, [typed, meant]) => text.replace(`“${meant}”`, () => `“${typed}”`),
    refusal.sentence,
  );
  return scope.games.length > 0
    ? { ...refusal, sentence: asTyped }
    : {
        ...refusal,
        kind: "empty",
        sentence: "You have no logged games yet. Log one, then ask again.",
        offers: [],
      };
}

/** Answers a question about the player's games. `earlier` is the thread of the answer before it. */
export function ask(
  tables: Tables,
  moment: Moment,
  question: string,
  earlier: readonly string[] = [],
): Answer {
  if (question.length > LONGEST_QUESTION)
    return {
      kind: "declined",
      sentence: `Keep a question to ${LONGEST_QUESTION} characters.`,
      notes: [],
      chips: [],
      thread: earlier,
    };
  const spelt = spell(question, tables);
  const thread = earlier.length > MOST_FOLLOW_UPS ? [] : earlier;
  const context = { tables, moment, formats: formatsFor(moment), today: dayAt(moment.now, moment.zone) };
  const {
    scope,
    follows,
    misses,
    lastGameAt,
    notes = [],
    chips,
    ...found
  } = respond(
    spelt,
    thread.map((one) => spell(one, tables)),
    context,
  );

  const isUnderstood = found.kind === "answer" || found.kind === "empty";
  const mended =
    isUnderstood && chips[0] !== "Notes and highlights"
      ? spelt.mended.map(([typed, meant]) => `“${typed}” read as “${meant}”`)
      : [];
  const suggested = (): string[] => {
    const { own, team } = suggestionsFor(tables, moment.now);
    return [...own.slice(0, 2), ...team].slice(0, MOST_OFFERS).map((suggestion) => suggestion.question);
  };
  return {
    ...found,
    chips: [...new Set(chips)],
    notes: [...new Set([...notes, ...mended])].flatMap((note) => note || []),
    offers:
      found.kind === "answer" || found.offers?.length
        ? found.offers
        : suggested().filter((offer) => offer !== question),
    thread: !isUnderstood ? thread : follows ? [...thread, question] : [question],
  };
}
