import { dayOf, numberInDay, teamOf } from "@/games";
import { cached, cachedPer } from "@/lib/memo";
import { dotted } from "@/lib/text";
import { type Formats, formatsFor, type Region } from "@/lib/time";
import type { Game, Tables } from "@/records";
import { venueOf } from "@/venues";

import type { Category, GameKind } from "./kinds";

export type Content = { title: string; body: string; category: Category };

/** Remembers how a game's date reads. Dates are slow to write on a phone, and every pass needs the same ones. */
export function cachedDates<Value>(
  write: (game: Game, formats: Formats) => Value,
): (game: Game, region: Region) => Value {
  const writerIn = cached((region: string) =>
    cachedPer((game: Game) =>
      write(game, formatsFor({ ...(JSON.parse(region) as Region), now: game.startAt })),
    ),
  );
  return (game, { zone, locale, uses24Hours }) =>
    writerIn(JSON.stringify({ zone, locale, uses24Hours }))(game);
}

const startOf = cachedDates(
  (game, formats) => `${formats.day(dayOf(game))} at ${formats.timeAt(game.startAt, game.zone)}`,
);

/** It never says "today" or "in 2 hours", so it is still true when it arrives or is read late. */
export function contentOf(kind: GameKind, game: Game, tables: Tables, region: Region): Content {
  const start = startOf(game, region);
  const team = teamOf(tables, game).name;
  const venue = venueOf(tables, game);
  const number = numberInDay(tables, game);
  const details = dotted(
    number !== null && `Game ${number}`,
    kind === "moved" ? `Now ${start}` : start,
    venue?.name,
  );
  if (kind === "nudge") {
    return {
      title: `How did it go against ${game.opponent}?`,
      body: dotted(team, details),
      category: "plain",
    };
  }
  return {
    title: `${kind === "moved" ? "Moved: " : ""}${team} vs ${game.opponent}`,
    body: details,
    category: venue ? "gameAtVenue" : "game",
  };
}

export const LAST_NOTICE: Content = {
  title: "Open Laceup to keep your reminders coming",
  body: "You have more games ahead. One tap sets their reminders.",
  category: "plain",
};
