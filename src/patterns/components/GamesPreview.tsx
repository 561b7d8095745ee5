import { type ReactElement, useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card, Section } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { plural } from "@/lib/text";

import { periodLabel } from "../labels";
import { type MonthMarks, monthsOf } from "../months";
import type { Reading } from "../read";
import { MonthGrid } from "./MonthGrid";

/** These many months follow every keystroke. The rest, which lie below them, catch up just after. */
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

export function GamesPreview({ reading }: { reading: Reading }): ReactElement | null {
  const formats = useFormats();
  const months = monthsOf(reading);
  const settled = useDeferredValue(months, NONE);
  const [first, last] = [reading.games[0], reading.games.at(-1)];
  if (!first || !last) return null;
  return (
    <Section
      label={plural(reading.games.length, "game")}
      note={periodLabel({ from: first.day, to: last.day }, formats)}
    >
      <Card>
        <View className="-mb-3 flex-row flex-wrap gap-x-4">
          {[...months.slice(0, FIRST_MONTHS), ...settled.slice(FIRST_MONTHS)].map((marks, index) => (
            <MonthPlace key={index} {...marks} />
          ))}
          <MonthPlace />
          <MonthPlace />
        </View>
      </Card>
    </Section>
  );
}
