import { type ReactElement, useState } from "react";

import { Button, ChoiceRows, Row, Rows, Section, Segmented, Sheet } from "@/components/ui";
import { dotted } from "@/lib/text";
import type { Sport } from "@/sports";

import {
  type Column,
  labelOf,
  type LogPlan,
  type Meaning,
  meaningsIn,
  planFor,
  withMeaning,
} from "../gameLogs/columns";

type Props = {
  sport: Sport;
  columns: readonly Column[];
  plan: LogPlan;
  onPlan: (plan: LogPlan) => void;
  onClose: () => void;
};

const LEFT_OUT = "leftOut";

const samplesOf = ({ cells }: Column): string =>
  cells
    .slice(0, 3)
    .map((cell) => cell.slice(0, 20))
    .join(", ") + (cells.length > 3 ? "…" : "");

/** Lets the player say which column is which stat. */
export function ColumnsSheet({ sport, columns, plan, onPlan, onClose }: Props): ReactElement {
  const [chosen, setChosen] = useState<Column | null>(null);

  function section(label: string, used: boolean): ReactElement | null {
    const listed = columns.filter(
      ({ header }) => plan.meanings.has(header) === used && header !== plan.roleColumn?.header,
    );
    if (listed.length === 0) return null;
    return (
      <Section label={label}>
        <Rows>
          {listed.map((column) => {
            const meaning = plan.meanings.get(column.header);
            return (
              <Row
                key={column.header}
                title={meaning ? labelOf(meaning) : column.header || "No heading"}
                detail={dotted(meaning && column.header, samplesOf(column))}
                onPress={() => setChosen(column)}
              />
            );
          })}
        </Rows>
      </Section>
    );
  }

  return (
    <Sheet
      title="Columns"
      message="Tap a column to change what it holds. Rates and running totals are left out, since Laceup works those out."
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {sport.roles.length > 1 && !plan.roleColumn && (
        <Segmented
          label="Role in these games"
          choices={sport.roles.map((role) => ({ value: role, label: role.name }))}
          value={plan.roles[0] ?? null}
          onChange={(role) => onPlan(planFor(sport, [role], columns))}
        />
      )}
      {section("Used", true)}
      {section("Left out", false)}
      {chosen && (
        <Sheet
          title={`What is “${chosen.header}”?`}
          message={samplesOf(chosen)}
          onClose={() => setChosen(null)}
        >
          <ChoiceRows<Meaning | typeof LEFT_OUT>
            label={chosen.header}
            choices={[
              { value: LEFT_OUT, label: "Leave it out" },
              ...meaningsIn(sport, plan.roles).map((value) => ({ value, label: labelOf(value) })),
            ]}
            value={plan.meanings.get(chosen.header) ?? LEFT_OUT}
            onChange={(meaning) => {
              setChosen(null);
              onPlan(withMeaning(plan, chosen.header, meaning === LEFT_OUT ? null : meaning));
            }}
          />
        </Sheet>
      )}
    </Sheet>
  );
}
