import type { Game } from "@/records";

export const ShareGameButton = (_props: { game: Game }): null => null;
