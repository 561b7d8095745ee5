import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import {
  attempt,
  Bound,
  Button,
  Columns,
  CountField,
  DayField,
  DetailPage,
  FieldPair,
  Section,
  showToast,
  TextField,
  TimeField,
  useLeaveGuard,
  useSystem,
} from "@/components/ui";
import { useFormats, useMoment, useToday } from "@/lib/hooks";
import { type Formats, resolveWallTime, type Zone } from "@/lib/time";
import type { Game } from "@/records";
import { useCore, useTables } from "@/records/hooks";
import { onlyTeam } from "@/teams";
import { TeamField } from "@/teams/components";
import { VenueField } from "@/venues/components";

import { saveGame } from "../commands";
import { type GameForm, gameForm, gameFormOf, newGameForm, teamDefaults } from "../form";
import { OpponentField } from "./OpponentField";

type Props = { game?: Game; teamId?: string };

function timeHint(
  { day, time, zone }: Pick<GameForm, "day" | "time" | "zone">,
  deviceZone: Zone,
  formats: Formats,
): string | undefined {
  const start = time === null ? null : resolveWallTime(day, time, zone);
  if (start?.skipped)
    return `The clocks skip that time, so it will be ${formats.timeAt(start.instant, zone)}.`;
  return zone === deviceZone ? undefined : `${zone.split("/").at(-1)?.replace(/_/g, " ")} time`;
}

export function GameEditorScreen({ game, teamId: startingTeamId }: Props): ReactElement {
  const core = useCore();
  const tables = useTables();
  const formats = useFormats();
  const today = useToday();
  const { zone: deviceZone } = useMoment();
  const { haptic } = useSystem();
  const [defaultValues] = useState(() =>
    game
      ? gameFormOf(game)
      : newGameForm(tables, {
          id: core.newId(),
          teamId: startingTeamId ?? onlyTeam(tables)?.id ?? "",
          day: today,
          zone: deviceZone,
        }),
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(gameForm(today)),
    defaultValues,
    // A change that syncs in meanwhile shows in the fields that the player has not touched, so saving keeps it.
    values: game && gameFormOf(game),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const [teamId, day, time, zone] = useWatch({ control, name: ["teamId", "day", "time", "zone"] });
  const { guard, leave } = useLeaveGuard(isDirty);

  function takeDefaultsOf(chosenTeamId: string): void {
    const defaults = teamDefaults(core.records.store.getState(), chosenTeamId);
    for (const name of ["venueId", "durationMin", "time"] as const)
      if (!dirtyFields[name]) setValue(name, defaults[name]);
  }

  const save = handleSubmit(async (values) => {
    if (!(await attempt(saveGame(core, values)))) return;
    haptic("success");
    if (!game) showToast(`Game against ${values.opponent} added`);
    leave();
  });

  const matchup = (
    <Section label="Matchup">
      <Bound control={control} name="teamId">
        {(field) => (
          <TeamField
            {...field}
            onChange={(chosen) => {
              field.onChange(chosen);
              if (!game) takeDefaultsOf(chosen);
            }}
          />
        )}
      </Bound>
      <Bound control={control} name="opponent">
        {(field) => <OpponentField {...field} sportId={tables.team.get(teamId)?.sportId ?? ""} />}
      </Bound>
    </Section>
  );

  const whenAndWhere = (
    <Section label="When and where">
      <FieldPair>
        <Bound control={control} name="day">
          {(field) => <DayField {...field} label="Date" />}
        </Bound>
        <Bound control={control} name="time">
          {(field) => (
            <TimeField
              {...field}
              label="Time"
              hint={timeHint({ day, time, zone }, deviceZone, formats)}
              onClear={day < today ? () => field.onChange(null) : undefined}
            />
          )}
        </Bound>
      </FieldPair>
      <Bound control={control} name="durationMin">
        {(field) => <CountField {...field} label="Length in minutes" />}
      </Bound>
      <Bound control={control} name="venueId">
        {(field) => <VenueField {...field} label="Venue" />}
      </Bound>
      <Bound control={control} name="notes">
        {(field) => (
          <TextField {...field} label="Notes" placeholder="Dark jerseys, bring the pucks" multiline />
        )}
      </Bound>
    </Section>
  );

  return (
    <DetailPage title={game ? "Edit game" : "New game"} footer={<Button label="Save game" onPress={save} />}>
      <Columns first={matchup} second={whenAndWhere} />
      {guard}
    </DetailPage>
  );
}
