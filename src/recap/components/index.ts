export { SeasonReviewScreen } from "./SeasonReviewScreen";
