export { ImportScreen } from "./ImportScreen";
export { IncomingShareHost } from "./IncomingShareHost";
