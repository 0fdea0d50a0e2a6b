import type { WorkKinds } from "@/features/queue";
import { PAYMENT_WORK_KIND } from "@/shared/invest/operations";
import { PaymentPanel } from "./payment-panel";

export const investWork: WorkKinds = {
  [PAYMENT_WORK_KIND]: { icon: "payments", label: { cs: "Platby", en: "Payments" }, Panel: PaymentPanel },
};
