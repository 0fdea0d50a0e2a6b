import type { LegalLimits, MarketYear, ToolDefaults } from "@/shared/learn/tools";

export interface ToolProps {
  defaults: ToolDefaults;
  history: MarketYear[];
  limits: LegalLimits;
}
