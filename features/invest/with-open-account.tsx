import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadedScreen, Screen } from "@/components/ui";
import { type InvestmentAccount, isAccountOpen } from "@/shared/invest";
import { accountQuery } from "./queries";
import { useText } from "./text";

interface WithOpenAccountProps {
  title: string;
  /** Renders the whole screen. */
  children: (account: InvestmentAccount) => ReactNode;
}

export function WithOpenAccount({ title, children }: WithOpenAccountProps): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={title} query={useQuery(accountQuery)}>
      {(account) =>
        account && isAccountOpen(account) ? (
          children(account)
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="trending-up"
              title={t("portfolio.noAccountTitle")}
              text={t("portfolio.noAccountText")}
              action={{ label: t("welcome.start"), onPress: () => router.replace("/invest/questionnaire") }}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
