import type { ContractDetails, FieldName } from "@/shared/contracts/details";
import type { FindingTextName, Severity } from "@/shared/contracts/report";
import type { Day } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import type { Asset, Cover, FinancialProfile } from "@/shared/health";

export const { cs, en } = formats;

/** The cheapest way to buy the contract's cover today. */
export interface MarketPrice {
  provider: string;
  premiumCzk: number;
  /** The part of `premiumCzk` that buys, as a separate policy, the liability cover bundled in a property contract. */
  liabilityPremiumCzk: number;
}

export interface InspectionInput {
  details: ContractDetails;
  today: Day;
  profile?: Pick<FinancialProfile, "age" | "debts" | "monthlyIncome">;
  /** The insured home or car. */
  asset?: Pick<Asset, "id" | "kind" | "valueCzk">;
  /** The client's other active policies. */
  otherCovers: Cover[];
  floorArea?: number;
  marketPrice?: MarketPrice;
  marketRatePct?: number;
}

export interface RuleResult extends Record<FindingTextName, Wording> {
  severity: Severity;
  /** The field whose page the finding links to. */
  field?: FieldName;
}

/** Returns nothing where the rule does not apply or a figure that it needs is unknown. */
export type InspectionRule = (input: InspectionInput) => RuleResult | undefined;
