import { textHook } from "@/lib/texts";
import { payouts as cs } from "@/locales/cs/payouts";
import { payouts as en } from "@/locales/en/payouts";

export const useText = textHook("payouts", { cs, en });
