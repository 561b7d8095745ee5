import { endOf, gameById, teamOf, upcomingGames } from "@/games";
import { groupBy } from "@/lib/lists";
import { DAY, type Instant } from "@/lib/time";
import type { Game, Tables } from "@/records";

import type { EventDetails, ListedEvent } from "./deviceCalendar";
import { eventFor, linkOf, markerIn } from "./events";
import type { Ledger } from "./ledger";

type Situation = { tables: Tables; ledger: Ledger; now: Instant };

export type Step = { gameId: string } & (
  | { action: "create"; details: EventDetails }
  | { action: "update"; eventId: string; details: EventDetails }
  | { action: "remove"; eventId: string }
  /** The game no longer has an event from this device. */
  | { action: "forget" }
  /** The player deleted its event, so it is offered again and not made again. */
  | { action: "offer" }
);

/** An event is still found when the player has dragged it this far. */
const MARGIN = 31 * DAY;
/** Events older than this are history, and are left alone. */
const KEPT_FOR = 366 * DAY;

function isWanted({ tables, ledger, now }: Situation, game: Game): boolean {
  const link = linkOf(tables, game);
  const calledOff = game.cancelled || (teamOf(tables, game).archived && endOf(game) > now);
  return link?.on === true && link.deviceId === ledger.deviceId && !calledOff;
}

/** The games that this device has written an event for or is about to, with every start that event could have. */
function inCare(situation: Situation): [gameId: string, startAt: Instant][] {
  const { tables, ledger, now } = situation;
  const written = Object.entries(ledger.written).map(([id, { details }]) => ({
    id,
    startAt: details.startAt,
  }));
  return [...written, ...upcomingGames(tables, now).filter((game) => isWanted(situation, game))]
    .filter(({ startAt }) => startAt > now - KEPT_FOR)
    .map(({ id, startAt }) => [id, startAt]);
}

/** The stretch of the calendar to list. Null when there is nothing to look after. */
export function rangeToList(situation: Situation): { from: Instant; until: Instant } | null {
  const starts = inCare(situation).map(([, startAt]) => startAt);
  if (starts.length === 0) return null;
  return { from: Math.min(...starts) - MARGIN, until: Math.max(...starts) + MARGIN };
}

function stepsFor(situation: Situation, calendarId: string, gameId: string, found: ListedEvent[]): Step[] {
  const { tables, ledger, now } = situation;
  const game = gameById(tables, gameId);
  const removal = ({ id }: ListedEvent): Step => ({ gameId, action: "remove", eventId: id });

  if (!game || !isWanted(situation, game)) {
    const own = found.filter(({ notes }) => markerIn(notes)?.deviceId === ledger.deviceId);
    return [...own.map(removal), { gameId, action: "forget" }];
  }

  const details = eventFor(tables, game, ledger.deviceId);
  const written = ledger.written[gameId];
  const kept = found.find((event) => event.calendarId === calendarId);
  const extras = found.filter((event) => event !== kept).map(removal);
  if (kept) {
    const current = JSON.stringify(written) === JSON.stringify({ calendarId, details });
    const inPlace = kept.startAt === details.startAt && kept.endAt === details.endAt;
    return current && inPlace ? extras : [{ gameId, action: "update", eventId: kept.id, details }, ...extras];
  }
  if (found.length === 0 && written?.calendarId === calendarId) return [{ gameId, action: "offer" }];
  return found.length > 0 || endOf(game) > now ? [{ gameId, action: "create", details }, ...extras] : [];
}

/** What brings the listed events into line with the records: one event for each game, in the chosen calendar. */
export function planCalendar(
  situation: Situation,
  calendarId: string,
  events: readonly ListedEvent[],
): Step[][] {
  const byGame = groupBy(events, ({ notes }) => markerIn(notes)?.gameId);
  const gameIds = new Set([...inCare(situation).map(([gameId]) => gameId), ...byGame.keys()]);
  return [...gameIds].map((gameId) =>
    gameId ? stepsFor(situation, calendarId, gameId, byGame.get(gameId) ?? []) : [],
  );
}
