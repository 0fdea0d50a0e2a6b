import { textHook } from "@/lib/texts";
import { insurance as cs } from "@/locales/cs/insurance";
import { insurance as en } from "@/locales/en/insurance";

export const useText = textHook("insurance", { cs, en });
