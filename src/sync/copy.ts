import type { Core } from "@/records";

import type { Caller, SyncApi } from "./api";
import type { KeyRing, SyncKey } from "./keys";
import type { Progress, ProgressState } from "./progress";
import type { Sealer } from "./sealing";
import type { Receipt } from "./wire";

/** One key's copy on the server, with all that it takes to bring this device into step with it. */
export type CloudCopy = {
  core: Core;
  api: SyncApi;
  ring: KeyRing;
  key: SyncKey;
  sealer: Sealer;
  progress: Progress;
};

/** Every call of a pass starts here, so none is made once the player has turned sync off. */
export function callerOf({ core, key, progress }: CloudCopy): Caller {
  if (!core.settings.store.getState().syncEnabled) throw new Error("Sync has been turned off");
  return { token: key.token, seen: progress.getState().seen };
}

/** When nobody else has written since the last pull, the next one can skip this device's own write. */
export const progressAfter = ({ progress }: CloudCopy, { since, until }: Receipt): Partial<ProgressState> =>
  since === progress.getState().since ? { seen: until, since: until } : { seen: until };
