import { textHook } from "@/lib/texts";
import { consultations as cs } from "@/locales/cs/consultations";
import { consultations as en } from "@/locales/en/consultations";

export const useText = textHook("consultations", { cs, en });
