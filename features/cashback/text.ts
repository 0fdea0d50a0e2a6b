import { textHook } from "@/lib/texts";
import { cashback as cs } from "@/locales/cs/cashback";
import { cashback as en } from "@/locales/en/cashback";

export const useText = textHook("cashback", { cs, en });
