import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/hooks";

import type { Core } from "./core";
import type { Settings } from "./settings";
import type { Tables } from "./tables";

export const [CoreProvider, useCore] = createRequiredContext<Core>("Core");

/** Every record. Work on whole tables belongs in a `derived` selector, so that it runs once for each change. */
export const [TablesProvider, useTables] = createRequiredContext<Tables>("Tables");

export const useSettings = (): Settings => useStore(useCore().settings.store);
