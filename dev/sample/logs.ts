import { endOf } from "@/games";
import type { Draft, Game } from "@/records";

import type { Random } from "./random";
import type { SampleTeam } from "./teams";

/** Logs a played game of a sample team. */
export function putSampleLog(draft: Draft, game: Game, _team: SampleTeam, random: Random): void {
  const [ourScore, theirScore] = [random.int(1, 7), random.int(0, 6)];
  const result = ourScore > theirScore ? "W" : ourScore < theirScore ? "L" : "T";
  draft.put("log", { id: game.id, ourScore, theirScore, result, loggedAt: endOf(game) });
}
