import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { attempt, Button, SwitchRow, useSystem } from "@/components/ui";
import type { Game, RecordOf, Team } from "@/records";
import { useTables } from "@/records/hooks";

import { linkOf } from "../events";
import { useCalendar, useCalendarStatus } from "../hooks";
import { CalendarChoiceSheet } from "./CalendarChoiceSheet";

type Props = { id: string; link: RecordOf<"calendarLink"> | undefined; title: string; offer: string };

function describe({ id, link, offer }: Props, status: ReturnType<typeof useCalendarStatus>): string {
  if (status.access === "denied") return "Laceup isn't allowed to use your calendar.";
  if (!link?.on) return offer;
  if (link.deviceId !== status.deviceId) return "Kept up to date by your other device";
  if (!status.chosen) return "Its calendar is hidden or gone. Choose another in Settings.";
  if (status.deleted.includes(id)) return "You deleted its event. Switch on to add it again.";
  return status.behind
    ? `Couldn't update ${status.chosen.title}. Laceup will try again.`
    : `Kept up to date in ${status.chosen.title}`;
}

function CalendarSwitch(props: Props): ReactElement {
  const { id, link, title } = props;
  const calendar = useCalendar();
  const status = useCalendarStatus();
  const { openSystemSettings } = useSystem();
  const [choosing, setChoosing] = useState(false);
  const denied = status.access === "denied";

  async function change(on: boolean): Promise<void> {
    if (!on || status.chosen) await calendar.setLinked(id, on);
    else setChoosing((await calendar.requestAccess()).access === "granted");
  }

  return (
    <>
      <SwitchRow
        icon="calendar-outline"
        title={title}
        detail={describe(props, status)}
        value={link?.on === true && !status.deleted.includes(id)}
        disabled={denied}
        onChange={(on) => attempt(change(on))}
      />
      {denied && (
        <View className="px-4 pb-3">
          <Button small variant="tinted" label="Allow in system settings" onPress={openSystemSettings} />
        </View>
      )}
      {choosing && (
        <CalendarChoiceSheet
          onChosen={() => attempt(calendar.setLinked(id, true))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function GameCalendarRow({ game }: { game: Game }): ReactElement {
  return (
    <CalendarSwitch
      id={game.id}
      link={linkOf(useTables(), game)}
      title="Add to calendar"
      offer="Moves if the game does"
    />
  );
}

export function TeamCalendarRow({ team }: { team: Team }): ReactElement {
  const link = useTables().calendarLink.get(team.id);
  return <CalendarSwitch id={team.id} link={link} title="Add all games" offer="To your calendar" />;
}
