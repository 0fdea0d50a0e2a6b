import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LoadedScreen } from "@/components/ui";
import type { Contract } from "@/shared/contracts";
import { useContract } from "./queries";
import { useText } from "./text";

/** Loads the contract that the route's `id` names. `children` renders the screen. */
export function ContractLoader({ children }: { children: (contract: Contract) => ReactNode }): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t("contract")} query={useContract(id)}>
      {children}
    </LoadedScreen>
  );
}
