import { type ReactElement, useState } from "react";

import { Button, DetailPage, EmptyState, GroupedList, RoundButton, Row } from "@/components/ui";
import type { Venue } from "@/records";
import { useTables } from "@/records/hooks";

import { coordinatesOf } from "../coordinates";
import { venuesByName } from "../lookups";
import { VenueEditor } from "./VenueEditor";

export function VenuesScreen(): ReactElement {
  const venues = venuesByName(useTables());
  const [editing, setEditing] = useState<{ venue?: Venue } | null>(null);
  const add = (): void => setEditing({});
  return (
    <DetailPage
      title="Venues"
      scroll={false}
      action={<RoundButton label="New venue" icon="add" onPress={add} />}
    >
      <GroupedList
        groups={[{ key: "venues", items: venues }]}
        keyOf={(venue) => venue.id}
        renderRow={(venue) => (
          <Row
            icon="location-outline"
            title={venue.name}
            detail={venue.address ?? (coordinatesOf(venue) ? "Pinned on the map" : "No address yet")}
            onPress={() => setEditing({ venue })}
          />
        )}
        empty={
          <EmptyState
            icon="location-outline"
            title="No venues yet"
            message="Add where you play, and directions are one tap away on game day."
          >
            <Button icon="add" label="Add venue" onPress={add} />
          </EmptyState>
        }
      />
      {editing && <VenueEditor venue={editing.venue} onClose={() => setEditing(null)} />}
    </DetailPage>
  );
}
