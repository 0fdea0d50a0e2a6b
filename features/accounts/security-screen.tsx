import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Card, Illustration, ListCard, Notice, Row, Screen, Section, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { endSession, sendUnsent } from "@/lib/session";
import { accountEndpoints } from "@/shared/accounts";
import { meQuery } from "./queries";
import { useText } from "./text";

export function SecurityScreen(): ReactNode {
  const t = useText();
  const hasPassword = useQuery(meQuery).data?.hasPassword ?? true;
  const signOutLabel = t("security.signOutEverywhere");
  const signOutEverywhere = useAction(
    async () => {
      const question = { title: t("security.question"), message: t("security.questionText") };
      if (!(await ask({ ...question, confirm: signOutLabel, danger: true }))) return;
      await sendUnsent();
      await request(accountEndpoints.logoutEverywhere);
      await endSession();
    },
    { changesData: false },
  );
  return (
    <Screen title={t("profile.security")}>
      <Illustration icon="lock" />
      <ListCard>
        <Row
          icon="password"
          title={t(hasPassword ? "security.changePassword" : "security.setPassword")}
          detail={t("security.passwordEffect")}
          onPress={() => router.push("/profile/password")}
        />
      </ListCard>
      <Section title={t("security.lostDevice")}>
        <Card>
          <Text variant="detail" color="muted">
            {t("security.lostDeviceText")}
          </Text>
          <Button
            needsNetwork
            variant="danger"
            icon="devices"
            label={signOutLabel}
            busy={signOutEverywhere.busy}
            onPress={signOutEverywhere.run}
          />
        </Card>
      </Section>
      <Notice icon="shield" text={t("security.warning")} />
    </Screen>
  );
}
