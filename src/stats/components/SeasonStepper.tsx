import type { ReactElement } from "react";
import { View } from "react-native";

import { RoundButton } from "@/components/ui";
import { dotted, plural } from "@/lib/text";

import type { Group } from "../groups";
import { PillPicker } from "./PillPicker";

type Props = { seasons: readonly Group[]; chosen: Group; onChange: (seasonId: string) => void };

const teamName = ({ games }: Group): string | undefined => games[0]?.team.name;

export function SeasonStepper({ seasons, chosen, onChange }: Props): ReactElement {
  const step = (by: number): { disabled: boolean; onPress: () => void } => {
    const season = seasons[seasons.indexOf(chosen) + by];
    return { disabled: !season, onPress: () => season && onChange(season.key) };
  };
  const choices = seasons.map((season) => ({
    value: season.key,
    label: season.name,
    detail: dotted(teamName(season), plural(season.games.length, "game")),
  }));
  return (
    <View className="flex-row items-center gap-2">
      <RoundButton label="Earlier season" icon="chevron-back" {...step(-1)} />
      <View className="flex-1">
        <PillPicker
          label="Season"
          text={dotted(chosen.name, teamName(chosen))}
          choices={choices.reverse()}
          value={chosen.key}
          onChange={onChange}
        />
      </View>
      <RoundButton label="Later season" icon="chevron-forward" {...step(1)} />
    </View>
  );
}
