import { capitalize, listOf, plural } from "@/lib/text";
import {
  type Bar,
  figureOf,
  gameNoun,
  GAMES_PLAYED,
  type Group,
  type LoggedGames,
  type Measure,
  recordedText,
  withBest,
} from "@/stats";

import { isOutcome, narrow, type Narrowed } from "../filters";
import { isTotal, nameOf } from "../measures";
import type { Context, Extreme, Query, Split } from "../query";
import {
  type Finding,
  gamesText,
  latestFirst,
  MOST_NAMED,
  namesFor,
  noGames,
  notRecorded,
  qualified,
  someOf,
  within,
} from "./answer";
import { groupsOf } from "./groups";
import { gamesBehind, tallied, valueOver } from "./tallies";

const PREPOSITIONS: Partial<Record<Split, string>> = {
  opponent: "vs",
  partner: "with",
  venue: "at",
  team: "for",
  weekday: "on",
  day: "on",
};
const MOST_BARS = 30;
const LEADERS = 6;
const IN_TIME_ORDER = ["season", "year", "month", "day"];

export const seeksHighest = (extreme: Extreme, { direction }: Measure): boolean =>
  extreme === "most" || (extreme !== "fewest" && (extreme === "best") === (direction !== "lower"));

/** A group, those of its games that count, and their figure. */
type Member = { group: Group; games: LoggedGames; value: number | null };

/** "You have wins vs 2 opponents: Otters (3); Hawks (1)." */
function names(what: string, by: Split, groups: readonly Member[], textOf: (one: Member) => string): Finding {
  const list = someOf(groups, (one) => `${one.group.name} (${textOf(one)})`, MOST_BARS);
  return {
    kind: "answer",
    sentence: `You have ${what} ${PREPOSITIONS[by] ?? "in"} ${plural(groups.length, by)}${list && `: ${list}`}.`,
    figures: [{ text: String(groups.length), caption: capitalize(groups.length === 1 ? by : `${by}s`) }],
    games: latestFirst(groups.flatMap(({ games }) => games)),
  };
}

export function split(query: Query<"split">, { games, among }: Narrowed, context: Context): Finding {
  const { by, extreme, measures, filters, only, having, perGame } = query;
  const [measure] = measures;
  const matching = new Set(measure ? [] : games);
  const textOf = (one: Member): string => tallied(query, one.games, context).text;
  // A group with none of the games that are being counted still counts, as a zero.
  const groups = groupsOf(measure ? games : among, by, context).map((group): Member => {
    const own = measure ? group.games : group.games.filter((logged) => matching.has(logged));
    return { group, games: own, value: valueOver(query, own) };
  });
  if (only && groups.length > 0) {
    const wanted = groups.filter((one) =>
      only === "never" ? one.games.length === one.group.games.length : one.games.length > 0,
    );
    return names(
      `${only === "never" ? "nothing but " : ""}${namesFor(filters, context)[1]}`,
      by,
      wanted.sort((a, b) => b.games.length - a.games.length),
      textOf,
    );
  }

  const sign = seeksHighest(extreme ?? "best", measure ?? GAMES_PLAYED) ? -1 : 1;
  const ranked = groups
    .filter(({ value }) => value !== null)
    .sort((a, b) => sign * (Number(a.value) - Number(b.value)) || b.games.length - a.games.length);
  const [top] = ranked;
  if (!top)
    return notRecorded(measure && groups.length > 0 ? nameOf(measure) : `the ${by}`, among.length, context);
  if (having)
    return {
      ...names(
        `${having.text}${perGame ? " per game" : ""}${measure ? within(filters) : qualified(filters.filter((one) => one !== filters.find(({ noun }) => noun)))}`,
        by,
        ranked.filter(({ value }) => having.holds(Number(value))),
        textOf,
      ),
      notes: [
        `${plural(ranked.length, by)} compared`,
        measure && recordedText(figureOf(measure, games), context.scope.sport),
      ],
    };

  const what = measure
    ? `${listOf(measures.map(nameOf))}${perGame ? " per game" : ""}${within(filters)}`
    : namesFor(filters, context)[1];
  const inOrder = !extreme && IN_TIME_ORDER.includes(by);
  const shown = inOrder ? groups.slice(-MOST_BARS) : ranked.slice(0, extreme ? LEADERS : MOST_BARS);
  const bars = shown.map((one): Bar => ({
    key: one.group.key,
    label: one.group.name,
    value: one.value,
    text: textOf(one),
    best: one.value === top.value,
  }));
  if (!extreme) {
    const mean = ranked.reduce((total, { value }) => total + Number(value), 0) / ranked.length;
    const behind = gamesBehind(measure, games);
    const hasMean = !perGame && (!measure || (isTotal(measure) && measure.type === "count"));
    return {
      kind: "answer",
      sentence: `${capitalize(what)} by ${by}: ${shown.map((one) => `${one.group.name} ${tallied(query, one.games, context)[measures.length > 1 ? "phrase" : "text"]}`).join("; ")}.`,
      brief: `${capitalize(what)} by ${by}`,
      notes: [
        shown.length < groups.length &&
          `The ${inOrder ? "latest" : "best"} ${shown.length} of ${groups.length}`,
        hasMean && `${Number(mean.toFixed(1))} per ${by} on average`,
        `${gamesText(behind.games?.length ?? 0, context)} counted`,
      ],
      bars: withBest(measure ?? GAMES_PLAYED, bars),
      ...behind,
    };
  }
  const level = ranked.filter(({ value }) => value === top.value);
  const write = (one: Member): string =>
    `${one.group.name}, with ${textOf(one)}${measure || filters.some(isOutcome) ? ` in ${gamesText(one.group.games.length, context)}` : ""}`;
  const degree = measure && !isTotal(measure) ? (sign < 0 ? "highest" : "lowest") : extreme;
  const lead =
    extreme === "most" || extreme === "fewest"
      ? `${degree} ${what}`
      : measure && !isTotal(measure)
        ? `${extreme} ${what}`
        : `${sign < 0 ? "most" : "fewest"} ${what}`;
  return {
    kind: "answer",
    sentence: `Your ${lead} came ${PREPOSITIONS[by] ?? "in"} ${someOf(level, write, MOST_NAMED + 1)}.`,
    figures: level.slice(0, 2).map((one) => ({ text: textOf(one), caption: one.group.name })),
    notes: [`${plural(ranked.length, by)} compared`],
    bars,
    ...gamesBehind(
      measure,
      level.flatMap((one) => one.games),
    ),
  };
}

export function comparison(query: Query<"comparison">, _: Narrowed, context: Context): Finding {
  const { sides, filters, measures } = query;
  const [measure] = measures;
  const results = sides.map((side) => {
    const { games, blanks } = narrow(context.scope.games, [...filters, side]);
    return {
      side,
      games,
      blanks,
      name: capitalize(side.label.replace(/^(in|on) (the )?/, "")),
      ...tallied(query, games, context),
    };
  });
  const involved = new Set(results.flatMap(({ games }) => games));
  const blanks = results[0]?.blanks.length ?? 0;
  if (involved.size === 0)
    return blanks > 0
      ? notRecorded(`games ${sides[0]?.label}`, blanks, context)
      : noGames([...filters, ...sides.slice(0, 1)], context);
  if (results.some(({ side, games }) => side.negated && games.length === involved.size))
    return noGames([...filters, ...sides.slice(0, 1)], context);
  if (measure && results.every(({ value }) => value === null))
    return notRecorded(nameOf(measure), involved.size, context);
  const what = measure ? listOf(measures.map(nameOf)) + within(filters) : namesFor(filters, context)[1];
  return {
    kind: "answer",
    sentence: `Your ${what}: ${results.map(({ value, text, phrase, side }) => `${measure && measures.length === 1 && !(query.perGame && isTotal(measure)) && value !== null ? text : phrase}${within([side])}`).join(", and ")}.`,
    figures: results.map(({ text, name }) => ({ text, caption: name })),
    notes: [
      measure &&
        `${listOf(results.map(({ games }) => String(figureOf(measure, games).recorded)))} ${gameNoun(context.scope.sport)[1]} recorded`,
    ],
    bars: withBest(
      measure ?? GAMES_PLAYED,
      results.map(({ name, value, text }, index) => ({ key: String(index), label: name, value, text })),
    ),
    ...gamesBehind(
      measure,
      context.scope.games.filter((logged) => involved.has(logged)),
    ),
  };
}
