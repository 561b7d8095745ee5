import { type ReactElement, useState } from "react";

import { attempt, Button, FormSheet, TextField } from "@/components/ui";
import type { Venue } from "@/records";
import { useCore } from "@/records/hooks";

import { saveVenue } from "../commands";
import { needsAddress, openDirections } from "../directions";
import { useVenueServices } from "../hooks";

type Props = { venue: Venue; className?: string };

export function DirectionsButton({ venue, className }: Props): ReactElement {
  const core = useCore();
  const { mapApp } = useVenueServices();
  const [address, setAddress] = useState<string | null>(null);

  const go = (to: Venue): Promise<boolean> =>
    attempt(openDirections(mapApp, to), "Couldn't open a map app on this device.");

  async function saveAndGo(): Promise<void> {
    const { result } = await saveVenue(core, { ...venue, address, addressAsked: true });
    setAddress(null);
    await go(result);
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        icon="navigate-outline"
        label="Directions"
        className={className}
        onPress={() => (needsAddress(venue) ? setAddress("") : go(venue))}
      />
      {address !== null && (
        <FormSheet
          title={`Where is ${venue.name}?`}
          message="Your map app may not find it by name. Add the address once and it's kept for every game there."
          unsaved={address !== ""}
          saveLabel={address.trim() ? "Save and get directions" : "Search by name instead"}
          onSave={() => attempt(saveAndGo())}
          onClose={() => setAddress(null)}
        >
          <TextField label="Address" value={address} onChange={setAddress} />
        </FormSheet>
      )}
    </>
  );
}
