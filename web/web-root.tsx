import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { WelcomeScreen } from "@/features/accounts/welcome-screen";
import { hasStoredSession } from "@/lib/session";
import { loadRouter, RouterLoader } from "./router-loader";
import { StartShell } from "./start-shell";

const WELCOME_PATH = "/welcome";

type Stage = "welcome" | "router";

async function getInitialStage(): Promise<Stage> {
  const isStartPath = ["/", WELCOME_PATH].includes(location.pathname);
  return isStartPath && !(await hasStoredSession()) ? "welcome" : "router";
}

function preloadRouter(): void {
  // RouterLoader repeats a failed download and shows its error.
  loadRouter().catch(() => undefined);
}

/** Shows a signed-out visitor the Welcome screen from the entry bundle while all routes download. */
export function WebRoot(): ReactNode {
  const [stage, setStage] = useState<Stage>();
  useEffect(() => void getInitialStage().then(setStage), []);

  function openRoute(path: string): void {
    // The router reads its initial route from the address, and the browser's Back returns to Welcome.
    history.replaceState(null, "", WELCOME_PATH);
    history.pushState(null, "", path);
    setStage("router");
  }

  if (!stage) return null;
  if (stage === "router") return <RouterLoader />;
  return (
    <StartShell>
      <View className="flex-1" onLayout={preloadRouter}>
        <WelcomeScreen onNavigate={openRoute} />
      </View>
    </StartShell>
  );
}
