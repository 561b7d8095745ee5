import type { ReactElement } from "react";

import { Field, Rows, SwitchRow } from "@/components/ui";

import { enteredStats } from "../catalogue";
import type { Sport } from "../types";

type Props = {
  sport: Sport;
  /** The keys of the stats that are switched off. */
  value: readonly string[] | undefined;
  onChange: (untracked: string[]) => void;
};

/** Lets a team switch off the stats that its scorers don't keep. Most sports have none to offer. */
export function TrackedStatsField({ sport, value = [], onChange }: Props): ReactElement | null {
  const optional = enteredStats(sport).filter((stat) => stat.optional);
  if (optional.length === 0) return null;
  return (
    <Field
      label="Stats this team keeps"
      hint="One that is off leaves the log, and your figures are worked out without it."
    >
      <Rows>
        {optional.map(({ key, label }) => (
          <SwitchRow
            key={key}
            title={label}
            value={!value.includes(key)}
            onChange={(kept) => onChange(kept ? value.filter((other) => other !== key) : [...value, key])}
          />
        ))}
      </Rows>
    </Field>
  );
}
