import type { ReactElement } from "react";

import { Icon, Row } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";

import type { Achievement } from "../derive";
import { Medal } from "./Medal";

type Props = { achievement: Achievement; onPress: () => void };

export function AchievementRow({ achievement, onPress }: Props): ReactElement {
  const formats = useFormats();
  const { title, figure, quiet, logged } = achievement;
  return (
    <Row
      leading={<Medal figure={figure} quiet={quiet} size={44} />}
      title={title}
      detail={dotted(logged.team.name, formats.day(dayOf(logged.game), "short"))}
      trailing={<Icon name="share-outline" tone="muted" size={18} />}
      onPress={onPress}
    />
  );
}
