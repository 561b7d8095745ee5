import type { ReactElement } from "react";
import { View } from "react-native";

import { dotted, plural } from "@/lib/text";
import { CardCrest, CardFigures, CardText, ShareCard } from "@/share/components";
import { knownHeadlines, recentForm, winLossOf, winLossText, winRateText } from "@/stats";
import { FormStrip } from "@/stats/components";

import type { Review } from "../review";

const FIGURES = 6;
/** A longer season's results would crowd the card. */
const MOST_RESULTS = 26;

export function SeasonCard({ review }: { review: Review }): ReactElement {
  const { team, season, games, roles } = review;
  const record = winLossText(winLossOf(games));
  const results = recentForm(games, Infinity);
  const figures = roles
    .slice(0, 1)
    .flatMap((career) => knownHeadlines(career.role, career.games, FIGURES))
    .filter(({ value }, index) => value !== 0 || index < 2);
  return (
    <ShareCard team={team} heading={`${season.name} in review`}>
      <View className="gap-1">
        <CardCrest name={team.name} color={team.color} />
        <CardText variant="heading" className="mt-1 text-center">
          {team.name}
        </CardText>
        {record ? <CardText variant="score">{record}</CardText> : null}
        <CardText variant="detail">{dotted(plural(games.length, "game"), winRateText(games))}</CardText>
      </View>
      {record && results.length <= MOST_RESULTS ? <FormStrip results={results} centred /> : null}
      <CardFigures figures={figures} />
    </ShareCard>
  );
}
