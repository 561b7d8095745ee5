import { BLANK, type Facts, filledIn, type Line, readCell } from "../cells/facts";
import { isMatchup, weekdayIn } from "../cells/phrases";
import { countOf } from "../counting";
import { monthIn } from "./above";

const BETWEEN_PARTS = /(?<=\n|[;,] |\.\s(?=\p{Lu}))|(?= (?:and|then) \S{2,9} \d)/u;

const partOf = (cell: Facts, text: string): Facts => ({ ...readCell(text), unclear: cell.unclear });

/** A new game starts where a date, a time or a matchup comes round again. */
function gamesIn(cell: Facts): Facts[] {
  if (!cell.matchup || countOf(cell.phrases, isMatchup) < 2) return [cell];
  const games = [{ text: "", has: [false, false, false] }];
  for (const part of cell.text.split(BETWEEN_PARTS)) {
    const { date, times, matchup } = readCell(part);
    const has = [date !== null, times.length > 0, matchup !== null];
    const last = games.at(-1);
    const isWhere = matchup?.isAt && matchup.sides.length === 1;
    const repeats = has.slice(0, isWhere ? 2 : 3).some((present, at) => present && last?.has[at]);
    if (!last || (last.has[2] && repeats)) games.push({ text: part.replace(/^ (?:and|then) /, ""), has });
    else
      Object.assign(last, { text: last.text + part, has: has.map((present, at) => present || last.has[at]) });
  }
  return games.map(({ text }) => partOf(cell, text));
}

/** A row whose cells each list a day's games line by line: the times in one, the home teams in the next. */
function linesSideBySide(line: Line): Facts[][] | null {
  const split = line.map((cell) =>
    cell.text.includes("\n") ? cell.text.split("\n").map((text) => partOf(cell, text)) : [cell],
  );
  const count = split.find(
    (parts) => parts.length > 1 && parts.every(({ times }) => times.length > 0),
  )?.length;
  const teams = countOf(
    split,
    (parts) => parts.length === count && parts.every(({ phrases }) => phrases[0]?.kind === "name"),
  );
  return teams > 1 ? split.map((parts, at) => (parts.length === count ? parts : [line[at] ?? BLANK])) : null;
}

/** A row for each game, where a cell holds several. */
export function rowsOfGames(line: Line): Line[] {
  const listsTimes = line.some(({ text, times }) => times.length > 0 && /\d:\d\d.*\n\d\d?:\d\d/.test(text));
  const columns = (listsTimes ? linesSideBySide(line) : null) ?? line.map(gamesIn);
  const count = Math.max(...columns.map(({ length }) => length));
  if (count < 2) return [line];
  const shared = ([only = BLANK, other]: Facts[]): Facts => (other || only.matchup ? BLANK : only);
  return Array.from({ length: count }, (_, at) => columns.map((parts) => parts[at] ?? shared(parts)));
}

/** A wall calendar: a month, its weekdays across the top, and each day's games in its box or under its number. */
export function withoutMonthGrids(lines: Line[]): Line[] {
  let [month, weekdays, days] = ["", [] as string[], [] as (string | undefined)[]];
  let isFirstWeek = false;
  return lines.flatMap((line): Line[] => {
    const title =
      line.length > 0 && filledIn(line).length === 1
        ? line.find(({ text }) => text && monthIn(text))
        : undefined;
    if (title) [month, weekdays] = [title.text, []];
    if (month && line.length > 4 && countOf(line, ({ text }) => weekdayIn(text) !== null) > 4) {
      [weekdays, days, isFirstWeek] = [line.map(({ text }) => text), [], true];
      return [];
    }
    if (weekdays.length === 0) return [line];

    const numbers = line.map(({ text }) => /^\d\d?(?=\n|$)/.exec(text)?.[0]);
    const startsWeek = numbers.some(Boolean);
    if (startsWeek) {
      // The first and last weeks may show days of the months on either side.
      const isOwn = (day: number): boolean =>
        isFirstWeek ? day < 8 || !numbers.includes("1") : day >= Number(numbers.find(Boolean));
      days = numbers.map((day) => (isOwn(Number(day)) ? day : undefined));
      isFirstWeek = false;
    }
    return line.flatMap((cell, at) => {
      const box = startsWeek ? partOf(cell, cell.text.replace(/^\d\d?(?:\n|$)/, "")) : cell;
      if (!box.matchup && box.times.length === 0) return [];
      return [[partOf(cell, days[at] ? `${weekdays[at] ?? ""} ${days[at]} ${month}` : "?"), box]];
    });
  });
}
