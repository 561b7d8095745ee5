import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row, Rows, Section } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { DAY } from "@/lib/time";
import type { Game } from "@/records";

import { useHealth, useSituation } from "../hooks";
import { TIMED_KINDS } from "../kinds";
import { outlookOf, silenceOfDevice, silenceOfGame } from "../outlook";
import { fireTimeOf } from "../plan";
import { LOOKS } from "./looks";

/** When a game's two notifications fire, or why they won't. A game well in the past has no need of it. */
export function GameRemindersSection({ game }: { game: Game }): ReactElement | null {
  const navigation = useNavigation();
  const situation = useSituation();
  const health = useHealth();
  const formats = useFormats();
  const { settings, moment } = situation;
  if (moment.now > fireTimeOf("nudge", game, settings) + DAY) return null;

  const silence = silenceOfGame(game, situation) ?? silenceOfDevice(settings, health);
  return (
    <Section label="Reminders" action={{ label: "Change", onPress: () => navigation.navigate("Reminders") }}>
      <Rows>
        {silence ? (
          <Row icon="notifications-off-outline" tint="muted" title="No reminder or nudge" detail={silence} />
        ) : (
          TIMED_KINDS.map((kind) => {
            const { fires, text } = outlookOf(kind, game, situation, health, formats);
            return <Row key={kind} {...LOOKS[kind]} {...(!fires && { tint: "muted" })} detail={text} />;
          })
        )}
      </Rows>
    </Section>
  );
}
