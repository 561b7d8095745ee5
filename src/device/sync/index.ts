import { setStringAsync } from "expo-clipboard";

import type { SyncServices } from "@/sync";

import { cipher } from "./cipher";
import { onReconnect } from "./connection";
import { keychain } from "./keychain";

const baseURL = process.env.EXPO_PUBLIC_SYNC_URL;

export const syncServices: SyncServices = {
  syncServer: baseURL ? { baseURL } : null,
  cipher,
  keychain,
  onReconnect,
  copyText: setStringAsync,
};
