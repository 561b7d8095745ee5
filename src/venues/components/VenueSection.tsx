import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FoldRow, Row, Rows, Section } from "@/components/ui";
import type { Venue } from "@/records";

import { coordinatesOf } from "../coordinates";
import { useVenueServices } from "../hooks";
import { VenueEditor } from "./VenueEditor";

/** The map is drawn only when asked for, because its tiles come over the network. */
export function VenueSection({ venue }: { venue: Venue }): ReactElement {
  const { PinMap } = useVenueServices();
  const [editing, setEditing] = useState(false);
  const [mapShown, setMapShown] = useState(false);
  const point = coordinatesOf(venue);
  return (
    <Section label="Venue">
      <Rows>
        <Row
          icon="location-outline"
          title={venue.name}
          detail={[venue.address, venue.notes].filter(Boolean).join("\n") || "Add an address or notes"}
          onPress={() => setEditing(true)}
        />
        {PinMap && point && (
          <FoldRow label={mapShown ? "Hide map" : "Show map"} open={mapShown} onChange={setMapShown} />
        )}
        {PinMap && point && mapShown && (
          <View className="h-52">
            <PinMap {...point} name={venue.name} />
          </View>
        )}
      </Rows>
      {editing && <VenueEditor venue={venue} onClose={() => setEditing(false)} />}
    </Section>
  );
}
