import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton } from "@/components/ui/skeleton";
import { useCommonText } from "@/hooks/use-language";
import { StartShell } from "./start-shell";

interface RouterModule {
  RouterRoot: ComponentType;
}

/**
 * The only split point of the app. Expo loads every module that two async chunks share before the first screen,
 * so a second `import()` would enlarge the first load. One chunk also makes every route available offline.
 */
export function loadRouter(): Promise<RouterModule> {
  return import("./router-root");
}

function LoadError(): ReactNode {
  const t = useCommonText();
  return (
    <EmptyState
      icon="cloud-off"
      title={t("notLoaded")}
      text={t("unreachable")}
      // A release renames the chunk, and only a page reload gets the new name.
      action={{ label: t("retry"), icon: "refresh", needsNetwork: true, onPress: () => location.reload() }}
    />
  );
}

export function RouterLoader(): ReactNode {
  const [routerModule, setRouterModule] = useState<RouterModule>();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    loadRouter().then(setRouterModule, () => setHasFailed(true));
  }, []);

  if (routerModule) return <routerModule.RouterRoot />;
  return (
    <StartShell>
      {hasFailed ? (
        <LoadError />
      ) : (
        <View className="px-4 pt-20">
          <Skeleton />
        </View>
      )}
    </StartShell>
  );
}
