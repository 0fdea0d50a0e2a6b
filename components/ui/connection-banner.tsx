import { notifyManager, type QueryFilters } from "@tanstack/react-query";
import { type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { useOnline } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { isRefusal } from "@/lib/api/failure";
import { queryClient } from "@/lib/cache";
import { TextButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const OUTDATED: QueryFilters = {
  type: "active",
  predicate: ({ state }) => state.status === "error" && state.data !== undefined && !isRefusal(state.error),
};

const watchQueries = (onChange: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
const isAnyOutdated = (): boolean => queryClient.getQueryCache().findAll(OUTDATED).length > 0;

/** Says when what is shown comes from the cache: offline, or because loading it again failed. */
export function ConnectionBanner(): ReactNode {
  const t = useCommonText();
  const online = useOnline();
  const outdated = useSyncExternalStore(watchQueries, isAnyOutdated);
  if (online && !outdated) return null;
  return (
    <View
      role="status"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-control bg-warning-soft px-3 py-3"
    >
      <Icon name="cloud-off" size={18} color="warning" />
      <Text variant="detail" color="warning" className="flex-1">
        {t(online ? "outOfReach" : "offline")}
      </Text>
      {online && <TextButton label={t("retry")} onPress={() => void queryClient.refetchQueries(OUTDATED)} />}
    </View>
  );
}
