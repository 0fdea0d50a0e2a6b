import type { ReactNode } from "react";
import { CaseLoader } from "./case-loader";
import { DraftOverview } from "./draft-overview";
import { RunningOverview } from "./running-overview";
import { StatusOverview } from "./status-overview";

export function CaseScreen(): ReactNode {
  return (
    <CaseLoader>
      {(mortgageCase) => {
        if (mortgageCase.status === "signed") return <RunningOverview mortgageCase={mortgageCase} />;
        if (mortgageCase.status === "draft" && mortgageCase.kind !== "existing") {
          return <DraftOverview application={mortgageCase} />;
        }
        return <StatusOverview mortgageCase={mortgageCase} />;
      }}
    </CaseLoader>
  );
}
