import { textHook } from "@/lib/texts";
import { queue as cs } from "@/locales/cs/queue";
import { queue as en } from "@/locales/en/queue";

export const useText = textHook("queue", { cs, en });
