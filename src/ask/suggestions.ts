import { upcomingGames } from "@/games";
import { capitalize } from "@/lib/text";
import type { Instant } from "@/lib/time";
import type { Tables } from "@/records";
import {
  type Career,
  careersOf,
  figureOf,
  groupGames,
  type Grouping,
  isRate,
  loggedGames,
  milestonesOf,
  winLossOf,
} from "@/stats";

import { isTotal, leadingMeasure, nameOf } from "./measures";

export type Suggestion = {
  topic: "stats" | "bests" | "milestone" | "trend" | "opponent" | "people" | "streak" | "schedule";
  question: string;
};

function ofCareer(tables: Tables, { role, games }: Career): Suggestion[] {
  const stat = role.stats.find(
    (one) => one.direction === "higher" && isTotal(one) && figureOf(one, games).value,
  );
  if (!stat) return [{ topic: "stats", question: "How have I done in my last 5 games?" }];
  const seasons = groupGames(tables, games, "season").length;
  const leading = leadingMeasure(role, games);
  const trend = capitalize(nameOf(isRate(leading) ? leading : stat));
  const { next } = milestonesOf(stat, games);
  return [
    { topic: "stats", question: `How many ${stat.many} do I have${seasons > 0 ? " this season" : ""}?` },
    { topic: "bests", question: `Most ${stat.many} in a game` },
    { topic: "trend", question: seasons > 1 ? `${trend} this season vs last` : `${trend} by month` },
    ...(next && stat.type === "count"
      ? [{ topic: "milestone", question: `How far am I from ${next} ${stat.many}?` } as const]
      : []),
  ];
}

/** Questions that the player's own games can answer: about the player, and about the teams. */
export function suggestionsFor(tables: Tables, now: Instant): { own: Suggestion[]; team: Suggestion[] } {
  const games = loggedGames(tables);
  const [career] = [...careersOf(tables)].sort((a, b) => b.games.length - a.games.length);
  const commonest = (by: Grouping): string | undefined =>
    [...groupGames(tables, games, by)].sort((a, b) => b.games.length - a.games.length)[0]?.name;
  const [opponent, partner] = [commonest("opponent"), commonest("partner")];
  const { decided, wins } = winLossOf(games);
  const team: [Suggestion["topic"], string | false | undefined][] = [
    ["opponent", decided > 0 && opponent && `What's our record vs ${opponent}?`],
    [
      "people",
      decided > 0 && (partner ? `What's my record with ${partner}?` : opponent && "Who have we played most?"),
    ],
    ["streak", wins > 0 && "Longest win streak"],
    ["schedule", upcomingGames(tables, now).length > 0 && "When's my next game?"],
  ];
  return {
    own: career ? ofCareer(tables, career) : [],
    team: team.flatMap(([topic, question]) => (question ? { topic, question } : [])),
  };
}
