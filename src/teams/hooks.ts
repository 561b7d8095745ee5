import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import type { Team } from "@/records";
import { useCore, useTables } from "@/records/hooks";

import { type TeamForm, teamForm, teamFormOf } from "./form";

type Form = UseFormReturn<TeamForm, unknown, z.output<typeof teamForm>>;
export type TeamFieldsProps = Pick<Form, "control">;

/** `start` adjusts the values that the form opens with. Fields left untouched follow the records. */
export function useTeamForm(team?: Team, start?: (form: TeamForm) => Partial<TeamForm>): Form {
  const core = useCore();
  const [opened] = useState(() => {
    const form = teamFormOf(core, team);
    return { ...form, ...start?.(form) };
  });
  const values = {
    team: team ?? opened.team,
    season: useTables().season.get(opened.season.id) ?? opened.season,
  };
  return useForm({
    resolver: zodResolver(teamForm),
    defaultValues: opened,
    values,
    resetOptions: { keepDirtyValues: true },
  });
}
