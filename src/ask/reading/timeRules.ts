import { dateOrderOf, dayOf, inHalf, type StatedDate } from "@/lib/reading";
import { nameKey, plural } from "@/lib/text";
import { nextWeekday, partsOf, plusDays, plusMonths } from "@/lib/time";
import { isRate } from "@/stats";

import { atNight, onWeekdays, starting } from "../filters";
import {
  calendarSpan,
  DAWN,
  DUSK,
  filterOf,
  firstEnding,
  latestStarting,
  months,
  nameOf,
  ofSeasons,
  oneDay,
  oneMonth,
  oneYear,
  type Period,
  seasonsBack,
  seasonsSoFar,
  yearly,
  yearMeansSeason,
  yearOf,
} from "./periods";
import { filterTerm, type Pass, type Phrase, type Reading, refusal, rule, type Term, term } from "./terms";

const MIDNIGHT = 24 * 60;
/** More days, weeks or years than anyone counts back. */
const FURTHEST = 500;

const period = (value: Period): Term => term("period", value);
const isCount = (count: number): boolean => Number.isInteger(count) && count >= 1 && count <= FURTHEST;
const stepsOf = (found: Phrase): number => (found.has("last") ? -1 : found.has("next") ? 1 : 0);

function seasons(back: number, count: number, reading: Reading, note?: string): Term {
  const all = seasonsSoFar(reading);
  if (all.length === 0)
    return refusal(
      "No season has been set up for these games. Add one on the team's page, or name the dates.",
      "My stats this year",
    );
  return period({
    ...ofSeasons(seasonsBack(all, back, count, reading), reading, "in the season before"),
    note,
  });
}

function relative(found: Phrase, steps: number, reading: Reading): Term | null {
  const span = found.get("span");
  if (span === "season") return steps > 0 ? null : seasons(-steps, 1, reading);
  return span === "year" && steps <= 0 && !found.says("span", /calendar/) && yearMeansSeason(reading)
    ? seasons(-steps, 1, reading, "“Year” is read as the season")
    : period(calendarSpan(span, steps, reading));
}

function ofDate(date: StatedDate, reading: Reading): Period {
  const order = dateOrderOf(reading.moment.locale);
  // February 29 of another year is a period with no days.
  const inYear = (year: number): Period => {
    const day = dayOf(date, year, order);
    return day
      ? oneDay(day, reading)
      : { label: `on Feb 29, ${year}`, from: `${year}-03-01`, to: `${year}-02-28` };
  };
  return date.year === null ? yearly(inYear, reading) : inYear(date.year);
}

function named(fits: (name: string) => boolean, reading: Reading): Period | null {
  const found = [...reading.tables.season.values()].filter(
    ({ name, teamId }) => fits(name) && reading.teams.some(({ id }) => id === teamId),
  );
  return found.length > 0 ? ofSeasons(found, reading) : null;
}

/** The player's own winter seasons where there are any, and else December to February. */
function ofQuarter(found: Phrase, reading: Reading, question: Phrase): Period {
  const [month, word] = [found.get("quarter"), found.only("quarter")[0]?.text ?? ""];
  const inYear = (year: number): Period =>
    months(year, month, 3, () => `${word} ${month === 12 ? `${year}–${String(year + 1).slice(2)}` : year}`);
  const year = found.find("year");
  if (year)
    return (
      named((name) => nameKey(name).includes(word) && name.includes(String(year)), reading) ??
      inYear(month === 12 ? year - 1 : year)
    );
  const saysThis = question.all("quarter").filter((other) => other === month).length > 1;
  const own = seasonsSoFar(reading).filter(({ name }) => nameKey(name).includes(word));
  if (own.length > 0 && !reading.looksAhead)
    return ofSeasons(
      seasonsBack(own, found.has("last") ? 1 : 0, 1, { ...reading, saysThis }),
      reading,
      `last ${word}`,
    );
  return found.has("last") ? lastFinished(inYear, reading) : yearly(inYear, reading);
}

function lastFinished(inYear: (year: number) => Period, { today }: Reading): Period {
  const latest = latestStarting(inYear, today);
  return latest.to < today ? latest : inYear(yearOf(latest.from) - 1);
}

function range(found: Phrase): Term {
  const [first, second] = found.all("period") as [Period, Period];
  const start = first.inYear && !second.inYear ? latestStarting(first.inYear, second.to) : first;
  const end = second.inYear ? firstEnding(second.inYear, start.from) : second;
  return period({ label: `from ${nameOf(start)} to ${nameOf(end)}`, from: start.from, to: end.to });
}

function openEnded(found: Phrase): Term {
  const given = found.get("period");
  const bounded = (word: string, from: string, to: string): Term =>
    period({ label: `${word} ${nameOf(given)}`, note: given.note, from, to });
  if (found.has("after")) return bounded("after", plusDays(given.to, 1), DUSK);
  if (found.has("before")) return bounded("before", DAWN, plusDays(given.from, -1));
  return found.has("until") ? bounded("through", DAWN, given.to) : bounded("since", given.from, DUSK);
}

/** A start with no am or pm is in the afternoon or evening, as its label then says. */
function ofClock(found: Phrase, { formats }: Reading): Term | null {
  const hour = found.find("number");
  if (hour !== undefined && !(Number.isInteger(hour) && hour >= 1 && hour <= 12)) return null;
  const { minutes, half } = found.find("clock") ?? { minutes: (hour ?? 0) * 60, half: "open" };
  const time = half === "open" ? inHalf(minutes, "pm") : minutes;
  const written = formats.time(time);
  if (found.has("after")) return filterTerm(starting(time + 1, MIDNIGHT, `after ${written}`));
  if (found.has("before")) return filterTerm(starting(0, time, `before ${written}`));
  return filterTerm(starting(time, time + 1, `at ${written}`));
}

/** Turns the words for dates, seasons, weekdays and start times into filters. */
export const TIME_RULES: Pass[] = [
  rule(
    "year (measure|unit|game)",
    (found, _, question) => question.has("away", "reach") && term("number", found.get("year")),
  ),
  rule(
    "span (month|year)",
    (found, _, question) =>
      found.says("span", /^(calendar )?(month|year)$/) && !question.has("extreme", "by", "each", "per") && [],
  ),
  rule("date to|and|until number|ordinal", (found, reading, question) => {
    const date = found.get("date");
    const last = found.get("number", "ordinal");
    if (
      last <= date.date ||
      last > 31 ||
      !Number.isInteger(last) ||
      (found.has("and") && !question.has("between"))
    )
      return null;
    return dayOf({ ...date, date: last }, 2000)
      ? [period(ofDate(date, reading)), term("to"), period(ofDate({ ...date, date: last }, reading))]
      : null;
  }),
  rule("date", (found, reading) => period(ofDate(found.get("date"), reading))),
  rule("daysAway", (found, reading) => period(calendarSpan("day", found.get("daysAway"), reading))),
  rule("month year", (found, reading) => period(oneMonth(found.get("year"), found.get("month"), reading))),
  rule("this|last|next? month", (found, reading) => {
    const inYear = (year: number): Period => oneMonth(year, found.get("month"), reading);
    return period(found.has("last") ? lastFinished(inYear, reading) : yearly(inYear, reading));
  }),
  rule("(quarter|seasonName|years) span", (found) => found.get("span") === "season" && []),
  rule("this|last? quarter year?", (found, reading, question) => period(ofQuarter(found, reading, question))),
  rule("seasonName", (found, reading) => {
    const wanted = found.get("seasonName");
    return period(
      named((name) => nameKey(name) === nameKey(wanted), reading) ?? ofSeasons([], reading, `in ${wanted}`),
    );
  }),
  rule("years", (found) => period(months(found.get("years")[0], 7, 12, () => found.get("years").join("–")))),
  rule("year span", (found, reading) => {
    const year = found.get("year");
    const fits = (name: string): boolean =>
      name.includes(String(year)) || name.endsWith(`–${String(year).slice(2)}`);
    return found.get("span") === "season" && period(named(fits, reading) ?? oneYear(year));
  }),
  rule("year", (found) => period(oneYear(found.get("year")))),
  rule("first|last number? span period", (found, { formats }) => {
    const [{ from, to }, span, count] = [found.get("period"), found.get("span"), found.find("number") ?? 1];
    if (
      (span !== "week" && span !== "day") ||
      !isCount(count) ||
      partsOf(from).date !== 1 ||
      from >= to ||
      to === DUSK
    )
      return term("unknown");
    const days = count * (span === "week" ? 7 : 1);
    const start = found.has("first") ? from : plusDays(to, 1 - days);
    return period({
      label: `in the ${plural(days, "day")} from ${formats.day(start, "short")}`,
      from: start,
      to: plusDays(start, days - 1),
    });
  }),
  rule("last number? span", (found, reading) => {
    const [count, span] = [found.find("number") ?? 1, found.get("span")];
    if (!isCount(count) || span === "weekend" || !(found.has("number") || found.says("last", /past/)))
      return null;
    if (span === "season") return seasons(found.has("number") ? 0 : 1, count, reading);
    const { today } = reading;
    const before =
      span === "day" || span === "week"
        ? plusDays(today, -count * (span === "day" ? 1 : 7))
        : plusMonths(today, -count * (span === "month" ? 1 : 12));
    return period({
      label: `in the past ${count === 1 ? span : plural(count, span)}`,
      from: plusDays(before, 1),
      to: today,
    });
  }),
  rule("this (period)", () => []),
  rule("first|last span this span", () => term("unknown")),
  rule(
    "number span ago",
    (found, reading) => isCount(found.get("number")) && relative(found, -found.get("number"), reading),
  ),
  rule("(this|current) (span) (vs|or|and|compare|to) last ($)", (found) => [
    term("last"),
    ...found.only("span"),
  ]),
  rule("(last) (span) (vs|or|and|compare|to) this ($)", (found) => [term("this"), ...found.only("span")]),
  rule("this|current|last|next span", (found, reading) => relative(found, stepsOf(found), reading)),
  rule("this|last|next? dayName", (found, reading) => {
    const { today, formats, looksAhead } = reading;
    const next = nextWeekday(found.has("next") ? plusDays(today, 1) : today, found.get("dayName"));
    if (found.has("last")) return period(oneDay(plusDays(next, -7), reading));
    if (looksAhead && !found.says("dayName", /(day|night)s$/)) return period(oneDay(next, reading));
    if (found.has("this"))
      return period(
        oneDay(nextWeekday(calendarSpan("week", 0, reading).from, found.get("dayName")), reading),
      );
    const weekly = onWeekdays([found.get("dayName")], `${formats.day(next, "weekdayLong")}s`);
    return filterTerm(found.says("dayName", /night/) ? atNight(weekly) : weekly);
  }),
  rule("span", (found) => found.get("span") === "weekend" && filterTerm(onWeekdays([0, 6], "weekends"))),
  rule("period period", (found) => {
    const [part, whole] = found.all("period") as [Period, Period];
    const within =
      part.inYear && !whole.inYear && whole.from <= whole.to && firstEnding(part.inYear, whole.from);
    return within && within.from <= whole.to && period(within);
  }),
  rule("between period and|to period", range),
  rule(
    "from|since? period to|until period",
    (found, _, question) => !question.says("compare", /^compare$/) && range(found),
  ),
  rule("before and|or|vs after|since period", (found) => [
    ...found.only("before", "period"),
    term("vs"),
    ...found.only("after", "since", "period"),
  ]),
  rule("(before) (period) and|or|vs|compare after|since ($)", (found) => [
    term("vs"),
    term("since"),
    ...found.only("period"),
  ]),
  rule("from? period onwards", openEnded),
  rule(
    "by|at (period)",
    (found, _, question) =>
      !question.has("teamStat") &&
      term(found.has("by") && found.get("period").from < found.get("period").to ? "before" : "until"),
  ),
  rule("since|after|before|until period", openEnded),
  rule("from period to|until current", openEnded),
  rule("bound (period)", (found) => found.says("bound", /^over$/) && []),
  rule("from|during|for? period", (found, _, question) => {
    const given = found.get("period");
    // An average "on July 16" may be that day's, or the one that stood on that day.
    const mayBeRunning =
      given.from === given.to &&
      (question.has("average", "record", "bat") || question.all("measure").some(isRate));
    const otherwise = mayBeRunning
      ? filterOf({ label: `through ${nameOf(given)}`, from: DAWN, to: given.to })
      : undefined;
    return filterTerm({ ...filterOf(given), otherwise });
  }),
  rule("from? after|before|at? clock", ofClock),
  rule("from? after|before number ($)", ofClock),
  rule("hours", (found, { formats }) => {
    const [from, until] = found.get("hours").map((hour) => hour * 60) as [number, number];
    const ends = [
      from > 0 && `from ${formats.time(from)}`,
      until < MIDNIGHT && `before ${formats.time(until)}`,
    ];
    return filterTerm(starting(from, until, ends.filter(Boolean).join(" and ")));
  }),
];
