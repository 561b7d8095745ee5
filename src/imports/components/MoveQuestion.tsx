import type { ReactElement } from "react";
import { View } from "react-native";

import { Segmented, Text } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";

import type { Move } from "../rows";
import type { ReviewActions } from "./useReview";

const ANSWERS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export function MoveQuestion({
  move,
  onAnswer,
}: {
  move: Move;
  onAnswer: ReviewActions["answerMove"];
}): ReactElement {
  const formats = useFormats();
  const [from, to] = [dayOf(move.from), move.to.day].map((day) => day && formats.day(day, "short"));
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-control border border-line p-2 pl-3">
      <View className="grow basis-32">
        <Text variant="detail" weight="bold" tone="brand">
          Same game, moved?
        </Text>
        <Text variant="caption">
          {from === to ? from : `${from} to ${to}`}. Yes keeps its notes and calendar event.
        </Text>
      </View>
      <Segmented
        label="Same game, moved?"
        choices={ANSWERS}
        value={move.same}
        onChange={(same) => onAnswer(move, same)}
        className="min-w-28"
      />
    </View>
  );
}
