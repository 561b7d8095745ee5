import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { formatStat, type Stat } from "@/sports";

import { Problem } from "./Problem";
import { STAT_INPUTS } from "./StatInputs";
import type { LogControl } from "./types";

type Props = {
  control: LogControl;
  stat: Stat;
  /** Minutes in the team's full game, where the sport counts them. */
  fullGame: number | null;
  /** Tells apart a batter's and a pitcher's strikeouts when they are read out. */
  roleName?: string;
};

export function StatRow({ control, stat, fullGame, roleName }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: `stats.${stat.key}`, defaultValue: "" });
  const Input = STAT_INPUTS[stat.type];
  const offersFullGame = fullGame !== null && stat.type === "time" && stat.direction === "workload";
  return (
    <View className="px-4 py-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="grow basis-[4rem]">
          <Text variant="strong">{stat.label}</Text>
          {stat.type === "innings" && <Text variant="caption">5.2 is 5 and 2 outs</Text>}
          {offersFullGame && (
            <Touchable
              label="Full game"
              onPress={() => field.onChange(formatStat(stat, fullGame * 60))}
              className="-mb-1 -mt-5 min-h-11 justify-end self-start pb-1 pt-5"
            >
              <Text variant="detail" weight="bold" tone="brand">
                Full game
              </Text>
            </Touchable>
          )}
        </View>
        <Input
          stat={stat}
          label={roleName ? `${stat.label} as ${roleName.toLowerCase()}` : stat.label}
          value={field.value}
          onChange={field.onChange}
          invalid={fieldState.invalid}
        />
      </View>
      <Problem message={fieldState.error?.message} />
    </View>
  );
}
