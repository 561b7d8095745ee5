import { dayOf, RESULTS, scoreOf, startTimeOf, teamOf } from "@/games";
import { dotted, listOf, plural } from "@/lib/text";
import { type Day, formatMinutes, type Formats } from "@/lib/time";
import { setScores } from "@/logs";
import type { Game, Tables, Team } from "@/records";
import { formatStat, rolesOf, sportById } from "@/sports";
import { venueOf } from "@/venues";

import type { Applied } from "./apply";
import type { Field } from "./differences";
import type { Entry } from "./entries";
import type { ImportedLog } from "./gameLogs/cells";
import type { Review } from "./review";
import { type MatchedRow, type ReviewRow, usualVenueId } from "./rows";

/** A row in words. */
export type RowText = {
  day: Day | null;
  title: string;
  /** What stays as it is. */
  facts: string;
  changes: { before: string; after: string }[];
  log: string | null;
  /** What ticking it does, where that isn't plain. */
  hint: string | null;
  /** Tells it from every other row, for a screen reader. */
  name: string;
};

type Values = Record<Field, string | null>;

const statusText = (cancelled: boolean): string | null => (cancelled ? "Cancelled" : null);

const BLANKS: Record<Field, string> = {
  cancelled: "Scheduled",
  opponent: "No opponent",
  startAt: "No time",
  venueId: "No venue",
  durationMin: "No length",
};

const HINTS = {
  byHand: "You chose this yourself. Tick to take the schedule's.",
  logged: "You've logged this game. Tick to change it anyway.",
  removed: "Not in this schedule. Tick to cancel it.",
};

const savedValues = (tables: Tables, game: Game, formats: Formats): Values => ({
  cancelled: statusText(game.cancelled),
  opponent: game.opponent,
  startAt: startTimeOf(game, formats),
  venueId: venueOf(tables, game)?.name ?? null,
  durationMin: formatMinutes(game.durationMin),
});

function timeText({ time, startAt, zone }: Entry, formats: Formats): string | null {
  if (time === null) return null;
  return startAt === null ? formats.time(time) : formats.timeAt(startAt, zone);
}

const readValues = (entry: Entry, formats: Formats): Values => ({
  cancelled: statusText(entry.cancelled),
  opponent: entry.opponent,
  startAt: timeText(entry, formats),
  venueId: entry.venue,
  durationMin: entry.durationMin === null ? null : formatMinutes(entry.durationMin),
});

function changesOf({ game, entry, fields }: MatchedRow, saved: Values, formats: Formats): RowText["changes"] {
  const read = readValues(entry, formats);
  return fields.map((field) => {
    const [before, after] = [saved[field] ?? BLANKS[field], read[field] ?? BLANKS[field]];
    if (field !== "startAt" || entry.day === null || entry.day === dayOf(game)) return { before, after };
    return {
      before: `${formats.day(dayOf(game), "short")}, ${before}`,
      after: `${formats.day(entry.day, "short")}, ${after}`,
    };
  });
}

/** "W 5–3 · 2 G · 1 A". */
function logText(tables: Tables, team: Team, log: ImportedLog): string {
  const outcome = [log.result && RESULTS[log.result].letter, setScores(log) || scoreOf(log)]
    .filter(Boolean)
    .join(" ");
  const figures = rolesOf(sportById(tables, team.sportId), team, log.roles)
    .flatMap(({ main }) => main)
    .map(
      (stat) => stat.key in log.stats && `${formatStat(stat, log.stats[stat.key] ?? null)}\u00a0${stat.abbr}`,
    );
  return dotted(outcome, ...figures, log.partner && `with ${log.partner}`) || "Stats";
}

export function textOf(row: ReviewRow, tables: Tables, team: Team, formats: Formats): RowText {
  const values =
    row.kind === "added" ? readValues(row.entry, formats) : savedValues(tables, row.game, formats);
  if (row.kind === "added")
    values.venueId ??= venueOf(tables, { venueId: usualVenueId(team, row) })?.name ?? null;
  const fields = "fields" in row ? row.fields : [];
  const isNew = (field: Field): boolean => row.kind === "added" || fields.includes(field);
  const day = "entry" in row && isNew("startAt") ? row.entry.day : "game" in row ? dayOf(row.game) : null;
  const opponent = "entry" in row && isNew("opponent") ? row.entry.opponent : values.opponent;
  const title = opponent === null ? BLANKS.opponent : `vs ${opponent}`;
  const staying = (["cancelled", "startAt", "venueId"] as const).map(
    (field) => !fields.includes(field) && values[field],
  );
  const hint = row.kind === "removed" ? row.kind : "held" in row ? row.held : null;
  return {
    day,
    title,
    facts: dotted(day && fields.length === 0 && formats.day(day, "weekday"), ...staying),
    changes: "fields" in row ? changesOf(row, values, formats) : [],
    log: "log" in row && row.log ? logText(tables, team, row.log) : null,
    hint: hint && HINTS[hint],
    name: [title, day ? formats.day(day) : "no date", values.startAt, hint === "byHand" && "your own change"]
      .filter(Boolean)
      .join(", "),
  };
}

/** "Jan 13 to Mar 3". */
export const spanText = (span: Review["span"], formats: Formats): string | null =>
  span && [...new Set([span.first, span.last])].map((day) => formats.day(day, "short")).join(" to ");

export const clashText = (tables: Tables, game: Game, formats: Formats): string =>
  `Clashes with ${teamOf(tables, game).name} vs ${game.opponent} at ${formats.timeAt(game.startAt, game.zone)}`;

/** "8 games added", "2 games added, 1 changed and 1 cancelled". */
export function appliedText({ added, changed, removed }: Applied): string {
  const done = Object.entries({ added, changed, cancelled: removed }).filter(([, count]) => count > 0);
  return listOf(done.map(([what, count], index) => `${index === 0 ? plural(count, "game") : count} ${what}`));
}
