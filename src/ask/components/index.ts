export { AskScreen } from "./AskScreen";
