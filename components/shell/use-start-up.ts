import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { checkNetwork, watchConnection } from "@/lib/connection";
import { usePreferences } from "@/lib/preferences";

void preventAutoHideAsync();

/** True once the fonts, the preferences, the network state and `restoreState` have loaded. */
export function useStartUp(restoreState?: () => Promise<void>): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // After a failure the app still opens: signed out, or with the system font.
    void Promise.allSettled([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font }),
      usePreferences.persist.rehydrate(),
      checkNetwork(),
      restoreState?.(),
    ]).then(() => {
      setIsReady(true);
      hide();
    });
    return watchConnection();
  }, [restoreState]);
  return isReady;
}
