import { endOf, gamesStarting, isOpen } from "@/games";
import { cached } from "@/lib/memo";
import { type Instant, MINUTE } from "@/lib/time";
import { type Game, LIMITS, type Tables, type Team } from "@/records";
import { seasonOn, seasonsOf } from "@/teams";

import type { ReviewRow } from "./rows";

/** What is worth a look on a row but is no doubt about its reading, so it stays ticked. */
export type Caution = { clash: Game | null; outsideSeason: boolean };

/** By the key of each row that adds or moves a game and has something to say. */
export function cautionsOf(
  tables: Tables,
  team: Team,
  rows: readonly ReviewRow[],
  now: Instant,
): Map<string, Caution> {
  // The league's own games may follow each other more closely than the team's usual length.
  const listed = new Set(rows.flatMap((row) => ("fields" in row ? row.game.id : [])));
  const hasSeasons = seasonsOf(tables, team.id).length > 0;
  // A league's own sheet can hold hundreds of games at one time.
  const clashDuring = cached((from: Instant) =>
    cached((until: Instant) => {
      const near = gamesStarting(tables, from - LIMITS.minutes * MINUTE, until);
      return near.find((game) => endOf(game) > from && !listed.has(game.id) && isOpen(tables, game)) ?? null;
    }),
  );
  const cautions = new Map<string, Caution>();
  for (const row of rows) {
    if (row.kind === "removed" || (row.kind !== "added" && !row.fields.includes("startAt"))) continue;
    const { day, time, startAt, durationMin, cancelled } = row.entry;
    if (day === null || startAt === null || cancelled) continue;
    const usualLength = row.kind === "added" ? team.gameLengthMin : row.game.durationMin;
    const end = endOf({ startAt, durationMin: durationMin ?? usualLength });
    const clash = time !== null && end > now ? clashDuring(startAt)(end) : null;
    const outsideSeason = hasSeasons && !row.log && !seasonOn(tables, team.id, day);
    if (clash || outsideSeason) cautions.set(row.key, { clash, outsideSeason });
  }
  return cautions;
}
