import type { Role } from "react-native";

/** iOS and Android handle hardware keys themselves, so only the web variant of this module adds handlers. */
export function getKeyHandlers(_role: Role | undefined, _onPress: () => void): object {
  return {};
}

export function getInlineLinkKeyHandlers(_onPress: () => void): object {
  return {};
}
