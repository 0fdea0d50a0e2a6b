import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOnline } from "@/hooks/use-connection";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { chosenLanguage, usePreferences } from "@/lib/preferences";
import { accountEndpoints } from "@/shared/accounts";
import { meQuery, rememberUser } from "./queries";

/** Keeps what the server words, cached answers and mail alike, in the language that the user reads. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const online = useOnline();
  const stored = useQuery(meQuery).data?.language;

  useEffect(
    () =>
      usePreferences.subscribe(
        (now, before) => chosenLanguage(now) !== chosenLanguage(before) && queryClient.invalidateQueries(),
      ),
    [],
  );

  useEffect(() => {
    if (!online || !stored || stored === language) return;
    // If this fails, the next start tries again.
    request(accountEndpoints.updateMe, { body: { language } }).then(rememberUser, () => undefined);
  }, [language, stored, online]);
}
