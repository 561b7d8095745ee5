import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { dayOf, scoreOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { CardText, ShareCard, ShareSheet } from "@/share/components";

import type { Achievement } from "../derive";
import { Medal } from "./Medal";

const HEADINGS = { milestone: "Career milestone", record: "Personal record", streak: "Best streak" };

type Props = Omit<ComponentProps<typeof ShareSheet>, "title" | "card"> & { achievement: Achievement };

export function AchievementSheet({ achievement, ...sheet }: Props): ReactElement {
  const formats = useFormats();
  const { kind, title, figure, quiet, logged } = achievement;
  const { team, game, log } = logged;
  const card = (
    <ShareCard team={team} heading={quiet ? "Career total" : HEADINGS[kind]}>
      <Medal figure={figure} quiet={quiet} size={160} />
      <View>
        <CardText
          variant={title.length > 18 ? "headline" : "title"}
          role="heading"
          className="mb-1 text-center"
        >
          {title}
        </CardText>
        <CardText variant="detail">{`${team.name} ${scoreOf(log) ?? "vs"} ${game.opponent}`}</CardText>
        <CardText variant="caption" tone="muted">
          {formats.day(dayOf(game), "withYear")}
        </CardText>
      </View>
    </ShareCard>
  );
  return <ShareSheet {...sheet} title={title} card={card} />;
}
