import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loaded } from "@/components/ui";
import { getPlanQuery } from "@/features/negotiation/queries";
import { TipList } from "./tip-list";

export function TopTips({ caseId }: { caseId: string }): ReactNode {
  const query = useQuery(getPlanQuery(caseId));
  return <Loaded query={query}>{(plan) => <TipList tips={plan.topTips} caseId={caseId} />}</Loaded>;
}
