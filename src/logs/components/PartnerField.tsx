import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Bound, TextField } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { hasPartner } from "../entry";
import { knownPartners } from "../lookups";
import type { LogFieldsProps } from "./types";

export function PartnerField({ control, sport }: LogFieldsProps): ReactElement | null {
  const tables = useTables();
  const roles = useWatch({ control, name: "roles" });
  if (!hasPartner(sport, roles)) return null;
  const partners = knownPartners(tables, sport.id);
  return (
    <Bound control={control} name="partner">
      {(field) => (
        <TextField
          {...field}
          label="Partner"
          placeholder="Who did you play with?"
          autoCapitalize="words"
          autoCorrect={false}
          suggestions={partners}
        />
      )}
    </Bound>
  );
}
