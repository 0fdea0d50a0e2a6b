import type { ChapterSource } from "@/content/learn/types";
import { bonds } from "./bonds";
import { compounding } from "./compounding";
import { fees } from "./fees";
import { fundsAndEtfs } from "./funds-and-etfs";
import { glossary } from "./glossary";
import { shares } from "./shares";

export const howMoneyGrows: ChapterSource = {
  id: "how-money-grows",
  title: { cs: "Jak peníze rostou", en: "How money grows" },
  lessons: [compounding, shares, bonds, fundsAndEtfs, fees],
  glossary,
};
