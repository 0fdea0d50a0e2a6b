import { textHook } from "@/lib/texts";
import { health as cs } from "@/locales/cs/health";
import { health as en } from "@/locales/en/health";

export const useText = textHook("health", { cs, en });
