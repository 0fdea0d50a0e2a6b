import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Fact, ListCard, Notice, Row, Section } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { formatPhone } from "@/shared/core/contact-fields";
import { getNoticeDeadline, isPolicyOpen, type Policy } from "@/shared/insurance";
import { isContractInForce } from "@/shared/insurance/termination";
import { useText } from "./text";

interface PolicySectionProps {
  policy: Policy;
}

export function TerminationNotice({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const today = useToday();
  const { status, statusReason, cancellationType, coverEndsOn, sentOn } = policy;
  if (status === "pending" || status === "active") return null;
  const title = t(`policy.endings.${status === "cancelled" ? (cancellationType ?? "notice") : status}`);
  if (statusReason) return <Notice tone="error" title={title} text={statusReason} />;
  if (isContractInForce(policy, today)) {
    return (
      <Notice
        tone="warning"
        icon="event-busy"
        title={title}
        text={t("policy.runsUntil", { day: coverEndsOn })}
      />
    );
  }
  const isInsurerInformed = status === "cancelled" && sentOn !== null;
  return <Notice title={title} text={isInsurerInformed ? t("policy.insurerInformed") : undefined} />;
}

export function PolicyShortcuts({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const today = useToday();
  const phone = isContractInForce(policy, today) ? policy.assistancePhone : null;
  const hasCashback = isPolicyOpen(policy) && policy.cashbackCzk > 0;
  if (!phone && !hasCashback) return null;
  const cashbackKey = policy.status === "pending" ? "policy.pendingCashback" : "policy.confirmedCashback";
  return (
    <ListCard>
      {phone !== null && (
        <Row
          icon="call"
          title={t("policy.assistance")}
          detail={formatPhone(phone)}
          onPress={() => void openURL(`tel:${phone}`)}
        />
      )}
      {hasCashback && (
        <Row
          icon="payments"
          tone="success"
          title={t("policy.cashback", { amount: policy.cashbackCzk })}
          detail={t(cashbackKey)}
          onPress={() => router.push("/cashback")}
        />
      )}
    </ListCard>
  );
}

export function PaymentDetails({ policy }: PolicySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { payment, premium, endDate } = policy;
  if (!isContractInForce(policy, today) || !payment || premium === null) return null;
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
        <Fact label={t(endDate ? "policy.dueOn" : "policy.firstDueOn")} value={format.day(payment.dueOn)} />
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
  // `PolicyHero` already shows the start of a pending policy, which has no contract number yet.
  if (status === "pending" && !endDate) return null;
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
          <Fact
            label={t("policy.noticeDeadline")}
            value={format.day(getNoticeDeadline(startDate, today).deadline)}
          />
        )}
      </ListCard>
    </Section>
  );
}
