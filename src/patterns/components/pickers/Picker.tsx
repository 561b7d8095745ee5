import type { ComponentType, ReactElement } from "react";

import { correctingSlot, type Topic } from "../../corrections";
import type { Edit } from "../../edits";
import { DatesPicker, SkipsPicker, WeekdaysPicker } from "./DayPickers";
import type { PickerProps, Target } from "./frame";
import { OpponentsPicker, VenuePicker } from "./NamePickers";
import { RunPicker } from "./RunPicker";
import { LengthPicker, TimesPicker } from "./TimePickers";

const PICKERS: { [T in Topic]: ComponentType<PickerProps<T>> } = {
  weekdays: WeekdaysPicker,
  dates: DatesPicker,
  times: TimesPicker,
  opponents: OpponentsPicker,
  venue: VenuePicker,
  length: LengthPicker,
  run: RunPicker,
  skips: SkipsPicker,
};

type Props<T extends Topic> = Pick<PickerProps<T>, "reading" | "known" | "onClose"> & {
  target: Target & { topic: T };
  onEdit: (edits: Edit[]) => void;
};

/** The sheet behind a chip. What is set there is written back into the text. */
export function Picker<T extends Topic>({ target, onEdit, ...shared }: Props<T>): ReactElement | null {
  const topic: T = target.topic;
  const pattern = shared.reading.patterns[target.pattern];
  const slot = pattern?.slots[target.slot];
  if (!pattern || !slot) return null;
  const TopicPicker: ComponentType<PickerProps<T>> = PICKERS[topic];
  return (
    <TopicPicker
      {...shared}
      topic={topic}
      pattern={pattern}
      slot={slot}
      onSet={(value) => {
        shared.onClose();
        onEdit(correctingSlot(pattern, slot, topic, value));
      }}
    />
  );
}
