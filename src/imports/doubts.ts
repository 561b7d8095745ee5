import { dayAt, type Instant, resolveWallTime } from "@/lib/time";

import type { Doubt, ProposedGame } from "./proposal";

/** What a row lacks to become a game. It can't be ticked until the player has filled these in. */
export function gapsIn({ day, time, zone, opponent }: ProposedGame, now: Instant): Doubt[] {
  const gaps: Doubt[] = [];
  if (day === null) gaps.push({ about: "date", reason: "No date was found." });
  else if (time === null && day >= dayAt(now, zone))
    gaps.push({ about: "time", reason: "No start time was found." });
  if (!opponent?.trim()) gaps.push({ about: "opponent", reason: "No opponent was found." });
  return gaps;
}

/** Every reason to flag a row, the source's own first. A row with none starts ticked. */
export function doubtsOf(game: ProposedGame, now: Instant): Doubt[] {
  const found = gapsIn(game, now);
  if (game.day !== null && game.time !== null && resolveWallTime(game.day, game.time, game.zone).skipped)
    found.push({ about: "time", reason: "The clocks skip this time, so it was moved forward." });
  return [
    ...game.doubts,
    ...found.filter(({ about }) => !game.doubts.some((doubt) => doubt.about === about)),
  ];
}
