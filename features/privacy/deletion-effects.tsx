import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Bullet, Card, Figure, Loaded, Section, Text } from "@/components/ui";
import { cashbackQuery } from "@/features/cashback";
import { useFormat } from "@/hooks/use-language";
import type { CashbackOverview } from "@/shared/cashback";
import type { DataSummary } from "@/shared/privacy";
import { useText } from "./text";

const DELETED_DATA = ["identity", "documents", "activity", "devices"] as const;

function ForfeitedCashback({ cashback }: { cashback: CashbackOverview }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { balanceCzk, pendingCzk } = cashback;
  const totalCzk = balanceCzk + pendingCzk;
  if (totalCzk === 0) return <Text color="muted">{t("deletion.noCashback")}</Text>;
  return (
    <Card className="gap-0.5 border-0 bg-error-soft">
      <Text variant="detail">{t("deletion.cashbackLabel")}</Text>
      <Figure color="error" value={format.money(totalCzk)} />
      <Text variant="detail" color="muted">
        {t("deletion.cashbackDetail", { balance: balanceCzk, pending: pendingCzk })}
      </Text>
    </Card>
  );
}

function ProductEffects({ summary }: { summary: DataSummary }): ReactNode {
  const t = useText();
  const { activePolicyCount, openApplicationCount } = summary;
  if (activePolicyCount === 0 && openApplicationCount === 0) return null;
  return (
    <Section title={t("deletion.products")}>
      <Card>
        {activePolicyCount > 0 && (
          <Bullet
            icon="verified-user"
            tone="warning"
            text={t("deletion.activePolicies", { count: activePolicyCount })}
            detail={t("deletion.activePoliciesText")}
          />
        )}
        {openApplicationCount > 0 && (
          <Bullet
            icon="cancel"
            tone="warning"
            text={t("deletion.openApplications", { count: openApplicationCount })}
          />
        )}
      </Card>
    </Section>
  );
}

export function DeletionEffects({ summary }: { summary: DataSummary }): ReactNode {
  const t = useText();
  return (
    <>
      <Loaded query={useQuery(cashbackQuery)}>
        {(cashback) => <ForfeitedCashback cashback={cashback} />}
      </Loaded>
      <ProductEffects summary={summary} />
      <Section title={t("deletion.deleted.title")}>
        <Card>
          {DELETED_DATA.map((name) => (
            <Bullet key={name} icon="delete-outline" tone="error" text={t(`deletion.deleted.${name}`)} />
          ))}
        </Card>
      </Section>
      <Section title={t("deletion.kept.title")}>
        <Card>
          <Bullet
            icon="visibility-off"
            tone="primary"
            text={t("deletion.kept.transactions")}
            detail={t("deletion.kept.transactionsText")}
          />
          <Bullet
            icon="inventory-2"
            tone="primary"
            text={t("deletion.kept.archive")}
            detail={t("deletion.kept.archiveText")}
          />
        </Card>
      </Section>
    </>
  );
}
