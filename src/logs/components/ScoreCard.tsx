import { type ReactElement, type ReactNode, useState } from "react";
import { useController, useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";

import { Card, Chip, Chips, Text } from "@/components/ui";
import { capitalize } from "@/lib/text";
import { LIMITS } from "@/records";

import { BLANK_SET } from "../form";
import { NumberBox } from "./NumberBox";
import { Problem } from "./Problem";
import { ResultControl } from "./ResultControl";
import type { LogControl, LogFieldsProps } from "./types";

/** Our side and theirs, after a title where the card has several rows. */
function Sides({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {title !== undefined && (
        <Text variant="detail" weight="semibold" maxFontSizeMultiplier={1.2} className="w-[3.75rem]">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

type PairProps = { control: LogControl; title?: string; set?: number };

function ScorePair({ control, title, set }: PairProps): ReactElement {
  const our = useController({ control, name: set === undefined ? "ourScore" : `sets.${set}.our` });
  const their = useController({ control, name: set === undefined ? "theirScore" : `sets.${set}.their` });
  const box = (side: string, { field, fieldState }: typeof our | typeof their): ReactElement => (
    <NumberBox
      size={title ? "set" : "score"}
      label={capitalize(`${set === undefined ? "" : `${title}, `}${side} score`)}
      value={field.value}
      onChange={field.onChange}
      invalid={fieldState.invalid}
    />
  );
  return (
    <View className="gap-1">
      <Sides title={title}>
        {box("our", our)}
        {box("their", their)}
      </Sides>
      <Problem message={(our.fieldState.error ?? their.fieldState.error)?.message} />
    </View>
  );
}

function SetRows({ control, noun }: { control: LogControl; noun: string }): ReactElement {
  const { fields, append } = useFieldArray({ control, name: "sets" });
  const { defaultValues } = useFormState({ control });
  const [overall, setOverall] = useState(Boolean(defaultValues?.ourScore || defaultValues?.theirScore));
  return (
    <>
      {fields.map(({ id }, set) => (
        <ScorePair key={id} control={control} set={set} title={`${capitalize(noun)} ${set + 1}`} />
      ))}
      {overall && <ScorePair control={control} title="Overall" />}
      <View className="pt-1">
        <Chips>
          {fields.length < LIMITS.sets && (
            <Chip
              dashed
              icon="add"
              label={`Add ${noun}`}
              onPress={() => append(BLANK_SET, { shouldFocus: false })}
            />
          )}
          {!overall && <Chip dashed icon="add" label="Overall score" onPress={() => setOverall(true)} />}
        </Chips>
      </View>
    </>
  );
}

export function ScoreCard({
  control,
  sport,
  team,
  opponent,
}: LogFieldsProps & { opponent: string }): ReactElement {
  return (
    <Card>
      <View className="gap-2">
        <Sides title={sport.setNoun ? "" : undefined}>
          {[team.name, opponent].map((name, side) => (
            <Text key={side} variant="strong" numberOfLines={2} className="flex-1 self-end text-center">
              {name}
            </Text>
          ))}
        </Sides>
        {sport.setNoun ? <SetRows control={control} noun={sport.setNoun} /> : <ScorePair control={control} />}
      </View>
      <ResultControl control={control} sport={sport} />
    </Card>
  );
}
