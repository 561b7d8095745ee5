import { type ReactElement, useEffect, useState } from "react";

import type { LaceupApp } from "../../app/createApp";
import type { Runtime } from "../../app/runtime";
import { Setback } from "../../app/Setback";
import { finishReset } from "../reset";
import { loadSample } from "../sample";
import { Drawer } from "./Drawer";

type Props = { app: LaceupApp; sample: string | null };
type Start = { inOtherTab: boolean; runtime?: Runtime };

/** How long a page that is being reloaded may take to let go of the database. */
const HANDOVER_MS = 3000;

/** A browser lets one tab at a time open the database. The lock is held until this one closes. */
const claimDatabase = (): Promise<boolean> =>
  new Promise((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request("laceup", { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForever)
      .catch(() => resolve(false));
  });

async function start({ app, sample }: Props): Promise<Start> {
  if (!(await claimDatabase())) return { inOtherTab: true };
  await finishReset();
  // The app has a screen of its own for a database that won't open.
  const runtime = await app.open().catch(() => undefined);
  if (sample !== null && runtime?.core.records.store.getState().team.size === 0) {
    await loadSample(runtime.core, sample ? Number(sample) : undefined);
  }
  return { inOtherTab: false, runtime };
}

/** The app, with the device panel beside it. */
export function Workbench({ app, sample }: Props): ReactElement | null {
  const [started, setStarted] = useState<Start | null>(null);
  useEffect(() => void start({ app, sample }).then(setStarted), [app, sample]);

  if (!started) return null;
  if (started.inOtherTab) {
    return (
      <Setback
        title="Laceup is open in another tab"
        message="Close that tab to use this one. For a second device, open a private window."
        action="Try again"
        onAction={() => location.reload()}
      />
    );
  }
  return (
    <>
      <app.App />
      {started.runtime && <Drawer runtime={started.runtime} />}
    </>
  );
}
