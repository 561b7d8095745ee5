import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { SchemeView } from "@/components/ui";
import { RESULTS } from "@/games";
import type { GameResult } from "@/records";

const FILLS = { W: "bg-win", L: "bg-loss", T: "bg-opponent" };

type Props = { results: readonly GameResult[]; className?: string };

/** A lettered square for each result, in the deep colours that carry white in either appearance. */
export function FormStrip({ results, className }: Props): ReactElement {
  return (
    <SchemeView aria-hidden scheme="light" className={clsx("flex-row flex-wrap gap-1", className)}>
      {results.map((result, index) => {
        const { letter } = RESULTS[result];
        return (
          <View
            key={index}
            className={clsx("h-6 w-6 items-center justify-center rounded-[8px]", FILLS[letter])}
          >
            <Text allowFontScaling={false} className="font-bold text-[12px] text-white">
              {letter}
            </Text>
          </View>
        );
      })}
    </SchemeView>
  );
}
