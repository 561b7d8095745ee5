import { toBase64url } from "@exodus/bytes/base64.js";
import { fromBech32m, toBech32m } from "@exodus/bytes/bech32.js";
import { fromHex, toHex } from "@exodus/bytes/hex.js";

import { compareText } from "@/lib/lists";
import { createTaskQueue } from "@/lib/tasks";
import type { Clock } from "@/lib/time";

import type { SyncServices } from "./services";

export type SyncKey = {
  /** Starts with the time at which the key was made, so an older key has a lower name. */
  name: string;
  /** The device key, which the server gets as the bearer token. */
  token: string;
  /** Encrypts records and photos. The server never gets it. */
  secret: string;
  /** All three as one word with a checksum, as the keychain holds them and a link carries them. */
  code: string;
};

const PREFIX = "laceup";
const TIME_BYTES = 6;
const [NAME_END, TOKEN_END, SECRET_END] = [10, 42, 74];
const CODE_LENGTH = 132;
const CODE = new RegExp(`${PREFIX}1[a-z\\d]{${CODE_LENGTH - PREFIX.length - 1}}`);

/** Finds the key in a code or a link, however it was wrapped. Null when it is missing, cut short or mistyped. */
export function readKey(text: string): SyncKey | null {
  const code = CODE.exec(text.replace(/\s/g, "").toLowerCase())?.[0] ?? "";
  try {
    const { bytes } = fromBech32m(code, CODE_LENGTH);
    return {
      name: toHex(bytes.subarray(0, NAME_END)),
      token: toBase64url(bytes.subarray(NAME_END, TOKEN_END)),
      secret: toBase64url(bytes.subarray(TOKEN_END)),
      code,
    };
  } catch {
    return null;
  }
}

export const linkOf = (code: string): string => `laceup://link/${code}`;

export type KeyRing = {
  /** Every key that this device knows, making one if it has none. The first, with the lowest name, is in use. */
  keys: () => Promise<[SyncKey, ...SyncKey[]]>;
  /** False when the key was there already. */
  add: (key: SyncKey) => Promise<boolean>;
};

export function createKeyRing({ keychain, cipher }: SyncServices, clock: Clock): KeyRing {
  const enqueue = createTaskQueue();

  const stored = async (): Promise<SyncKey[]> =>
    (await keychain.readAll())
      .flatMap((code) => readKey(code) ?? [])
      .sort((a, b) => compareText(a.name, b.name));

  async function make(): Promise<SyncKey> {
    const bytes = await cipher.randomBytes(SECRET_END);
    bytes.set(
      fromHex(
        Math.max(0, clock.now())
          .toString(16)
          .padStart(2 * TIME_BYTES, "0"),
      ),
    );
    const key = readKey(toBech32m(PREFIX, bytes, CODE_LENGTH)) as SyncKey;
    await keychain.save(key.name, key.code);
    return key;
  }

  return {
    keys: () =>
      enqueue(async () => {
        const [lowest, ...others] = await stored();
        return [lowest ?? (await make()), ...others];
      }),
    add: (key) =>
      enqueue(async () => {
        if ((await stored()).some(({ name }) => name === key.name)) return false;
        await keychain.save(key.name, key.code);
        return true;
      }),
  };
}
