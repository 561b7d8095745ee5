import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { View } from "react-native";

import {
  Bound,
  CountField,
  DayField,
  FieldPair,
  FormSheet,
  Text,
  TextField,
  TimeField,
} from "@/components/ui";
import { OpponentField } from "@/games/components";
import { useToday } from "@/lib/hooks";
import type { Team } from "@/records";
import { useTables } from "@/records/hooks";
import { venueOf, venuesByName } from "@/venues";

import type { Edit, Entry } from "../entries";
import { editFrom, rowForm, rowFormOf } from "../form";

type Props = { entry: Entry; team: Team; onSave: (edit: Edit) => void; onClose: () => void };

export function RowEditor({ entry, team, onSave, onClose }: Props): ReactElement {
  const tables = useTables();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rowForm(today)),
    defaultValues: rowFormOf(entry),
  });
  const { isDirty } = useFormState({ control });
  const usualVenue = venueOf(tables, { venueId: team.defaultVenueId })?.name;
  const venues = venuesByName(tables).map(({ name }) => name);

  const save = handleSubmit((form) => {
    onSave(editFrom(form, entry));
    onClose();
  });

  return (
    <FormSheet
      title="Edit this game"
      unsaved={isDirty}
      saveLabel="Confirm game"
      onSave={save}
      onClose={onClose}
    >
      {entry.sourceText ? (
        <View className="gap-1 rounded-control border border-line bg-well px-4 py-3">
          <Text variant="label">Read from</Text>
          <Text variant="detail" tone="ink" numberOfLines={6} selectable>
            {entry.sourceText}
          </Text>
        </View>
      ) : null}
      <FieldPair>
        <Bound control={control} name="day">
          {(field) => <DayField {...field} label="Date" />}
        </Bound>
        <Bound control={control} name="time">
          {(field) => <TimeField {...field} label="Time" onClear={() => field.onChange(null)} />}
        </Bound>
      </FieldPair>
      <Bound control={control} name="opponent">
        {(field) => <OpponentField {...field} sportId={team.sportId} />}
      </Bound>
      <Bound control={control} name="venue">
        {(field) => (
          <TextField
            {...field}
            label="Venue"
            placeholder={usualVenue ?? "No venue"}
            autoCapitalize="words"
            suggestions={venues}
          />
        )}
      </Bound>
      <Bound control={control} name="durationMin">
        {(field) => <CountField {...field} label="Length in minutes" placeholder={`${team.gameLengthMin}`} />}
      </Bound>
    </FormSheet>
  );
}
