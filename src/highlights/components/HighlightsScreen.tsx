import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, DetailPage, EmptyState, UnderlineTabs } from "@/components/ui";
import { gamesInOrder } from "@/games";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { allHighlights } from "../lists";
import { HighlightTile } from "./HighlightTile";
import { useHighlightOpener } from "./useHighlightOpener";

function NoHighlights(): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const latest = gamesInOrder(tables).findLast(({ id }) => tables.log.has(id));
  return (
    <DetailPage title="Highlights">
      <EmptyState
        icon="images-outline"
        title="No highlights yet"
        message="Add a note or a photo when you log a game, and it will be kept here."
      >
        {latest && (
          <Button
            label="Open your last game"
            onPress={() => navigation.navigate("Game", { gameId: latest.id })}
          />
        )}
      </EmptyState>
    </DetailPage>
  );
}

export function HighlightsScreen(): ReactElement {
  const tables = useTables();
  const { isTablet, frame } = useViewport();
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [chosenId, setChosenId] = useState("");
  const all = allHighlights(tables);
  const teams = [...new Set(all.map(({ game }) => game.teamId))].flatMap((id) => tables.team.get(id) ?? []);
  const team = teams.find(({ id }) => id === chosenId);
  const shown = team ? all.filter(({ game }) => game.teamId === team.id) : all;
  const { open, viewer } = useHighlightOpener(shown);
  if (all.length === 0) return <NoHighlights />;
  return (
    <DetailPage title="Highlights" subtitle={plural(shown.length, "moment")} scroll={false}>
      <View className="flex-1" style={frame}>
        {teams.length > 1 && (
          <UnderlineTabs
            label="Team"
            choices={[
              { value: "", label: "All teams" },
              ...teams.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={team?.id ?? ""}
            onChange={setChosenId}
          />
        )}
        <View className="-mx-1.5 flex-1">
          <FlashList
            key={team?.id}
            data={shown}
            numColumns={Math.max(1, Math.round((isTablet ? 4 : 2) / Math.max(1, fontScale)))}
            keyExtractor={({ highlight }) => highlight.id}
            renderItem={({ item }) => (
              <View className="grow p-1.5">
                <HighlightTile {...item} onPress={() => open(item)} />
              </View>
            )}
            contentContainerStyle={{ paddingTop: 8, paddingBottom: bottom + 18 }}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
          />
        </View>
      </View>
      {viewer}
    </DetailPage>
  );
}
