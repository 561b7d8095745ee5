import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import {
  Button,
  Card,
  Chip,
  Chips,
  Columns,
  DetailPage,
  EmptyState,
  Notice,
  RoundButton,
  Text,
  TextBox,
  useLeaveGuard,
  useSystem,
} from "@/components/ui";
import { useOpenReview } from "@/imports/hooks";
import { useMoment, useToday } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { activeTeams, currentSeason, onlyTeam } from "@/teams";
import { TeamField, TeamQuestion } from "@/teams/components";
import { useViewport } from "@/theme/hooks";
import { venueOf } from "@/venues";

import { applyEdits, type Edit } from "../edits";
import { completionsOf, knownTo } from "../known";
import { proposeSchedule } from "../proposal";
import { readSchedule } from "../read";
import { Examples } from "./Examples";
import { GamesPreview } from "./GamesPreview";
import type { Target } from "./pickers/frame";
import { Picker } from "./pickers/Picker";
import { QueryCard } from "./QueryCard";
import { Refusal } from "./Refusal";
import { UnderstoodChips } from "./UnderstoodChips";

const MOST_QUERIES = 3;

type Props = { teamId?: string; text?: string };

export function TypeScheduleScreen({ teamId: givenTeamId = "", text: givenText = "" }: Props): ReactElement {
  const tables = useTables();
  const moment = useMoment();
  const today = useToday();
  const { isTablet } = useViewport();
  const { haptic } = useSystem();
  const openReview = useOpenReview();
  const [text, setText] = useState(givenText);
  const [teamId, setTeamId] = useState(givenTeamId);
  const [target, setTarget] = useState<Target | null>(null);
  const [asksForTeam, setAsksForTeam] = useState<"toChange" | "toReview" | null>(null);
  const isEmpty = text.trim() === "";
  const { guard, leave } = useLeaveGuard(!isEmpty && text !== givenText);

  const team = tables.team.get(teamId) ?? onlyTeam(tables);
  const hasSeveralTeams = activeTeams(tables).length > 1;
  const known = knownTo(tables, team, today);
  const reading = readSchedule(text, moment, known);
  const completions = completionsOf(text, known);
  const { refusal, patterns, games, queries, notices } = reading;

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

  const entry = (
    <>
      {!team && hasSeveralTeams && <TeamField value={null} onChange={setTeamId} />}
      <View className="gap-3">
        <TextBox
          large
          multiline
          autoFocus={!givenText}
          autoCorrect={false}
          label="Your schedule"
          placeholder="Day, time, opponent and how long"
          value={text}
          onChange={setText}
          className="max-h-64 web:[field-sizing:content]"
        />
        {isEmpty && (
          <Text variant="detail">
            Write it the way you’d text it, or dictate it with your keyboard’s microphone.
          </Text>
        )}
        {completions.length > 0 && (
          <Chips>
            {completions.map(({ name, source }) => (
              <Chip
                key={name}
                dashed
                icon="add"
                label={name}
                spokenLabel={`Use ${name}`}
                onPress={() => setText(source)}
              />
            ))}
          </Chips>
        )}
      </View>
      {refusal ? (
        !isEmpty && <Refusal source={text} reason={refusal} teamId={team?.id} />
      ) : (
        <View className="gap-3">
          <UnderstoodChips
            patterns={patterns}
            usualVenue={venueOf(tables, { venueId: team?.defaultVenueId ?? null })?.name ?? null}
            onPick={pick}
          />
          {queries.slice(0, MOST_QUERIES).map((query, index) => (
            <QueryCard key={index} query={query} patterns={patterns} onEdit={edit} onPick={pick} />
          ))}
          {notices.map((notice) => (
            <Notice key={notice} tint="brand" icon="information-circle" title={notice} />
          ))}
        </View>
      )}
    </>
  );

  const outcome = isEmpty ? (
    <Examples onChoose={setText} />
  ) : games.length > 0 ? (
    <GamesPreview reading={reading} />
  ) : (
    isTablet && (
      <Card>
        <EmptyState
          icon="calendar-outline"
          title="No games yet"
          message="They appear here once there’s a day and how long it runs."
        />
      </Card>
    )
  );

  return (
    <DetailPage
      title="Type a schedule"
      subtitle={team && dotted(team.name, currentSeason(tables, team.id, games[0]?.day ?? today)?.name)}
      action={
        team &&
        hasSeveralTeams && (
          <RoundButton
            label="Change team"
            icon="swap-horizontal"
            onPress={() => setAsksForTeam("toChange")}
          />
        )
      }
      footer={
        <Button
          label={games.length > 0 ? `Review ${plural(games.length, "game")}` : "Review games"}
          trailingIcon="arrow-forward"
          disabled={games.length === 0}
          onPress={() => review(team?.id)}
        />
      }
    >
      <Columns first={entry} second={outcome} />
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
    </DetailPage>
  );
}
