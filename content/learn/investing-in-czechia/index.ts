import type { ChapterSource } from "@/content/learn/types";
import { dip } from "./dip";
import { flatAsInvestment } from "./flat-as-investment";
import { glossary } from "./glossary";
import { investorProtection } from "./investor-protection";
import { pensionSavings } from "./pension-savings";
import { tax } from "./tax";

export const investingInCzechia: ChapterSource = {
  id: "investing-in-czechia",
  title: { cs: "Investování v Česku", en: "Investing in Czechia" },
  lessons: [tax, dip, pensionSavings, investorProtection, flatAsInvestment],
  glossary,
};
