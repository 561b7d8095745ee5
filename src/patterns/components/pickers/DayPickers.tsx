import { type ReactElement, useState } from "react";

import { Button, Chip, Chips, DayField, Field } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import type { Day } from "@/lib/time";

import { MONDAY_FIRST } from "../../assembly/days";
import { LAST } from "../../grammar/weekdays";
import { weekdayName } from "../../words";
import { type PickerProps, PickerSheet, toggled, withItem } from "./frame";

const RHYTHMS = ["Every week", "Every other week", "Every 3 weeks", "Every 4 weeks"];
const PLACES = new Map([
  [1, "First"],
  [2, "Second"],
  [3, "Third"],
  [4, "Fourth"],
  [LAST, "Last"],
]);

export function WeekdaysPicker(props: PickerProps<"weekdays">): ReactElement {
  const [weekdays, setWeekdays] = useState(props.slot.weekdays);
  const [{ every, nths }, setRhythm] = useState({ every: props.slot.every, nths: props.slot.nths });
  const value = { weekdays: MONDAY_FIRST.filter((weekday) => weekdays.includes(weekday)), every, nths };
  return (
    <PickerSheet {...props} value={value} problem={weekdays.length === 0 && "Choose a day"}>
      <Chips>
        {MONDAY_FIRST.map((weekday) => (
          <Chip
            key={weekday}
            multiple
            label={weekdayName(weekday).slice(0, 3)}
            spokenLabel={weekdayName(weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() => setWeekdays(toggled(weekdays, weekday))}
          />
        ))}
      </Chips>
      <Field label="How often">
        <Chips>
          {RHYTHMS.map((label, index) => (
            <Chip
              key={label}
              label={label}
              selected={nths.length === 0 && every === index + 1}
              onPress={() => setRhythm({ every: index + 1, nths: [] })}
            />
          ))}
        </Chips>
      </Field>
      <Field label="Or only these of each month">
        <Chips>
          {[...PLACES].map(([nth, label]) => (
            <Chip
              key={label}
              multiple
              label={label}
              selected={nths.includes(nth)}
              onPress={() => setRhythm({ every: 1, nths: toggled(nths, nth) })}
            />
          ))}
        </Chips>
      </Field>
    </PickerSheet>
  );
}

export function DatesPicker(props: PickerProps<"dates">): ReactElement {
  const [dates, setDates] = useState<(Day | null)[]>(props.slot.dates);
  const value = [...new Set(dates.filter((day) => day !== null))].sort();
  return (
    <PickerSheet {...props} value={value} problem={value.length === 0 && "Choose a date"}>
      {dates.map((day, index) => (
        <DayField
          key={index}
          label={dates.length > 1 ? `Date ${index + 1}` : "Date"}
          value={day}
          onChange={(chosen) => setDates(withItem(dates, index, chosen))}
          onClear={dates.length > 1 ? () => setDates(withItem(dates, index, null)) : undefined}
        />
      ))}
      <Button
        small
        variant="tinted"
        icon="add"
        label="Another date"
        onPress={() => setDates([...dates, null])}
      />
    </PickerSheet>
  );
}

export function SkipsPicker(props: PickerProps<"skips">): ReactElement {
  const formats = useFormats();
  const { played = [], skipped = [] } = props.reading.days.get(props.pattern) ?? {};
  const [skips, setSkips] = useState(skipped);
  const days = [...new Set([...played, ...skipped])].sort();
  const value = days.filter((day) => skips.includes(day)).map((day) => ({ from: day, to: day }));
  return (
    <PickerSheet
      {...props}
      value={value}
      message={
        days.length > 0
          ? "Tap the dates with no game."
          : "Say which days and how long first, and their dates will be here."
      }
    >
      <Chips>
        {days.map((day) => (
          <Chip
            key={day}
            multiple
            label={formats.day(day, "short")}
            selected={skips.includes(day)}
            onPress={() => setSkips(toggled(skips, day))}
          />
        ))}
      </Chips>
    </PickerSheet>
  );
}
