import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCommonText } from "@/hooks/use-language";
import { ask } from "@/lib/dialog";

/** Asks before a screen with unsaved input is left, by any way out. */
export function useLeaveGuard(hasUnsaved: boolean): void {
  const t = useCommonText();
  const navigation = useNavigation();
  usePreventRemove(useIsFocused() && hasUnsaved, async ({ data }) => {
    const question = {
      title: t("leave.title"),
      message: t("leave.message"),
      confirm: t("leave.confirm"),
      cancel: t("leave.cancel"),
    };
    if (await ask({ ...question, danger: true })) navigation.dispatch(data.action);
  });
}
