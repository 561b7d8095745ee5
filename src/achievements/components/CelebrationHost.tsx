import { type ReactElement, useEffect, useState } from "react";

import { useSystem } from "@/components/ui";
import { useCore } from "@/records/hooks";
import { RowsSection } from "@/stats/components";

import { together, watchAchievements } from "../celebrations";
import type { Achievement } from "../derive";
import { AchievementRow } from "./AchievementRow";
import { AchievementSheet } from "./AchievementSheet";
import { Burst } from "./Burst";

const anyToCheer = (achievements: readonly Achievement[]): boolean =>
  achievements.some(({ quiet }) => !quiet);

/** Shows one sheet, over any screen, for all that a save or an import achieved. */
export function CelebrationHost(): ReactElement | null {
  const { records } = useCore();
  const { haptic } = useSystem();
  const [achievements, setAchievements] = useState<readonly Achievement[]>([]);
  const [chosen, setChosen] = useState<Achievement>();

  useEffect(
    () =>
      watchAchievements(records, (achieved) => {
        setAchievements((shown) => together(shown, achieved));
        if (anyToCheer(achieved)) haptic("success");
      }),
    [records, haptic],
  );

  const onCard = achievements.find((one) => one === chosen) ?? achievements[0];
  if (!onCard) return null;
  const others = achievements.filter((one) => one !== onCard);
  return (
    <AchievementSheet
      achievement={onCard}
      overlay={anyToCheer(achievements) && <Burst />}
      onClose={() => setAchievements([])}
    >
      <RowsSection
        label={`And ${others.length} more`}
        items={others}
        first={2}
        renderRow={(one) => (
          <AchievementRow key={one.series} achievement={one} onPress={() => setChosen(one)} />
        )}
      />
    </AchievementSheet>
  );
}
