import type { Runtime } from "../../app/runtime";

export type PanelProps = { runtime: Runtime };
