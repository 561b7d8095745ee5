import type { Game } from "@/records";

export const GameLogSections = (_props: { game: Game }): null => null;
