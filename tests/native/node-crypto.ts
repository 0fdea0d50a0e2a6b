import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

// The part of expo-crypto that the app uses, on Node's own AES-GCM.

export { randomUUID } from "node:crypto";

const keyOf = (bytes: Buffer) => ({ bytes, encoded: async () => bytes.toString("base64") });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text: string) => keyOf(Buffer.from(text, "base64")),
};

export const AESSealedData = { fromCombined: (text: string) => Buffer.from(text, "base64") };

export async function aesEncryptAsync(plain: Uint8Array, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, nonce);
  const sealed = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async () => sealed.toString("base64") };
}

export async function aesDecryptAsync(sealed: Buffer, key) {
  const decipher = createDecipheriv("aes-256-gcm", key.bytes, sealed.subarray(0, 12)).setAuthTag(
    sealed.subarray(-16),
  );
  return new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
}
