import { type ReactElement, useState } from "react";

import { Button, CountField, TimeField } from "@/components/ui";

import { LONGEST_HOURS } from "../../grammar/amounts";
import { MOST_IN_A_DAY } from "../../grammar/times";
import { DAY_MINUTES } from "../../pattern";
import { type PickerProps, PickerSheet, withItem } from "./frame";

export function TimesPicker(props: PickerProps<"times">): ReactElement {
  const [times, setTimes] = useState(props.slot.times);
  const value = times.flatMap(({ minutes, lengthMin }) => (minutes === null ? [] : { minutes, lengthMin }));
  return (
    <PickerSheet {...props} value={value} problem={value.length === 0 && "Choose a time"}>
      {times.map((time, index) => (
        <TimeField
          key={index}
          label={times.length > 1 ? `Game ${index + 1} starts` : "Starts"}
          value={time.minutes === null ? null : time.minutes % DAY_MINUTES}
          onChange={(minutes) => setTimes(withItem(times, index, { ...time, minutes }))}
          onClear={times.length > 1 ? () => setTimes(times.filter((other) => other !== time)) : undefined}
        />
      ))}
      {times.length < MOST_IN_A_DAY && (
        <Button
          small
          variant="tinted"
          icon="add"
          label="Another game that day"
          onPress={() => setTimes([...times, { minutes: null, lengthMin: null }])}
        />
      )}
    </PickerSheet>
  );
}

export function LengthPicker(props: PickerProps<"length">): ReactElement {
  const [minutes, setMinutes] = useState(props.slot.lengthMin);
  const longest = LONGEST_HOURS * 60;
  const isValid = minutes === null || (minutes >= 1 && minutes <= longest);
  return (
    <PickerSheet
      {...props}
      value={minutes}
      problem={!isValid && `Enter a length from 1 to ${longest} minutes`}
    >
      <CountField
        label="Minutes"
        hint="Leave it blank for the team's usual length."
        value={minutes}
        onChange={setMinutes}
      />
    </PickerSheet>
  );
}
