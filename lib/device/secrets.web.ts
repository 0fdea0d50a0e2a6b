import type { Secrets } from "./secrets";

/** A browser has no keychain, so secrets last only as long as the tab. */
export const secrets: Secrets = {
  read: async (name) => sessionStorage.getItem(name),
  write: async (name, value) => sessionStorage.setItem(name, value),
  erase: async (name) => sessionStorage.removeItem(name),
};
