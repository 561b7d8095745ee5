import type { ReactElement } from "react";
import { View } from "react-native";

import { BandCard, Crest, Text } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import type { Team } from "@/records";

import type { Review } from "../review";
import { spanText } from "../wording";

type Props = { team: Team; count: number; span: Review["span"] };

/** What was read and for whom, where a tablet has room to say so. */
export function Headline({ team, count, span }: Props): ReactElement {
  const formats = useFormats();
  return (
    <BandCard>
      <View className="flex-row items-center gap-4">
        <Crest name={team.name} color={team.color} size={56} />
        <View className="flex-1">
          <Text variant="title">{plural(count, "game")} read</Text>
          <Text variant="detail">{dotted(team.name, spanText(span, formats))}</Text>
        </View>
      </View>
      <Text variant="detail">Tap a game to edit it. Nothing is saved until you apply.</Text>
    </BandCard>
  );
}
