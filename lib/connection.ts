import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";

interface Connection {
  /** The device has a network. */
  online: boolean;
  /** How far the server's calendar is ahead of the device's. */
  daysAhead: number;
}

export const useConnection = create<Connection>(() => ({ online: true, daysAhead: 0 }));

function noteNetwork({ isConnected }: NetworkState): void {
  const online = isConnected !== false;
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

export async function checkNetwork(): Promise<void> {
  noteNetwork(await getNetworkStateAsync());
}

/** Lets queries wait for a network, and load again when the app returns. Gives the function that stops it. */
export function watchConnection(): () => void {
  const watchers = [
    addNetworkStateListener(noteNetwork),
    AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active")),
  ];
  return () => watchers.forEach((watcher) => watcher.remove());
}
