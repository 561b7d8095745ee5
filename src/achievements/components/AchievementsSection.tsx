import { type ReactElement, useState } from "react";

import { useTables } from "@/records/hooks";
import type { Career, LoggedGames } from "@/stats";
import { RowsSection } from "@/stats/components";

import { type Achievement, achievementsIn } from "../derive";
import { AchievementRow } from "./AchievementRow";
import { AchievementSheet } from "./AchievementSheet";

type Props = {
  games: LoggedGames;
  /** Leaves out what the same games achieved in another role. */
  career?: Career;
};

/** What some games achieved. Each opens its card. */
export function AchievementsSection({ games, career }: Props): ReactElement {
  const [open, setOpen] = useState<Achievement | null>(null);
  const achievements = achievementsIn(useTables(), games).filter(
    ({ careerId }) => !career || !careerId || careerId === career.id,
  );
  return (
    <>
      <RowsSection
        label="Achievements"
        note={achievements.length > 0 ? `${achievements.length} earned` : undefined}
        items={achievements}
        first={4}
        whenEmpty="None yet. Milestones, personal records and best streaks collect here."
        renderRow={(one) => (
          <AchievementRow key={`${one.series}/${one.value}`} achievement={one} onPress={() => setOpen(one)} />
        )}
      />
      {open && <AchievementSheet achievement={open} onClose={() => setOpen(null)} />}
    </>
  );
}
