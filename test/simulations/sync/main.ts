import { simulateFromCommandLine } from "../runner";
import { syncSimulation } from "./simulation";

void simulateFromCommandLine(syncSimulation);
