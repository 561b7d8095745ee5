import {
  availabilityOf,
  dayOf,
  gamesInOrder,
  gamesStarting,
  isOpen,
  startTimeOf,
  teamOf,
  upcomingGames,
  waitingGames,
} from "@/games";
import { capitalize, plural } from "@/lib/text";
import { daysBetween } from "@/lib/time";
import { type Game, schemas } from "@/records";
import { playedOf, sportById } from "@/sports";
import type { LoggedGame } from "@/stats";
import { venueOf } from "@/venues";

import { narrow } from "../filters";
import type { Context, Query } from "../query";
import { type Finding, qualified, someOf } from "./answer";

const REPLIES = { in: "You're In", out: "You're Out", unknown: "You haven't said In or Out" };

const LISTS = {
  upcoming: { state: "coming up", of: ({ tables, moment }) => upcomingGames(tables, moment.now) },
  unlogged: {
    state: "waiting to be logged",
    of: ({ tables, moment }) => Object.values(waitingGames(tables, moment.now)).flat(),
  },
  cancelled: {
    state: "cancelled",
    of: ({ tables }) =>
      gamesInOrder(tables)
        .filter(({ cancelled }) => cancelled)
        .reverse(),
  },
  missed: {
    state: "marked Out",
    of: ({ tables, moment }) =>
      gamesStarting(tables, -Infinity, moment.now)
        .filter((game) => isOpen(tables, game) && availabilityOf(tables, game.id) === "out")
        .reverse(),
  },
} satisfies Record<string, { state: string; of: (context: Context) => readonly Game[] }>;

/** Filters read a game that has no log as one with a blank log, and so in its team's role. */
export function scheduled(
  { list, filters }: Pick<Query<"schedule">, "list" | "filters">,
  context: Context,
): Game[] {
  const { tables } = context;
  const log = { ...schemas.log.parse({ id: "blank", loggedAt: 0 }), updatedAt: 0 };
  const entries = LISTS[list].of(context).map((game): LoggedGame => {
    const team = teamOf(tables, game);
    const sport = sportById(tables, team.sportId);
    return { ...playedOf(sport, team, log), game, team, sport, log };
  });
  return narrow(entries, filters).games.map(({ game }) => game);
}

export function schedule(query: Query<"schedule">, context: Context): Finding {
  const { list, count, filters } = query;
  const { tables, formats, today } = context;
  const { state } = LISTS[list];
  const games = scheduled(query, context).slice(0, count);
  const write = (game: Game): string => {
    const [time, venue] = [startTimeOf(game, formats), venueOf(tables, game)];
    const when = `${formats.day(dayOf(game))}${time ? ` at ${time}` : ""}`;
    return `${teamOf(tables, game).name} vs ${game.opponent} on ${when}${venue && games.length === 1 ? `, at ${venue.name}` : ""}`;
  };
  const [next] = games;
  if (next && count === 1 && list === "upcoming") {
    const days = daysBetween(today, dayOf(next));
    return {
      kind: "answer",
      sentence: `Your next game${qualified(filters)} is ${write(next)}.`,
      figures: [{ text: formats.relativeDay(dayOf(next)), caption: `vs ${next.opponent}` }],
      notes: [days > 1 && `In ${days} days`, REPLIES[availabilityOf(tables, next.id)]],
      games,
    };
  }
  const claim = `${count && next ? `These are your next ${plural(games.length, "game")}` : `You have ${next ? plural(games.length, "game") : "no games"} ${state}`}${qualified(filters)}`;
  return {
    kind: "answer",
    sentence: next ? `${claim}: ${someOf(games, write)}.` : `${claim}.`,
    brief: games.length > 1 ? `${claim}.` : undefined,
    figures: [{ text: String(games.length), caption: capitalize(state) }],
    notes: [next && games.length === 1 && list === "upcoming" && REPLIES[availabilityOf(tables, next.id)]],
    games,
  };
}
