import { endOf, teamOf } from "@/games";
import type { Game, RecordOf, Tables } from "@/records";
import { venueOf } from "@/venues";

import type { EventDetails } from "./deviceCalendar";

/** The choice that governs a game: its own, else its team's. */
export const linkOf = ({ calendarLink }: Tables, game: Game): RecordOf<"calendarLink"> | undefined =>
  calendarLink.get(game.id) ?? calendarLink.get(game.teamId);

const MARKER = /laceup:\/\/games\/([\w-]+)\?by=([\w-]+)/;

/** The game that an event is for and the device that wrote it. Null for an event that is not Laceup's. */
export function markerIn(notes: string): { gameId: string; deviceId: string } | null {
  const [, gameId, deviceId] = MARKER.exec(notes) ?? [];
  return gameId && deviceId ? { gameId, deviceId } : null;
}

/** The player's notes stay out of it, since a calendar may be shared. */
export function eventFor(tables: Tables, game: Game, deviceId: string): EventDetails {
  const venue = venueOf(tables, game);
  return {
    title: `${teamOf(tables, game).name} vs ${game.opponent}`,
    startAt: game.startAt,
    endAt: endOf(game),
    zone: game.zone,
    location: [venue?.name, venue?.address].filter(Boolean).join(", "),
    notes: `Laceup keeps this event up to date.\nlaceup://games/${game.id}?by=${deviceId}`,
  };
}
