import { availabilityOf, dayOf, endOf, startTimeOf, teamOf, upcomingGames } from "@/games";
import { dotted, initialsOf } from "@/lib/text";
import type { Instant } from "@/lib/time";
import type { Availability, Game } from "@/records";
import { cachedDates, notificationIdsOf, notificationsIfIn, type Planned, type Situation } from "@/reminders";
import { PALETTES } from "@/theme";
import { venueOf } from "@/venues";

/** As many as have reminders armed, so the widget lasts until the notice that asks the player to open the app. */
const MOST_GAMES = 24;

type Side = { name: string; initials: string; color: string };
type Message = { title: string; detail: string };

/** A game in finished words. None says "today" or "in 2 hours", so all stay true while the app is closed. */
export type GlanceGame = {
  id: string;
  link: string;
  /** When the following game takes its place. */
  endAt: Instant;
  us: Side;
  them: Side;
  versus: string;
  day: string;
  time: string;
  /** Empty when it has none. */
  venue: string;
  availability: Availability;
  /** The stamp of that availability, or 0. */
  chosenAt: Instant;
  /** The second line of the control and the tile. */
  captions: Record<Availability, string>;
  /** What Siri says, and what a shortcut shows. */
  answers: Record<Availability, string>;
  /** What Out removes on iOS. */
  notificationIds: string[];
  /** What In puts back on iOS. */
  notifications: Planned[];
};

/** All that the widget, control and voice know. Only the app writes it. */
export type Snapshot = {
  games: GlanceGame[];
  /** Shown once none of the games is left. */
  empty: Message;
  /** The `tappedAt` of each choice in the inbox that the records have taken in. */
  applied: Instant[];
};

const NO_GAMES: Message = { title: "No games coming up", detail: "Add a schedule in Laceup." };
export const OPEN_THE_APP: Message = { title: "What's next?", detail: "Open Laceup to see your next game." };

const datesOf = cachedDates((game, formats) => {
  const time = startTimeOf(game, formats);
  const longDay = formats.day(dayOf(game), "long");
  return {
    day: formats.day(dayOf(game)),
    time: time ?? "No time",
    spoken: time ? `${longDay} at ${time}` : longDay,
  };
});

function describe(game: Game, situation: Situation): GlanceGame {
  const { tables, moment } = situation;
  const { day, time, spoken } = datesOf(game, moment);
  const team = teamOf(tables, game);
  const start = `${day}, ${time}`;
  const fixture = `${team.name} versus ${game.opponent} on ${spoken}`;
  return {
    id: game.id,
    link: `laceup://games/${encodeURIComponent(game.id)}`,
    endAt: endOf(game),
    us: { name: team.name, initials: initialsOf(team.name), color: team.color },
    them: { name: game.opponent, initials: initialsOf(game.opponent), color: PALETTES.dark.opponent },
    versus: `vs ${game.opponent}`,
    day,
    time,
    venue: venueOf(tables, game)?.name ?? "",
    availability: availabilityOf(tables, game.id),
    chosenAt: tables.availability.get(game.id)?.updatedAt ?? 0,
    captions: { unknown: start, in: dotted("In", start), out: dotted("Out", start) },
    answers: {
      unknown: `Your next game is ${fixture}.`,
      in: `You're in for ${fixture}.`,
      out: `You're out for ${fixture}.`,
    },
    notificationIds: notificationIdsOf(game.id),
    notifications: notificationsIfIn(game, situation),
  };
}

export function snapshotOf(situation: Situation, applied: Instant[]): Snapshot {
  const upcoming = upcomingGames(situation.tables, situation.moment.now);
  return {
    games: upcoming.slice(0, MOST_GAMES).map((game) => describe(game, situation)),
    empty: upcoming.length > MOST_GAMES ? OPEN_THE_APP : NO_GAMES,
    applied,
  };
}
