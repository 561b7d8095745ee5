import type { ReactElement } from "react";
import { View } from "react-native";

import { SchemeView, Text, Touchable } from "@/components/ui";
import { useFormats, useToday } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { CardCrest, TeamBackdrop } from "@/share/components";
import { DASH } from "@/sports";
import { datesText, recentForm, winLossNote, winLossOf, winLossText, winRateText } from "@/stats";
import { FormStrip } from "@/stats/components";
import { useOpenGames } from "@/stats/hooks";
import { seasonOn } from "@/teams";

import type { Review } from "../review";

const MOST_RESULTS = 52;

/** The season's record and each result, in the team's colour. It opens the games. */
export function SeasonHero({ review: { team, season, games } }: { review: Review }): ReactElement {
  const formats = useFormats();
  const openGames = useOpenGames();
  const isUnderWay = seasonOn(useTables(), team.id, useToday())?.id === season.id;
  const winLoss = winLossOf(games);
  const record = winLossText(winLoss);
  const heading = isUnderWay ? "Record so far" : "Final record";
  const facts = dotted(plural(games.length, "game"), winRateText(games), winLossNote(winLoss));
  return (
    <Touchable label={null} onPress={() => openGames({ title: "All games", seasonId: season.id })}>
      <SchemeView scheme="dark" className="gap-4 overflow-hidden rounded-card border border-line bg-band p-5">
        <TeamBackdrop color={team.color} />
        <View className="flex-row items-center gap-3">
          <CardCrest name={team.name} color={team.color} />
          <View className="flex-1">
            <Text variant="headline" tone="white">
              {season.name}
            </Text>
            <Text variant="detail" tone="white">
              {datesText(games, formats)}
            </Text>
          </View>
        </View>
        <View>
          <Text variant="label" tone="gold">
            {heading}
          </Text>
          <Text variant="score" capped>
            {record ?? DASH}
          </Text>
          <Text variant="detail" tone="ink">
            {facts}
          </Text>
        </View>
        {record ? <FormStrip results={recentForm(games, MOST_RESULTS)} /> : null}
      </SchemeView>
    </Touchable>
  );
}
