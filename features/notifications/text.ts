import { textHook } from "@/lib/texts";
import { notifications as cs } from "@/locales/cs/notifications";
import { notifications as en } from "@/locales/en/notifications";

export const useText = textHook("notifications", { cs, en });
