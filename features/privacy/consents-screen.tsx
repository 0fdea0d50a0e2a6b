import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Bullet,
  Button,
  EmptyState,
  type IconName,
  Intro,
  ListCard,
  Loaded,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { PagedItems } from "@/components/ui/paged-items";
import { useAction } from "@/hooks/use-action";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { toast } from "@/lib/toast";
import { retrievalEndpoints } from "@/shared/contracts";
import { groupBy } from "@/shared/core/group-by";
import { found } from "@/shared/core/refusal";
import { mortgageEndpoints } from "@/shared/mortgage";
import { type Consent, CONSENT_TITLES, privacyEndpoints } from "@/shared/privacy";
import { consentsQuery } from "./queries";
import { useText } from "./text";

const RECORD_ICONS: Record<Consent["kind"], IconName> = {
  terms: "verified-user",
  dataSharing: "verified-user",
  electronicDelivery: "verified-user",
  bankSharing: "account-balance",
  retrieval: "draw",
  investmentRisk: "trending-up",
};

const WITHDRAWAL_ENDPOINTS = {
  electronicDelivery: privacyEndpoints.withdrawElectronicDelivery,
  bankSharing: mortgageEndpoints.withdraw,
  retrieval: retrievalEndpoints.remove,
};
type OptionalKind = keyof typeof WITHDRAWAL_ENDPOINTS;

function isOptionalKind(kind: Consent["kind"]): kind is OptionalKind {
  return kind in WITHDRAWAL_ENDPOINTS;
}

function WithdrawButton({ kind, recordId }: { kind: OptionalKind; recordId: string }): ReactNode {
  const t = useText();
  const label = t("consents.withdraw");
  const withdrawal = useAction(async () => {
    const message = t(`consents.effects.${kind}`);
    if (!(await ask({ title: t("consents.question"), message, confirm: label, danger: true }))) return;
    await request(WITHDRAWAL_ENDPOINTS[kind], { params: { id: recordId } });
    toast(t("consents.withdrawn"));
  });
  return (
    <Button
      needsNetwork
      variant="plain"
      label={label}
      className="-mb-2 ml-3.5 self-start"
      disabled={withdrawal.busy}
      onPress={withdrawal.run}
    />
  );
}

function ConsentItem({ consent }: { consent: Consent }): ReactNode {
  const t = useText();
  const { kind, recordId, withdrawnOn, canWithdraw } = consent;
  const title = CONSENT_TITLES[kind][useLanguage()];
  if (withdrawnOn)
    return (
      <Bullet
        icon="cancel"
        tone="muted"
        text={title}
        detail={t("consents.withdrawnOn", { day: withdrawnOn })}
      />
    );
  return (
    <View>
      <Bullet text={title} detail={canWithdraw ? t("consents.optional") : undefined} />
      {canWithdraw && isOptionalKind(kind) && <WithdrawButton kind={kind} recordId={recordId} />}
    </View>
  );
}

/** All `consents` belong to one record and were given together. */
function RecordCard({ consents }: { consents: Consent[] }): ReactNode {
  const t = useText();
  const { kind, recordTitle, recordDetail, givenOn } = found(consents[0]);
  return (
    <ListCard>
      <Row icon={RECORD_ICONS[kind]} title={recordTitle} detail={recordDetail}>
        <Text variant="detail" color="muted">
          {t("consents.givenOn", { day: givenOn })}
        </Text>
      </Row>
      <View className="gap-2.5 py-3">
        {consents.map((consent) => (
          <ConsentItem key={consent.kind} consent={consent} />
        ))}
      </View>
    </ListCard>
  );
}

function ConsentList({ consents }: { consents: Consent[] }): ReactNode {
  const t = useText();
  if (consents.length === 0) {
    return (
      <EmptyState
        icon="fact-check"
        title={t("consents.emptyTitle")}
        text={t("consents.emptyText")}
        action={{ label: t("notice.title"), onPress: () => router.push("/privacy") }}
      />
    );
  }
  return (
    <>
      <Intro title={t("consents.heading")} text={t("consents.intro")} />
      <PagedItems items={[...groupBy(consents, ({ recordId }) => recordId)]}>
        {(groups) => groups.map(([recordId, group]) => <RecordCard key={recordId} consents={group} />)}
      </PagedItems>
      <Text variant="detail" color="muted">
        {t("consents.required")}
      </Text>
    </>
  );
}

export function ConsentsScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t("consents.title")}>
      <Loaded query={useQuery(consentsQuery)}>{({ items }) => <ConsentList consents={items} />}</Loaded>
    </Screen>
  );
}
