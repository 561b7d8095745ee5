import type { ReactElement } from "react";

import { TextField } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { knownOpponents } from "../opponents";

type Props = { sportId: string; value: string; onChange: (opponent: string) => void; error?: string };

export function OpponentField({ sportId, ...field }: Props): ReactElement {
  const known = knownOpponents(useTables(), sportId);
  return (
    <TextField
      {...field}
      label="Opponent"
      placeholder="A team, or TBD"
      autoCapitalize="words"
      suggestions={known}
    />
  );
}
