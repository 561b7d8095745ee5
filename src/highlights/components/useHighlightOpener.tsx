import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { GameHighlight } from "../lists";
import { PhotoViewer } from "./PhotoViewer";

type Opener = {
  /** Shows a photo at full size, and goes to the game of a note. */
  open: (chosen: GameHighlight) => void;
  /** To be rendered in the screen. */
  viewer: ReactElement | null;
};

export function useHighlightOpener(among: readonly GameHighlight[]): Opener {
  const navigation = useNavigation();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const openGame = ({ game }: GameHighlight): void => navigation.navigate("Game", { gameId: game.id });
  return {
    open: (chosen) => (chosen.highlight.photoId ? setViewedId(chosen.highlight.id) : openGame(chosen)),
    viewer: viewedId ? (
      <PhotoViewer among={among} startId={viewedId} onOpenGame={openGame} onClose={() => setViewedId(null)} />
    ) : null,
  };
}
