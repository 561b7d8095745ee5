import { type ReactElement, useState } from "react";

import { Chip, Chips, Field, Rows, Section, Text } from "@/components/ui";
import { useCore, useTables } from "@/records/hooks";

import { MAIN_STATS } from "../custom";
import { loggedStatKeys, newStatDef, type StatDef } from "../form";
import { StatDefFields } from "./StatDefFields";

type Props = {
  value: StatDef[];
  onChange: (statDefs: StatDef[]) => void;
  /** The stats as they were last saved. Removing one of these only hides it. */
  saved: readonly StatDef[];
  errorAt: (place: number) => string | undefined;
};

export function StatDefsField({ value, onChange, saved, errorAt }: Props): ReactElement {
  const { newId } = useCore();
  const logged = loggedStatKeys(useTables(), saved);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const shown = value.filter(({ hidden }) => !hidden);
  const removed = value.filter(({ hidden }) => hidden);

  function change(stat: StatDef, changes: Partial<StatDef>): void {
    setOpenKey(stat.key);
    onChange(value.map((each) => (each === stat ? { ...each, ...changes } : each)));
  }

  function add(): void {
    const stat = newStatDef(newId());
    setOpenKey(stat.key);
    onChange([...value, stat]);
  }

  function remove(stat: StatDef): void {
    const asSaved = saved.find(({ key }) => key === stat.key);
    if (asSaved) change(stat, { ...asSaved, hidden: true });
    else onChange(value.filter((each) => each !== stat));
  }

  const swap = (a: StatDef, b: StatDef): void =>
    onChange(value.map((each) => (each === a ? b : each === b ? a : each)));

  return (
    <Section
      label="Stats"
      note={shown.length > MAIN_STATS ? `The first ${MAIN_STATS} lead the log` : undefined}
    >
      {shown.length === 0 ? (
        <Text variant="detail">
          Every game has a score and a result. Add whatever else you keep count of.
        </Text>
      ) : (
        <Rows>
          {shown.map((stat, place) => {
            const error = errorAt(value.indexOf(stat));
            const above = shown[place - 1];
            return (
              <StatDefFields
                key={stat.key}
                value={stat}
                onChange={(changes) => change(stat, changes)}
                error={error}
                isLogged={logged.includes(stat.key)}
                open={stat.key === openKey || error !== undefined}
                onToggle={() => setOpenKey(stat.key === openKey ? null : stat.key)}
                onMoveUp={above && (() => swap(stat, above))}
                onRemove={() => remove(stat)}
              />
            );
          })}
        </Rows>
      )}
      <Chips>
        <Chip icon="add" label="Add stat" onPress={add} />
      </Chips>
      {removed.length > 0 && (
        <Field label="Removed stats" hint="What you logged for them is kept. Tap one to bring it back.">
          <Chips>
            {removed.map((stat) => (
              <Chip
                key={stat.key}
                dashed
                icon="refresh"
                label={stat.label}
                spokenLabel={`Bring back ${stat.label}`}
                onPress={() => change(stat, { hidden: false })}
              />
            ))}
          </Chips>
        </Field>
      )}
    </Section>
  );
}
