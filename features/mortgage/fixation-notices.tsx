import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { isInPromptPeriod } from "@/shared/mortgage/refinancing";
import { mortgageCasesQuery } from "./queries";
import { useText } from "./text";

/** Links to each signed mortgage whose `fixationEnd` is in the refinance prompt period. */
export function FixationNotices(): ReactNode {
  const t = useText();
  const today = useToday();
  const cases = useQuery(mortgageCasesQuery).data?.items ?? [];
  return cases
    .filter(
      ({ status, fixationEnd }) => status === "signed" && fixationEnd && isInPromptPeriod(fixationEnd, today),
    )
    .map(({ id, fixationEnd }) => (
      <Notice
        key={id}
        tone="warning"
        icon="alarm"
        title={t("running.endsOn", { day: fixationEnd })}
        text={t("running.prompt")}
        onPress={() => router.push(`/mortgage/${id}`)}
      />
    ));
}
