import type { WorkKinds } from "@/features/queue";
import { RetrievalPanel } from "./retrieval-panel";
import { ReviewPanel } from "./review-panel";

export const contractWork: WorkKinds = {
  report: {
    icon: "document-scanner",
    label: { cs: "Kontroly smluv", en: "Contract checks" },
    Panel: ReviewPanel,
    isWide: true,
  },
  retrieval: {
    icon: "forward-to-inbox",
    label: { cs: "Vyžádání smluv", en: "Contract requests" },
    Panel: RetrievalPanel,
  },
};
