import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Button, ListCard, Loaded, Row, Screen, Section } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { getCaseTitle, getLoanRequest, type MortgageCase } from "@/shared/mortgage";
import { STEPS } from "@/shared/mortgage/mortgage-case";
import { isInPromptPeriod } from "@/shared/mortgage/refinancing";
import { StatusBadge } from "./case-parts";
import { MarketHero } from "./market-hero";
import { mortgageCardsQuery, mortgageCasesQuery } from "./queries";
import { MortgageAdviserActions, StepMarker } from "./step-parts";
import { useText } from "./text";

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
  // The full offline state in place of the hero would contradict the cached cases below it.
  const areCardsUnavailable = cardsQuery.isPaused && !cardsQuery.data;
  return (
    <Screen
      title={t("title")}
      footer={<Button label={t("list.start")} onPress={() => router.push("/mortgage/new")} />}
    >
      <Loaded query={casesQuery}>
        {({ items: cases }) => (
          <>
            {!areCardsUnavailable && (
              <Loaded query={cardsQuery}>{({ items: cards }) => <MarketHero cards={cards} />}</Loaded>
            )}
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
