import { type ReactElement, useState } from "react";

import { useFormats, useToday } from "@/lib/hooks";
import type { Day, TimeOfDay, WallTime } from "@/lib/time";

import { type DateTimePickerProps, useSystem } from "../services";
import type { FieldProps } from "./Field";
import { OpenerField } from "./OpenerField";

type Shared = FieldProps & { placeholder?: string; onClear?: () => void };
type Props<Value> = Shared & { value: Value | null | undefined; onChange: (value: Value) => void };
type PickerProps = Shared &
  Pick<DateTimePickerProps, "mode" | "onPick"> & { text: string | undefined; start: WallTime };

/** Where the time picker opens when there is no time yet. */
const EVENING: TimeOfDay = 19 * 60;

function PickerField({ mode, start, onPick, placeholder = "Choose", ...field }: PickerProps): ReactElement {
  const { DateTimePicker } = useSystem();
  const [open, setOpen] = useState(false);

  function pick(value: WallTime): void {
    setOpen(false);
    onPick(value);
  }

  return (
    <>
      <OpenerField {...field} placeholder={placeholder} onOpen={() => setOpen(true)} />
      {open && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={start}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function DayField({ value, onChange, ...field }: Props<Day>): ReactElement {
  const formats = useFormats();
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="date"
      text={
        value ? formats.day(value, value.startsWith(today.slice(0, 4)) ? "medium" : "withYear") : undefined
      }
      start={{ day: value || today, time: EVENING }}
      onPick={({ day }) => onChange(day)}
    />
  );
}

export function TimeField({ value = null, onChange, ...field }: Props<TimeOfDay>): ReactElement {
  const formats = useFormats();
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="time"
      text={value === null ? undefined : formats.time(value)}
      start={{ day: today, time: value ?? EVENING }}
      onPick={({ time }) => onChange(time)}
    />
  );
}
