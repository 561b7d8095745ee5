export { type Answer, ask } from "./ask";
