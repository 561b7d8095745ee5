import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Icon, Text, Touchable } from "@/components/ui";
import { formerStart, statusOf } from "@/games";
import { Scoreboard } from "@/games/components";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";
import { recordAgainstOpponent } from "@/stats";
import { venueOf } from "@/venues";

import { GameDayControls } from "../game/GameDayControls";

export function NextGameCard({ game, floating }: { game: Game; floating?: boolean }): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const { now } = useMoment();
  const venue = venueOf(tables, game);
  const record = recordAgainstOpponent(tables, game);
  const notes = dotted(game.notes, venue?.notes, record && `${record} against them`);
  const movedFrom = statusOf(tables, game, now) === "changed" ? game.movedFrom : null;
  return (
    <Card floating={floating} role="region" aria-label="Next game">
      <Touchable
        label={null}
        onPress={() => navigation.navigate("Game", { gameId: game.id })}
        className="gap-3"
      >
        <Scoreboard game={game} />
        {movedFrom !== null && (
          <Text variant="detail" weight="semibold" tone="gold" className="text-center">
            Changed from {formerStart(game, movedFrom, formats)}
          </Text>
        )}
        {venue || notes ? (
          <View className="flex-row items-center gap-2.5 rounded-control bg-well px-3 py-2.5">
            <Icon name={venue ? "location-outline" : "reader-outline"} tone="brand" />
            <View className="flex-1">
              {venue && (
                <Text variant="detail" weight="bold" tone="ink">
                  {venue.name}
                </Text>
              )}
              {notes ? (
                <Text variant="detail" numberOfLines={4}>
                  {notes}
                </Text>
              ) : null}
            </View>
          </View>
        ) : null}
      </Touchable>
      <GameDayControls game={game} />
    </Card>
  );
}
