import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Badge,
  Button,
  Figure,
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
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { CZK_PER_MILLION } from "@/shared/cashback";
import { getCaseTitle, getLoanRequest, type MortgageCard, type MortgageCase } from "@/shared/mortgage";
import { STEPS } from "@/shared/mortgage/mortgage-case";
import { getLowestRate } from "@/shared/mortgage/rate-card";
import { isInPromptPeriod } from "@/shared/mortgage/refinancing";
import { StatusBadge } from "./case-parts";
import { mortgageCardsQuery, mortgageCasesQuery } from "./queries";
import { MortgageAdviserActions, StepMarker } from "./step-parts";
import { useText } from "./text";

function MarketHero({ cards }: { cards: MortgageCard[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  if (cards.length === 0) return <Notice title={t("list.noCards")} text={t("list.noCardsText")} />;
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {t("list.ratesFrom")}
      </Text>
      <Figure color="on-hero" value={format.rate(Math.min(...cards.map(getLowestRate)))} />
      <Text variant="detail" color="on-hero">
        {t("list.ratesDetail")}
      </Text>
      <View className="my-2 h-px bg-white/25" />
      <Stats
        onHero
        items={[
          {
            label: t("list.banks"),
            value: format.number(new Set(cards.map(({ provider }) => provider)).size),
          },
          { label: t("list.cashback"), value: format.money(CZK_PER_MILLION) },
        ]}
      />
    </Hero>
  );
}

function CaseBadge({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const today = useToday();
  const { status, doneSteps, fixationEnd } = mortgageCase;
  if (status === "draft") return <Badge label={t("list.progress", { count: doneSteps.length })} />;
  if (status !== "signed" || !fixationEnd) return <StatusBadge status={status} />;
  return (
    <Badge
      tone={isInPromptPeriod(fixationEnd, today) ? "warning" : "muted"}
      label={t("list.fixedUntil", { day: fixationEnd })}
    />
  );
}

function CaseRow({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const format = useFormat();
  const amount = getLoanRequest(mortgageCase, useToday())?.amount;
  return (
    <Row
      icon={mortgageCase.status === "signed" ? "home" : "assignment"}
      title={getCaseTitle(mortgageCase)[useLanguage()]}
      detail={amount ? format.money(amount) : null}
      onPress={() => router.push(`/mortgage/${mortgageCase.id}`)}
    >
      <View className="mt-1">
        <CaseBadge mortgageCase={mortgageCase} />
      </View>
    </Row>
  );
}

function CaseList({ cases }: { cases: MortgageCase[] }): ReactNode {
  const t = useText();
  if (cases.length === 0) return null;
  return (
    <Section title={t("list.yours")}>
      <ListCard>
        {cases.map((mortgageCase) => (
          <CaseRow key={mortgageCase.id} mortgageCase={mortgageCase} />
        ))}
      </ListCard>
    </Section>
  );
}

export function MortgageScreen(): ReactNode {
  const t = useText();
  const casesQuery = useQuery(mortgageCasesQuery);
  const cardsQuery = useQuery(mortgageCardsQuery);
  return (
    <Screen
      title={t("title")}
      footer={<Button label={t("list.start")} onPress={() => router.push("/mortgage/new")} />}
    >
      <Loaded query={casesQuery}>
        {({ items: cases }) => (
          <>
            <Loaded query={cardsQuery}>{({ items: cards }) => <MarketHero cards={cards} />}</Loaded>
            <CaseList cases={cases} />
            <ListCard>
              <Row
                icon="record-voice-over"
                title={t("negotiate")}
                detail={t("negotiateDetail")}
                onPress={() => router.push("/negotiation")}
              />
              <Row
                icon="add-home"
                title={t("list.addExisting")}
                detail={t("list.addExistingDetail")}
                onPress={() => router.push("/mortgage/existing")}
              />
            </ListCard>
            {cases.length === 0 && (
              <Section title={t("list.how")}>
                <ListCard>
                  {STEPS.map((step, index) => (
                    <Row
                      key={step}
                      leading={<StepMarker index={index} state="upcoming" />}
                      title={t(`steps.${step}.title`)}
                      detail={t(`steps.${step}.detail`)}
                    />
                  ))}
                </ListCard>
              </Section>
            )}
            <MortgageAdviserActions title={t("title")} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
