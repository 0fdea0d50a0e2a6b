import type { PlanContent } from "@/shared/negotiation/plan-content";
import type { RehearsalScript } from "@/shared/negotiation/rehearsal-script";
import { factors } from "./factors";
import { letters } from "./letters";
import { questions, selectClosing, selectOpening } from "./meeting";
import { headlines, missingInputs, rates, summaries } from "./overview";
import { firstOffer } from "./rehearsals/first-offer";
import { insurancePush } from "./rehearsals/insurance-push";
import { refixingLetter } from "./rehearsals/refixing-letter";
import { retentionCall } from "./rehearsals/retention-call";
import { timeline } from "./timeline";
import { feeTips } from "./tips/fees";
import { meetingTips } from "./tips/meeting";
import { prepareTips } from "./tips/prepare";
import { rateTips } from "./tips/rate";
import { refixingTips } from "./tips/refixing";
import { rightsTips } from "./tips/rights";
import { termTips } from "./tips/terms";
import { tiedProductTips } from "./tips/tied-products";

export const planContent: PlanContent = {
  tips: {
    prepare: prepareTips,
    rate: rateTips,
    fees: feeTips,
    tiedProducts: tiedProductTips,
    terms: termTips,
    meeting: meetingTips,
    refixing: refixingTips,
    rights: rightsTips,
  },
  summaries,
  headlines,
  missingInputs,
  rates,
  factors,
  timeline,
  selectOpening,
  questions,
  selectClosing,
  letters,
};

export const rehearsalScripts: RehearsalScript[] = [firstOffer, insurancePush, refixingLetter, retentionCall];
