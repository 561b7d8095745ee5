import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";

import { usePhotoUri } from "../hooks";

type Props = { photoId: string; fit?: "cover" | "contain" };

/** Fills its parent. */
export function Photo({ photoId, fit = "cover" }: Props): ReactElement | null {
  const uri = usePhotoUri(photoId);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-3">
        <Icon name="cloud-download-outline" tone="muted" size={26} />
        <Text variant="caption" numberOfLines={2} className="text-center">
          Not on this device yet
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={photoId}
      cachePolicy="memory"
      contentFit={fit}
      accessibilityLabel="Highlight photo"
      style={{ flex: 1 }}
    />
  );
}
