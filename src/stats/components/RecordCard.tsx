import type { ReactElement } from "react";
import { View } from "react-native";

import { BandCard, Text } from "@/components/ui";
import { RESULTS } from "@/games";
import { dotted, plural } from "@/lib/text";

import type { LoggedGames } from "../loggedGames";
import { recentForm, winLossNote, winLossOf, winLossText, winRateText } from "../results";
import { Described } from "./Described";
import { FormStrip } from "./FormStrip";

type Props = {
  games: LoggedGames;
  /** Under the latest results. */
  remark?: string;
  onPress?: () => void;
};

/** W-L-T and recent form, on the band. */
export function RecordCard({ games, remark, onPress }: Props): ReactElement {
  const winLoss = winLossOf(games);
  const record = winLossText(winLoss);
  const form = recentForm(games);
  const heading = record ? "Record" : "Games played";
  const figure = record ?? String(games.length);
  const facts = record
    ? dotted(plural(games.length, "game"), winRateText(games), winLossNote(winLoss))
    : "No results recorded";
  const latest = record && `Latest: ${form.map((result) => RESULTS[result].name).join(", ")}`;
  return (
    <Described label={dotted(`${heading}: ${figure}`, facts, latest, remark)} onPress={onPress}>
      <BandCard>
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="label" tone="gold">
              {heading}
            </Text>
            <FormStrip results={form} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="figure" capped>
              {figure}
            </Text>
            {record ? (
              <Text variant="caption" tone="ink" className="shrink">
                {remark ?? "Recent form"}
              </Text>
            ) : null}
          </View>
          <Text variant="caption">{facts}</Text>
        </View>
      </BandCard>
    </Described>
  );
}
