import type { Doubt, Question } from "@/imports";
import { groupBy } from "@/lib/lists";
import { type DateOrder, dateOrderOf, dayOf, type StatedDate } from "@/lib/reading";
import { type Day, dayAt, formatsFor, nextWeekday, partsOf, weekdayOf } from "@/lib/time";

import { commonest } from "../counting";
import type { Entry } from "../entry";
import type { ReadingContext } from "../source";
import { settleYears, type Yearless } from "./years";

const MOST_YEARS_OFFERED = 10;

/** What the file as a whole shows about its dates. */
export type DateEvidence = { order: DateOrder | null; yearsInName: readonly number[] };

export type SettledDay = { day: Day | null; doubts: Doubt[] };

const isPlayed = ({ scores, result }: Entry): boolean =>
  Boolean(scores?.some(Boolean)) || /[1-9WLT]/i.test(result ?? "");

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

/** The day of each entry. One answer settles the order of day and month for them all, and one the year. */
export function settleDays(
  entries: Entry[],
  evidence: DateEvidence,
  context: ReadingContext,
): { days: SettledDay[]; questions: Question[] } {
  const { answers, moment, seasons } = context;
  const questions: Question[] = [];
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
    if (!date) return;
    if (!day) doubt("That date isn't in this year's calendar.");
    else if (date.order === "either" && !known) doubt("The day and the month could be either way round.");
    else if (date.order && date.order !== "either" && date.order !== order)
      doubt("Its day and month are in another order than the other dates'.");
    else if (date.weekday !== null && date.weekday !== weekdayOf(day))
      doubt(
        `The schedule says ${weekdayName(nextWeekday(day, date.weekday))}, but this date is a ${weekdayName(day)}.`,
      );
  });
  return { days, questions };
}
