import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, showToast, Text } from "@/components/ui";
import type { PinMapProps, VenueServices } from "@/venues/hooks";

function PinMap({ lat, lng, name }: PinMapProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-brand-tint">
      <Icon name="location" tone="brand" size={40} />
      <Text variant="strong">{name}</Text>
      <Text variant="caption">
        A phone draws a map around {lat}, {lng}
      </Text>
    </View>
  );
}

export const venueStandIns: VenueServices = {
  mapApp: { kind: "android", open: async (url) => showToast(`A phone opens its map app at ${url}`) },
  PinMap,
};
