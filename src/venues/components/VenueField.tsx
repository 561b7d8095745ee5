import { type ReactElement, useState } from "react";

import { ChoiceField } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { venuesByName } from "../lookups";
import { VenueEditor } from "./VenueEditor";

type Props = { label: string; value: string | null | undefined; onChange: (venueId: string | null) => void };

export function VenueField({ label, value = null, onChange }: Props): ReactElement {
  const venues = venuesByName(useTables());
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ChoiceField
        label={label}
        placeholder="No venue"
        choices={venues.map(({ id, name, address }) => ({
          value: id,
          label: name,
          detail: address ?? undefined,
        }))}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        add={{ label: "New venue", onPress: () => setAdding(true) }}
      />
      {adding && <VenueEditor onSaved={({ id }) => onChange(id)} onClose={() => setAdding(false)} />}
    </>
  );
}
