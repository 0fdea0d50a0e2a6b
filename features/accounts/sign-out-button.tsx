import type { ReactNode } from "react";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { endSession, sendUnsent } from "@/lib/session";
import { accountEndpoints } from "@/shared/accounts";
import { useText } from "./text";

const PATIENCE_MS = 3000;

/** Signing out never depends on the network, so a slow or missing server is not waited for. */
function tellServer(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    request(accountEndpoints.logout)
      .then(resolve, () => resolve())
      .finally(() => clearTimeout(timer));
  });
}

export function SignOutButton(): ReactNode {
  const t = useText();
  const signOut = useAction(
    async () => {
      const question = {
        title: t("signOut.title"),
        message: t("signOut.message"),
        confirm: t("signOut.confirm"),
        danger: true,
      };
      if (!(await sendUnsent()) && !(await ask(question))) return;
      await tellServer();
      await endSession();
    },
    { changesData: false },
  );
  return (
    <Button
      variant="danger"
      icon="logout"
      label={t("signOut.action")}
      busy={signOut.busy}
      onPress={signOut.run}
      className="mt-2"
    />
  );
}
