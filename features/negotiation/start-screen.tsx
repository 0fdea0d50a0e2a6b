import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, Hero, Icon, ListCard, Loaded, Row, Screen, Section, Text } from "@/components/ui";
import { mortgageCasesQuery } from "@/features/mortgage";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { getCaseTitle, type MortgageCase } from "@/shared/mortgage";
import { AuthorshipNote } from "./authorship-note";
import { useOfflineContent } from "./queries";
import { RehearsalsTab } from "./rehearsal/rehearsals-tab";
import { TabStrip } from "./tab-strip";
import { useText } from "./text";
import { TipsTab } from "./tips/tips-tab";

const TABS = ["plan", "tips", "rehearse"] as const;
const BENEFITS = [
  { id: "ask", icon: "percent" },
  { id: "worth", icon: "savings" },
  { id: "say", icon: "forum" },
] as const;
const SITUATION_LINKS = [
  { situation: "new", icon: "add-home", href: "/negotiation/new" },
  { situation: "refix", icon: "event-repeat", href: "/negotiation/existing" },
  { situation: "move", icon: "swap-horiz", href: "/negotiation/existing" },
] as const;

function openPlan({ id }: MortgageCase): void {
  router.push(`/negotiation/plan/${id}`);
}

function StartHero(): ReactNode {
  const t = useText();
  return (
    <Hero>
      <Text variant="title" color="on-hero">
        {t("start.heroTitle")}
      </Text>
      <Text variant="detail" color="on-hero">
        {t("start.heroText")}
      </Text>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} className="flex-row items-center gap-2.5">
          <Icon name={icon} size={18} color="on-hero" />
          <Text variant="detail" color="on-hero" strong className="shrink">
            {t(`start.benefits.${id}`)}
          </Text>
        </View>
      ))}
    </Hero>
  );
}

function CaseRow({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const { fixationEnd, amount } = mortgageCase;
  const amountText = amount === null ? null : format.money(amount);
  return (
    <Row
      icon="account-balance"
      tone="success"
      title={getCaseTitle(mortgageCase)[language]}
      detail={fixationEnd ? t("start.fixationEnd", { day: fixationEnd }) : amountText}
      onPress={() => openPlan(mortgageCase)}
    />
  );
}

function PlanPicker({ cases }: { cases: MortgageCase[] }): ReactNode {
  const t = useText();
  return (
    <>
      {cases.length > 0 && (
        <ListCard>
          {cases.map((mortgageCase) => (
            <CaseRow key={mortgageCase.id} mortgageCase={mortgageCase} />
          ))}
        </ListCard>
      )}
      <Section title={t(cases.length > 0 ? "start.another" : "start.question")}>
        <ListCard>
          {SITUATION_LINKS.map(({ situation, icon, href }) => (
            <Row
              key={situation}
              icon={icon}
              title={t(`start.situations.${situation}.title`)}
              detail={t(`start.situations.${situation}.text`)}
              onPress={() => router.push(href)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

export function StartScreen(): ReactNode {
  const t = useText();
  const [tab, setTab] = useState<(typeof TABS)[number]>("plan");
  const query = useQuery({
    ...mortgageCasesQuery,
    select: ({ items }) => items.filter(({ status }) => status !== "closed"),
  });
  const latestCase = query.data?.[0];
  useOfflineContent();

  const footer = latestCase ? (
    <Button label={t("start.openPlan")} onPress={() => openPlan(latestCase)} />
  ) : (
    <Button variant="soft" label={t("start.browseTips")} onPress={() => setTab("tips")} />
  );
  return (
    <Screen title={t("title")} footer={tab === "plan" && footer}>
      <TabStrip tabs={TABS} selectedTab={tab} onSelect={setTab} />
      {tab === "plan" && <StartHero />}
      {tab === "plan" && <Loaded query={query}>{(cases) => <PlanPicker cases={cases} />}</Loaded>}
      {tab === "tips" && <TipsTab />}
      {tab === "rehearse" && <RehearsalsTab />}
      {tab !== "plan" && <AuthorshipNote />}
    </Screen>
  );
}
