import type { ReactElement } from "react";
import { View } from "react-native";

import { type Choice, RoundButton, Segmented, Text, useSystem } from "@/components/ui";
import { formatStat, type Stat } from "@/sports";

import { stepped } from "../entry";
import { NumberBox } from "./NumberBox";

type Props = { stat: Stat; label: string; value: string; onChange: (text: string) => void; invalid: boolean };

function Stepper({ stat, ...box }: Props): ReactElement {
  const { haptic } = useSystem();
  const { label, value, onChange } = box;
  const clears = stepped(stat, value, -1) === "";

  function step(by: 1 | -1): void {
    haptic("choice");
    onChange(stepped(stat, value, by));
  }

  return (
    <View className="flex-row items-center">
      <RoundButton
        label={clears ? `Clear ${label}` : value ? `Decrease ${label}` : `Set ${label} to 0`}
        icon={clears ? "backspace-outline" : "remove"}
        onPress={() => step(-1)}
      />
      <NumberBox
        {...box}
        size={value.length > 3 ? "longStepper" : "stepper"}
        maxLength={6}
        inputMode={stat.signed ? undefined : stat.type === "count" ? "numeric" : "decimal"}
        // The number pads have no minus sign.
        keyboardType={stat.signed ? "numbers-and-punctuation" : undefined}
      />
      <RoundButton label={`Increase ${label}`} icon="add" onPress={() => step(1)} />
    </View>
  );
}

function MinutesAndSeconds({ label, value, onChange, invalid }: Props): ReactElement {
  const [minutes = "", seconds = ""] = value.split(":");
  const change = (min: string, sec: string): void => onChange(sec ? `${min}:${sec}` : min);
  return (
    <View className="flex-row items-center gap-1.5">
      <NumberBox
        size="clock"
        label={label}
        placeholder="min"
        maxLength={4}
        value={minutes}
        onChange={(text) => change(text, seconds)}
        invalid={invalid}
      />
      <Text variant="heading" tone="muted" aria-hidden>
        :
      </Text>
      <NumberBox
        size="clock"
        label={`${label}, seconds`}
        placeholder="sec"
        inputMode="decimal"
        maxLength={5}
        value={seconds}
        onChange={(text) => change(minutes, text)}
        invalid={invalid}
      />
    </View>
  );
}

const ANSWERS = [1, 0].map((answer): Choice<string> => {
  const text = formatStat({ type: "bool" }, answer);
  return { value: text, label: text };
});

/** Tapping the chosen answer clears it. */
function YesOrNo({ label, value, onChange }: Props): ReactElement {
  return (
    <Segmented
      label={label}
      choices={ANSWERS}
      value={value}
      onChange={(answer) => onChange(answer === value ? "" : answer)}
      className="min-w-[140px]"
    />
  );
}

export const STAT_INPUTS: Record<Stat["type"], (props: Props) => ReactElement> = {
  count: Stepper,
  decimal: Stepper,
  innings: Stepper,
  time: MinutesAndSeconds,
  bool: YesOrNo,
};
