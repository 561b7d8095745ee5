import { nameKey } from "@/lib/text";
import type { Game, Team } from "@/records";
import { playedOf, rolesOf, type Sport, warningsFor } from "@/sports";

import type { FilledLog } from "./form";
import { deriveResult } from "./result";

/** Everything implausible in a log. The player may save it all the same. */
export function logWarnings(
  sport: Sport,
  team: Team,
  game: Pick<Game, "opponent">,
  log: FilledLog["log"],
): string[] {
  const warnings = warningsFor(rolesOf(sport, team, log.roles), playedOf(sport, team, log));
  const opponents = game.opponent.split(/[&/+,]| and /i).map(nameKey);
  if (log.partner && opponents.includes(nameKey(log.partner)))
    warnings.push(`${log.partner} is both your partner and your opponent.`);
  if (sport.setNoun && log.sets.length > 0 && deriveResult(log) !== deriveResult({ sets: log.sets }))
    warnings.push(`The overall score and the ${sport.setNoun}s give different results.`);
  return warnings;
}
