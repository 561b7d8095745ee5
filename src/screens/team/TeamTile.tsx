import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Icon, Text, Touchable } from "@/components/ui";
import type { Team } from "@/records";

import { TeamHeadline } from "./TeamHeadline";

export function TeamTile({ team, next }: { team: Team; next: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable label={null} onPress={() => navigation.navigate("Team", { teamId: team.id })}>
      <Card>
        <TeamHeadline team={team} />
        <View className="flex-row items-center gap-2 rounded-control bg-well px-3 py-2.5">
          <Icon name="calendar-outline" tone="brand" size={16} />
          <Text variant="detail" tone="ink" className="flex-1">
            {next}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}
