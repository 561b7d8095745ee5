import type { Doubt, Question } from "@/imports";
import { groupBy } from "@/lib/lists";
import { type DateOrder, dateOrderOf, dayOf, type StatedDate } from "@/lib/reading";
import { type Day, dayAt, daysBetween, formatsFor, nextWeekday, partsOf, weekdayOf } from "@/lib/time";

import { commonest, countOf } from "../counting";
import type { Entry } from "../entry";
import type { ReadingContext } from "../source";
import { settleYears, type Yearless } from "./years";

const MOST_YEARS_OFFERED = 10;

const ABOVE_QUESTION: Question = {
  id: "above",
  text: "Do the rows with no date share the date above them?",
  answers: [
    { value: "yes", label: "Yes" },
    { value: "no", label: "No" },
  ],
};

/** What the file as a whole shows about its dates. */
export type DateEvidence = { order: DateOrder | null; yearsInName: readonly number[]; fromPictures: boolean };

export type SettledDay = { day: Day | null; doubts: Doubt[] };

const isPlayed = ({ scores, result }: Entry): boolean =>
  Boolean(scores?.some(Boolean)) || /[1-9WLT]/i.test(result ?? "");

const hasStats = ({ cells, otherColumns, time }: Entry): boolean =>
  countOf(otherColumns?.keys() ?? [], (column) => cells[column]?.phrases[0]?.kind === "number") >
  (time ? 2 : 0);

function orderQuestion(date: StatedDate, usual: DateOrder, { moment }: ReadingContext): Question {
  const { year } = partsOf(dayAt(moment.now, moment.zone));
  const orders: DateOrder[] = usual === "monthFirst" ? [usual, "dayFirst"] : [usual, "monthFirst"];
  return {
    id: "order",
    text: `Does the day or the month come first in ${date.month}/${date.date}?`,
    answers: orders.map((value) => ({
      value,
      label: formatsFor(moment).day(dayOf(date, year, value) ?? "", "short"),
    })),
  };
}

/** A slip in a year or a month puts a date far from two neighbours that are close together. */
function isAstray(days: SettledDay[], index: number, least: number): boolean {
  const from = Math.max(0, Math.min(index - 1, days.length - 3));
  const [a, b] = days
    .slice(from, from + 3)
    .filter((other) => other !== days[index])
    .map(({ day }) => day);
  const day = days[index]?.day;
  const isInside = from === index - 1;
  if (!day || !a || !b || Math.abs(daysBetween(a, b)) > 21) return false;
  return [a, b].every((other) => Math.abs(daysBetween(other, day)) > (isInside ? least : 330));
}

/** The day of each entry. One answer settles the order of day and month for them all, and one the year. */
export function settleDays(
  written: Entry[],
  evidence: DateEvidence,
  context: ReadingContext,
): { days: SettledDay[]; questions: Question[] } {
  const { answers, moment, seasons } = context;
  const questions = !answers.above && written.some(({ sharesDate }) => sharesDate) ? [ABOVE_QUESTION] : [];
  const entries = written.map((entry) =>
    entry.sharesDate && answers.above !== "yes" ? { ...entry, date: null } : entry,
  );
  const known =
    evidence.order ?? (answers.order === "dayFirst" || answers.order === "monthFirst" ? answers.order : null);
  const order = known ?? dateOrderOf(moment.locale);
  const unsure = known ? undefined : entries.find(({ date }) => date?.order === "either")?.date;
  if (unsure) questions.push(orderQuestion(unsure, order, context));

  const days = entries.map(({ date }): SettledDay => ({
    day: date?.year ? dayOf(date, date.year, order) : null,
    doubts: [],
  }));
  const stated = commonest(entries.flatMap(({ date }) => date?.year ?? []));
  const yearless = entries.flatMap((entry, index) =>
    entry.date?.year === null
      ? [
          {
            date: entry.date,
            isPlayed: isPlayed(entry),
            hasStats: hasStats(entry),
            years: entry.years,
            settled: days[index] as SettledDay,
          },
        ]
      : [],
  );
  for (const rows of groupBy(yearless, ({ years }) => years.join()).values()) {
    const named =
      [rows[0]?.years ?? [], stated ? [stated] : [], evidence.yearsInName].find(({ length }) => length > 0) ??
      [];
    const settle = (answer: number | null): ReturnType<typeof settleYears> =>
      settleYears(rows satisfies Yearless[], {
        named,
        order,
        seasons,
        answer,
        today: dayAt(moment.now, moment.zone),
      });
    const guess = settle(null);
    const reading = guess.isSure || !Number(answers.year) ? guess : settle(Number(answers.year));
    rows.forEach(({ settled }, index) => {
      settled.day = reading.days[index] ?? null;
      if (!reading.isSure)
        settled.doubts.push({ about: "date", reason: "The schedule doesn't make the year clear." });
    });
    if (reading.isSure || questions.some(({ id }) => id === "year")) continue;
    const years = reading.likely.slice(0, MOST_YEARS_OFFERED).map(String);
    questions.push({
      id: "year",
      text: "In which year do these games start?",
      answers: years.map((value) => ({ value, label: value })),
    });
  }

  const weekdayName = (day: Day): string => formatsFor(moment).day(day, "weekdayLong");
  days.forEach(({ day, doubts }, index) => {
    const date = entries[index]?.date;
    const doubt = (reason: string): unknown => doubts.push({ about: "date", reason });
    if (!date && written[index]?.sharesDate) doubt("This row has no date of its own.");
    if (!date) return;
    if (!day) doubt("That date isn't in this year's calendar.");
    else if (date.order === "either" && !known) doubt("The day and the month could be either way round.");
    else if (date.order && date.order !== "either" && date.order !== order)
      doubt("Its day and month are in another order than the other dates'.");
    else if (date.weekday !== null && date.weekday !== weekdayOf(day))
      doubt(
        `The schedule says ${weekdayName(nextWeekday(day, date.weekday))}, but this date is a ${weekdayName(day)}.`,
      );
    else if (
      date.weekday === null &&
      (date.year !== null || evidence.fromPictures) &&
      isAstray(days, index, evidence.fromPictures ? 14 : 300)
    )
      doubt("This date is far from the games next to it.");
  });
  return { days, questions };
}
