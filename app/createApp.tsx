import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { Launch } from "./Launch";
import { openRuntime, type Runtime, type Services } from "./runtime";

export type LaceupApp = {
  App: () => ReactElement;
  /** The one runtime that screens and headless tasks share. After a failure, the next call tries again. */
  open: () => Promise<Runtime>;
};

export function createApp(services: Services): LaceupApp {
  void preventAutoHideAsync();
  let opening: Promise<Runtime> | undefined;
  const open = (): Promise<Runtime> =>
    (opening ??= openRuntime(services).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
  return { open, App: () => <Launch services={services} open={open} /> };
}
