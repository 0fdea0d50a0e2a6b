import type { ChapterSource } from "@/content/learn/types";
import { crashes } from "./crashes";
import { currencyRisk } from "./currency-risk";
import { diversification } from "./diversification";
import { glossary } from "./glossary";
import { riskAndReturn } from "./risk-and-return";
import { riskCapacity } from "./risk-capacity";

export const risk: ChapterSource = {
  id: "risk",
  title: { cs: "Riziko", en: "Risk" },
  lessons: [riskAndReturn, diversification, crashes, currencyRisk, riskCapacity],
  glossary,
};
