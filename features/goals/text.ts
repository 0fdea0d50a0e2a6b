import { textHook } from "@/lib/texts";
import { goals as cs } from "@/locales/cs/goals";
import { goals as en } from "@/locales/en/goals";

export const useText = textHook("goals", { cs, en });
