import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Highlight } from "@/records";
import { useTables } from "@/records/hooks";

import { withGames } from "../lists";
import { HighlightTile } from "./HighlightTile";
import { useHighlightOpener } from "./useHighlightOpener";

/** A handful of highlights inside a page. */
export function HighlightGrid({ highlights }: { highlights: readonly Highlight[] }): ReactElement {
  const shown = withGames(useTables(), highlights);
  const { open, viewer } = useHighlightOpener(shown);
  const { fontScale } = useWindowDimensions();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {shown.map((item) => (
        <View key={item.highlight.id} className={fontScale > 1.4 ? "w-full p-1.5" : "w-1/2 p-1.5"}>
          <HighlightTile {...item} onPress={() => open(item)} />
        </View>
      ))}
      {viewer}
    </View>
  );
}
