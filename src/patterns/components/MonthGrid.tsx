import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { useFormats, useMoment, useToday } from "@/lib/hooks";
import { dateOrderOf } from "@/lib/reading";
import { listOf } from "@/lib/text";
import { type Day, daysInMonth, partsOf, plusDays, weekdayOf } from "@/lib/time";

import type { MonthMarks } from "../months";

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const MARK =
  "absolute -ml-[0.6875rem] w-[1.375rem] overflow-hidden rounded-full text-center leading-[1.375rem]";

/** `blanks` is the number of cells before the 1st. */
type Shape = { blanks: number; weeks: number };

function Dates({ first, length, blanks, weeks }: Shape & { first: Day; length: number }): ReactElement[] {
  const formats = useFormats();
  function columnText(column: number): string {
    const dates = Array.from({ length: weeks }, (_, week) => week * 7 + column - blanks + 1);
    return dates.map((date) => `\n${date >= 1 && date <= length ? date : "\u00a0"}`).join("");
  }
  return COLUMNS.map((column) => (
    <Text key={column} variant="caption" tone="ink" className="flex-1 text-center leading-[1.375rem]">
      <Text variant="caption" weight="bold" className="leading-[1.375rem]">
        {formats.day(plusDays(first, column - blanks), "weekdayInitial")}
      </Text>
      {columnText(column)}
    </Text>
  ));
}

function Mark({ date, isPlayed, blanks, weeks }: Shape & { date: string; isPlayed: boolean }): ReactElement {
  const cell = blanks + Number(date) - 1;
  return (
    <Text
      variant="caption"
      weight={isPlayed ? "bold" : "regular"}
      tone={isPlayed ? "on-brand" : "loss"}
      className={clsx(MARK, isPlayed ? "bg-brand" : "bg-loss-tint line-through")}
      style={{
        left: `${(((cell % 7) + 0.5) * 100) / 7}%`,
        top: `${((Math.floor(cell / 7) + 1) * 100) / (weeks + 1)}%`,
      }}
    >
      {date}
    </Text>
  );
}

/** A small month. Each weekday is one column of text with marks laid over it, so that a year stays quick to draw. */
export function MonthGrid({ first, played, skipped }: MonthMarks): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const { locale } = useMoment();
  const { year, month } = partsOf(first);
  const length = daysInMonth(year, month);
  // Where the day is written before the month, weeks nearly always start on Monday.
  const blanks = (weekdayOf(first) + (dateOrderOf(locale) === "dayFirst" ? 6 : 0)) % 7;
  const weeks = Math.ceil((blanks + length) / 7);
  const title = formats.day(first, year === partsOf(today).year ? "monthLong" : "monthAndYear");
  const [games = [], skips = []] = [played, skipped].map((dates) => (dates ? dates.split(",") : []));
  const spoken = [
    games.length > 0 && `games on ${listOf(games)}`,
    skips.length > 0 && `no game on ${listOf(skips, "or")}`,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${spoken.filter(Boolean).join("; ") || "no games"}`}
      className="gap-1"
    >
      <Text variant="detail" weight="bold" tone="ink">
        {title}
      </Text>
      <View className="flex-row">
        <Dates first={first} length={length} blanks={blanks} weeks={weeks} />
        {[...games, ...skips].map((date, index) => (
          <Mark key={index} date={date} isPlayed={index < games.length} blanks={blanks} weeks={weeks} />
        ))}
      </View>
    </View>
  );
}
