import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Divider,
  Figure,
  Hero,
  ListCard,
  QuickActions,
  Row,
  Section,
  Stats,
  Text,
  TextButton,
} from "@/components/ui";
import { LearnCard } from "@/features/learn";
import { useOnline } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatAccountNumber } from "@/shared/core/bank-account";
import { type InvestmentAccount, MIN_DEPOSIT_CZK, MODELS } from "@/shared/invest";
import { AccountNotices } from "./account-notices";
import { AllocationSection } from "./allocation-section";
import { PerformanceCard } from "./performance-card";
import { useText } from "./text";
import { TransactionRow } from "./transaction-row";

function ValueSummary({
  valueCzk,
  gainCzk,
  gainPercent,
  contributionsCzk,
  withdrawnCzk,
}: InvestmentAccount): ReactNode {
  const t = useText();
  const format = useFormat();
  const gainColor = gainCzk > 0 ? "success" : "error";
  return (
    <View className="gap-0.5">
      <Text variant="detail" color="muted">
        {t("portfolio.value")}
      </Text>
      <Figure value={format.money(valueCzk)} />
      <Text variant="detail" color="muted">
        <Text variant="detail" strong color={gainCzk === 0 ? "foreground" : gainColor}>
          {`${gainCzk < 0 ? "" : "+"}${format.money(gainCzk)} (${format.percent(gainPercent)})`}
        </Text>
        {t("portfolio.gainBasis", { amount: contributionsCzk })}
        {withdrawnCzk > 0 && t("portfolio.gainWithdrawn", { amount: withdrawnCzk })}
      </Text>
    </View>
  );
}

function FirstDepositHero({ depositIban, variableSymbol }: InvestmentAccount): ReactNode {
  const t = useText();
  return (
    <Hero>
      <Text variant="detail" color="on-hero">
        {t("portfolio.openingEyebrow")}
      </Text>
      <Text variant="title" color="on-hero">
        {t("portfolio.openingTitle")}
      </Text>
      <Text variant="detail" color="on-hero">
        {t("portfolio.openingText", { amount: MIN_DEPOSIT_CZK })}
      </Text>
      {depositIban && (
        <>
          <Divider className="my-1 bg-white/25" />
          <Stats
            onHero
            items={[
              { label: t("payment.accountNumber"), value: formatAccountNumber(depositIban) },
              { label: t("payment.variableSymbol"), value: variableSymbol },
            ]}
          />
        </>
      )}
    </Hero>
  );
}

export function Portfolio({ account }: { account: InvestmentAccount }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const disabled = !useOnline() || account.isClosing;
  const isActive = account.status === "active";
  return (
    <>
      {isActive ? <ValueSummary {...account} /> : <FirstDepositHero {...account} />}
      <QuickActions
        actions={[
          {
            icon: "qr-code-2",
            label: t("deposit.title"),
            disabled,
            onPress: () => router.push("/invest/deposit"),
          },
          {
            icon: "event-repeat",
            label: t("recurring.short"),
            disabled,
            onPress: () => router.push("/invest/recurring"),
          },
          { icon: "school", label: t("portfolio.learn"), onPress: () => router.push("/learn") },
        ]}
      />
      <AccountNotices {...account} />
      {isActive && <PerformanceCard account={account} />}
      <LearnCard />
      <AllocationSection {...account} />
      {isActive && (
        <Section
          title={t("portfolio.activity")}
          aside={
            <TextButton label={t("portfolio.seeAll")} onPress={() => router.push("/invest/transactions")} />
          }
        >
          <ListCard>
            {account.recentTransactions.map((transaction) => (
              <TransactionRow key={transaction.id} {...transaction} />
            ))}
          </ListCard>
        </Section>
      )}
      {!account.isClosing && (
        <Section title={t("portfolio.manage")}>
          <ListCard>
            <Row
              icon="donut-large"
              title={t("portfolio.changeModel")}
              detail={MODELS[account.modelId].name[language]}
              onPress={() => router.push("/invest/proposal")}
            />
            <Row
              icon="north-east"
              title={t("portfolio.withdrawOrClose")}
              detail={t("portfolio.withdrawDetail")}
              onPress={() => router.push("/invest/withdraw")}
            />
          </ListCard>
        </Section>
      )}
    </>
  );
}
