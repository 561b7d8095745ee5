import type { ReactElement } from "react";

import { ChoiceField } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { allSports } from "../catalogue";
import { SportIcon } from "./SportIcon";

type Props = { value: string; onChange: (sportId: string) => void; error?: string };

export function SportField(field: Props): ReactElement {
  const choices = allSports(useTables()).map((sport) => ({
    value: sport.id,
    label: sport.name,
    leading: <SportIcon sport={sport} />,
  }));
  const leading = choices.find(({ value }) => value === field.value)?.leading;
  return (
    <ChoiceField {...field} label="Sport" placeholder="Choose a sport" choices={choices} leading={leading} />
  );
}
