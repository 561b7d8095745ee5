import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { attempt, type Choice, Segmented, Text } from "@/components/ui";
import { formatMinutes } from "@/lib/time";
import { useCore, useSettings } from "@/records/hooks";

import type { TimedKind } from "../kinds";
import { TIMINGS, timingText } from "../timing";
import { CustomTimingSheet } from "./CustomTimingSheet";

export function TimingField({ kind }: { kind: TimedKind }): ReactElement {
  const core = useCore();
  const settings = useSettings();
  const [customizing, setCustomizing] = useState(false);
  const { setting, label, presets } = TIMINGS[kind];
  const minutes = settings[setting];
  const isPreset = presets.includes(minutes);
  const choices: Choice<number | "other">[] = [
    ...presets.map((value) => ({ value, label: formatMinutes(value) })),
    { value: "other", label: "Other" },
  ];

  async function save(chosen: number): Promise<void> {
    if (await attempt(core.settings.change({ [setting]: chosen }))) setCustomizing(false);
  }

  return (
    <View className="gap-2.5">
      <Text variant="strong">{label}</Text>
      <Segmented<number | "other">
        label={label}
        choices={choices}
        value={isPreset ? minutes : "other"}
        onChange={(chosen) => (chosen === "other" ? setCustomizing(true) : save(chosen))}
      />
      {!isPreset && (
        <Text variant="detail" weight="semibold" tone="brand" className="text-right">
          {timingText(kind, settings)}
        </Text>
      )}
      {customizing && (
        <CustomTimingSheet
          title={label}
          minutes={minutes}
          onSave={save}
          onClose={() => setCustomizing(false)}
        />
      )}
    </View>
  );
}
