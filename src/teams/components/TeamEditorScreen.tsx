import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import {
  attempt,
  attemptWithUndo,
  Bound,
  Button,
  Columns,
  DetailPage,
  Section,
  useLeaveGuard,
} from "@/components/ui";
import type { Team } from "@/records";
import { useCore } from "@/records/hooks";

import { saveTeam } from "../commands";
import { useTeamForm } from "../hooks";
import { ColorField } from "./ColorField";
import { GameDefaultsFields } from "./GameDefaultsFields";
import { IdentityFields } from "./IdentityFields";
import { RetireTeamRows } from "./RetireTeamRows";
import { SeasonFields } from "./SeasonFields";

export function TeamEditorScreen({ team }: { team?: Team }): ReactElement {
  const core = useCore();
  const navigation = useNavigation();
  const { control, handleSubmit } = useTeamForm(team);
  const { isDirty } = useFormState({ control });
  const { guard, leave } = useLeaveGuard(isDirty);

  const save = handleSubmit(async (values) => {
    if (await attempt(saveTeam(core, values))) leave();
  });

  const archive = (archived: boolean): Promise<void> =>
    handleSubmit(async (values) => {
      const saving = saveTeam(core, { ...values, team: { ...values.team, archived } });
      if (await attemptWithUndo(saving, `${values.team.name} ${archived ? "archived" : "is back"}`)) leave();
    })();

  return (
    <DetailPage
      title={team ? "Edit team" : "New team"}
      subtitle={team?.name}
      footer={<Button label="Save team" onPress={save} />}
    >
      <Columns
        first={
          <Section label="Team">
            <IdentityFields control={control} />
            <Bound control={control} name="team.color">
              {(field) => <ColorField {...field} />}
            </Bound>
          </Section>
        }
        second={
          <>
            <Section label="Season">
              <SeasonFields control={control} />
            </Section>
            <Section label="Games">
              <GameDefaultsFields control={control} />
            </Section>
            {team && (
              <RetireTeamRows
                team={team}
                onArchive={archive}
                onDeleted={() => leave(() => navigation.dispatch(StackActions.popToTop()))}
              />
            )}
          </>
        }
      />
      {guard}
    </DetailPage>
  );
}
