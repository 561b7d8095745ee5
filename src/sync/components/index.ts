export { JoinScreen } from "./JoinScreen";
export { SyncRow } from "./SyncRow";
export { SyncScreen } from "./SyncScreen";
