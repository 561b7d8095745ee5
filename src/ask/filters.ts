import { dayOf, numberInDay, RESULTS, wallTimeOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { listOf } from "@/lib/text";
import { type TimeOfDay, weekdayOf } from "@/lib/time";
import { type Stat, statPhrase } from "@/sports";
import {
  figurePhrase,
  isRate,
  leastIn,
  type LoggedGame,
  type LoggedGames,
  type Measure,
  type StreakTest,
  valueIn,
} from "@/stats";

import { storedPerUnit } from "./measures";
import { type Context, type Filter, type Limit, OUTCOMES } from "./query";

export const isOutcome = ({ kind }: Filter): boolean => OUTCOMES.some((outcome) => outcome === kind);

/** One test that gives `decisive` settles it. Failing that, one unknown leaves it unknown. */
const combined =
  (filters: readonly Filter[], decisive: boolean): StreakTest =>
  (logged) => {
    let verdict: boolean | null = !decisive;
    for (const { test } of filters) {
      const holds = test(logged);
      if (holds === decisive) return decisive;
      if (holds === null) verdict = null;
    }
    return verdict;
  };

/** "vs Otters or Hawks", "with 3+ hits and 2+ RBI". */
export function joined(filters: readonly Filter[], word: "and" | "or"): Filter {
  const [first] = filters as [Filter];
  if (filters.length === 1) return first;
  const lead = `${first.label.split(" ")[0]} `;
  const labels = filters.map(({ label }, index) =>
    index > 0 && label.startsWith(lead) ? label.slice(lead.length) : label,
  );
  return { kind: first.kind, label: listOf(labels, word), test: combined(filters, word === "or") };
}

const withArticle = (noun: string): string => `${/^([aeiou]|RBI|11)/.test(noun) ? "an" : "a"} ${noun}`;

function oppositeLabel({ label, noun, kind }: Filter): string {
  if (noun) return `without ${withArticle(noun[0])}`;
  if (label.startsWith("with ") && !label.startsWith("with no ")) return label.replace("with", "without");
  return kind === "opponent" ? label.replace("vs", "vs everyone but") : `not ${label}`;
}

export const opposite = (filter: Filter): Filter => ({
  kind: filter.kind,
  label: oppositeLabel(filter),
  negated: !filter.negated,
  test: (logged) => {
    const holds = filter.test(logged);
    // Without one partner is with another.
    return holds === null ? null : !holds && (filter.kind !== "partner" || logged.log.partner !== null);
  },
});

const result = (letter: string, ...noun: [string, string]): Filter => ({
  kind: "result",
  label: `in ${noun[1]}`,
  noun,
  test: ({ log }) => log.result && RESULTS[log.result].letter === letter,
});

export const WON = result("W", "win", "wins");
export const LOST = result("L", "loss", "losses");
export const TIED = result("T", "tie", "ties");

export const isResult = (filter: Filter): boolean => filter === WON || filter === LOST || filter === TIED;

export const FORFEITED: Filter = {
  kind: "decider",
  label: "by forfeit",
  test: ({ log }) => log.result && log.result.startsWith("forfeit"),
};

const BOUNDS = {
  atLeast: { words: "at least", holds: (gap) => gap >= 0 },
  over: { words: "more than", holds: (gap) => gap > 0 },
  atMost: { words: "at most", holds: (gap) => gap <= 0 },
  under: { words: "under", holds: (gap) => gap < 0 },
  exactly: { words: "exactly", holds: (gap) => gap === 0 },
} satisfies Record<string, { words: string; holds: (gap: number) => boolean }>;

export type Bound = keyof typeof BOUNDS;

export const boundText = (bound: Bound, amount: string): string =>
  bound === "atLeast" && /^\d+( |$)/.test(amount)
    ? amount.replace(/^\d+/, "$&+")
    : `${BOUNDS[bound].words} ${amount}`;

export function limitOf(measure: Measure, bound: Bound, limit: number): Limit {
  const amount = isRate(measure) ? figurePhrase({ measure, value: limit }) : statPhrase(measure, limit);
  return { text: boundText(bound, amount), holds: (value) => BOUNDS[bound].holds(value - limit) };
}

/** A total with a blank part is still known to be past a limit that its entered parts have passed. */
export function threshold(measure: Measure, bound: Bound, limit: number): Filter {
  const { text, holds } = limitOf(measure, bound, limit);
  return {
    kind: "condition",
    label: `with ${text}`,
    test: (logged) => {
      const value = valueIn(measure, logged);
      if (value !== null) return holds(value);
      const least = isRate(measure) || measure.signed ? null : leastIn(measure, logged);
      return least !== null && least >= limit && holds(least) === holds(Infinity) ? holds(least) : null;
    },
  };
}

export const moreThan = (larger: Stat, smaller: Stat): Filter => ({
  kind: "condition",
  label: `with more ${larger.many} than ${smaller.many}`,
  test: (logged) => {
    const [above, below] = [valueIn(larger, logged), valueIn(smaller, logged)];
    return above === null || below === null
      ? null
      : above / storedPerUnit(larger) > below / storedPerUnit(smaller);
  },
});

/** Games with any of a stat. */
export function withAny(measure: Measure): Filter {
  const filter = threshold(measure, "over", 0);
  if (isRate(measure) || measure.signed) return filter;
  return measure.feat
    ? { ...filter, label: `in ${measure.many}`, noun: [measure.one, measure.many] }
    : { ...filter, label: `with ${withArticle(measure.one)}` };
}

export type Decider = "overtime" | "shootout" | "either" | "regulation";

/** Imports often leave this out, so it is unknown for a player who has no game marked either way. */
export function decided(how: Decider, { scope }: Context): Filter {
  const isKept = scope.games.some(({ log }) => log.decidedIn);
  const overtime = scope.sport?.deciders.overtime?.toLowerCase() ?? "overtime";
  const names = {
    overtime,
    shootout: "a shootout",
    either: `${overtime} or a shootout`,
    regulation: "regulation",
  };
  return {
    kind: "decider",
    label: `decided in ${names[how]}`,
    test: ({ log }) =>
      !isKept ? null : how === "either" ? log.decidedIn !== null : (log.decidedIn ?? "regulation") === how,
  };
}

export function onWeekdays(weekdays: readonly number[], name: string): Filter {
  const isOne = cached((day: string) => weekdays.includes(weekdayOf(day)));
  return { kind: "weekday", label: `on ${name}`, test: ({ game }) => isOne(dayOf(game)) };
}

/** From one local start time up to but not including another. */
export const starting = (from: TimeOfDay, until: TimeOfDay, words: string): Filter => ({
  kind: "start",
  label: `starting ${words}`,
  test: ({ game }) =>
    game.timeKnown ? wallTimeOf(game).time >= from && wallTimeOf(game).time < until : null,
});

const BY_DAY = starting(0, 17 * 60, "by day");

/** "On Wednesday nights" leaves out only the games that are known to have started by day. */
export const atNight = (weekly: Filter): Filter => ({
  ...weekly,
  label: weekly.label.replace(/s$/, " nights"),
  test: (logged) => weekly.test(logged) && !BY_DAY.test(logged),
});

export const inDoubleheader = ({ tables }: Context, number?: number): Filter => ({
  kind: "slot",
  label: number ? `in game ${number} of a doubleheader` : "in doubleheaders",
  test: ({ game }) => (number ? numberInDay(tables, game) === number : numberInDay(tables, game) !== null),
});

/** Games whose team's game before went a certain way. */
export function following(outcome: Filter, { scope }: Context): Filter {
  const previous = new Map<LoggedGame, LoggedGame | undefined>();
  for (const games of groupBy(scope.games, ({ team }) => team).values())
    games.forEach((logged, index) => previous.set(logged, games[index - 1]));
  return {
    kind: "slot",
    label: `after a ${outcome.noun?.[0] ?? `game ${outcome.label}`}`,
    test: (logged) => {
      const before = previous.get(logged);
      return before ? outcome.test(before) : false;
    },
  };
}

export const windowOf = (label: string, pick: Filter["pick"]): Filter => ({
  kind: "window",
  label,
  pick,
  test: () => true,
});

export const atEnd = (
  end: "first" | "last",
  count: number,
  [one, many]: NonNullable<Filter["noun"]> = ["game", "games"],
): Filter =>
  windowOf(`in your ${end} ${count === 1 ? one : `${count} ${many}`}`, (games) =>
    end === "first" ? games.slice(0, count) : games.slice(Math.max(0, games.length - count)),
  );

export const nthGame = (number: number): Filter =>
  number === 1
    ? atEnd("first", 1)
    : windowOf(`in your game number ${number}`, (games) => games.slice(number - 1, number));

export const LAST_GAME = atEnd("last", 1);

export type Narrowed = {
  games: LoggedGames;
  /** The games in which the outcomes were looked for and are known. */
  among: LoggedGames;
  /** The games left out only because something was not recorded. */
  blanks: LoggedGames;
};

function sift(games: LoggedGames, filters: readonly Filter[]): Narrowed {
  if (filters.length === 0) return { games, among: games, blanks: [] };
  const test = combined(filters, false);
  const sifted: Record<keyof Narrowed, LoggedGame[]> = { games: [], among: [], blanks: [] };
  for (const logged of games) {
    const holds = test(logged);
    (holds === null ? sifted.blanks : sifted.among).push(logged);
    if (holds) sifted.games.push(logged);
  }
  return sifted;
}

export function narrow(games: LoggedGames, filters: readonly Filter[]): Narrowed {
  const isLate = (filter: Filter): boolean => isOutcome(filter) !== Boolean(filter.swapsSide);
  const early = sift(
    games,
    filters.filter((filter) => !filter.pick && !isLate(filter)),
  );
  const windowed = filters.reduce((left, { pick }) => pick?.(left) ?? left, early.games);
  const late = sift(windowed, filters.filter(isLate));
  return { ...late, blanks: [...early.blanks, ...late.blanks] };
}
