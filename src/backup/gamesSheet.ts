import { availabilityOf, gamesInOrder, RESULTS, statusOf, teamOf, wallTimeOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { capitalize } from "@/lib/text";
import { type Instant, isoTime } from "@/lib/time";
import { distinctLabelOf } from "@/logs";
import type { Game, Highlight, Tables } from "@/records";
import { enteredStats, formatStat, rolesOf, sportById, type Stat } from "@/sports";
import { seasonOn } from "@/teams";
import { venueOf } from "@/venues";

type Cell = string | number | null | undefined;
type Row = Record<string, Cell>;
type StatColumn = Pick<Stat, "key" | "label" | "type">;

const STATUSES = {
  scheduled: "Scheduled",
  changed: "Changed",
  cancelled: "Cancelled",
  awaitingLog: "Not logged",
  logged: "Logged",
};
const AVAILABILITIES = { unknown: null, in: "In", out: "Out" };

/** What a spreadsheet would run. Such text gets a leading apostrophe; numbers are never text here. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

function gameCells(tables: Tables, game: Game, highlights: Highlight[], now: Instant): Row {
  const team = teamOf(tables, game);
  const sport = sportById(tables, team.sportId);
  const log = tables.log.get(game.id);
  const { day, time } = wallTimeOf(game);
  return {
    Date: day,
    Time: game.timeKnown ? isoTime(time) : null,
    "Time zone": game.zone,
    Team: team.name,
    Opponent: game.opponent,
    Venue: venueOf(tables, game)?.name,
    Duration: game.durationMin,
    Sport: sport.name,
    Season: seasonOn(tables, team.id, day)?.name,
    Status: STATUSES[statusOf(tables, game, now)],
    Availability: AVAILABILITIES[availabilityOf(tables, game.id)],
    Role:
      log &&
      rolesOf(sport, team, log.roles)
        .map(({ name }) => name)
        .join(", "),
    Result: log?.result && RESULTS[log.result].name,
    "Our score": log?.ourScore,
    "Their score": log?.theirScore,
    "Decided in": log?.decidedIn && capitalize(log.decidedIn),
    Sets: log?.sets.map(({ our, their }) => `${our}–${their}`).join(", "),
    Partner: log?.partner,
    Notes: game.notes,
    Highlights: highlights.flatMap(({ text }) => text ?? []).join("\n"),
  };
}

/** A row for each game, and a column for each stat that was ever recorded. An unknown stat is an empty cell. */
export async function writeGamesSheet(tables: Tables, now: Instant): Promise<string> {
  const highlights = groupBy(tables.highlight.values(), ({ gameId }) => gameId);
  // A custom sport's own record also has the stats that the player has since hidden.
  const statsOf = cached((sportId: string): StatColumn[] => {
    const sport = sportById(tables, sportId);
    const stats = tables.sport.get(sportId)?.statDefs ?? enteredStats(sport);
    return stats.map((stat) => ({ ...stat, label: distinctLabelOf(sport, stat) }));
  });
  const headers = new Set<string>(["Date"]);
  const data = gamesInOrder(tables).map((game) => {
    const row = Object.assign(
      Object.create(null) as Row,
      gameCells(tables, game, highlights.get(game.id) ?? [], now),
    );
    for (const stat of statsOf(teamOf(tables, game).sportId)) {
      const value = tables.log.get(game.id)?.stats[stat.key];
      if (typeof value !== "number") continue;
      let header = stat.label;
      while (header in row) header += " (stat)";
      row[header] = stat.type === "count" || stat.type === "decimal" ? value : formatStat(stat, value);
    }
    for (const header in row) headers.add(header);
    return row;
  });
  const { default: papa } = await import("papaparse");
  return BYTE_ORDER_MARK + papa.unparse({ fields: [...headers], data }, { escapeFormulae: FORMULA });
}
