import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { SchemeView } from "@/components/ui";
import { RESULTS } from "@/games";
import type { GameResult } from "@/records";

const FILLS = { W: "bg-win", L: "bg-loss", T: "bg-opponent" };

const LONGEST_ROW = 13;

function Square({ result }: { result: GameResult }): ReactElement {
  const { letter } = RESULTS[result];
  return (
    <View className={clsx("h-6 w-6 shrink items-center justify-center rounded-[7px]", FILLS[letter])}>
      <Text allowFontScaling={false} className="font-bold text-[12px] text-white">
        {letter}
      </Text>
    </View>
  );
}

type Props = { results: readonly GameResult[]; centred?: boolean };

/** A lettered square for each result, in even rows. Its colours are the deep ones in either appearance. */
export function FormStrip({ results, centred = false }: Props): ReactElement {
  const rows = Math.ceil(results.length / LONGEST_ROW);
  const perRow = Math.ceil(results.length / rows);
  return (
    <SchemeView aria-hidden scheme="light" className="gap-1">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className={clsx("flex-row gap-[3px]", centred && "justify-center")}>
          {results.slice(row * perRow, (row + 1) * perRow).map((result, index) => (
            <Square key={index} result={result} />
          ))}
        </View>
      ))}
    </SchemeView>
  );
}
