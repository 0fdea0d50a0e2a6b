import { textHook } from "@/lib/texts";
import { contracts as cs } from "@/locales/cs/contracts";
import { contracts as en } from "@/locales/en/contracts";

export const useText = textHook("contracts", { cs, en });
