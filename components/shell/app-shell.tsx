import { QueryClientProvider } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { DialogHost } from "@/components/ui/dialog-host";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/toast-host";
import { queryClient } from "@/lib/cache";
import { restoreSession } from "@/lib/session";
import { Column } from "./column";
import { ThemeRoot } from "./theme-root";
import { useStartUp } from "./use-start-up";

/** Only the adviser's desk uses the wide column. */
function RouteColumn({ children }: { children: ReactNode }): ReactNode {
  return <Column isWide={usePathname() === "/staff"}>{children}</Column>;
}

/** All that surrounds the screens. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  if (!useStartUp(restoreSession)) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <ThemeRoot>
          <RouteColumn>{children}</RouteColumn>
          <DialogHost />
          <ToastHost />
        </ThemeRoot>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
