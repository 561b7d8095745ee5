import { nodeCipher } from "../../../../test/fakes/sync";
import { cipher } from "../cipher";

// The library's own JavaScript runs here, over its browser implementation in place of the native one.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

const bytes = (length: number, fill: number) => new Uint8Array(length).fill(fill);

test("seals to the same bytes as other devices, and opens only what is bound to the same thing", async () => {
  const [key, plain, nonce, boundTo] = [bytes(32, 1), bytes(100, 2), bytes(12, 3), bytes(20, 4)];
  const aes = await cipher.aes(key);
  const sealed = new Uint8Array(await (await nodeCipher.aes(key)).seal(plain, nonce, boundTo));
  expect([...(await aes.seal(plain, nonce, boundTo))]).toEqual([...sealed]);
  expect([...(await aes.open(sealed, boundTo))]).toEqual([...plain]);
  await expect(aes.open(sealed, bytes(20, 5))).rejects.toBeDefined();
});
