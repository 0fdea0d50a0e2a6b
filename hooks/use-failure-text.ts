import { isRefusal, isUnreachable } from "@/lib/api/failure";
import { useCommonText } from "./use-language";

/** Words any error for the user. */
export function useFailureText(): (error: unknown) => string {
  const t = useCommonText();
  return (error) =>
    isRefusal(error) ? error.message : t(isUnreachable(error) ? "unreachable" : "serverError");
}
