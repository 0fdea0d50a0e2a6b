import { act } from "@testing-library/react-native";

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

/** The state behind the device modules that setup.ts stands in for. */
export const phone = {
  keychain: new Map<string, string>(),
  isConnected: true,
  networkListeners,
  async setConnected(isConnected: boolean) {
    phone.isConnected = isConnected;
    await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
  },
};
