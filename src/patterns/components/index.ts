export { TypeScheduleScreen } from "./TypeScheduleScreen";
