import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { queryClient } from "@/lib/cache";
import { ThemeRoot } from "./theme-root";

export function MissingScreen(): ReactNode {
  const t = useCommonText();
  return (
    <EmptyState
      icon="explore"
      title={t("missing.title")}
      text={t("missing.text")}
      action={{ label: t("missing.action"), onPress: () => router.replace("/") }}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useCommonText();

  function startAfresh(): void {
    // Cached data may be what the screen broke on.
    queryClient.clear();
    void retry();
  }

  return (
    <ThemeRoot>
      <EmptyState
        icon="error-outline"
        tone="error"
        title={t("crashed")}
        text={t("serverError")}
        action={{ label: t("retry"), onPress: startAfresh }}
      />
    </ThemeRoot>
  );
}
