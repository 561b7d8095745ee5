import { type ReactElement, useState } from "react";

import { Icon, TabPage } from "@/components/ui";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { SportIcon } from "@/sports/components";

import { careersOf } from "../careers";
import { loggedGames } from "../loggedGames";
import { AllSports } from "./AllSports";
import { CareerStats } from "./CareerStats";
import { NoStats } from "./NoStats";
import { PillPicker } from "./PillPicker";
import type { AchievementsSlot } from "./slots";

const ALL = "All sports";

/** It shows the career that was played last until the player picks another, or all of them. */
export function StatsScreen({ Achievements }: AchievementsSlot): ReactElement {
  const tables = useTables();
  const [chosenId, setChosenId] = useState<string>();
  const careers = careersOf(tables);
  if (careers.length === 0) {
    return (
      <TabPage title="Stats">
        <NoStats />
      </TabPage>
    );
  }

  const career = chosenId === ALL ? undefined : (careers.find(({ id }) => id === chosenId) ?? careers[0]);
  const choices = [
    {
      value: ALL,
      label: ALL,
      detail: plural(loggedGames(tables).length, "game"),
      leading: <Icon name="grid-outline" tone="brand" size={22} />,
    },
    ...careers.map(({ id, name, sport, games }) => ({
      value: id,
      label: name,
      detail: plural(games.length, "game"),
      leading: <SportIcon sport={sport} />,
    })),
  ];
  const picker = (
    <PillPicker
      label="Sport"
      text={career?.name ?? ALL}
      choices={choices}
      value={career?.id ?? ALL}
      onChange={setChosenId}
    />
  );
  return (
    <TabPage title="Stats" action={picker}>
      {career ? (
        <CareerStats career={career} Achievements={Achievements} />
      ) : (
        <AllSports Achievements={Achievements} onChoose={setChosenId} />
      )}
    </TabPage>
  );
}
