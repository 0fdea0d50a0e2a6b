import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadedScreen, Screen } from "@/components/ui";
import type { Application, MortgageCase, Step } from "@/shared/mortgage/mortgage-case";
import { isStepAvailable } from "@/shared/mortgage/steps";
import { isAwaitingDecision } from "@/shared/mortgage/transitions";
import { replaceWithCase } from "./navigation";
import { getCaseQuery } from "./queries";
import { useText } from "./text";

const STATUS_POLL_INTERVAL_MS = 30_000;

/** Loads the case named by the route's `id`. `children` renders the whole screen. */
export function CaseLoader({ children }: { children: (mortgageCase: MortgageCase) => ReactNode }): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    ...getCaseQuery(id),
    refetchInterval: ({ state }) =>
      state.data && isAwaitingDecision(state.data) ? STATUS_POLL_INTERVAL_MS : false,
  });
  return (
    <LoadedScreen title={t("title")} query={query}>
      {children}
    </LoadedScreen>
  );
}

export function UnavailableStepScreen({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  return (
    <Screen title={t("title")}>
      <EmptyState
        icon="checklist"
        title={t("flow.notAvailable")}
        text={t("flow.notAvailableText")}
        action={{ label: t("flow.toOverview"), onPress: () => replaceWithCase(mortgageCase) }}
      />
    </Screen>
  );
}

interface StepLoaderProps {
  step: Step;
  children: (application: Application) => ReactNode;
}

/** Like `CaseLoader`, but only for a draft on which `step` is available. */
export function StepLoader({ step, children }: StepLoaderProps): ReactNode {
  return (
    <CaseLoader>
      {(mortgageCase) =>
        mortgageCase.kind !== "existing" &&
        mortgageCase.status === "draft" &&
        isStepAvailable(mortgageCase, step) ? (
          children(mortgageCase)
        ) : (
          <UnavailableStepScreen mortgageCase={mortgageCase} />
        )
      }
    </CaseLoader>
  );
}
