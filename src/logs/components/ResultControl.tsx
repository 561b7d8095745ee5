import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button, Chip, Chips, type Choice, Segmented, Text } from "@/components/ui";
import { RESULTS } from "@/games";
import type { GameResult } from "@/records";

import { resultSoFar } from "../form";
import { isForfeit } from "../result";
import type { LogFieldsProps } from "./types";

const OUTCOMES: Choice<GameResult>[] = [
  ...(["W", "L", "T"] as const).map((value) => ({ value, label: RESULTS[value].name })),
  { value: "forfeitW", label: "Forfeit" },
];

const FORFEITS: Choice<GameResult>[] = [
  { value: "forfeitW", label: "They forfeited" },
  { value: "forfeitL", label: "We forfeited" },
];

/** Follows the score until the player chooses otherwise. */
export function ResultControl({ control, sport }: Omit<LogFieldsProps, "team">): ReactElement {
  const [ourScore, theirScore, sets] = useWatch({ control, name: ["ourScore", "theirScore", "sets"] });
  const { field: override } = useController({ control, name: "override" });
  const { field: decidedIn } = useController({ control, name: "decidedIn" });
  const derived = resultSoFar({ ourScore, theirScore, sets });
  const result = override.value ?? derived;
  const outcome = isForfeit(result) ? "forfeitW" : result;
  const deciders = Object.entries(sport.deciders);

  const choose = (chosen: GameResult): void =>
    override.onChange(chosen === derived || chosen === outcome ? null : chosen);

  return (
    <>
      <Segmented label="Result" choices={OUTCOMES} value={outcome} onChange={choose} />
      {isForfeit(result) && (
        <Segmented label="Who forfeited" choices={FORFEITS} value={result} onChange={override.onChange} />
      )}
      {derived && derived !== result && (
        <View className="-my-2 flex-row items-center">
          <Text variant="detail" className="flex-1">
            The score says {RESULTS[derived].name.toLowerCase()}.
          </Text>
          <Button
            small
            variant="quiet"
            label="Use the score"
            onPress={() => override.onChange(null)}
            className="-mr-4 shrink"
          />
        </View>
      )}
      {!isForfeit(result) && deciders.length > 0 && (
        <Chips>
          {deciders.map(([way, label]) => (
            <Chip
              key={way}
              multiple
              label={label}
              icon={decidedIn.value === way ? "checkmark" : "add"}
              dashed
              selected={decidedIn.value === way}
              onPress={() => decidedIn.onChange(decidedIn.value === way ? null : way)}
            />
          ))}
        </Chips>
      )}
    </>
  );
}
