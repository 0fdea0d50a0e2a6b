import "@/global.css";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppShell } from "@/components/shell/app-shell";
import { useSession } from "@/lib/session";

export { CrashScreen as ErrorBoundary } from "@/components/shell/fallback-screens";

export default function RootLayout(): ReactNode {
  const isSignedIn = useSession(({ session }) => session !== null);
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
