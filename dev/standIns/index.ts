import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";

import type { Services } from "../../app/runtime";
import { calendarStandIns } from "./calendar";
import { clock, device, onForeground } from "./device";
import { glanceStandIns } from "./glance";
import { highlightStandIns } from "./highlights";
import { photoStore } from "./photoStore";
import { reminderStandIns } from "./reminders";
import { scanStandIns } from "./scans";
import { sourceStandIns } from "./sources";
import { syncStandIns } from "./sync";
import { systemStandIns } from "./system";
import { venueStandIns } from "./venues";

/** A phone's services, as far as a browser can stand in for them. SQLite and AsyncStorage are the real ones. */
export const standIns = (): Services => ({
  openDatabase: () => openDatabaseAsync("laceup.db"),
  storage: AsyncStorage,
  photoStore,
  clock,
  newId: () => crypto.randomUUID(),
  onForeground,
  setSystemAppearance: () => undefined,
  hasOnDeviceAssistance: device.getState().assistance,
  ...systemStandIns,
  ...venueStandIns,
  ...reminderStandIns,
  ...calendarStandIns,
  ...glanceStandIns,
  ...highlightStandIns,
  ...sourceStandIns,
  ...scanStandIns,
  ...syncStandIns,
});
