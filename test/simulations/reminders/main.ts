import { simulateFromCommandLine } from "../runner";
import { reminderYear } from "./year";

void simulateFromCommandLine(reminderYear);
