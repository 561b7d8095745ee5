import { dayOf } from "@/games";
import { plural } from "@/lib/text";
import type { Game } from "@/records";
import {
  type Bar,
  figurePhrase,
  gameFigures,
  gameNoun,
  type LoggedGame,
  type LoggedGames,
  type Measure,
  outcomeText,
} from "@/stats";

import { isOutcome } from "../filters";
import type { Context, Filter, Refusal } from "../query";

/** What one scope has to say. */
export type Finding = Pick<Refusal, "misses"> & {
  /** "empty" is a question that was understood, and whose answer the logs don't hold. */
  kind: "answer" | "empty" | Refusal["kind"];
  sentence: string;
  /** It is empty for want of entries, not of games. */
  isBlank?: boolean;
  /** The sentence without what it spells out of the bars or games, for where those are shown. */
  brief?: string;
  /** Set large. */
  figures?: readonly { text: string; caption: string }[];
  /** How many games were recorded, and what was assumed. */
  notes?: readonly (string | false | null | undefined)[];
  /** How the question was read. */
  chips?: readonly string[];
  /** The games behind it, in the order to list them, and the measure to show beside each. */
  games?: readonly Game[];
  measure?: Measure;
  /** The games are listed from best to worst, not by date. */
  ranked?: boolean;
  bars?: readonly Bar[];
  /** How far along a milestone is, from 0 to 1. */
  progress?: number;
  /** Questions to ask next or instead. */
  offers?: readonly string[];
};

/** A sentence names this many games or groups, and the list has the rest. */
export const MOST_NAMED = 3;

export const latestFirst = (games: LoggedGames): Game[] =>
  games
    .map(({ game }) => game)
    .reverse()
    .sort((a, b) => b.startAt - a.startAt);

const placeOf = (filter: Filter): number => (!isOutcome(filter) ? 1 : filter.swapsSide ? 2 : 0);

/** " with 3+ hits vs Otters in June 2026", to follow a noun. */
export const qualified = (filters: readonly Filter[]): string =>
  filters
    .filter(({ label }) => label)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(({ label, kind }, at, all) => {
      const before = all[at - 1];
      if (kind !== "condition" || before?.kind !== kind) return ` ${label}`;
      return ` and ${before.label.startsWith("with ") ? label.replace(/^with /, "") : label}`;
    })
    .join("");

/** The same after a figure: " in games with 3+ hits". */
export function within(filters: readonly Filter[]): string {
  const text = qualified(filters);
  return filters.some((one) => placeOf(one) === 0) && !text.startsWith(" in ") ? ` in games${text}` : text;
}

/** What the games that pass some filters are called: "win vs Otters" and "wins vs Otters". */
export function namesFor(filters: readonly Filter[], { scope }: Context): [one: string, many: string] {
  const named = filters.find(({ noun, swapsSide }) => noun && !swapsSide);
  const [one, many] = named?.noun ?? gameNoun(scope.sport);
  const rest = qualified(filters.filter((filter) => filter !== named));
  return [one + rest, many + rest];
}

export const gamesText = (count: number, { scope }: Context): string =>
  plural(count, ...gameNoun(scope.sport));

/** "Jan 13 vs Otters (W 5–3)". */
export function gameText(logged: LoggedGame, { formats }: Context): string {
  const outcome = outcomeText(logged);
  return `${formats.day(dayOf(logged.game), "short")} vs ${logged.game.opponent}${outcome && ` (${outcome})`}`;
}

/** "a; b; c; and 4 more". Dates have commas of their own. */
export const someOf = <Item>(
  items: readonly Item[],
  write: (item: Item) => string,
  most: number = MOST_NAMED,
): string =>
  [
    ...items.slice(0, most).map(write),
    ...(items.length > most ? [`and ${items.length - most} more`] : []),
  ].join("; ");

/** " You had 2 goals, 1 assist.", or nothing for a log with no stats. */
export function lineText(logged: LoggedGame): string {
  const line = gameFigures(logged).map(figurePhrase).join(", ");
  return line && ` You had ${line}.`;
}

export const blanksNote = (blanks: LoggedGames, context: Context): string | false =>
  blanks.length > 0 && `${gamesText(blanks.length, context)} not recorded`;

export const noGames = (filters: readonly Filter[], context: Context): Finding => ({
  kind: "empty",
  sentence: `You have no logged ${namesFor(filters, context)[1]}.`,
});

export const notRecorded = (what: string, count: number, context: Context): Finding => ({
  kind: "empty",
  isBlank: true,
  sentence: `Not recorded: ${what}. That is blank in ${count === 1 ? "the 1 game" : `all ${gamesText(count, context)}`} that I looked at.`,
});
