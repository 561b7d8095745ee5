import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { attempt, attemptWithUndo, Bound, FormSheet, TextField } from "@/components/ui";
import type { Venue } from "@/records";
import { useCore } from "@/records/hooks";

import { deleteVenue, saveVenue } from "../commands";
import { venueForm, venueFormOf } from "../form";

type Props = { venue?: Venue; onSaved?: (venue: Venue) => void; onClose: () => void };

export function VenueEditor({ venue, onSaved, onClose }: Props): ReactElement {
  const core = useCore();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(venueForm),
    defaultValues: venue
      ? venueFormOf(venue)
      : { id: core.newId(), name: "", address: "", pin: "", notes: "" },
  });

  const save = handleSubmit(async (values) => {
    if (await attempt(saveVenue(core, values).then(({ result }) => onSaved?.(result)))) onClose();
  });

  async function remove({ id, name }: Venue): Promise<void> {
    if (await attemptWithUndo(deleteVenue(core, id), `${name} deleted`)) onClose();
  }

  return (
    <FormSheet
      title={venue ? "Edit venue" : "New venue"}
      unsaved={formState.isDirty}
      saveLabel="Save venue"
      onSave={save}
      onDelete={venue && (() => remove(venue))}
      onClose={onClose}
    >
      <Bound control={control} name="name">
        {(field) => (
          <TextField {...field} label="Venue name" placeholder="Riverside Arena" autoCapitalize="words" />
        )}
      </Bound>
      <Bound control={control} name="address">
        {(field) => <TextField {...field} label="Address" hint="Directions hands this to your map app." />}
      </Bound>
      <Bound control={control} name="pin">
        {(field) => (
          <TextField
            {...field}
            label="Map pin"
            hint="Optional. Paste coordinates or a map link."
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Bound>
      <Bound control={control} name="notes">
        {(field) => (
          <TextField {...field} label="Venue notes" placeholder="Parking, door code, which field" multiline />
        )}
      </Bound>
    </FormSheet>
  );
}
