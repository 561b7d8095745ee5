import { dayAt, type Instant, resolveWallTime, utcMidnight } from "@/lib/time";
import { LIMITS, schemas } from "@/records";

import type { Doubt, ProposedGame } from "./proposal";

/** What keeps a row from becoming a game. It can't be ticked until the player has put these right. */
export function gapsIn({ day, time, zone, opponent }: ProposedGame, now: Instant): Doubt[] {
  const gaps: Doubt[] = [];
  if (day === null) gaps.push({ about: "date", reason: "No date was found." });
  else if (!schemas.game.shape.startAt.safeParse(utcMidnight(day)).success)
    gaps.push({ about: "date", reason: "That year can't be right." });
  else if (time === null && day >= dayAt(now, zone))
    gaps.push({ about: "time", reason: "No start time was found." });
  if (opponent === null) gaps.push({ about: "opponent", reason: "No opponent was found." });
  else if (opponent.length > LIMITS.name)
    gaps.push({ about: "opponent", reason: "That's too long for a team's name." });
  return gaps;
}

export function clockDoubtsIn({ day, time, zone }: ProposedGame): Doubt[] {
  return day !== null && time !== null && resolveWallTime(day, time, zone).skipped
    ? [{ about: "time", reason: "The clocks skip that time, so it was moved forward." }]
    : [];
}

/** The source's own words come first, and stand for any other doubt about the same thing. */
export const withDoubts = (own: readonly Doubt[], further: readonly Doubt[]): Doubt[] => [
  ...own,
  ...further.filter(({ about }) => !own.some((doubt) => doubt.about === about)),
];
