import { textHook } from "@/lib/texts";
import { privacy as cs } from "@/locales/cs/privacy";
import { privacy as en } from "@/locales/en/privacy";

export const useText = textHook("privacy", { cs, en });
