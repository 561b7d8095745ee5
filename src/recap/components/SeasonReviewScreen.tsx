import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button, DetailPage, EmptyState } from "@/components/ui";
import { dotted } from "@/lib/text";
import type { Season, Team } from "@/records";
import { useTables } from "@/records/hooks";
import { ShareSheet } from "@/share/components";

import { reviewOf } from "../review";
import { ReviewSections } from "./ReviewSections";
import { SeasonCard } from "./SeasonCard";

export function SeasonReviewScreen({ team, season }: { team: Team; season: Season }): ReactElement {
  const navigation = useNavigation();
  const review = reviewOf(useTables(), team, season);
  const [sharing, setSharing] = useState(false);
  const name = dotted(team.name, season.name);
  return (
    <DetailPage
      title="Season in Review"
      subtitle={name}
      footer={review && <Button icon="share-outline" label="Share season" onPress={() => setSharing(true)} />}
    >
      {review ? (
        <ReviewSections review={review} />
      ) : (
        <EmptyState
          icon="trophy-outline"
          title="Nothing to review yet"
          message={`Log a game from ${season.name}, and its record, best game and streaks will show here.`}
        >
          <Button
            label="See the team's games"
            onPress={() => navigation.navigate("Team", { teamId: team.id }, { pop: true })}
          />
        </EmptyState>
      )}
      {review && sharing && (
        <ShareSheet title={name} card={<SeasonCard review={review} />} onClose={() => setSharing(false)} />
      )}
    </DetailPage>
  );
}
