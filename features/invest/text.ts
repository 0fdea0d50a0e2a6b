import { textHook } from "@/lib/texts";
import { invest as cs } from "@/locales/cs/invest";
import { operations as operationsCs } from "@/locales/cs/operations";
import { invest as en } from "@/locales/en/invest";
import { operations as operationsEn } from "@/locales/en/operations";

export const useText = textHook("invest", { cs, en });
export const useOperationsText = textHook("operations", { cs: operationsCs, en: operationsEn });
