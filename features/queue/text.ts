import { textHook } from "@/lib/texts";
import { createQueueSubject as cs } from "@/locales/cs/queue";
import { createQueueSubject as en } from "@/locales/en/queue";

export const useText = textHook("queue", { cs, en });
