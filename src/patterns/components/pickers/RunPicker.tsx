import { type ReactElement, useState } from "react";

import { type Choice, CountField, DayField, Segmented } from "@/components/ui";
import { useToday } from "@/lib/hooks";

import { MOST_WEEKS } from "../../pattern";
import { type PickerProps, PickerSheet } from "./frame";

type Unit = "weeks" | "games" | "until";

const UNITS: Choice<Unit>[] = [
  { value: "weeks", label: "Weeks" },
  { value: "games", label: "Games" },
  { value: "until", label: "End date" },
];

export function RunPicker(props: PickerProps<"run">): ReactElement {
  const { pattern, reading } = props;
  const [limit] = pattern.limits;
  const games = reading.games.filter(({ slot }) => pattern.slots.includes(slot));
  const today = useToday();
  const [start, setStart] = useState(pattern.start);
  const [unit, setUnit] = useState<Unit>(
    limit?.unit === "months" ? "until" : limit?.unit === "days" ? "games" : (limit?.unit ?? "weeks"),
  );
  const [amount, setAmount] = useState(
    limit?.unit === "weeks" || limit?.unit === "games" ? limit.amount : games.length || null,
  );
  const [last, setLast] = useState(limit?.unit === "until" ? limit.day : (games.at(-1)?.day ?? ""));

  const count = amount ?? 0;
  const problem = {
    weeks: !(count >= 1 && count <= MOST_WEEKS) && `Enter from 1 to ${MOST_WEEKS} weeks`,
    games: !(count >= 1 && count <= 999) && "Enter from 1 to 999 games",
    until: last < (start ?? today) && "Choose a last day that isn't before the start",
  }[unit];
  return (
    <PickerSheet
      {...props}
      value={{ start, limit: unit === "until" ? { unit, day: last } : { unit, amount: count } }}
      problem={problem}
    >
      <DayField
        label="From"
        placeholder="The next game day"
        value={start}
        onChange={setStart}
        onClear={() => setStart(null)}
      />
      <Segmented label="Runs for" choices={UNITS} value={unit} onChange={setUnit} />
      {unit === "until" ? (
        <DayField label="Last day" value={last} onChange={setLast} />
      ) : (
        <CountField label={`Number of ${unit}`} value={amount} onChange={setAmount} />
      )}
    </PickerSheet>
  );
}
