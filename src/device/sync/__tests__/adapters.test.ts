import NetInfo from "@react-native-community/netinfo";
import * as Keychain from "react-native-keychain";

import { onReconnect } from "../connection";
import { keychain } from "../keychain";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

// As on iOS, an entry is found only by a call with the same `cloudSync` as the one that saved it.
jest.mock("react-native-keychain", () => {
  const stores = [new Map(), new Map()];
  const storeFor = (options) => stores[options?.cloudSync ? 1 : 0];
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK: "AccessibleAfterFirstUnlock" },
    STORAGE_TYPE: {},
    getAllInternetCredentialServers: async (options) => [...storeFor(options).keys()],
    getInternetCredentials: jest.fn(async (server, options) => storeFor(options).get(server) ?? false),
    setInternetCredentials: jest.fn(async (server, _user, password, options) =>
      storeFor(options).set(server, { password }),
    ),
  };
});

describe("the keychain", () => {
  beforeAll(async () => {
    await keychain.save("01", "first");
    await keychain.save("02", "second");
    await Keychain.setInternetCredentials("example.org", "someone", "not a sync key", { cloudSync: true });
  });

  test("keeps each key under its own name in iCloud, readable while the phone is locked", async () => {
    expect(await keychain.readAll()).toEqual(["first", "second"]);
    expect(jest.mocked(Keychain.setInternetCredentials).mock.calls[0][3]).toMatchObject({
      cloudSync: true,
      accessible: "AccessibleAfterFirstUnlock",
    });
  });

  test("passes on a failure to read, but skips an entry that Android restored from another phone", async () => {
    const read = jest.mocked(Keychain.getInternetCredentials);
    read.mockRejectedValueOnce(new Error("User interaction is not allowed."));
    await expect(keychain.readAll()).rejects.toThrow("not allowed");
    read.mockRejectedValueOnce(new Error("Decryption failed: Authentication tag verification failed."));
    expect(await keychain.readAll()).toEqual(["second"]);
  });
});

test("a connection that returns is reported once, and the library is kept from calling Google", () => {
  const listener = jest.fn();
  onReconnect(listener);
  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  const [[emit]] = jest.mocked(NetInfo.addEventListener).mock.calls;
  const callsAfter = (type) => {
    emit({ type, isConnected: type !== "none" });
    return listener.mock.calls.length;
  };
  expect(["wifi", "wifi", "none", "cellular", "cellular", "wifi"].map(callsAfter)).toEqual([
    0, 0, 0, 1, 1, 2,
  ]);
});
