import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { checkNetwork, watchConnection } from "@/lib/connection";
import { usePreferences } from "@/lib/preferences";
import { restoreSession } from "@/lib/session";

void preventAutoHideAsync();

/** Whatever fails here, the app still opens: signed out, or in the system's font. */
function prepare(): Promise<unknown> {
  return Promise.allSettled([
    loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font }),
    usePreferences.persist.rehydrate(),
    checkNetwork(),
    restoreSession(),
  ]);
}

/** True once the first screen can be drawn as the user left it. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void prepare().then(() => {
      setReady(true);
      hide();
    });
    return watchConnection();
  }, []);
  return ready;
}
