import type { Area } from "@/shared/health";
import type { AdviceRule } from "@/shared/health/advice";
import { debtAdvice } from "./debt";
import { incomeAdvice } from "./income-protection";
import { propertyAdvice } from "./property-protection";
import { reserveAdvice } from "./reserve";
import { savingsAdvice } from "./savings";

export const adviceRules: Record<Area, AdviceRule[]> = {
  reserve: reserveAdvice,
  incomeProtection: incomeAdvice,
  propertyProtection: propertyAdvice,
  debt: debtAdvice,
  savings: savingsAdvice,
};
