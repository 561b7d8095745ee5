import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type Choice, Field, Icon, RoundButton, Row, Segmented, TextField } from "@/components/ui";
import { dotted } from "@/lib/text";

import type { StatDef } from "../form";

const TYPES: Choice<StatDef["type"]>[] = [
  { value: "count", label: "Count" },
  { value: "decimal", label: "Decimal" },
  { value: "time", label: "Time" },
  { value: "bool", label: "Yes/no" },
];

const AGGREGATES: Choice<StatDef["aggregate"]>[] = [
  { value: "sum", label: "Total" },
  { value: "avg", label: "Average" },
  { value: "max", label: "Best" },
];

const DIRECTIONS: Choice<boolean>[] = [
  { value: true, label: "Higher" },
  { value: false, label: "Lower" },
];

const labelOf = <Value,>(choices: Choice<Value>[], chosen: Value): string =>
  choices.find(({ value }) => value === chosen)?.label ?? "";

type Props = {
  value: StatDef;
  onChange: (changes: Partial<StatDef>) => void;
  error: string | undefined;
  /** Logged values would change their meaning with the stat's kind. */
  isLogged: boolean;
  open: boolean;
  onToggle: () => void;
  onMoveUp?: () => void;
  onRemove: () => void;
};

/** One stat of a custom sport: a row that opens into its settings. */
export function StatDefFields({
  value,
  onChange,
  error,
  isLogged,
  open,
  onToggle,
  onMoveUp,
  onRemove,
}: Props): ReactElement {
  const { label, type, aggregate, higherIsBetter } = value;
  return (
    <>
      <Row
        title={label.trim() || "New stat"}
        detail={dotted(
          labelOf(TYPES, type),
          labelOf(AGGREGATES, aggregate),
          `${labelOf(DIRECTIONS, higherIsBetter)} is better`,
        )}
        trailing={<Icon name={open ? "chevron-up" : "chevron-down"} tone="muted" size={18} />}
        onPress={onToggle}
      />
      {open && (
        <View className="gap-3 px-3 pb-3">
          <TextField
            label="Stat name"
            placeholder="Catches, aces, lap time"
            autoFocus={label === ""}
            value={label}
            onChange={(text) => onChange({ label: text })}
            error={error}
          />
          <Field
            label="Kind"
            hint={isLogged ? "Games have been logged with it, so its kind stays." : undefined}
          >
            <Segmented
              label="Kind"
              choices={isLogged ? TYPES.filter((choice) => choice.value === type) : TYPES}
              value={type}
              onChange={(chosen) => onChange({ type: chosen })}
            />
          </Field>
          <Field label="Over a season, show the">
            <Segmented
              label="Over a season"
              choices={AGGREGATES}
              value={aggregate}
              onChange={(chosen) => onChange({ aggregate: chosen })}
            />
          </Field>
          <Field label="Which is better">
            <Segmented
              label="Which is better"
              choices={DIRECTIONS}
              value={higherIsBetter}
              onChange={(chosen) => onChange({ higherIsBetter: chosen })}
            />
          </Field>
          <View className="flex-row items-center justify-between gap-3">
            <Button small variant="danger" label="Remove stat" onPress={onRemove} className="shrink" />
            {onMoveUp && <RoundButton label="Move up" icon="arrow-up" onPress={onMoveUp} />}
          </View>
        </View>
      )}
    </>
  );
}
