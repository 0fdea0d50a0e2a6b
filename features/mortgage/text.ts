import { textHook } from "@/lib/texts";
import { mortgage as cs } from "@/locales/cs/mortgage";
import { mortgage as en } from "@/locales/en/mortgage";

export const useText = textHook("mortgage", { cs, en });
