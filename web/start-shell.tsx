import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Column } from "@/components/shell/column";
import { ThemeRoot } from "@/components/shell/theme-root";
import { useStartUp } from "@/components/shell/use-start-up";

/** The providers for a screen that is rendered before the router. */
export function StartShell({ children }: { children: ReactNode }): ReactNode {
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider>
      <ThemeRoot>
        <Column>{children}</Column>
      </ThemeRoot>
    </SafeAreaProvider>
  );
}
