import type { ReactElement, ReactNode } from "react";

import { CelebrationHost } from "@/achievements/components";
import { ReminderHost } from "@/reminders/components";
import { ScanHost } from "@/scans/components";
import { IncomingShareHost } from "@/sources/components";

/** The parts of features that work over any screen: they open sheets, or navigate when the system asks. */
export function Hosts({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <ReminderHost />
      <IncomingShareHost />
      <ScanHost />
      <CelebrationHost />
    </>
  );
}
