import { ReviewScreen } from "@/imports/components";

export const reviewRoutes = { ImportReview: { screen: ReviewScreen, linking: "review" } };
