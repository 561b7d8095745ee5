import { dayOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { type Day, type Formats, weekdayOf } from "@/lib/time";
import { type Group, groupGames, type LoggedGame, type LoggedGames } from "@/stats";

import type { Context, Split } from "../query";
import { mondayOf } from "../reading/periods";

const weekdayKey = cached((day: Day) => String(weekdayOf(day)));
const weekKey = cached(mondayOf);

type Reader = { key: (logged: LoggedGame) => string; name: (logged: LoggedGame, formats: Formats) => string };

/** The splits that Stats has no screen for. */
const READERS = {
  sport: { key: ({ sport }) => sport.id, name: ({ sport }) => sport.name },
  month: {
    key: ({ game }) => dayOf(game).slice(0, 7),
    name: ({ game }, formats) => formats.day(dayOf(game), "monthAndYear"),
  },
  week: {
    key: ({ game }) => weekKey(dayOf(game)),
    name: ({ game }, formats) => `the week of ${formats.day(weekKey(dayOf(game)), "short")}`,
  },
  weekday: {
    key: ({ game }) => weekdayKey(dayOf(game)),
    name: ({ game }, formats) => formats.day(dayOf(game), "weekdayLong"),
  },
  day: { key: ({ game }) => dayOf(game), name: ({ game }, formats) => formats.day(dayOf(game), "short") },
} satisfies Partial<Record<Split, Reader>>;

const isOwn = (by: Split): by is keyof typeof READERS => by in READERS;

/** Writing a date is slow, and few of the names are ever shown. */
class LateNamed implements Group {
  constructor(
    readonly key: string,
    readonly games: LoggedGames,
    private readonly nameOf: (logged: LoggedGame) => string,
  ) {}

  get name(): string {
    return this.nameOf(this.games[0] as LoggedGame);
  }
}

export function groupsOf(games: LoggedGames, by: Split, { tables, formats }: Context): readonly Group[] {
  if (isOwn(by)) {
    const reader: Reader = READERS[by];
    const nameOf = (logged: LoggedGame): string => reader.name(logged, formats);
    return Array.from(groupBy(games, reader.key), ([key, members]) => new LateNamed(key, members, nameOf));
  }
  const groups = groupGames(tables, games, by);
  const teamOf = (group: Group): string | undefined => group.games[0]?.team.name;
  return by === "season" && new Set(groups.map(teamOf)).size > 1
    ? groups.map((group) => ({ ...group, name: `${teamOf(group)} ${group.name}` }))
    : groups;
}
