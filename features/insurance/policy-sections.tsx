import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Bullet, Card, Fact, Figure, Hero, ListCard, Notice, Section, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatPhone } from "@/shared/core/contact-fields";
import { getNextAnniversary, getNoticeDeadline, isPolicyOpen, type Policy } from "@/shared/insurance";
import { formatPlanName } from "@/shared/insurance/offer";
import { useText } from "./text";

interface PolicySectionProps {
  policy: Policy;
}

export function PolicyHero({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text strong color="on-hero" className="shrink">
          {formatPlanName(policy)}
        </Text>
        <Badge tone="on-hero" label={t(`statuses.${policy.status}`)} />
      </View>
      {policy.premium !== null && (
        <Figure
          color="on-hero"
          value={format.money(policy.premium)}
          unit={t(policy.endDate ? "perTrip" : "perYear")}
        />
      )}
      <Text variant="detail" color="on-hero">
        {policy.summary?.[language] ?? t("policy.uploaded")}
      </Text>
    </Hero>
  );
}

function OrderProgress({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const steps = [
    { name: "ordered", completedOn: policy.createdOn },
    { name: "sent", completedOn: policy.sentOn },
    { name: "confirmed", completedOn: policy.concludedOn },
  ] as const;
  return (
    <Card>
      {steps.map(({ name, completedOn }) =>
        completedOn ? (
          <Bullet key={name} text={t(`policy.progress.${name}`)} detail={format.day(completedOn)} />
        ) : (
          <Bullet key={name} text={t(`policy.progress.${name}`)} icon="radio-button-unchecked" tone="muted" />
        ),
      )}
    </Card>
  );
}

export function PolicyStatusNotice({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const today = useToday();
  const { status, source, startDate, statusReason, cancellationType } = policy;
  if (status === "pending") {
    return (
      <>
        <Notice tone="warning" title={t("policy.pendingTitle")} text={t("policy.pendingText")} />
        <OrderProgress policy={policy} />
      </>
    );
  }
  if (status === "active") {
    const startsLater = source === "app" && startDate !== null && startDate > today;
    return startsLater && <Notice icon="event" text={t("policy.futureStart", { day: startDate })} />;
  }
  const ending = status === "cancelled" ? (cancellationType ?? "notice") : status;
  const isInsurerInformed = status === "cancelled" && policy.sentOn !== null;
  return (
    <Notice
      tone={statusReason ? "error" : "muted"}
      title={t(`policy.endings.${ending}`)}
      text={statusReason ?? (isInsurerInformed ? t("policy.insurerInformed") : undefined)}
    />
  );
}

export function AssistanceNotice({ policy: { status, assistancePhone } }: PolicySectionProps): ReactNode {
  const t = useText();
  if (status !== "active" || !assistancePhone) return null;
  return (
    <Notice
      icon="call"
      title={t("policy.assistance")}
      text={formatPhone(assistancePhone)}
      onPress={() => void openURL(`tel:${assistancePhone}`)}
    />
  );
}

export function CashbackNotice({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  if (!isPolicyOpen(policy) || policy.cashbackCzk === 0) return null;
  const textKey = policy.status === "pending" ? "policy.pendingCashback" : "policy.confirmedCashback";
  return (
    <Notice
      tone="success"
      icon="payments"
      title={t(textKey, { amount: policy.cashbackCzk })}
      onPress={() => router.push("/cashback")}
    />
  );
}

export function PaymentDetails({ policy: { status, payment, premium } }: PolicySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  if (status !== "active" || !payment || premium === null) return null;
  return (
    <Section title={t("policy.payment")}>
      <ListCard>
        <Fact label={t("policy.amount")} value={format.money(premium)} copies={String(premium)} />
        <Fact label={t("policy.account")} value={payment.account} copies={payment.account} />
        <Fact
          label={t("policy.variableSymbol")}
          value={payment.variableSymbol}
          copies={payment.variableSymbol}
        />
        <Fact label={t("policy.dueOn")} value={format.day(payment.dueOn)} />
      </ListCard>
    </Section>
  );
}

export function PolicyFacts({
  policy: { status, source, contractNumber, startDate, endDate },
}: PolicySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  if (!contractNumber && !startDate && !endDate) return null;
  const isRenewing = status === "active" && endDate === null && startDate !== null && startDate <= today;
  return (
    <Section title={t("policy.details")}>
      <ListCard>
        {contractNumber !== null && (
          <Fact label={t("policy.contractNumber")} value={contractNumber} copies={contractNumber} />
        )}
        {startDate !== null && (
          <Fact
            label={t(source === "app" ? "policy.start" : "elsewhere.startDate")}
            value={format.day(startDate)}
          />
        )}
        {endDate !== null && <Fact label={t("policy.end")} value={format.day(endDate)} />}
        {isRenewing && (
          <Fact label={t("policy.anniversary")} value={format.day(getNextAnniversary(startDate, today))} />
        )}
        {isRenewing && (
          <Fact
            label={t("policy.noticeDeadline")}
            value={format.day(getNoticeDeadline(startDate, today).deadline)}
          />
        )}
      </ListCard>
    </Section>
  );
}
