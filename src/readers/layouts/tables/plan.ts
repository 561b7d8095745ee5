import { type Line, oneLine } from "../../cells/facts";
import { bestOf, commonest, shareOf } from "../../counting";
import { type Role, saysUtc } from "../headers";
import { isDated, overlapOf, type Profile, profilesOf, sampleOf } from "../profiles";
import { type TeamColumns, teamColumnsOf } from "./teamColumns";

/** What each column of a table is for, by its index. */
export type Plan = TeamColumns &
  Record<
    "date" | "weekday" | "month" | "year" | "end" | "length" | "zone" | "id" | "type" | "status" | "division",
    number | undefined
  > & {
    times: number[];
    venues: number[];
    /** Cells such as "W" and "4-2". */
    results: number[];
    /** The score of each team of a pair. */
    points: number[];
    headers: string[];
    others: Map<number, string>;
    /** The width of a whole row. */
    width: number;
    /** Its venues share their cells with its matchups or times. */
    hasVenuesInCells: boolean;
    /** It is a list of matchups with no header, as on a poster, where a cell may have run into its neighbour. */
    isRagged: boolean;
    /** Its stamps end in Z, but it prints the same clock time beside them. */
    hasLocalStamps: boolean;
    /** The share of rows that fill each in. A table that leaves many blank means "as above". */
    filled: Record<"date" | "time" | "venue", number>;
  };

function timeColumnsOf(columns: Profile[], date: Profile | undefined): Profile[] {
  const headed = columns.filter(
    (column) => column.role === "time" && column !== date && column.cells.length > 0,
  );
  // Under a header that we don't know, 14:32 may be time on ice.
  const isClock = ({ header, cells, role }: Profile): boolean =>
    !header ||
    role === "date" ||
    /^(game|match|from)\b/i.test(header) ||
    cells.some(({ times }) => times[0]?.time.half === "stated");
  const isFree = ({ role }: Profile): boolean => role === null || /date|status|score|matchup/.test(role);
  const found = columns.filter(
    (column) =>
      column !== date && isFree(column) && column.times >= 0.2 && column.matchups < 0.4 && isClock(column),
  );
  const isDotted = ({ at, cells }: Profile): boolean =>
    at - 1 === date?.at && shareOf(cells, ({ text }) => /^(?:[01]?\d|2[0-3])\.[0-5][05]$/.test(text)) > 0.9;
  if (found.length + headed.length === 0) return columns.filter(isDotted);
  return headed.some(({ times }) => times > 0)
    ? [...headed, ...found.filter(({ header }) => !header)]
    : [...found, ...headed];
}

function venueColumnsOf(free: Profile[], mayGuess: boolean): Profile[] {
  const headed = free.filter(({ role, cells }) => role === "venue" && cells.length > 0);
  if (free.some(({ role }) => role === "venue")) return headed;
  const unknown = free.filter(({ role, dates, times }) => role === null && dates + times < 0.5);
  const places = unknown.filter(({ places: share }) => share >= 0.4);
  if (places.length > 0 || !mayGuess) return places;
  const fullest = Math.max(...free.map(({ cells }) => cells.length));
  const names = unknown.filter(({ names: share, cells }) => share >= 0.8 && cells.length >= 0.8 * fullest);
  return names.length === 1 ? names : [];
}

/** Two columns of numbers that are named after the sides, or that each stand beside a team. */
function pointsColumnsOf(columns: Profile[], [pair, ...others]: number[][]): Profile[] {
  const [first, second] = (pair ?? []).map((at) => columns[at]);
  if (!first || !second || others.length > 0 || second.role === "opponent") return [];
  const isHome = ({ header }: Profile): boolean => /home|host|local|heim|receveur/i.test(header);
  const [a, b] = columns.filter(({ role }) => role === "points");
  if (a && b) return isHome(a) === isHome(first) ? [a, b] : [b, a];
  const isPoints = (column: Profile | undefined): column is Profile =>
    column !== undefined &&
    column.numbers > 0.7 &&
    /^(|scores?|pts|points|goals|runs|[rgs])$/i.test(column.header);
  const pairs = [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ].map(([x = 0, y = 0]) => [columns[first.at + x], columns[second.at + y]].filter(isPoints));
  return pairs.find((found) => new Set(found).size === 2) ?? [];
}

function printsStampsAgain(sample: Line[], date: Profile | undefined, columns: Profile[]): boolean {
  return (
    !columns.some(({ header }) => saysUtc(header)) &&
    sample.some((line) => {
      const stamp = date && line[date.at]?.times[0];
      return (
        stamp?.offset === 0 &&
        line.some(({ times: [other] }) => other?.offset === null && other.time.minutes === stamp.time.minutes)
      );
    })
  );
}

/** Tells a table's columns by their headers and their contents. Null when it has no teams. */
export function planOf(lines: Line[], header: Line | null): Plan | null {
  const rows = sampleOf(lines);
  const telling = rows.filter((line) => line.some((cell) => isDated(cell) || cell.matchup));
  const sample = header && telling.length < 0.3 * rows.length ? rows : telling;
  const columns = profilesOf(sample, header);
  const teams = teamColumnsOf(columns, sample);
  if (!teams) return null;

  const taken = new Set(teams.slots.flat());
  const free = columns.filter(({ at }) => !taken.has(at));
  const withRole = (wanted: Role): Profile | undefined =>
    free.find(({ role, cells }) => role === wanted && cells.length > 0);
  const dated = free.filter(
    ({ role, dates, header: title, cells }) =>
      dates >= 0.3 &&
      (role === "date" ||
        role === "time" ||
        role === "matchup" ||
        (role === null &&
          (!title || !withRole("date") || cells.some(({ date }) => date?.date.order === null)))),
  );
  const date =
    bestOf(dated, ({ role, dates, cells }) => (role === "date" ? 2 : 1) * dates * cells.length) ??
    free.find(({ role, weekdays, cells }) => role === "date" && weekdays < 0.5 && cells.length > 0);
  const weekday = free.find(
    ({ weekdays, role, header: title }) => weekdays >= 0.8 && (role === "date" || !title),
  );
  const clocks = timeColumnsOf(free, date);
  const isEnd =
    teams.slots.length === 1 &&
    !clocks[1]?.header &&
    shareOf(sample, (line) => clocks.slice(0, 2).every(({ at }) => line[at]?.times.length)) > 0.5;
  const end = withRole("end") ?? (isEnd ? clocks[1] : undefined);
  const times = clocks.filter((column) => column !== end);
  const namesTeams = ({ vocabulary }: Profile): boolean =>
    [...taken].some((at) => overlapOf(vocabulary, columns[at]?.vocabulary ?? new Set()) > 0.5);
  const venues = venueColumnsOf(
    free.filter(
      (column) => column !== date && (column.role === "venue" || column.places >= 0.4 || !namesTeams(column)),
    ),
    header === null && teams.slots.length === 1,
  );
  const points = pointsColumnsOf(columns, teams.slots);
  const [month, length, zone, id] = (["month", "length", "zone", "id"] as const).map(withRole);

  const used = new Set([date, weekday, month, end, length, zone, id, ...times, ...venues, ...points]);
  const indexes = (some: Profile[]): number[] => some.map(({ at }) => at);
  const games = rows.filter((line) => taken.size === 0 || [...taken].some((at) => line[at]?.text));
  const filledShare = (some: (Profile | undefined)[]): number =>
    shareOf(games, (line) => some.some((column) => column && line[column.at]?.text));
  return {
    ...teams,
    date: date?.at,
    weekday: weekday?.at,
    month: month?.at,
    year: withRole("year")?.at,
    end: end?.at,
    length: length?.at,
    zone: zone?.at,
    id: id?.at,
    type: withRole("type")?.at,
    status: withRole("status")?.at,
    division: withRole("division")?.at,
    times: indexes(times),
    venues: indexes(venues),
    results: indexes(
      free.filter(
        (column) =>
          column !== date &&
          (column.role === "score" ||
            column.role === "status" ||
            (/^(details?|info)?$/i.test(column.header) && column.scores >= 0.2)),
      ),
    ),
    points: indexes(points),
    headers: columns.map((column) => oneLine(column.header)),
    others: new Map(
      free
        .filter((column) => column.header && !used.has(column))
        .map((column) => [column.at, oneLine(column.header)]),
    ),
    width: commonest(sample.filter((line) => date && line[date.at]?.date).map((line) => line.length)) ?? 0,
    hasVenuesInCells: columns.some(({ cells }) =>
      cells.some(
        (cell) => (cell.matchup ?? isDated(cell)) && cell.phrases.some(({ kind }) => kind === "place"),
      ),
    ),
    isRagged: !header && teams.form === "matchups" && teams.slots.length === 1,
    hasLocalStamps: printsStampsAgain(sample, date, columns),
    filled: {
      date: shareOf(games, (line) =>
        date?.dates === 0 ? line[date.at]?.text : line.some((cell) => cell.date),
      ),
      time: filledShare(times),
      venue: filledShare(venues),
    },
  };
}
