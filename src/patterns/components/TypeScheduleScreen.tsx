import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { useLeaveGuard, useSystem } from "@/components/ui";
import { useOpenReview } from "@/imports/hooks";
import { useMoment, useToday } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { activeTeams, currentSeason, onlyTeam } from "@/teams";
import { TeamQuestion } from "@/teams/components";

import { applyEdits, type Edit } from "../edits";
import { knownTo } from "../known";
import { proposeSchedule } from "../proposal";
import { readSchedule } from "../read";
import { DraftProvider } from "./draft";
import { DraftPage } from "./DraftPage";
import type { Target } from "./pickers/frame";
import { Picker } from "./pickers/Picker";

type Props = { teamId?: string; text?: string };

export function TypeScheduleScreen({ teamId: givenTeamId = "", text: givenText = "" }: Props): ReactElement {
  const tables = useTables();
  const moment = useMoment();
  const today = useToday();
  const { haptic } = useSystem();
  const openReview = useOpenReview();
  const [text, setText] = useState(givenText);
  const [teamId, setTeamId] = useState(givenTeamId);
  const [target, setTarget] = useState<Target | null>(null);
  const [asksForTeam, setAsksForTeam] = useState<"toChange" | "toReview" | null>(null);
  const { guard, leave } = useLeaveGuard(text.trim() !== "" && text !== givenText);

  const team = tables.team.get(teamId) ?? onlyTeam(tables);
  const hasSeveralTeams = activeTeams(tables).length > 1;
  const known = knownTo(tables, team, today);
  const reading = readSchedule(text, moment, known);
  const season = team && currentSeason(tables, team.id, reading.games[0]?.day ?? today);

  function edit(edits: Edit[]): void {
    haptic("choice");
    setText(applyEdits(text, edits));
  }

  function pick(chosen: Target): void {
    Keyboard.dismiss();
    setTarget(chosen);
  }

  function review(forTeamId: string | undefined): void {
    Keyboard.dismiss();
    setAsksForTeam(forTeamId ? null : "toReview");
    if (!forTeamId) return;
    setTeamId(forTeamId);
    openReview({
      teamId: forTeamId,
      title: "Typed schedule",
      read: (answers) => proposeSchedule(text, moment, known, answers),
      leave,
    });
  }

  return (
    <DraftProvider value={{ team, known, reading, setText, edit, pick, review: () => review(team?.id) }}>
      <DraftPage
        subtitle={team && dotted(team.name, season?.name)}
        teamChoice={hasSeveralTeams ? (team ? "made" : "open") : null}
        onChooseTeam={setTeamId}
        onChangeTeam={() => setAsksForTeam("toChange")}
      />
      {target && (
        <Picker
          target={target}
          reading={reading}
          known={known}
          onEdit={edit}
          onClose={() => setTarget(null)}
        />
      )}
      {asksForTeam && (
        <TeamQuestion
          onChosen={asksForTeam === "toReview" ? review : setTeamId}
          onClose={() => setAsksForTeam(null)}
        />
      )}
      {guard}
    </DraftProvider>
  );
}
