import { textHook } from "@/lib/texts";
import { accounts as cs } from "@/locales/cs/accounts";
import { accounts as en } from "@/locales/en/accounts";

export const useText = textHook("accounts", { cs, en });
