import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, Checkbox, Icon, Text } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import type { Tables, Team } from "@/records";

import type { Caution } from "../cautions";
import type { Entry } from "../entries";
import type { Doubt } from "../proposal";
import type { ReviewRow } from "../rows";
import { clashText, textOf } from "../wording";
import { MoveQuestion } from "./MoveQuestion";
import { Prompt } from "./Prompt";
import { Remark } from "./Remark";
import { RowFace } from "./RowFace";
import type { ReviewActions } from "./useReview";

type Props = {
  row: ReviewRow;
  tables: Tables;
  team: Team;
  caution: Caution | undefined;
  ticked: boolean;
  actions: ReviewActions;
  onEdit: (entry: Entry) => void;
};

type DoubtsProps = { doubts: readonly Doubt[]; sourceText: string; name: string; onFix: () => void };

function Doubts({ doubts, sourceText, name, onFix }: DoubtsProps): ReactElement {
  const [about, ...others] = new Set(doubts.map((doubt) => doubt.about));
  const label = about === "game" || others.length > 0 ? "Fix" : `Fix ${about}`;
  const fix = (
    <Button small variant="secondary" label={label} spokenLabel={`${label}: ${name}`} onPress={onFix} />
  );
  return (
    <Prompt control={fix}>
      <Text variant="detail" tone="gold">
        {doubts.map(({ reason }) => reason).join(" ")}
      </Text>
      {sourceText ? (
        <Text variant="caption" numberOfLines={2}>
          Read from “{sourceText}”
        </Text>
      ) : null}
    </Prompt>
  );
}

/** One game in the review: its tick, its facts, and whatever it has to say or ask. */
export function ReviewLine({ row, tables, team, caution, ticked, actions, onEdit }: Props): ReactElement {
  const formats = useFormats();
  const text = textOf(row, tables, team, formats);
  const entry = row.kind === "added" || row.kind === "changed" ? row.entry : null;
  const flagged = entry !== null && row.doubts.length > 0;
  const confidence = entry && (flagged ? "Low" : "High");

  return (
    <View role="group" aria-label={text.name} className={flagged ? "bg-gold-tint" : "bg-card"}>
      <View className="flex-row items-center pl-1.5">
        {row.kind === "unchanged" ? (
          <View className="w-11 items-center">
            <Icon name="checkmark" tone="muted" />
          </View>
        ) : (
          <Checkbox
            label={text.name}
            value={ticked}
            onChange={(value) => (entry && !row.tickable ? onEdit(entry) : actions.tick([row], value))}
          />
        )}
        <RowFace {...text} confidence={confidence} onEdit={entry && (() => onEdit(entry))} />
      </View>
      {(flagged || caution || row.move) && (
        <View className={clsx("gap-2 px-4 pb-3", !row.move && "-mt-1")}>
          {flagged && (
            <Doubts
              doubts={row.doubts}
              sourceText={entry.sourceText}
              name={text.name}
              onFix={() => onEdit(entry)}
            />
          )}
          {caution?.clash && (
            <Remark icon="warning-outline" tone="gold" text={clashText(tables, caution.clash, formats)} />
          )}
          {caution?.outsideSeason && <Remark icon="calendar-outline" text="Outside the season's dates" />}
          {row.move && <MoveQuestion move={row.move} onAnswer={actions.answerMove} />}
        </View>
      )}
    </View>
  );
}
