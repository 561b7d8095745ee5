import type { LoggedGames } from "@/stats";

import { LAST_GAME, nthGame, windowOf, withAny } from "../filters";
import type { Filter } from "../query";
import { longestRun, usualStreak } from "../streaks";
import { filterTerm, type Phrase, rule, type Term, term } from "./terms";

function outcomeIn(found: Phrase): Filter | undefined {
  const measure = found.find("measure");
  return measure ? withAny(measure) : found.filters[0];
}

/** The games before, after, outside or within some others, as the words found say. */
function around(found: Phrase, name: string, marks: LoggedGames): Term {
  const side = found.has("before")
    ? "before"
    : found.has("after", "since")
      ? "after"
      : found.has("not")
        ? "outside"
        : "in";
  const [from = NaN, to = NaN] = [marks[0]?.game.startAt, marks.at(-1)?.game.startAt];
  const fits = (start: number): boolean =>
    ({
      before: start < from,
      after: start > to,
      outside: start < from || start > to,
      in: start >= from && start <= to,
    })[side];
  return filterTerm(
    windowOf(`${side} your ${name}`, (games) => games.filter(({ game }) => fits(game.startAt))),
  );
}

const asksForAFigure = (words: Phrase): boolean =>
  words.has("measure", "record", "average", "summary", "how");

/** "My average during the streak". */
export const aroundAStreak = rule(
  "during|before|after|since|not? me|we? extreme? amount? game? measure|result? streak ends?",
  (found, { scope }, question) => {
    const earlier = question.before(found);
    const isJoined = earlier.terms.at(-1)?.tag === "and" || earlier.terms.at(-1)?.tag === "or";
    const isSetting =
      asksForAFigure(earlier) &&
      !isJoined &&
      found.says("streak", /^streak$/) &&
      found.terms[0]?.tag !== "streak";
    if ((found.has("amount") && !found.has("game")) || !(isSetting || found.has("during"))) return false;
    const of = outcomeIn(found) ?? (scope.role && usualStreak(scope.role));
    return of
      ? around(found, `longest run of ${of.noun?.[1] ?? `games ${of.label}`}`, longestRun(scope.games, of))
      : term("unknown");
  },
);

/** "Assists since my last goal". */
export const aroundAGame = rule(
  "since|after|before me|we? first|last result|condition|measure game?",
  (found, { scope }, question) => {
    const [of, end] = [outcomeIn(found) as Filter, found.has("first") ? "first" : "last"];
    const earlier = question.before(found);
    if (!asksForAFigure(earlier) && !earlier.has("result", "condition") && found.has("since")) return false;
    const games = scope.games.filter(of.test);
    return around(
      found,
      `${end} ${of.noun?.[0] ?? `game ${of.label}`}`,
      end === "first" ? games.slice(0, 1) : games.slice(-1),
    );
  },
);

/** "Last game" is a window when something is asked of that game, and else the game that is being asked for. */
export const inOneGame = rule(
  "first|last|ordinal game|result|condition|measure game?",
  (found, _, question) => {
    const earlier = question.before(found);
    const next = question.terms[earlier.terms.length + found.terms.length];
    const isAskedOf =
      earlier.has("measure", "result", "condition") ||
      question.has("howMany", "summary") ||
      next?.tag === "measure";
    if (!isAskedOf || question.has("since", "ago", "away", "until", "reach")) return false;
    const of = outcomeIn(found);
    const window = found.has("last") ? LAST_GAME : nthGame(found.find("ordinal") ?? 1);
    return (of ? [window, { ...of, swapsSide: true }] : [window]).map(filterTerm);
  },
);
