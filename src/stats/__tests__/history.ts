import { DAY } from "@/lib/time";
import { putLog } from "@/logs";
import { type Draft, RECORD_TYPES, type Tables } from "@/records";
import { createDraft } from "@/records/draft";
import { withVersions } from "@/records/tables";
import { TEAM_COLORS } from "@/theme";

import { careersOf, figureOf, figureText } from "..";

/** 9:15 pm on Wednesday, January 7, 2026, in New York. */
const FIRST_START = Date.UTC(2026, 0, 8, 2, 15);

const NO_RECORDS = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as Tables;

/** The records after a command, with no database behind them. */
export function after(tables: Tables, command: (draft: Draft) => unknown) {
  const { draft, writes } = createDraft(tables, new Map(), FIRST_START);
  command(draft);
  return withVersions(tables, [...writes.values()]);
}

export const putTeam = (draft, fields = {}) =>
  draft.put("team", {
    id: "owls",
    name: "Night Owls",
    sportId: "ice-hockey",
    color: TEAM_COLORS.Blue,
    createdAt: 0,
    ...fields,
  });

/** Writes the game `g0`, `g1` and so on of a weekly schedule, with its log. `game` holds the game's own fields. */
export function putWeek(draft, week, { game, ...log }) {
  const id = `g${week}`;
  const startAt = FIRST_START + week * 7 * DAY;
  draft.put("game", { id, teamId: "owls", opponent: "Otters", startAt, zone: "America/New_York", ...game });
  putLog(draft, { id, ...log });
}

/** A player with one log a week. */
export const history = (logs, { teams = [{}], seasons = [], sports = [] } = {}) =>
  after(
    after(NO_RECORDS, (draft) => sports.forEach((sport) => draft.put("sport", sport))),
    (draft) => {
      for (const team of teams) putTeam(draft, team);
      for (const season of seasons) draft.put("season", { teamId: "owls", name: season.id, ...season });
      logs.forEach((log, week) => putWeek(draft, week, log));
    },
  );

export const withGoals = (...counts) => counts.map((goals) => ({ stats: { goals } }));

/** W, L and T are themselves, F and f a win and a loss by forfeit, and ? a log with no result. */
export const withResults = (letters) =>
  [...letters].map((letter) => ({
    result: letter === "?" ? null : ({ F: "forfeitW", f: "forfeitL" }[letter] ?? letter),
  }));

/** A stat or rate of the career that was played last. */
export function careerFigure(tables, key) {
  const { role, games } = careersOf(tables)[0];
  const measure = [...role.stats, ...role.rates].find((one) => one.key === key);
  const figure = figureOf(measure, games);
  return { ...figure, text: figureText(figure) };
}
