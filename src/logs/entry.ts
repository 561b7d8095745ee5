import type { Team } from "@/records";
import { formatStat, parseStat, type Role, rolesOf, type Sport, type Stat } from "@/sports";

export type StatGroup = { role: Role; main: Stat[]; further: Stat[] };

/** The stats to ask for in each role. One that two roles share is asked for once. */
export function statGroups(sport: Sport, team: Team, roleIds: readonly string[]): StatGroup[] {
  const taken = new Set(team.untrackedStats);
  const take = (stats: readonly Stat[]): Stat[] =>
    stats.filter(({ key }) => !taken.has(key) && taken.add(key));
  return rolesOf(sport, team, roleIds).map((role) => ({
    role,
    main: take(role.main),
    further: take(role.further),
  }));
}

/** "Rest were zero" fills in tallies, and never workload, a best mark or a time that is a result in itself. */
export const canAssumeZero = ({ type, direction, aggregate }: Stat): boolean =>
  aggregate === "sum" &&
  direction !== "workload" &&
  (type === "count" || type === "decimal" || (type === "time" && direction === "lower"));

/** A stepper's next text. Down from blank is 0, and down from 0 is blank again. Innings step by three outs. */
export function stepped(stat: Stat, text: string, by: 1 | -1): string {
  const value = parseStat(stat, text) ?? null;
  if (by < 0 && value === null) return formatStat(stat, 0);
  if (by < 0 && value === 0 && !stat.signed) return "";
  const next = (value ?? 0) + by * (stat.type === "innings" ? 3 : 1);
  return formatStat(stat, stat.signed ? next : Math.max(0, next));
}

export const hasPartner = (sport: Sport, roleIds: readonly string[]): boolean =>
  sport.hasDoubles && !roleIds.includes("singles");
