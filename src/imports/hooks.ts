import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";

import type { Answers, Proposal } from "./proposal";

export type ReviewRequest = {
  teamId: string;
  /** Names the source, such as "winter.pdf". */
  title: string;
  /** Reads the source again after each answer. Slow work, such as opening the file, comes before. */
  read: (answers: Answers) => Proposal;
};

/** A request holds a function, so it can't travel in the route's params. */
export const useReviewRequest = create<ReviewRequest | null>(() => null);

export function useOpenReview(): (request: ReviewRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    useReviewRequest.setState(request, true);
    navigation.navigate("ImportReview");
  };
}
