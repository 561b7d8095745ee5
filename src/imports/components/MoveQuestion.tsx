import type { ReactElement } from "react";

import { Segmented, Text } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";

import type { Move } from "../rows";
import { Prompt } from "./Prompt";
import type { ReviewActions } from "./useReview";

const ANSWERS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

type Props = { move: Move; onAnswer: ReviewActions["answerMove"] };

export function MoveQuestion({ move, onAnswer }: Props): ReactElement {
  const formats = useFormats();
  const [from, to] = [dayOf(move.from), move.to.day].map((day) => day && formats.day(day, "short"));
  const answers = (
    <Segmented
      label="Same game, moved?"
      choices={ANSWERS}
      value={move.same}
      onChange={(same) => onAnswer(move, same)}
      className="min-w-[7rem]"
    />
  );
  return (
    <Prompt control={answers} className="rounded-control border border-line p-2 pl-3">
      <Text variant="detail" weight="bold" tone="brand">
        Same game, moved?
      </Text>
      <Text variant="caption">
        {from === to ? from : `${from} to ${to}`}. Yes keeps its notes and calendar event.
      </Text>
    </Prompt>
  );
}
