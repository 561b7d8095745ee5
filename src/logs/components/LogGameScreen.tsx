import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useReducer, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { attempt, Button, Columns, DetailPage, showToast, useLeaveGuard, useSystem } from "@/components/ui";
import { dayOf, numberInDay, teamOf } from "@/games";
import { entryOf, highlightsOf, isSameEntry } from "@/highlights";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import type { Game } from "@/records";
import { useCore, useTables } from "@/records/hooks";
import { enteredStats, sportById } from "@/sports";
import { useViewport } from "@/theme/hooks";

import { saveLog } from "../commands";
import { type FilledLog, logForm, logFormOf } from "../form";
import { nextToLog } from "../lookups";
import { logWarnings } from "../warnings";
import { DeleteLogButton } from "./DeleteLogButton";
import { HighlightsFields } from "./HighlightsFields";
import { PartnerField } from "./PartnerField";
import { Problem } from "./Problem";
import { ScoreCard } from "./ScoreCard";
import { StatsFields } from "./StatsFields";
import { WarningsSheet } from "./WarningsSheet";

type Saving = FilledLog & { thenLog: Game | undefined };

function OpenLog({ game, onOutdated }: { game: Game; onOutdated: () => void }): ReactElement {
  const core = useCore();
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const { now } = useMoment();
  const { haptic } = useSystem();
  const { isTablet } = useViewport();
  const team = teamOf(tables, game);
  const sport = sportById(tables, team.sportId);
  const [stored] = useState(tables.log.get(game.id));
  const [defaultValues] = useState(() => {
    const kept = highlightsOf(tables, game.id).map(entryOf);
    return logFormOf(sport, team, stored, kept.length > 0 ? kept : [entryOf({ id: core.newId() })]);
  });
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(logForm(sport, team, stored)),
    defaultValues,
  });
  const { isDirty, errors } = useFormState({ control });
  const outdated = (tables.log.get(game.id) ?? stored) !== stored && !isDirty;
  useEffect(() => {
    if (outdated) onOutdated();
  }, [outdated, onOutdated]);
  const { guard, leave } = useLeaveGuard(isDirty);
  const [doubted, setDoubted] = useState<(Saving & { warnings: string[] }) | null>(null);
  const next = stored ? undefined : nextToLog(tables, now, game.id);
  const place = numberInDay(tables, game);

  async function save({ log, highlights, thenLog }: Saving): Promise<void> {
    setDoubted(null);
    const changed = highlights.filter(
      (entry) => !defaultValues.highlights.some((was) => isSameEntry(was, entry)),
    );
    if (!(await attempt(saveLog(core, { ...log, id: game.id }, changed)))) return;
    haptic("success");
    showToast(stored ? "Log updated" : `Game against ${game.opponent} logged`);
    leave(thenLog && (() => navigation.dispatch(StackActions.replace("LogGame", { gameId: thenLog.id }))));
  }

  const submit = (thenLog?: Game): Promise<unknown> =>
    handleSubmit(async (filled) => {
      Keyboard.dismiss();
      const warnings = logWarnings(sport, team, game, filled.log);
      if (warnings.length > 0) setDoubted({ ...filled, thenLog, warnings });
      else await save({ ...filled, thenLog });
    })();

  const footer = (
    <>
      <Problem message={Object.keys(errors).length > 0 && "Fix what is marked to save."} />
      <View className="flex-row gap-3">
        {next && (
          <Button
            variant="secondary"
            label="Save and log next"
            onPress={() => submit(next)}
            className="shrink grow"
          />
        )}
        <Button label="Save game" onPress={() => submit()} className="shrink grow" />
      </View>
    </>
  );

  const fields = { control, sport, team };
  const hasStats = enteredStats(sport).length > 0;
  // On a tablet they go under whichever column is shorter.
  const highlightsFirst = isTablet && hasStats && !sport.setNoun;
  const highlightFields = <HighlightsFields control={control} getValues={getValues} />;
  return (
    <DetailPage
      title={stored ? "Edit log" : "Log game"}
      subtitle={dotted(`vs ${game.opponent}`, formats.day(dayOf(game)), place !== null && `Game ${place}`)}
      action={stored && <DeleteLogButton gameId={game.id} onDeleted={leave} />}
      footer={footer}
    >
      <Columns
        first={
          <>
            <ScoreCard {...fields} opponent={game.opponent} />
            <PartnerField {...fields} />
            {highlightsFirst && highlightFields}
          </>
        }
        second={
          <>
            {hasStats && <StatsFields {...fields} setValue={setValue} />}
            {!highlightsFirst && highlightFields}
          </>
        }
      />
      {doubted && (
        <WarningsSheet
          warnings={doubted.warnings}
          onSave={() => save(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
      {guard}
    </DetailPage>
  );
}

/** A nudge can open this before sync brings the other device's log. An untouched form then starts again from that. */
export function LogGameScreen({ game }: { game: Game }): ReactElement {
  const [turn, startAgain] = useReducer((count: number) => count + 1, 0);
  return <OpenLog key={turn} game={game} onOutdated={startAgain} />;
}
