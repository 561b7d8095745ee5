import type { Cipher } from "@/sync";

const NONCE_BYTES = 12;

export const webCipher: Cipher = {
  randomBytes: async (count) => crypto.getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
  async aes(bytes) {
    const name = "AES-GCM";
    const key = await crypto.subtle.importKey("raw", bytes, name, false, ["encrypt", "decrypt"]);
    return {
      async seal(plain, iv, additionalData) {
        const encrypted = await crypto.subtle.encrypt(
          { name, iv, additionalData },
          key,
          plain as BufferSource,
        );
        const sealed = new Uint8Array(NONCE_BYTES + encrypted.byteLength);
        sealed.set(iv);
        sealed.set(new Uint8Array(encrypted), NONCE_BYTES);
        return sealed;
      },
      async open(sealed, additionalData) {
        const [iv, encrypted] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
        return new Uint8Array(await crypto.subtle.decrypt({ name, iv, additionalData }, key, encrypted));
      },
    };
  },
};
