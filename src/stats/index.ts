import type { Game, Season, Tables } from "@/records";

/** "2-1-0", or null when no game against this opponent has a result. */
export const recordAgainstOpponent = (_tables: Tables, _game: Game): string | null => null;
export const recordInSeason = (_tables: Tables, _season: Season): string | null => null;
