import type { ChapterSource } from "@/content/learn/types";
import { expensiveDebt } from "./expensive-debt";
import { glossary } from "./glossary";
import { inflation } from "./inflation";
import { reserveFirst } from "./reserve-first";
import { savingInvestingGambling } from "./saving-investing-gambling";
import { timeHorizon } from "./time-horizon";

export const beforeYouInvest: ChapterSource = {
  id: "before-you-invest",
  title: { cs: "Než začnete investovat", en: "Before you invest" },
  lessons: [inflation, reserveFirst, expensiveDebt, savingInvestingGambling, timeHorizon],
  glossary,
};
