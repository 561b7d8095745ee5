import type { ReactElement } from "react";
import { View } from "react-native";

import { Crest, Text } from "@/components/ui";
import { useToday } from "@/lib/hooks";
import type { Team } from "@/records";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";
import { SportIcon } from "@/sports/components";
import { recordInSeason } from "@/stats";
import { currentSeason, sportAndRole } from "@/teams";

/** A team's crest, name and sport, with its record in the current season. */
export function TeamHeadline({ team }: { team: Team }): ReactElement {
  const tables = useTables();
  const season = currentSeason(tables, team.id, useToday());
  const record = season && recordInSeason(tables, season);
  return (
    <View className="flex-row items-center gap-3">
      <Crest name={team.name} color={team.color} size={52} />
      <View className="flex-1">
        <Text capped variant="heading" numberOfLines={2}>
          {team.name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <SportIcon sport={sportById(tables, team.sportId)} size={16} tone="muted" />
          <Text capped variant="detail" className="shrink">
            {sportAndRole(tables, team)}
          </Text>
        </View>
      </View>
      {season && record ? (
        <View className="max-w-[40%] items-end">
          <Text capped variant="heading" tone="gold">
            {record}
          </Text>
          <Text capped variant="caption" numberOfLines={1}>
            {season.name}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
