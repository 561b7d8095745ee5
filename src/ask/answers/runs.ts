import { dayOf } from "@/games";
import { capitalize, plural } from "@/lib/text";
import { formatTotal, statPhrase } from "@/sports";
import {
  datesText,
  figureOf,
  GAMES_PLAYED,
  milestonesOf,
  recordedText,
  type Streak,
  streakText,
  teamsIn,
} from "@/stats";

import type { Narrowed } from "../filters";
import type { Context, Query } from "../query";
import { runsOf } from "../streaks";
import {
  blanksNote,
  type Finding,
  gamesText,
  gameText,
  latestFirst,
  namesFor,
  notRecorded,
  qualified,
  someOf,
} from "./answer";
import { gamesBehind } from "./tallies";

export function streak(
  { of, current, place = 1, atLeast, filters }: Query<"streak">,
  { games }: Narrowed,
  context: Context,
): Finding {
  const what = (of.noun?.[1] ?? namesFor([of], context)[1]) + qualified(filters);
  const recorded = games.filter((logged) => of.test(logged) !== null);
  if (recorded.length === 0) return notRecorded(what, games.length, context);

  const runs = runsOf(games, of);
  const isOfTeam = of.kind === "result";
  const write = (run: Streak): string =>
    `${streakText(run)}${isOfTeam && context.tables.team.size > 1 ? ` with ${teamsIn(run.games)[0]?.name}` : ""}, ${datesText(run.games, context.formats)}`;
  const longest = runs.all[place - 1];
  const last = longest?.games.at(-1);
  const ender =
    last &&
    recorded.find(
      (logged) => logged.game.startAt > last.game.startAt && (!isOfTeam || logged.team === last.team),
    );
  const equals = runs.all.filter(({ length }) => length === longest?.length).length - 1;
  const best = longest
    ? `Your ${place > 1 ? `number ${place}` : "longest"} run of ${what} is ${write(longest)}.`
    : `You have ${plural(runs.all.length, "run")} of ${what}.`;
  const now =
    runs.current.length > 0
      ? `Your current run of ${what} is ${someOf(runs.current, write)}.`
      : `You are not on a run of ${what}.`;
  if (atLeast && !current) {
    const long = runs.all.filter(({ length }) => length >= atLeast);
    return {
      kind: "answer",
      sentence: `You have ${plural(long.length, "run")} of ${atLeast} or more ${what}.${longest ? ` The longest is ${write(longest)}.` : ""}`,
      figures: [{ text: String(long.length), caption: `Runs of ${atLeast}+` }],
      notes: [`${gamesText(recorded.length, context)} recorded`],
      games: latestFirst(long.flatMap((run) => run.games)),
    };
  }
  const shown = current ? runs.current[0] : longest;
  return {
    kind: "answer",
    sentence: current ? now : `${best}${ender ? ` It ended on ${gameText(ender, context)}.` : ""}`,
    figures: [{ text: String(shown?.length ?? 0), caption: current ? "In a row now" : "In a row" }],
    notes: [
      current ? `Longest: ${longest?.length ?? 0}` : `Current run: ${runs.current[0]?.length ?? 0}`,
      !current && equals > 0 && `Matched ${plural(equals, "other time")}`,
      `${gamesText(recorded.length, context)} recorded`,
    ],
    games: latestFirst(shown?.games ?? []),
  };
}

/** The next round number, for a total that has passed every milestone. */
const ROUND = 100;

export function milestone(
  { stat, target, filters }: Query<"milestone">,
  { games, blanks }: Narrowed,
  context: Context,
): Finding {
  const figure = figureOf(stat, games);
  const isOfGames = stat === GAMES_PLAYED;
  if (figure.value === null && !isOfGames) return notRecorded(stat.many, games.length, context);
  const { total, reached, next } = milestonesOf(stat, games, target ? [target] : undefined);
  const goal = target || (next ?? (Math.floor(total / ROUND) + 1) * ROUND);
  const amount = isOfGames
    ? plural(goal, ...namesFor(filters, context))
    : statPhrase(stat, goal) + qualified(filters);
  const notes = [isOfGames ? blanksNote(blanks, context) : recordedText(figure, context.scope.sport)];
  const crossing = target ? reached[0]?.logged : undefined;
  if (crossing)
    return {
      kind: "answer",
      sentence: `You reached ${amount} on ${gameText(crossing, context)}, and now have ${formatTotal(stat, total)}.`,
      figures: [{ text: context.formats.day(dayOf(crossing.game), "short"), caption: capitalize(amount) }],
      notes: [!isOfGames && `It took ${gamesText(games.indexOf(crossing) + 1, context)}`, ...notes],
      games: [crossing.game],
    };
  const left = formatTotal(stat, goal - total);
  return {
    kind: "answer",
    sentence: `You need ${left} more to reach ${amount}. You have ${formatTotal(stat, total)}.`,
    figures: [{ text: left, caption: "To go" }],
    progress: total / goal,
    notes,
    ...gamesBehind(isOfGames ? undefined : stat, games),
  };
}
