import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";

import type { Figure } from "../figures";
import { useOpenGames } from "../hooks";
import type { Scope } from "../scope";
import { type Selection, selectionOf } from "../selection";
import { figureInWords, figureNote, figureText, recordedText, shortLabel } from "../wording";

type Props = {
  scope: Scope;
  figures: readonly Figure[];
  /** Narrows the games that a tile opens. */
  within?: Selection;
};

/** Figures two abreast. Each opens its games. */
export function FigureTiles({ scope, figures, within }: Props): ReactElement | null {
  const openGames = useOpenGames();
  const { sport } = scope.career;
  if (figures.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map((figure) => {
        const { measure, value } = figure;
        const { key, label } = measure;
        return (
          <Touchable
            key={key}
            label={figureInWords(figure, sport)}
            onPress={() =>
              openGames({ ...selectionOf(scope, label), ...within, title: label, measureKey: key })
            }
            className="min-w-[8rem] grow basis-2/5 rounded-card border border-line bg-card py-3 pl-4 pr-2"
          >
            <Text variant="label" numberOfLines={2}>
              {shortLabel(measure)}
            </Text>
            <View className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="title" tone={value === null ? "muted" : "brand"}>
                {figureText(figure)}
              </Text>
              <Text variant="caption">{figureNote(figure, sport)}</Text>
            </View>
            <Text variant="caption">{recordedText(figure, sport)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
