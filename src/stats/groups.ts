import { dayOf, gamesInOrder, gamesOfTeam, isUnnamed, teamOf } from "@/games";
import { firstIndexWhere, groupBy } from "@/lib/lists";
import { cached, cachedPer } from "@/lib/memo";
import { nameKey } from "@/lib/text";
import { DAY, type Instant, utcMidnight } from "@/lib/time";
import { derived, type Game, type Season, type Tables } from "@/records";
import { seasonOn } from "@/teams";
import { venueOf } from "@/venues";

import { loggedAmong, type LoggedGame, type LoggedGames } from "./loggedGames";
import { winLossOf, winLossText } from "./results";

const keyOfName = cached(nameKey);
const keyOfOpponent = cached((name: string) => (isUnnamed(name) ? null : nameKey(name)));

const seasonOf = ({ game }: Pick<LoggedGame, "game">, tables: Pick<Tables, "season">): Season | undefined =>
  seasonOn(tables, game.teamId, dayOf(game));

type Reader = (logged: LoggedGame, tables: Pick<Tables, "season" | "venue">) => string | null | undefined;

const GROUPINGS = {
  opponent: {
    key: ({ game, team }) => keyOfOpponent(game.opponent)?.concat("@", team.sportId),
    name: ({ game }) => game.opponent,
  },
  partner: { key: ({ log }) => log.partner && keyOfName(log.partner), name: ({ log }) => log.partner },
  venue: {
    key: ({ game }, tables) => venueOf(tables, game)?.id,
    name: ({ game }, tables) => venueOf(tables, game)?.name,
  },
  team: { key: ({ team }) => team.id, name: ({ team }) => team.name },
  season: {
    key: (logged, tables) => seasonOf(logged, tables)?.id,
    name: (logged, tables) => seasonOf(logged, tables)?.name,
  },
  year: { key: ({ game }) => dayOf(game).slice(0, 4), name: ({ game }) => dayOf(game).slice(0, 4) },
} satisfies Record<string, { key: Reader; name: Reader }>;

export type Grouping = keyof typeof GROUPINGS;

/** The key of a venue, team or season is its id. A name is in its latest spelling. */
export type Group = { key: string; name: string; games: LoggedGames };

const grouped = derived(["season", "venue"], (tables) =>
  cachedPer((games: LoggedGames) =>
    cached((by: Grouping): readonly Group[] => {
      const read: { key: Reader; name: Reader } = GROUPINGS[by];
      return [...groupBy(games, (logged) => read.key(logged, tables))].flatMap(([key, members]) =>
        key ? { key, name: read.name(members.at(-1) as LoggedGame, tables) ?? "", games: members } : [],
      );
    }),
  ),
);

/** In the order of their first games. A game with no partner, venue, season or named opponent is left out. */
export const groupGames = (tables: Tables, games: LoggedGames, by: Grouping): readonly Group[] =>
  grouped(tables)(games)(by);

/** Looks only at the team's games around the season's dates. */
export function gamesOfSeason(tables: Tables, season: Season): LoggedGames {
  const games = gamesOfTeam(tables, season.teamId);
  const indexAt = (instant: Instant): number => firstIndexWhere(games, ({ startAt }) => startAt >= instant);
  const nearby = games.slice(
    indexAt(utcMidnight(season.startDate) - DAY),
    indexAt(season.endDate ? utcMidnight(season.endDate) + 2 * DAY : Infinity),
  );
  return loggedAmong(
    tables,
    nearby.filter((game) => seasonOf({ game }, tables)?.id === season.id),
  );
}

/** "2-1-0", or null when no game of the season has a result. */
export const recordInSeason = (tables: Tables, season: Season): string | null =>
  winLossText(winLossOf(gamesOfSeason(tables, season)));

/** "2-1-0", or null when no game against this opponent, in this sport, has a result. */
export function recordAgainstOpponent(tables: Tables, game: Game): string | null {
  const key = keyOfOpponent(game.opponent);
  if (key === null) return null;
  const { sportId } = teamOf(tables, game);
  const meetings = gamesInOrder(tables).filter(
    (other) => keyOfOpponent(other.opponent) === key && teamOf(tables, other).sportId === sportId,
  );
  return winLossText(winLossOf(loggedAmong(tables, meetings)));
}
