import { type ReactElement, type ReactNode, useState } from "react";

import { FormSheet, Text } from "@/components/ui";

import type { Corrections, Topic } from "../../corrections";
import type { Known } from "../../grammar/phrases";
import type { Pattern, Slot } from "../../pattern";
import type { Reading } from "../../read";

/** What is being corrected, with the places of its pattern and slot in the reading. */
export type Target = { topic: Topic; pattern: number; slot: number };

export const TITLES: Record<Topic, string> = {
  weekdays: "Days",
  dates: "Dates",
  times: "Time",
  opponents: "Opponent",
  venue: "Venue",
  length: "Game length",
  run: "How long",
  skips: "Dates to skip",
};

export type PickerProps<T extends Topic> = {
  topic: T;
  reading: Reading;
  pattern: Pattern;
  slot: Slot;
  known: Known;
  onSet: (value: Corrections[T]) => void;
  onClose: () => void;
};

type Props<T extends Topic> = Pick<PickerProps<T>, "topic" | "onSet" | "onClose"> & {
  value: Corrections[T];
  /** Why the value can't be set yet. */
  problem?: string | false;
  message?: string;
  children: ReactNode;
};

export function PickerSheet<T extends Topic>({
  topic,
  value,
  problem,
  message,
  onSet,
  onClose,
  children,
}: Props<T>): ReactElement {
  const [opening] = useState(() => JSON.stringify(value));
  const [hasTried, setHasTried] = useState(false);
  return (
    <FormSheet
      title={TITLES[topic]}
      message={message}
      unsaved={JSON.stringify(value) !== opening}
      saveLabel="Set"
      onSave={() => (problem ? setHasTried(true) : onSet(value))}
      onClose={onClose}
    >
      {children}
      {hasTried && problem ? (
        <Text variant="detail" tone="loss" role="alert">
          {problem}
        </Text>
      ) : null}
    </FormSheet>
  );
}

export const withItem = <Item,>(items: readonly Item[], at: number, item: Item): Item[] =>
  items.map((old, index) => (index === at ? item : old));

export const toggled = <Item,>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
