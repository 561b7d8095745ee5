import { wallTimeOf } from "@/games";
import { nameKey } from "@/lib/text";
import { instantOf, type Zone } from "@/lib/time";
import type { Game } from "@/records";

import { slotFor } from "./entries";
import { asSaved } from "./pairing";
import type { ProposedGame } from "./proposal";

/**
 * Most schedules name no zone and are read in the device's, so one read again on a trip would seem to move every
 * game. When more rows agree with saved games by the clock than by the instant, they take those games' zone.
 */
export function inHomeZone(
  rows: readonly ProposedGame[],
  teamGames: readonly Game[],
  deviceZone: Zone,
): readonly ProposedGame[] {
  const elsewhere = teamGames.filter(({ zone, timeKnown }) => timeKnown && zone !== deviceZone);
  if (elsewhere.length === 0) return rows;
  const zoneByClock = new Map(
    elsewhere.map((game) => [`${wallTimeOf(game).time} ${asSaved(game).slot}`, game.zone]),
  );
  const starts = new Set(teamGames.map(({ startAt }) => startAt));
  let [homeZone, lead] = [deviceZone, 0];
  for (const { day, time, zone, opponent } of rows) {
    if (zone !== deviceZone || day === null || time === null) continue;
    const agreeing = zoneByClock.get(`${time} ${slotFor(day, nameKey(opponent ?? ""))}`);
    if (starts.has(instantOf(day, time, zone))) lead--;
    else if (agreeing) [homeZone, lead] = [agreeing, lead + 1];
  }
  return lead > 0 ? rows.map((row) => (row.zone === deviceZone ? { ...row, zone: homeZone } : row)) : rows;
}
