import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { NotLoaded, Screen } from "@/components/ui";
import type { Policy } from "@/shared/insurance";
import { policiesQuery } from "./queries";
import { useText } from "./text";

/** Finds the route's policy in the list. The cached list may predate it, so it is always refetched. */
export function PolicyLoader({ children }: { children: (policy: Policy) => ReactNode }): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ ...policiesQuery, refetchOnMount: "always" });
  const policy = query.data?.items.find((item) => item.id === id);
  if (policy) return children(policy);
  if (query.isSuccess && query.fetchStatus === "idle") return <MissingScreen />;
  return (
    <Screen title={t("policy.title")}>
      <NotLoaded query={query} />
    </Screen>
  );
}
