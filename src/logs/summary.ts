import { capitalize } from "@/lib/text";
import type { GameLog, Team } from "@/records";
import {
  formatRate,
  formatStat,
  type Played,
  playedOf,
  rateOver,
  type Role,
  rolesOf,
  type Sport,
  type Stat,
  statValue,
} from "@/sports";

export type StatFigure = { stat: Stat; value: number; text: string };

/** What a log records in each of its roles, the main stats first. Roles with nothing recorded are left out. */
export function statLines(sport: Sport, team: Team, log: GameLog): { role: Role; figures: StatFigure[] }[] {
  const played = playedOf(sport, team, log);
  return rolesOf(sport, team, log.roles).flatMap((role) => {
    const figures = [...role.main, ...role.further].flatMap((stat) => {
      const value = statValue(stat, played);
      return value === null ? [] : { stat, value, text: formatStat(stat, value) };
    });
    return figures.length > 0 ? { role, figures } : [];
  });
}

/** "11–7, 8–11, 11–9". */
export const setScores = ({ sets }: Pick<GameLog, "sets">): string =>
  sets.map(({ our, their }) => `${our}–${their}`).join(", ");

/** "Hat trick", "Shutout". */
export const featsOf = (role: Role, played: Played): string[] =>
  role.derived.filter((stat) => stat.feat && statValue(stat, played)).map(({ one }) => capitalize(one));

/** The shares that follow from one game's own stats, leaving aside its result and sets: "Save % .933". */
export const gameRates = (role: Role, played: Played): string[] =>
  role.rates.flatMap((rate) => {
    const { value } = rateOver(rate, [{ ...played, log: { ...played.log, result: null, sets: [] } }]);
    const isShare = rate.display === "average" || rate.display === "percent";
    return isShare && value !== null
      ? `${rate.display === "percent" ? rate.label.replace(/ %$/, "") : rate.label} ${formatRate(rate, value)}`
      : [];
  });
