import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Crest, Text } from "@/components/ui";
import type { GameLog, Team } from "@/records";

import { setScores } from "../summary";

type Props = { sets: GameLog["sets"]; team: Team; opponent: string };

/** With more sets than this, the crests stand for the names. */
const ROOM_FOR_NAMES = 4;

/** A line for each side, with the winner of each set marked. */
export function SetsTable({ sets, team, opponent }: Props): ReactElement {
  const crowded = sets.length > ROOM_FOR_NAMES;
  const sides = [
    { side: "our", name: team.name, color: team.color },
    { side: "their", name: opponent, color: undefined },
  ] as const;
  return (
    <View accessible role="group" aria-label={setScores({ sets })} className="gap-2 px-4 py-3">
      {sides.map(({ side, name, color }) => (
        <View key={side} className="flex-row items-center gap-1">
          <Crest name={name} color={color} size={32} />
          <Text variant="strong" numberOfLines={1} className="flex-1 pl-1.5">
            {!crowded && name}
          </Text>
          {sets.map((set, place) => {
            const won = set[side] > Math.min(set.our, set.their);
            return (
              <View
                key={place}
                className={clsx(
                  "min-h-9 w-[2.25rem] shrink items-center justify-center rounded-[10px]",
                  won && "bg-brand-tint",
                )}
              >
                <Text
                  variant={crowded ? "caption" : "button"}
                  weight={won ? "bold" : "regular"}
                  tone={won ? "brand" : "muted"}
                  maxFontSizeMultiplier={1.3}
                >
                  {set[side]}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
