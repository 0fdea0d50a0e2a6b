import { QueryClientProvider } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DialogHost } from "@/components/ui/dialog-host";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/toast-host";
import { queryClient } from "@/lib/cache";
import { classes } from "@/lib/classes";
import { ThemeRoot } from "./theme-root";
import { useStartUp } from "./use-start-up";

/** In a wide window the app is a centred column. Only the adviser's desk uses more. */
function Column({ children }: { children: ReactNode }): ReactNode {
  const isDesk = usePathname() === "/staff";
  return (
    <View
      role="main"
      className={classes(
        "w-full flex-1 self-center border-border sm:border-x",
        isDesk ? "max-w-[1200px]" : "max-w-column",
      )}
    >
      {children}
    </View>
  );
}

/** All that surrounds the screens. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  if (!useStartUp()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <ThemeRoot>
          <Column>{children}</Column>
          <DialogHost />
          <ToastHost />
        </ThemeRoot>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
