import type { ChapterSource } from "@/content/learn/types";
import { assetMix } from "./asset-mix";
import { dividends } from "./dividends";
import { glossary } from "./glossary";
import { readingYourReturn } from "./reading-your-return";
import { rebalancing } from "./rebalancing";
import { regularOrLumpSum } from "./regular-or-lump-sum";

export const yourPortfolio: ChapterSource = {
  id: "your-portfolio",
  title: { cs: "Vaše portfolio", en: "Your portfolio" },
  lessons: [assetMix, regularOrLumpSum, rebalancing, dividends, readingYourReturn],
  glossary,
};
