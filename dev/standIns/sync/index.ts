import { setStringAsync } from "expo-clipboard";

import type { SyncServices } from "@/sync";

import { device } from "../device";
import { webCipher } from "./cipher";
import { createStandInServer } from "./server";
import { chosenServer, NO_SERVER, STAND_IN, syncState } from "./state";
import { type Answer, noConnection, through } from "./transport";

const unlessOffline =
  (answer: Answer): Answer =>
  (request) =>
    device.getState().offline ? noConnection() : answer(request);

function connectTo(server: string): SyncServices["syncServer"] {
  if (server === NO_SERVER) return null;
  if (server !== STAND_IN) return through(unlessOffline(fetch), server);
  const standIn = createStandInServer();
  return through(
    unlessOffline((request) => {
      standIn.trouble = syncState.getState();
      return standIn.answer(request);
    }),
  );
}

export const syncStandIns: SyncServices = {
  syncServer: connectTo(chosenServer()),
  cipher: webCipher,
  keychain: {
    readAll: async () => Object.values(syncState.getState().keychain),
    save: async (name, secret) =>
      syncState.setState(({ keychain }) => ({ keychain: { ...keychain, [name]: secret } })),
  },
  onReconnect(listener) {
    addEventListener("online", listener);
    const unsubscribe = device.subscribe((next, previous) => previous.offline && !next.offline && listener());
    return () => {
      removeEventListener("online", listener);
      unsubscribe();
    };
  },
  copyText: setStringAsync,
};
