import { gamesOfTeam, knownOpponents, wallTimeOf } from "@/games";
import { nameKey } from "@/lib/text";
import type { Day } from "@/lib/time";
import type { Tables, Team } from "@/records";
import { currentSeason } from "@/teams";
import { venuesByName } from "@/venues";

import { type Known, NOTHING_KNOWN } from "./grammar/phrases";
import { wordsForOpponents, wordsForVenue } from "./words";

const RECENT_GAMES = 10;
const MOST_COMPLETIONS = 4;
const UNFINISHED_NAME = /^.*(?:^|\s)((?:(vs\.?|v|versus|against)|at|@) +([^\n,]{0,30}))$/is;

export function knownTo(tables: Tables, team: Team | undefined, today: Day): Known {
  const venues = venuesByName(tables).map(({ name }) => name);
  if (!team) return { ...NOTHING_KNOWN, venues };
  const recent = gamesOfTeam(tables, team.id).slice(-RECENT_GAMES).reverse();
  return {
    team: team.name,
    opponents: knownOpponents(tables, team.sportId),
    venues,
    times: recent.flatMap((game) => (game.timeKnown ? wallTimeOf(game).time : [])),
    seasonEnd: currentSeason(tables, team.id, today)?.endDate ?? null,
  };
}

export type Completion = { name: string; source: string };

/** Known names that fit the one being typed at the end of the text, each with the text that it would give. */
export function completionsOf(source: string, known: Known): Completion[] {
  const [, phrase, versus, typed = ""] = UNFINISHED_NAME.exec(source.slice(-60)) ?? [];
  if (!phrase) return [];
  const before = source.slice(0, -phrase.length);
  // A bare "at" is about to be followed by the time, unless that has been given.
  if (!versus && !typed && !/\d/.test(before)) return [];
  const key = nameKey(typed);
  return (versus ? known.opponents : known.venues)
    .filter((name) => name !== typed.trim() && nameKey(name).startsWith(key))
    .slice(0, MOST_COMPLETIONS)
    .map((name) => ({
      name,
      source: `${before}${versus ? wordsForOpponents([name]) : wordsForVenue(name)} `,
    }));
}
