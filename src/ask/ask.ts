import { dayAt, formatsFor, type Moment } from "@/lib/time";
import type { Tables } from "@/records";

import { answer } from "./answers";
import type { Finding } from "./answers/answer";
import { LAST_GAME, narrow } from "./filters";
import { searchNotes } from "./notes";
import type { Context } from "./query";
import { read } from "./reading";
import { spell, type Spelt } from "./reading/spelling";
import { type Attempt, scopeLevels, settle } from "./scopes";
import { suggestionsFor } from "./suggestions";

export const LONGEST_QUESTION = 300;
const MOST_FOLLOW_UPS = 20;

export type Answer = Omit<Finding, "notes"> & {
  notes: readonly string[];
  chips: readonly string[];
  /** The questions that a follow-up would lean on. */
  thread: readonly string[];
};

function attempt(question: Spelt, earlier: readonly Spelt[], context: Context): Attempt {
  const { scope } = context;
  const { query, follows } = read(question, earlier, context);
  if ("sentence" in query) return { scope, follows, finding: query };
  const lastGame = query.filters.includes(LAST_GAME) ? narrow(scope.games, query.filters) : undefined;
  const lastGameAt = (lastGame?.among[0] ?? lastGame?.blanks.at(-1))?.game.startAt;
  return { scope, follows, lastGameAt, finding: answer(query, context) };
}

function respond(
  question: string,
  earlier: readonly string[],
  base: Omit<Context, "scope">,
): Finding & Partial<Pick<Answer, "thread">> {
  if (question.length > LONGEST_QUESTION)
    return { kind: "declined", sentence: `Keep a question to ${LONGEST_QUESTION} characters.` };
  const spelt = spell(question, base.tables);
  const before = earlier.map((one) => spell(one, base.tables));
  const levels = scopeLevels(base.tables);
  const refusals: Finding[] = [];
  for (const scopes of levels) {
    const attempts = scopes.map((scope) => attempt(spelt, before, { ...base, scope }));
    const found = settle(attempts, question);
    if (found?.kind === "choice") return found;
    if (found)
      return {
        ...found,
        notes: [
          ...(found.notes ?? []),
          ...spelt.mended.map(([typed, meant]) => `“${typed}” read as “${meant}”`),
        ],
        thread: attempts.some(({ follows }) => follows) ? [...earlier, question] : [question],
      };
    refusals.push(...attempts.map(({ finding }) => finding));
  }

  const [[scope]] = levels;
  const written = searchNotes(question, { ...base, scope });
  if (written) return { ...written, chips: ["Notes and highlights"], thread: [] };
  if (scope.games.length === 0)
    return { kind: "empty", sentence: "You have no logged games yet. Log one, then ask again." };
  const closest = refusals.reduce((best, one) => ((one.misses ?? 0) <= (best.misses ?? 0) ? one : best));
  const sentence = spelt.mended.reduce(
    (text, [typed, meant]) => text.replace(`“${meant}”`, () => `“${typed}”`),
    closest.sentence,
  );
  return { ...closest, sentence, thread: [] };
}

function otherQuestions(tables: Tables, { now }: Moment, asked: string): string[] {
  const { own, team } = suggestionsFor(tables, now);
  return [...own.slice(0, 2), ...team.slice(0, 1)].flatMap(({ question }) =>
    question === asked ? [] : question,
  );
}

/** Answers a question about the player's games. `earlier` is the thread of the answer before it. */
export function ask(
  tables: Tables,
  moment: Moment,
  question: string,
  earlier: readonly string[] = [],
): Answer {
  const thread = earlier.length > MOST_FOLLOW_UPS ? [] : earlier;
  const found = respond(question, thread, {
    tables,
    moment,
    formats: formatsFor(moment),
    today: dayAt(moment.now, moment.zone),
  });
  return {
    thread,
    ...found,
    chips: [...new Set(found.chips)],
    notes: [...new Set(found.notes)].flatMap((note) => note || []),
    offers:
      found.kind === "answer" || found.offers?.length
        ? found.offers
        : otherQuestions(tables, moment, question),
  };
}
