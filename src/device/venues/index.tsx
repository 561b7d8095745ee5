import Constants from "expo-constants";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import MapView, { Marker } from "react-native-maps";

import type { PinMapProps, VenueServices } from "@/venues/hooks";

/** Degrees across: a few streets each way. */
const SPAN = 0.008;

function PinMap({ lat: latitude, lng: longitude, name }: PinMapProps): ReactElement {
  return (
    <MapView
      liteMode
      toolbarEnabled={false}
      scrollEnabled={false}
      style={{ flex: 1 }}
      region={{ latitude, longitude, latitudeDelta: SPAN, longitudeDelta: SPAN }}
    >
      <Marker coordinate={{ latitude, longitude }} title={name} />
    </MapView>
  );
}

const isIos = Platform.OS === "ios";

export const venueServices: VenueServices = {
  mapApp: { kind: isIos ? "apple" : "android", open: openURL },
  // Android's map view crashes in a build with no Google Maps key.
  PinMap: isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey ? PinMap : null,
};
