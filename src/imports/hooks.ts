import { useNavigation } from "@react-navigation/native";
import { createStore } from "zustand";

import type { Answers, Proposal } from "./proposal";

export type ReviewRequest = {
  teamId: string;
  /** Names the source, such as "winter.pdf". */
  title: string;
  /** Reads the source again after each answer. Slow work, such as opening the file, comes before. */
  read: (answers: Answers) => Proposal;
  /** The `leave` of the opening screen's guard, which would otherwise stop the way back to Home. */
  leave?: (go: () => void) => void;
};

/** A request holds a function, so it can't travel in the route's params. Each has a turn of its own. */
export const requested = createStore<{ request: ReviewRequest | null; turn: number }>(() => ({
  request: null,
  turn: 0,
}));

export function useOpenReview(): (request: ReviewRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    requested.setState(({ turn }) => ({ request, turn: turn + 1 }));
    navigation.navigate("ImportReview");
  };
}
