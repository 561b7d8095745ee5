import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import type { Team } from "@/records";
import { useCore } from "@/records/hooks";

import { type TeamForm, teamForm, teamFormOf } from "./form";

type Form = UseFormReturn<TeamForm, unknown, z.output<typeof teamForm>>;
export type TeamFieldsProps = Pick<Form, "control">;

/** `start` adjusts the values that the form opens with. */
export function useTeamForm(team?: Team, start?: (form: TeamForm) => Partial<TeamForm>): Form {
  const core = useCore();
  const [defaultValues] = useState(() => {
    const form = teamFormOf(core, team);
    return { ...form, ...start?.(form) };
  });
  return useForm({ resolver: zodResolver(teamForm), defaultValues });
}
