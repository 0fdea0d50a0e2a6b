import { useLanguage } from "@/hooks/use-language";
import { textHook } from "@/lib/texts";
import { negotiation as cs } from "@/locales/cs/negotiation";
import { negotiation as en } from "@/locales/en/negotiation";
import { formatDuration } from "@/shared/negotiation/templates";

export const useText = textHook("negotiation", { cs, en });

export function useDurationFormat(): (months: number) => string {
  const language = useLanguage();
  return (months) => formatDuration(months, language);
}
