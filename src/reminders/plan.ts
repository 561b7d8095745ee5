import { availabilityOf, endOf, gameById, gamesStarting, isOpen } from "@/games";
import { compareText } from "@/lib/lists";
import { DAY, type Instant, MINUTE, type Moment } from "@/lib/time";
import { type Game, LIMITS, type Settings, type Tables } from "@/records";

import { type GameKind, idOf, TIMED_KINDS } from "./kinds";
import { type Content, contentOf, LAST_NOTICE } from "./wording";

/** iOS holds 64. The rest is room for the last notice, for late ones and for those that the widget puts back. */
const WINDOW = 48;
const NUDGE_KEEPS_FOR = DAY;

/** Everything that a plan depends on. */
export type Situation = { tables: Tables; settings: Settings; moment: Moment };

export type Planned = Content & { id: string; fireAt: Instant };

type Slot = { id: string; kind: GameKind; game: Game; fireAt: Instant };

export type PlannedForGame = Planned & Slot;

export type Plan = {
  /** The soonest that are still to come, in order. */
  upcoming: PlannedForGame[];
  /** Past their time, but still worth having if the device has yet to deliver them. They are never added. */
  overdue: PlannedForGame[];
  /** Asks the player to open the app. Null when everything fits. */
  lastNotice: Planned | null;
};

export const fireTimeOf = (kind: GameKind, game: Game, settings: Settings): Instant =>
  kind === "nudge"
    ? endOf(game) + settings.logNudgeMin * MINUTE
    : game.startAt - settings.reminderLeadMin * MINUTE;

const slotOf = (kind: GameKind, game: Game, settings: Settings): Slot => ({
  id: idOf(kind, game.id),
  kind,
  game,
  fireAt: fireTimeOf(kind, game, settings),
});

/** A reminder with no lead still gets a minute in which to arrive. */
const expiryOf = ({ kind, game, fireAt }: Slot): Instant =>
  kind === "nudge" ? fireAt + NUDGE_KEEPS_FOR : Math.max(game.startAt, fireAt + MINUTE);

const written = ({ id, kind, game, fireAt }: Slot, { tables, moment }: Situation): PlannedForGame => ({
  id,
  kind,
  game,
  fireAt,
  ...contentOf(kind, game, tables, moment),
});

const notifiesIfIn = (game: Game, { tables, settings }: Situation): boolean =>
  settings.remindOnThisDevice && game.timeKnown && isOpen(tables, game);

const notifies = (game: Game, situation: Situation): boolean =>
  notifiesIfIn(game, situation) && availabilityOf(situation.tables, game.id) !== "out";

/** The notifications that should exist. It reads only as many games as fill the window. */
export function planNotifications(situation: Situation): Plan {
  const { tables, settings, moment } = situation;
  const { now } = moment;
  const earliestStart = now - NUDGE_KEEPS_FOR - (settings.logNudgeMin + LIMITS.minutes) * MINUTE;
  const slots: Slot[] = [];
  let remindersAhead = 0;
  for (const game of gamesStarting(tables, earliestStart)) {
    if (!notifies(game, situation)) continue;
    slots.push(...TIMED_KINDS.map((kind) => slotOf(kind, game, settings)));
    if (fireTimeOf("reminder", game, settings) > now && ++remindersAhead > WINDOW) break;
  }
  slots.sort((a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id));

  const ahead = slots.filter(({ fireAt }) => fireAt > now);
  const [lastIn, firstOut] = ahead.slice(WINDOW - 1);
  const write = (slot: Slot): PlannedForGame => written(slot, situation);
  return {
    upcoming: ahead.slice(0, WINDOW).map(write),
    overdue: slots.filter((slot) => slot.fireAt <= now && now < expiryOf(slot)).map(write),
    lastNotice:
      lastIn && firstOut
        ? { ...LAST_NOTICE, id: idOf("last"), fireAt: Math.max(lastIn.fireAt, firstOut.fireAt - DAY) }
        : null,
  };
}

/** One notification of a game as it should read now, whatever its time. Null when the game should have none. */
export function notificationOf(kind: GameKind, gameId: string, situation: Situation): PlannedForGame | null {
  const game = gameById(situation.tables, gameId);
  return game && notifies(game, situation)
    ? written(slotOf(kind, game, situation.settings), situation)
    : null;
}

/** The notice for a game that has moved to where its reminder can no longer come. Null for any other game. */
export function moveNoticeOf(gameId: string, situation: Situation): Planned | null {
  const notice = notificationOf("moved", gameId, situation);
  const { now } = situation.moment;
  return notice && notice.fireAt <= now && now < notice.game.startAt ? notice : null;
}

/** What a game has still to come if the player is In, for the widget to put back while the app is closed. */
export const notificationsIfIn = (game: Game, situation: Situation): Planned[] =>
  TIMED_KINDS.map((kind) => slotOf(kind, game, situation.settings))
    .filter(({ fireAt }) => fireAt > situation.moment.now && notifiesIfIn(game, situation))
    .map(({ id, kind, fireAt }) => ({
      id,
      fireAt,
      ...contentOf(kind, game, situation.tables, situation.moment),
    }));
