export { ExportRow } from "./ExportRow";
export { RestoreRow } from "./RestoreRow";
