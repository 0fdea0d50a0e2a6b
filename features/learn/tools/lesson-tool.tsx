import type { ComponentType, ReactNode } from "react";
import type { FinancialProfile } from "@/shared/health";
import { getToolDefaults, type ToolId, type ToolReference } from "@/shared/learn/tools";
import { CrashTool } from "./crash-tool";
import { BondPriceTool, CompoundingTool, DividendsTool, FeesTool, RealReturnTool } from "./growth-tools";
import { HorizonTool, MissedYearsTool, RiskReturnTool, TimeMachineTool } from "./history-tools";
import { LumpSumTool, RebalancingTool, RentalYieldTool } from "./portfolio-tools";
import { CurrencyTool, DiversificationTool, RiskToleranceTool, SpeculationTool } from "./risk-tools";
import { SaleTaxTool } from "./sale-tax-tool";
import { InflationTool, RepayOrInvestTool, ReserveTool } from "./saving-tools";
import { DipOrPensionTool, PensionTopUpTool, ProtectionTool } from "./state-support-tools";
import type { ToolProps } from "./tool-props";

const TOOLS: Record<ToolId, ComponentType<ToolProps>> = {
  inflation: InflationTool,
  reserve: ReserveTool,
  "repay-or-invest": RepayOrInvestTool,
  horizon: HorizonTool,
  compounding: CompoundingTool,
  "bond-price": BondPriceTool,
  fees: FeesTool,
  "risk-return": RiskReturnTool,
  diversification: DiversificationTool,
  crash: CrashTool,
  currency: CurrencyTool,
  "risk-tolerance": RiskToleranceTool,
  "time-machine": TimeMachineTool,
  "lump-sum": LumpSumTool,
  rebalancing: RebalancingTool,
  dividends: DividendsTool,
  "real-return": RealReturnTool,
  "sale-tax": SaleTaxTool,
  "dip-or-pension": DipOrPensionTool,
  "pension-top-up": PensionTopUpTool,
  protection: ProtectionTool,
  "rental-yield": RentalYieldTool,
  "missed-years": MissedYearsTool,
  speculation: SpeculationTool,
};

interface LessonToolProps {
  toolId: ToolId;
  reference: ToolReference;
  profile: FinancialProfile | null | undefined;
}

export function LessonTool({ toolId, reference, profile }: LessonToolProps): ReactNode {
  const Tool = TOOLS[toolId];
  return (
    <Tool
      // Resets the sliders when the profile loads or changes.
      key={profile?.updatedAt}
      defaults={getToolDefaults(profile ?? undefined)}
      history={reference.history}
      limits={reference.limits}
    />
  );
}
