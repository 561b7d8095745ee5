import { endOf, isUnnamed } from "@/games";
import { nameKey } from "@/lib/text";
import type { Instant } from "@/lib/time";
import type { Game } from "@/records";

import type { Entry } from "./entries";

export type Scheduled = NonNullable<Game["imported"]>;
export type Field = keyof Scheduled;

const FIELDS: readonly Field[] = ["cancelled", "opponent", "startAt", "venueId", "durationMin"];

export const fieldsOf = (values: Partial<Scheduled>, fields: readonly Field[]): Partial<Scheduled> =>
  Object.fromEntries(fields.filter((field) => field in values).map((field) => [field, values[field]]));

/** What a row says. Blanks are left out, so that they never overwrite what is known of `game`, and so is a TBD. */
export function statedBy(entry: Entry, venueIdOf: (name: string) => string, game?: Game): Partial<Scheduled> {
  const { time, startAt, opponent, venue, durationMin, cancelled } = entry;
  const stated: Partial<Scheduled> = { cancelled };
  if (opponent !== null && !(game && opponent !== game.opponent && isUnnamed(opponent)))
    stated.opponent = opponent;
  if (startAt !== null && !(game && time === null)) stated.startAt = startAt;
  if (venue !== null) stated.venueId = venueIdOf(venue);
  if (durationMin !== null) stated.durationMin = durationMin;
  return stated;
}

const agree = (field: Field, game: Game, other: Partial<Scheduled>): boolean =>
  game[field] === other[field] ||
  (field === "opponent" && nameKey(game.opponent) === nameKey(other.opponent ?? ""));

/** All that is filled in on a game that no schedule has listed is the player's own. */
function isSetByHand(field: Field, game: Game): boolean {
  if (game.imported) return !agree(field, game, game.imported);
  return field === "startAt" ? game.timeKnown : Boolean(game[field]);
}

/** The fields in which a game and its row differ: the league's news, and what the player set by hand. */
export function differencesOf(
  game: Game,
  stated: Partial<Scheduled>,
  now: Instant,
): { news: Field[]; byHand: Field[] } {
  const differs = (field: Field): boolean =>
    !agree(field, game, stated) || (field === "startAt" && !game.timeKnown);
  const differing = FIELDS.filter((field) => field in stated && differs(field));
  // "Game's over" shortens a game, which is nothing to ask about on every later import.
  const isWorthAsking = (field: Field): boolean => field !== "durationMin" || now < endOf(game);
  return {
    news: differing.filter((field) => !isSetByHand(field, game)),
    byHand: differing.filter((field) => isSetByHand(field, game) && isWorthAsking(field)),
  };
}
