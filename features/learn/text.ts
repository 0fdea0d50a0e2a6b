import { textHook } from "@/lib/texts";
import { learn as cs } from "@/locales/cs/learn";
import { learn as en } from "@/locales/en/learn";

export const useText = textHook("learn", { cs, en });
