import { setStringAsync } from "expo-clipboard";
import { toast } from "@/lib/toast";
import { useCommonText } from "./use-language";

/** Copies a text and says so. */
export function useCopy(): (text: string) => void {
  const t = useCommonText();
  return (text) => void setStringAsync(text).then((copied) => copied && toast(t("copied")));
}
