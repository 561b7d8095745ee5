import { cached } from "@/lib/memo";
import { dayAt, type Instant, utcMidnight } from "@/lib/time";
import { LIMITS, schemas } from "@/records";

import type { Doubt, ProposedGame } from "./proposal";

/** The source's own words come first, and stand for any other doubt about the same thing. */
export const withDoubts = (own: readonly Doubt[], further: readonly Doubt[]): Doubt[] => [
  ...own,
  ...further.filter(({ about }) => !own.some((doubt) => doubt.about === about)),
];

/** What a row lacks to become a game. It can't be ticked until the player has filled these in. */
export function gapsIn({ day, time, zone, opponent }: ProposedGame, now: Instant): Doubt[] {
  const gaps: Doubt[] = [];
  if (day === null) gaps.push({ about: "date", reason: "No date was found." });
  else if (time === null && day >= dayAt(now, zone))
    gaps.push({ about: "time", reason: "No start time was found." });
  if (opponent === null) gaps.push({ about: "opponent", reason: "No opponent was found." });
  return gaps;
}

const { startAt, durationMin } = schemas.game.shape;

const isPossibleYear = cached((year: string) => startAt.safeParse(utcMidnight(`${year}-12-31`)).success);
const isLength = (minutes: number | null): boolean =>
  minutes !== null && durationMin.safeParse(minutes).success;

/** Calendars run the address on from the name: "Bridgeport #2, 51 Bridge St E, Kitchener". */
const NAME_AND_ADDRESS = /^(.{2,120}?)(?:,| -|\n) ?(\d+[a-z]? \S+ .{2,300})$/is;

function placeOf({ venue, address: given }: ProposedGame): Pick<ProposedGame, "venue" | "address"> {
  const [, name = venue, address = given] = NAME_AND_ADDRESS.exec(venue?.slice(0, 400) ?? "") ?? [];
  return { venue: name?.trim().slice(0, LIMITS.name) || null, address };
}

/** A row without any value that a game can't hold, so that one odd cell never stops a whole import. */
export function vetted(game: ProposedGame): ProposedGame {
  const { time, zone, cancelled, sourceKey, sourceText, extras } = game;
  const { venue, address } = placeOf(game);
  const doubts: Doubt[] = [];
  let { day } = game;
  let opponent = game.opponent?.trim() || null;
  if (day !== null && !isPossibleYear(day.slice(0, 4))) {
    doubts.push({ about: "date", reason: "That year can't be right." });
    day = null;
  }
  if (opponent !== null && opponent.length > LIMITS.name) {
    doubts.push({ about: "opponent", reason: "The opponent is too long to be a team's name." });
    opponent = null;
  }
  return {
    day,
    time,
    zone,
    opponent,
    venue,
    address,
    cancelled,
    sourceKey,
    sourceText,
    extras,
    durationMin: isLength(game.durationMin) ? game.durationMin : null,
    doubts: withDoubts(game.doubts, doubts),
  };
}
