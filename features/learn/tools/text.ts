import { textHook } from "@/lib/texts";
import { learnTools as cs } from "@/locales/cs/learn-tools";
import { learnTools as en } from "@/locales/en/learn-tools";

export const useText = textHook("learn-tools", { cs, en });
