export { CardCrest, CardFigures, CardText, TeamBackdrop } from "./cardParts";
export { ShareCard } from "./ShareCard";
export { ShareGameButton } from "./ShareGameButton";
export { ShareSheet } from "./ShareSheet";
