import { persisted } from "../persisted";
import type { Trouble } from "./server";

export const STAND_IN = "stand-in";
export const NO_SERVER = "none";

type SyncState = Trouble & {
  /** An address, `STAND_IN` or `NO_SERVER`. Null takes the one that `npm run dev` started, if any. */
  server: string | null;
  keychain: Record<string, string>;
};

export const syncState = persisted<SyncState>("sync", {
  server: null,
  keychain: {},
  delayMs: 0,
  refusal: null,
});

export const DEV_SERVER = (__DEV__ && process.env.EXPO_PUBLIC_SYNC_URL) || NO_SERVER;

/** `?server=` in the page's address chooses the server, for this launch and later ones. */
export function chosenServer(): string {
  const address = new URL(location.href);
  const server = address.searchParams.get("server");
  if (server) {
    syncState.setState({ server });
    address.searchParams.delete("server");
    history.replaceState(null, "", address);
  }
  return syncState.getState().server ?? DEV_SERVER;
}
