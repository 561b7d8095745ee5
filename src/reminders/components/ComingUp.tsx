import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FoldRow, Row, Rows } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats, useMoment } from "@/lib/hooks";
import { dayAt } from "@/lib/time";

import { fireTimeText } from "../outlook";
import type { PlannedForGame } from "../plan";
import { LOOKS } from "./looks";

const SHOWN_FOLDED = 4;

function PlannedRow({ planned: { kind, game, fireAt, title } }: { planned: PlannedForGame }): ReactElement {
  const navigation = useNavigation();
  const moment = useMoment();
  const formats = useFormats();
  const onDay =
    dayOf(game) === dayAt(fireAt, moment.zone) ? "" : ` on ${formats.day(dayOf(game), "weekday")}`;
  return (
    <Row
      {...(kind === "nudge" ? LOOKS.nudge : LOOKS.reminder)}
      title={fireTimeText(fireAt, moment, formats)}
      detail={kind === "nudge" ? title : `${title}${onDay} at ${formats.timeAt(game.startAt, game.zone)}`}
      trailing={null}
      onPress={() => navigation.navigate("Game", { gameId: game.id })}
    />
  );
}

export function ComingUp({ upcoming }: { upcoming: readonly PlannedForGame[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Rows>
      {(open ? upcoming : upcoming.slice(0, SHOWN_FOLDED)).map((planned) => (
        <PlannedRow key={planned.id} planned={planned} />
      ))}
      {upcoming.length > SHOWN_FOLDED && (
        <FoldRow label={open ? "Show fewer" : `Show all ${upcoming.length}`} open={open} onChange={setOpen} />
      )}
    </Rows>
  );
}
