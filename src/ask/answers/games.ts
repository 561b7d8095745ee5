import { dayOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { capitalize, plural } from "@/lib/text";
import { daysBetween } from "@/lib/time";
import {
  bestGames,
  figureOf,
  gameNoun,
  isRate,
  type LoggedGame,
  recordedText,
  shortLabel,
  valuesIn,
  valueText,
  winLossOf,
  winLossText,
} from "@/stats";

import { inDoubleheader, isOutcome, LOST, narrow, type Narrowed, WON } from "../filters";
import { MARGIN, nameOf } from "../measures";
import type { Context, Query } from "../query";
import {
  blanksNote,
  type Finding,
  gamesText,
  gameText,
  latestFirst,
  lineText,
  MOST_NAMED,
  namesFor,
  notRecorded,
  qualified,
  someOf,
} from "./answer";
import { seeksHighest } from "./splits";
import { decisionsText } from "./tallies";

const MOST_RANKED = 10;

export function matchingGames(
  { filters, asShare, yesOrNo }: Query<"games">,
  { games, among, blanks }: Narrowed,
  context: Context,
): Finding {
  const hasOutcome = filters.some((one) => isOutcome(one) !== Boolean(one.swapsSide));
  const share = `${Math.round((100 * games.length) / among.length)}%`;
  const count = plural(games.length, ...namesFor(filters, context));
  const verdict = !yesOrNo ? "" : games.length > 0 ? "Yes. " : "No. ";
  const isFew = among.length <= MOST_NAMED;
  const named = isFew ? among : games.length <= MOST_NAMED + 2 ? games : [];
  const list = named.map((logged) => gameText(logged, context)).join("; ");
  const line = named[0] && named.length === 1 ? lineText(named[0]) : "";
  const isPlainResult =
    filters.filter(isOutcome).length === 1 && filters.some((one) => one === WON || one === LOST);
  const outOf = hasOutcome ? `, out of ${gamesText(among.length, context)}${isFew ? "" : ` (${share})`}` : "";
  const claim = `${verdict}You have ${count}${outOf}`;
  const decisions = isPlainResult ? decisionsText(among) : "";
  const { extraWins, extraLosses } = winLossOf(games);
  return {
    kind: "answer",
    sentence: `${claim}${list && `: ${list}`}.${line}${decisions}`,
    brief: isFew ? undefined : `${claim}.${line}${decisions}`,
    figures: [
      {
        text: asShare && hasOutcome ? share : String(games.length),
        caption: capitalize(namesFor(filters.filter(isOutcome), context)[games.length === 1 ? 0 : 1]),
      },
    ],
    notes: [
      blanksNote(blanks, context),
      isPlainResult && extraWins + extraLosses > 0 && `${extraWins + extraLosses} in OT/SO`,
      !isPlainResult && games.length > 1 && winLossText(winLossOf(games))?.replace(/^/, "Record "),
    ],
    games: latestFirst(games),
  };
}

export function doubleheaders({ filters }: Query<"doubleheaders">, _: Narrowed, context: Context): Finding {
  const settings = filters.filter((one) => !isOutcome(one));
  const { games } = narrow(context.scope.games, [...settings, inDoubleheader(context)]);
  const days = [...groupBy(games, ({ game }) => game.teamId + dayOf(game)).values()];
  const [swept, lost] = [WON, LOST].map(
    ({ test }) => days.filter((day) => day.length > 1 && day.every(test)).length,
  );
  const halved = days.filter((day) => day.some(WON.test) && day.some(LOST.test)).length;
  const results = days.length > 0 ? ` You swept ${swept}, split ${halved} and were swept in ${lost}.` : "";
  return {
    kind: "answer",
    sentence: `You played in ${plural(days.length, "doubleheader")}${qualified(settings)}.${results}`,
    figures: [
      { text: String(days.length), caption: days.length === 1 ? "Doubleheader" : "Doubleheaders" },
      { text: String(swept), caption: "Swept" },
    ],
    notes: [`${gamesText(games.length, context)} recorded`],
    games: latestFirst(games),
  };
}

export function edge(
  { end, since, filters }: Query<"edge">,
  { games, among, blanks }: Narrowed,
  context: Context,
): Finding {
  const [one, many] = namesFor(filters, context);
  const found = games.at(end === "first" ? 0 : -1);
  if (!found)
    return {
      kind: "answer",
      sentence: `You have no ${many} yet.`,
      notes: [`${gamesText(among.length, context)} recorded`, blanksNote(blanks, context)],
    };
  const isLater = ({ game }: LoggedGame): boolean => game.startAt > found.game.startAt;
  const doubts = blanks.filter((logged) => isLater(logged) === (end === "last")).length;
  const ago = {
    games: [...among, ...blanks].filter(isLater).length,
    days: daysBetween(dayOf(found.game), context.today),
  };
  const agoText = `${gamesText(ago.games, context)} and ${plural(ago.days, "day")} ago`;
  return {
    kind: "answer",
    sentence: `Your ${end} ${one} was ${since ? `${agoText}, ` : ""}on ${gameText(found, context)}.${lineText(found)}`,
    figures: [
      since
        ? { text: String(ago[since]), caption: `${capitalize(since)} since` }
        : { text: context.formats.day(dayOf(found.game), "short"), caption: `vs ${found.game.opponent}` },
    ],
    notes: [
      `${gamesText(among.length, context)} recorded`,
      doubts > 0 &&
        `${doubts} ${end === "last" ? "later" : "earlier"} ${gameNoun(context.scope.sport)[doubts === 1 ? 0 : 1]} not recorded`,
    ],
    games: [found.game],
  };
}

export function extremeGames(
  { measure, extreme, count, filters }: Query<"extreme">,
  { games }: Narrowed,
  context: Context,
): Finding {
  const isHighest = seeksHighest(extreme, measure);
  const best = bestGames(measure, games, isHighest ? "higher" : "lower");
  if (!best) return notRecorded(measure === MARGIN ? "the score" : nameOf(measure), games.length, context);
  const isAmount = !isRate(measure) && measure.aggregate === "sum" && !measure.signed;
  const [game] = namesFor(filters, context);
  const degree = isAmount ? (isHighest ? "most" : "fewest") : isHighest ? "highest" : "lowest";
  const what =
    measure === MARGIN
      ? `${isHighest ? "biggest" : "closest"} ${game}`
      : `${degree} ${nameOf(measure)} in a ${game}`;
  const shared = {
    kind: "answer",
    measure,
    figures: [{ text: valueText(measure, best.value), caption: shortLabel(measure) }],
    notes: [recordedText(figureOf(measure, games), context.scope.sport)],
  } as const;
  if (count === undefined) {
    const amount = `${measure === MARGIN ? "by " : ""}${valueText(measure, best.value)}`;
    const when = someOf([...best.games].reverse(), (logged) => gameText(logged, context));
    return {
      ...shared,
      sentence: `Your ${what} was ${amount}, ${best.games.length > 1 ? `${best.games.length} times:` : "on"} ${when}.`,
      games: latestFirst(best.games),
    };
  }
  const ranked = valuesIn(measure, games)
    .flatMap((value, index) => (value === null ? [] : { value, logged: games[index] as LoggedGame }))
    .sort((a, b) => (isHighest ? b.value - a.value : a.value - b.value))
    .slice(0, count);
  const list = someOf(
    ranked,
    ({ value, logged }) => `${valueText(measure, value)} on ${gameText(logged, context)}`,
    MOST_RANKED,
  );
  return {
    ...shared,
    sentence: `Your ${what}: ${list}.`,
    brief: `These ${gamesText(ranked.length, context)} hold your ${what}.`,
    ranked: true,
    games: ranked.map(({ logged }) => logged.game),
  };
}
