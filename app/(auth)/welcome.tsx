import { router } from "expo-router";
import type { ReactNode } from "react";
import { WelcomeScreen } from "@/features/accounts/welcome-screen";

export default function WelcomeRoute(): ReactNode {
  return <WelcomeScreen onNavigate={router.push} />;
}
