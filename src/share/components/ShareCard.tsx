import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SchemeView, Wordmark } from "@/components/ui";
import type { Team } from "@/records";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";
import { SportIcon } from "@/sports/components";

import { CardText, TeamBackdrop } from "./cardParts";

type Props = { team: Team; heading: string; children: ReactNode };

/** The frame of every shared picture. Its corners are square, since chat apps fill in clear ones. */
export function ShareCard({ team, heading, children }: Props): ReactElement {
  const sport = sportById(useTables(), team.sportId);
  return (
    <SchemeView scheme="dark" className="min-h-[360px] justify-between gap-4 bg-band px-5 pb-3 pt-6">
      <TeamBackdrop color={team.color} />
      <CardText variant="label">{heading}</CardText>
      <View className="gap-4">{children}</View>
      <View className="flex-row items-center gap-1.5">
        <SportIcon sport={sport} size={16} tone="muted" />
        <CardText variant="caption" tone="muted" weight="semibold" className="flex-1">
          {sport.name}
        </CardText>
        <Wordmark small />
      </View>
    </SchemeView>
  );
}
