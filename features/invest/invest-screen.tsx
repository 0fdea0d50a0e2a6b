import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  Badge,
  Button,
  Divider,
  Hero,
  ListCard,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { LearnCard } from "@/features/learn";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { MODELS } from "@/shared/invest";
import { type InvestmentAccount, MIN_DEPOSIT_CZK, UNAVAILABLE_MESSAGES } from "@/shared/invest/account";
import { AccountNotices } from "./account-notices";
import { Portfolio } from "./portfolio";
import { accountQuery, proposalQuery } from "./queries";
import { useText } from "./text";

const STEPS = [
  { name: "answer", icon: "checklist" },
  { name: "pay", icon: "qr-code-2" },
  { name: "relax", icon: "autorenew" },
] as const;

function Introduction({ closedAccount }: { closedAccount: InvestmentAccount | null }): ReactNode {
  const t = useText();
  const { money } = useFormat();
  return (
    <>
      {closedAccount && (
        <>
          <Notice
            icon="receipt-long"
            title={t("portfolio.closed")}
            text={t("portfolio.closedText")}
            onPress={() => router.push("/invest/transactions")}
          />
          <AccountNotices {...closedAccount} />
        </>
      )}
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("welcome.eyebrow")}
        </Text>
        <Text variant="title" color="on-hero">
          {t("welcome.headline", { amount: MIN_DEPOSIT_CZK })}
        </Text>
        <Text variant="detail" color="on-hero">
          {t("welcome.text")}
        </Text>
        <Divider className="my-1 bg-white/25" />
        <Stats
          onHero
          items={[
            { label: t("entryFee"), value: money(0) },
            { label: t("welcome.withdrawals"), value: t("welcome.anyTime") },
          ]}
        />
      </Hero>
      <LearnCard />
      <Section title={t("welcome.how")}>
        <ListCard>
          {STEPS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`welcome.${name}.title`)}
              detail={t(`welcome.${name}.text`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function StartButton(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const { data: proposal } = useQuery(proposalQuery);
  if (proposal?.unavailableReason)
    return <Notice tone="warning" text={UNAVAILABLE_MESSAGES[proposal.unavailableReason][language]} />;
  if (proposal?.assessment)
    return <Button label={t("welcome.resume")} onPress={() => router.push("/invest/proposal")} />;
  return (
    <Button needsNetwork label={t("welcome.start")} onPress={() => router.push("/invest/questionnaire")} />
  );
}

function FirstDepositButton(): ReactNode {
  const t = useText();
  return (
    <Button
      needsNetwork
      icon="qr-code-2"
      label={t("portfolio.firstDeposit")}
      onPress={() => router.push("/invest/deposit")}
    />
  );
}

export function InvestScreen(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const query = useQuery(accountQuery);
  const currentAccount = query.data?.status === "closed" ? null : query.data;
  return (
    <Screen
      kind="tab"
      title={t("title")}
      actions={currentAccount && <Badge label={MODELS[currentAccount.modelId].name[language]} />}
      footer={
        currentAccount === null ? (
          <StartButton />
        ) : (
          currentAccount?.status === "opening" && <FirstDepositButton />
        )
      }
    >
      <Loaded query={query}>
        {(account) =>
          currentAccount ? <Portfolio account={currentAccount} /> : <Introduction closedAccount={account} />
        }
      </Loaded>
      {/* The course works offline, so it stays reachable when the account cannot be loaded. */}
      {query.data === undefined && !query.isFetching && <LearnCard />}
    </Screen>
  );
}
