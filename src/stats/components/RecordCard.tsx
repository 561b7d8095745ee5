import type { ReactElement } from "react";
import { View } from "react-native";

import { BandCard, Text, Touchable } from "@/components/ui";
import { RESULTS } from "@/games";
import { dotted, plural } from "@/lib/text";
import { DASH } from "@/sports";

import type { LoggedGames } from "../loggedGames";
import { recentForm, winLossNote, winLossOf, winLossText, winRateText } from "../results";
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
  const facts = dotted(plural(games.length, "game"), winRateText(games), winLossNote(winLoss));
  const latest = form.length > 0 && `Latest: ${form.map((result) => RESULTS[result].name).join(", ")}`;
  const label = dotted(`Record: ${record ?? "no results yet"}`, facts, latest, remark);
  const card = (
    <BandCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View>
          <Text variant="label" tone="gold">
            Record
          </Text>
          <Text variant={record && record.length > 8 ? "title" : "figure"} maxFontSizeMultiplier={1.3}>
            {record ?? DASH}
          </Text>
        </View>
        {form.length > 0 && (
          <View className="max-w-[136px] items-end gap-1.5">
            <FormStrip results={form} />
            <Text variant="caption" tone="ink" className="text-right">
              {remark ?? "Recent form"}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" className="-mt-2">
        {facts}
      </Text>
    </BandCard>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {card}
    </View>
  );
}
