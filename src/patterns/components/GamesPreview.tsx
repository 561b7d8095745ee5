import { type ReactElement, useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card, Section } from "@/components/ui";
import { useFormats, useToday } from "@/lib/hooks";
import { plural } from "@/lib/text";

import { periodLabel } from "../labels";
import { blankMonths, type MonthMarks, monthsOf } from "../months";
import type { Reading } from "../read";
import { MonthGrid } from "./MonthGrid";

/** The months above the keyboard follow every keystroke. The rest catch up just after. */
const FIRST_MONTHS = 2;
const NARROWEST = 136;
const NONE: MonthMarks[] = [];

/** With no marks it is an empty place, which keeps the last row's months as wide as the others. */
function MonthPlace({ first, played = "", skipped = "" }: Partial<MonthMarks>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className="shrink grow basis-[8.5rem]"
      style={{ minWidth: NARROWEST * Math.min(fontScale, 1.75), paddingBottom: first ? 12 : 0 }}
    >
      {first && <MonthGrid first={first} played={played} skipped={skipped} />}
    </View>
  );
}

/** Until there are games it shows the coming months, for a player who is working out a date. */
export function GamesPreview({ reading }: { reading: Reading }): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const [first, last] = [reading.games[0], reading.games.at(-1)];
  const months = first ? monthsOf(reading) : blankMonths(today, FIRST_MONTHS);
  const leading = months.slice(0, FIRST_MONTHS);
  const isLater = (month: MonthMarks): boolean =>
    months.findIndex((one) => one.first === month.first) >= FIRST_MONTHS;
  const later = useDeferredValue(months, NONE).filter(isLater);
  return (
    <Section
      label={first ? plural(reading.games.length, "game") : "No games yet"}
      note={first && last && periodLabel({ from: first.day, to: last.day }, formats)}
    >
      <Card>
        <View className="-mb-3 flex-row flex-wrap gap-x-4">
          {[...leading, ...later].map((marks) => (
            <MonthPlace key={marks.first} {...marks} />
          ))}
          <MonthPlace />
          <MonthPlace />
        </View>
      </Card>
    </Section>
  );
}
