import { z } from "zod";

import { type Day, instantOf, type TimeOfDay, type Zone } from "@/lib/time";
import { type Game, type RecordInput, schemas, type Tables } from "@/records";

import { dayOf, wallTimeOf } from "./facts";
import { gamesOfTeam } from "./lists";

const fields = schemas.game
  .pick({ id: true, opponent: true, durationMin: true, venueId: true, notes: true, zone: true })
  .extend({
    teamId: z.string().min(1, "Choose a team"),
    day: z.iso.date("Choose a date"),
    time: z.number().nullable(),
  });

export type GameForm = z.input<typeof fields>;

/** Only a game in the past may go without a time. */
export const needingTime = <Fields extends z.ZodType<{ day: Day; time: TimeOfDay | null }>>(
  form: Fields,
  today: Day,
): Fields =>
  form.refine(({ day, time }) => time !== null || day < today, { path: ["time"], error: "Choose a time" });

export const gameForm = (today: Day): typeof fields => needingTime(fields, today);

export function gameFormOf(game: Game): GameForm {
  const { day, time } = wallTimeOf(game);
  return fields.parse({ ...game, day, time: game.timeKnown ? time : null });
}

/** What a team's next game is likely to have: its usual venue and length, and the time of its latest game. */
export function teamDefaults(
  tables: Tables,
  teamId: string,
): Pick<GameForm, "teamId" | "venueId" | "durationMin" | "time"> {
  const team = tables.team.get(teamId);
  const latest = gamesOfTeam(tables, teamId).at(-1);
  return {
    teamId,
    venueId: team?.defaultVenueId ?? null,
    durationMin: team?.gameLengthMin ?? 60,
    time: latest?.timeKnown ? wallTimeOf(latest).time : null,
  };
}

export const newGameForm = (
  tables: Tables,
  start: { id: string; teamId: string; day: Day; zone: Zone },
): GameForm => ({
  ...start,
  ...teamDefaults(tables, start.teamId),
  opponent: "",
  notes: "",
});

/** Where a game with no time is put in its day. */
export const NOON: TimeOfDay = 12 * 60;

/** A start that the player left alone is kept exactly. One that they changed is no longer news of a move. */
export function gameFromForm(
  { day, time, ...entered }: GameForm,
  current: Game | undefined,
): RecordInput<"game"> {
  if (current && day === dayOf(current) && time === gameFormOf(current).time)
    return { ...current, ...entered };
  const startAt = instantOf(day, time ?? NOON, entered.zone);
  return { ...current, ...entered, startAt, timeKnown: time !== null, movedFrom: null };
}
