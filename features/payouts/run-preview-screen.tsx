import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import {
  Badge,
  Button,
  Divider,
  EmptyState,
  Figure,
  Hero,
  type IconName,
  ListCard,
  Loaded,
  Notice,
  Option,
  Row,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { payoutEndpoints, type PayoutKind, REVERSAL_DAYS } from "@/shared/payouts";
import type { RunPreview } from "@/shared/payouts/payout-run";
import { deferredRunPreviewQuery, runPreviewQuery } from "./queries";
import { useText } from "./text";

const KIND_ICONS: Record<PayoutKind, IconName> = {
  cashback: "payments",
  withdrawal: "north-east",
  refund: "undo",
};

function PreviewTotals({ total, kinds }: RunPreview): ReactNode {
  const t = useText();
  const format = useFormat();
  if (total.count === 0) {
    return (
      <EmptyState icon="done-all" tone="success" title={t("run.emptyTitle")} text={t("run.emptyText")} />
    );
  }
  return (
    <Hero>
      <Text variant="detail" color="on-hero">{`${t("run.ready")} · ${t("paymentCount", total)}`}</Text>
      <Figure color="on-hero" value={format.haler(total.amountHaler)} />
      <Divider className="my-1 bg-white/25" />
      <Stats
        onHero
        items={kinds.map(({ kind, amountHaler }) => ({
          label: t(`kindTotals.${kind}`),
          value: format.haler(amountHaler),
        }))}
      />
    </Hero>
  );
}

function PreviewItems({ items, total }: RunPreview): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Section
      title={t("run.items")}
      aside={
        <Text variant="detail" color="muted">
          {t("run.shown", { shown: items.length, total: total.count })}
        </Text>
      }
    >
      <ListCard>
        {items.map(({ kind, maskedNumber, amountHaler, recentHaler }, index) => (
          <Row
            key={index}
            icon={KIND_ICONS[kind]}
            title={format.haler(amountHaler)}
            detail={`${t(`kinds.${kind}`)} · ${maskedNumber}`}
          >
            {recentHaler > 0 && (
              <Badge
                tone="warning"
                icon="schedule"
                className="mt-1"
                label={t("run.recent", { amount: recentHaler })}
              />
            )}
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

export function RunPreviewScreen(): ReactNode {
  const t = useText();
  const [isDeferring, setIsDeferring] = useState(false);
  const fullQuery = useQuery(runPreviewQuery);
  const recentHaler = fullQuery.data?.recentHaler ?? 0;
  const deferredQuery = useQuery({ ...deferredRunPreviewQuery, enabled: recentHaler > 0 });
  const query = isDeferring && recentHaler > 0 ? deferredQuery : fullQuery;
  const startRun = useAction(() =>
    request(payoutEndpoints.startRun, { body: { recentCashback: isDeferring ? "defer" : "include" } }),
  );
  return (
    <Screen
      title={t("run.title")}
      footer={
        Boolean(query.data?.total.count) && (
          <Button needsNetwork label={t("run.start")} busy={startRun.busy} onPress={startRun.run} />
        )
      }
    >
      <Loaded query={query}>
        {(preview) => (
          <>
            <PreviewTotals {...preview} />
            {recentHaler > 0 && (
              <Option
                role="checkbox"
                label={t("run.defer")}
                detail={t("run.deferText", { amount: recentHaler, days: REVERSAL_DAYS })}
                checked={isDeferring}
                onPress={() => setIsDeferring(!isDeferring)}
              />
            )}
            {preview.blocked.count > 0 && (
              <Notice
                tone="warning"
                icon="lock-clock"
                title={t("run.blocked", { amount: preview.blocked.amountHaler })}
                text={t("run.blockedText")}
              />
            )}
            {preview.items.length > 0 && <PreviewItems {...preview} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
