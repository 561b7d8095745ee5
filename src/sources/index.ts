export { type Handover, handoverOfText } from "./handover";
