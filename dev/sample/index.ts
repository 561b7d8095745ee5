import { markAllCelebrated } from "@/achievements";
import { endOf } from "@/games";
import { DAY, dayAt, fromIsoTime, instantOf, plusDays, plusMonths, type Zone } from "@/lib/time";
import type { Core, Draft } from "@/records";
import { suggestedSeason } from "@/teams";
import { ensureVenue } from "@/venues";

import { putSampleLog } from "./logs";
import { type Random, seededRandom } from "./random";
import { SAMPLE_TEAMS, type SampleTeam } from "./teams";

const WEEKS_AHEAD = 4;
const USUAL_GAMES = 180;
/** A player with more games than fit in this many weeks plays for several teams of each kind. */
const LONGEST_CAREER = 520;
/** Games this recent are left waiting to be logged. */
const UNLOGGED_FOR = 4.5 * DAY;

const GAMES_A_WEEK = SAMPLE_TEAMS.flatMap(({ times }) => times).length;

function teamsFor(games: number): SampleTeam[] {
  const copies = Math.ceil(games / GAMES_A_WEEK / LONGEST_CAREER);
  return Array.from({ length: copies }, (_, copy) =>
    SAMPLE_TEAMS.map((team) =>
      copy === 0
        ? team
        : {
            ...team,
            id: `${team.id}-${copy + 1}`,
            name: `${team.name} ${copy + 1}`,
            inDays: (team.inDays + copy) % 7,
          },
    ),
  ).flat();
}

type Slot = { team: SampleTeam; time: string; week: number };

function putGame(draft: Draft, { team, time, week }: Slot, zone: Zone, random: Random): void {
  const day = plusDays(dayAt(draft.now, zone), team.inDays + week * 7);
  const season = suggestedSeason(day);
  const endDate = plusDays(plusMonths(season.startDate, 3), -1);
  draft.put("season", { ...season, endDate, id: `${team.id}-${season.startDate}`, teamId: team.id });
  const game = draft.put("game", {
    id: `${team.id}-${day}-${time.replace(":", "")}`,
    teamId: team.id,
    opponent: team.opponents.at(week % team.opponents.length) ?? "TBD",
    startAt: instantOf(day, fromIsoTime(time), zone),
    zone,
    venueId: draft.get("team", team.id)?.defaultVenueId,
    notes: week === 0 ? team.note : null,
  });
  if (endOf(game) < draft.now - UNLOGGED_FOR) putSampleLog(draft, game, team, random);
  else if (week === 0) draft.put("availability", { id: game.id, value: "in" });
}

/** Adds a made-up player with exactly this many games, dated back from a few weeks ahead of today. */
export async function loadSample(
  { records, clock }: Core,
  games: number = USUAL_GAMES,
  seed: number = 1,
): Promise<void> {
  const random = seededRandom(seed);
  const teams = teamsFor(games);
  const weekly = teams.flatMap((team) => team.times.map((time) => ({ team, time })));
  const weeks = Array.from(
    { length: Math.ceil(games / weekly.length) },
    (_, index) => WEEKS_AHEAD - 1 - index,
  );
  const slots = weeks.flatMap((week) => weekly.map((slot) => ({ ...slot, week }))).slice(0, games);
  await records.commit((draft) => {
    for (const { id, name, sportId, role, color, venue } of teams) {
      const defaultVenueId = draft.patch("venue", ensureVenue(draft, venue.name).id, venue).id;
      draft.put("team", { id, name, sportId, role, color, defaultVenueId, createdAt: draft.now });
    }
    for (const slot of slots) putGame(draft, slot, clock.region().zone, random);
  });
  await records.commit(markAllCelebrated);
}
