import { jest } from "@jest/globals";

const mockPhone = () => jest.requireActual("./phone").phone;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => jest.requireActual("./node-crypto"));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (name) => mockPhone().keychain.get(name) ?? null,
  setItemAsync: async (name, value) => void mockPhone().keychain.set(name, value),
  deleteItemAsync: async (name) => void mockPhone().keychain.delete(name),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone().isConnected }),
  addNetworkStateListener(listener) {
    mockPhone().networkListeners.add(listener);
    return { remove: () => mockPhone().networkListeners.delete(listener) };
  },
}));

jest.mock("expo-notifications", () => jest.requireActual("./notifications-mock").expoNotificationsMock);
