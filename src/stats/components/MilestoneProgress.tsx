import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressBar, Text, Touchable } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { formatTotal, statPhrase } from "@/sports";

import type { Career } from "../careers";
import { useOpenGames } from "../hooks";
import { type Milestones, progressOf } from "../milestones";
import { measureSelection } from "../selection";

type Props = { career: Career; milestones: Milestones; brief?: boolean };

/** How far a career total is from its next milestone. */
export function MilestoneProgress({ career, milestones, brief = false }: Props): ReactElement {
  const formats = useFormats();
  const openGames = useOpenGames();
  const { stat, total, next, reached } = milestones;
  const last = reached.at(-1);
  const title = (brief ? "Next: " : "") + statPhrase(stat, next ?? total);
  const distance = next === null ? "All reached" : `${formatTotal(stat, next - total)} to go`;
  const history = dotted(
    next !== null && `${formatTotal(stat, total)} so far`,
    last && `Reached ${last.target} on ${formats.day(dayOf(last.logged.game), "short")}`,
  );
  return (
    <Touchable
      label={`${title}, ${distance}, ${history}`}
      onPress={() => openGames(measureSelection({ career }, stat))}
      className="gap-2 px-4 py-3.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" weight="bold" tone="ink" className="shrink">
          {title}
        </Text>
        <Text variant="caption" weight="semibold" tone="gold">
          {distance}
        </Text>
      </View>
      <ProgressBar label={title} fraction={progressOf(milestones)} />
      {!brief && <Text variant="caption">{history}</Text>}
    </Touchable>
  );
}
