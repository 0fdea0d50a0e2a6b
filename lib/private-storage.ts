import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

const PREFIX = "private:";

let opened: { prefix: string; key: AESEncryptionKey } | undefined;
let lastWrite: Promise<unknown> = Promise.resolve();

/** Encrypting takes a varying time, so without turns an older value could land on a newer one. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => undefined);
  return done;
}

/** The signed-in user's storage, encrypted with a key that is kept beside their tokens. */
export const privateStorage = {
  async getItem(name: string): Promise<string | null> {
    if (!opened) return null;
    const { prefix, key } = opened;
    const sealed = await AsyncStorage.getItem(prefix + name);
    if (sealed === null) return null;
    // Another browser tab of the same user writes here with a key of its own.
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key).catch(() => null);
    return bytes && new TextDecoder().decode(bytes);
  },

  async entries(): Promise<[name: string, value: string][]> {
    if (!opened) return [];
    const { prefix } = opened;
    const keys = await AsyncStorage.getAllKeys();
    const names = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    const values = await Promise.all(names.map((name) => privateStorage.getItem(name)));
    return names.flatMap((name, index) => (values[index] ? [[name, values[index]]] : []));
  },

  setItem(name: string, value: string): Promise<void> {
    const owner = opened;
    return inTurn(async () => {
      if (!owner || owner !== opened) return;
      const sealed = await aesEncryptAsync(new TextEncoder().encode(value), owner.key);
      await AsyncStorage.setItem(owner.prefix + name, await sealed.combined("base64"));
    });
  },

  removeItem(name: string): Promise<void> {
    const owner = opened;
    return inTurn(async () => owner && AsyncStorage.removeItem(owner.prefix + name));
  },
};

export async function newStorageKey(): Promise<string> {
  return (await AESEncryptionKey.generate()).encoded("base64");
}

export async function openPrivateStorage(userId: string, key: string): Promise<void> {
  opened = { prefix: `${PREFIX}${userId}:`, key: await AESEncryptionKey.import(key, "base64") };
}

export function wipePrivateStorage(): Promise<void> {
  opened = undefined;
  return inTurn(async () => {
    const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
    if (names.length > 0) await AsyncStorage.multiRemove(names);
  });
}
