export { ScanHost } from "./ScanHost";
