import { dotted, plural } from "@/lib/text";
import { dayAt, daysBetween, type Formats, type Instant, MINUTE, type Moment, wallTimeAt } from "@/lib/time";
import type { Game, GameLog, GameResult } from "@/records";
import { setsWonAndLost } from "@/sports";

import { endOf } from "./facts";

const EVENING = 17 * 60;

/** How far off a game is: "Tonight · in 3 h", "Tomorrow", "In 5 days". */
export function countdownTo(game: Game, { now, zone }: Moment): string {
  if (now >= game.startAt) return now < endOf(game) ? "On now" : "Finished";
  const start = wallTimeAt(game.startAt, zone);
  const days = daysBetween(dayAt(now, zone), start.day);
  if (days >= 14) return `In ${plural(Math.floor(days / 7), "week")}`;
  if (days > 0) return days === 1 ? "Tomorrow" : `In ${days} days`;
  const minutes = Math.ceil((game.startAt - now) / MINUTE);
  const left = minutes < 90 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
  return dotted(start.time >= EVENING ? "Tonight" : "Today", `in ${left}`);
}

/** Null for a past game that came with no time. */
export const startTimeOf = (game: Game, formats: Formats): string | null =>
  game.timeKnown ? formats.timeAt(game.startAt, game.zone) : null;

export const RESULTS = {
  W: { letter: "W", name: "Win", tint: "win" },
  L: { letter: "L", name: "Loss", tint: "loss" },
  T: { letter: "T", name: "Tie", tint: "muted" },
  forfeitW: { letter: "W", name: "Win by forfeit", tint: "win" },
  forfeitL: { letter: "L", name: "Loss by forfeit", tint: "loss" },
} as const satisfies Record<GameResult, object>;

/** "5–3". Unless both scores are known, it is the sets won and lost, or null with no sets either. */
export function scoreOf({
  ourScore,
  theirScore,
  sets,
}: Pick<GameLog, "ourScore" | "theirScore"> & Partial<Pick<GameLog, "sets">>): string | null {
  if (ourScore !== null && theirScore !== null) return `${ourScore}–${theirScore}`;
  const { won, lost } = setsWonAndLost(sets ?? []);
  return won + lost > 0 ? `${won}–${lost}` : null;
}

/** Where a game was moved from: its old time, or its old date when that changed. */
export function formerStart({ startAt, zone }: Game, movedFrom: Instant, formats: Formats): string {
  const day = dayAt(movedFrom, zone);
  return day === dayAt(startAt, zone) ? formats.timeAt(movedFrom, zone) : formats.day(day, "short");
}
