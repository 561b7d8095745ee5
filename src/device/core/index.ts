import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { CoreServices } from "@/records";

import { clock } from "./clock";
import { openDatabase } from "./database";
import { photoStore } from "./photoStore";

export const coreServices: CoreServices = {
  openDatabase,
  storage: AsyncStorage,
  photoStore,
  clock,
  newId: randomUUID,
};
