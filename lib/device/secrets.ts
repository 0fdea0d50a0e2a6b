import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

export interface Secrets {
  read: (name: string) => Promise<string | null>;
  write: (name: string, value: string) => Promise<void>;
  erase: (name: string) => Promise<void>;
}

export const secrets: Secrets = {
  read: (name) => getItemAsync(name),
  write: (name, value) => setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  erase: (name) => deleteItemAsync(name),
};
