import { type ReactElement, useState } from "react";
import { useController, type UseFormSetValue, useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import { FoldRow, Rows, Section, Text, Touchable } from "@/components/ui";
import { regulationOf, type Stat } from "@/sports";

import { canAssumeZero, type StatGroup, statGroups } from "../entry";
import type { LogForm } from "../form";
import { RolesField } from "./RolesField";
import { StatRow } from "./StatRow";
import type { LogFieldsProps } from "./types";

type Props = LogFieldsProps & { setValue: UseFormSetValue<LogForm> };

function RestWereZero({
  control,
  setValue,
  tallies,
}: Pick<Props, "control" | "setValue"> & { tallies: Stat[] }): ReactElement {
  const texts = useWatch({ control, name: "stats" });
  const blanks = tallies.filter(({ key }) => !texts[key]);

  function fill(): void {
    for (const { key } of blanks) setValue(`stats.${key}`, "0", { shouldDirty: true });
  }

  return (
    <Touchable
      label="Rest were zero"
      disabled={blanks.length === 0}
      onPress={fill}
      className="min-h-12 grow justify-center px-3 py-2"
    >
      <Text variant="detail" weight="bold" tone="brand" className="text-center">
        Rest were zero
      </Text>
    </Touchable>
  );
}

function RoleStats({ group, named, ...form }: Props & { group: StatGroup; named: boolean }): ReactElement {
  const { control, sport, team } = form;
  const { role, main, further } = group;
  const { defaultValues, errors } = useFormState({ control, name: "stats" });
  const [open, setOpen] = useState(further.some(({ key }) => defaultValues?.stats?.[key]));
  if (!open && further.some(({ key }) => errors.stats?.[key])) setOpen(true);
  const shown = open ? [...main, ...further] : main;
  const tallies = shown.filter(canAssumeZero);
  return (
    <Rows>
      {shown.map((stat) => (
        <StatRow
          key={stat.key}
          control={control}
          stat={stat}
          fullGame={regulationOf(sport, team)}
          roleName={named ? role.name : undefined}
        />
      ))}
      {(further.length > 0 || tallies.length > 0) && (
        <View className="flex-row gap-px bg-line">
          {further.length > 0 && (
            <View className="flex-1 justify-center bg-card">
              <FoldRow label={open ? "Fewer stats" : "More stats"} open={open} onChange={setOpen} />
            </View>
          )}
          {tallies.length > 0 && (
            <View className="flex-1 bg-card">
              <RestWereZero {...form} tallies={tallies} />
            </View>
          )}
        </View>
      )}
    </Rows>
  );
}

/** The choice of roles, and a card of stats for each one chosen. */
export function StatsFields(form: Props): ReactElement {
  const { control, sport, team } = form;
  const { field: roles } = useController({ control, name: "roles", rules: { deps: "stats" } });
  const groups = statGroups(sport, team, roles.value);
  return (
    <Section label="Your stats" note="Blank stays unknown">
      <RolesField sport={sport} value={roles.value} onChange={roles.onChange} />
      {groups.map((group) => (
        <View key={group.role.id} className="gap-2">
          {groups.length > 1 && (
            <Text variant="strong" role="heading">
              {group.role.name}
            </Text>
          )}
          <RoleStats {...form} group={group} named={groups.length > 1} />
        </View>
      ))}
    </Section>
  );
}
