import type { ReactElement } from "react";
import { View } from "react-native";

import { Band, Icon, SchemeView, Text, Touchable } from "@/components/ui";
import { dayOf, teamOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { useTables } from "@/records/hooks";

import type { GameHighlight } from "../lists";
import { Photo } from "./Photo";

type Props = GameHighlight & { onPress: () => void };

/** A highlight among those of other games. A note with no photo takes the photo's place. */
export function HighlightTile({ highlight: { text, photoId }, game, onPress }: Props): ReactElement {
  const { color } = teamOf(useTables(), game);
  const day = useFormats().day(dayOf(game), "short");
  return (
    <Touchable
      label={[photoId && "Photo", text, `vs ${game.opponent}`, day].filter(Boolean).join(", ")}
      onPress={onPress}
      className="grow overflow-hidden rounded-card border border-line bg-card"
    >
      {photoId ? (
        <View className="min-h-40 grow bg-well">
          <Photo photoId={photoId} />
          {text ? (
            <View className="absolute inset-x-0 bottom-0 bg-scrim px-3 py-1.5">
              <Text variant="caption" weight="semibold" tone="white" numberOfLines={2}>
                {text}
              </Text>
            </View>
          ) : null}
        </View>
      ) : (
        <SchemeView scheme="dark" className="min-h-40 grow justify-between gap-2 p-3">
          <Band />
          <Icon name="sparkles" tone="gold" size={18} />
          <Text variant="strong" numberOfLines={5}>
            {text}
          </Text>
        </SchemeView>
      )}
      <View className="flex-row items-center gap-2 px-3 py-2.5">
        <View className="h-8 w-1 rounded-full" style={{ backgroundColor: color }} />
        <View className="flex-1">
          <Text variant="detail" weight="semibold" tone="ink" numberOfLines={1}>
            vs {game.opponent}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {day}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
