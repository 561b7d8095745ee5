import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
} from "expo-crypto";

import type { Cipher } from "@/sync";

export const cipher: Cipher = {
  // The synchronous call can fall back to Math.random.
  randomBytes: getRandomBytesAsync,
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  async aes(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      seal: async (plain, nonce, additionalData) =>
        (await aesEncryptAsync(plain, key, { nonce: { bytes: nonce }, additionalData })).combined(),
      open: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },
};
