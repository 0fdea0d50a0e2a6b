import { textHook } from "@/lib/texts";
import { home as cs } from "@/locales/cs/home";
import { home as en } from "@/locales/en/home";

export const useText = textHook("home", { cs, en });
