import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge, ListCard, Loaded, Notice, Row, Screen, Section } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { categoryFor, isUnderinsured } from "@/shared/health";
import { CATEGORIES, type Category, CATEGORY_NAMES } from "@/shared/insurance";
import { CATEGORY_ICONS } from "./icons";
import { PlansHero } from "./plans-hero";
import { plansQuery, policiesQuery } from "./queries";
import { useText } from "./text";

const COVER_STATE_TONES = {
  unknown: "error",
  pending: "warning",
  underinsured: "warning",
  active: "success",
} as const;

function useCoverState(category: Category): keyof typeof COVER_STATE_TONES | undefined {
  const report = useQuery(healthQuery).data;
  const policies = useQuery(policiesQuery).data?.items.filter((policy) => policy.category === category) ?? [];
  const assets = report?.assets.filter(({ kind }) => categoryFor(kind) === category) ?? [];
  if (assets.some(({ state }) => state === "none")) return "unknown";
  if (policies.some(({ status }) => status === "pending")) return "pending";
  if (!policies.some(({ status }) => status === "active")) return undefined;

  const hasLifeCoverGap = category === "life" && report && report.life.coverCzk < report.life.needCzk;
  return hasLifeCoverGap || assets.some(isUnderinsured) ? "underinsured" : "active";
}

function CategoryRow({ category }: { category: Category }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const coverState = useCoverState(category);
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={CATEGORY_NAMES[category][language]}
      detail={t(`guides.${category}.tagline`)}
      onPress={() => router.push(`/insurance/${category}`)}
    >
      {coverState && (
        <Badge tone={COVER_STATE_TONES[coverState]} label={t(`products.${coverState}`)} className="mt-1" />
      )}
    </Row>
  );
}

export function ProductsScreen(): ReactNode {
  const t = useText();
  const common = useCommonText();
  return (
    <Screen kind="tab" title={common("tabs.products")}>
      <Loaded query={useQuery(plansQuery)}>
        {({ items: plans }) => (
          <>
            <PlansHero icon="verified-user" headline={t("products.headline")} plans={plans} />
            <Section title={t("products.insurance")}>
              <ListCard>
                {CATEGORIES.map((category) => (
                  <CategoryRow key={category} category={category} />
                ))}
              </ListCard>
            </Section>
          </>
        )}
      </Loaded>
      <Section title={t("products.housing")}>
        <ListCard>
          <Row
            icon="account-balance"
            title={t("products.mortgage")}
            detail={t("products.mortgageDetail")}
            onPress={() => router.push("/mortgage")}
          />
          <Row
            icon="forum"
            title={t("products.negotiate")}
            detail={t("products.negotiateDetail")}
            onPress={() => router.push("/negotiation")}
          />
        </ListCard>
      </Section>
      <Notice
        icon="note-add"
        title={t("products.elsewhere")}
        text={t("products.elsewhereDetail")}
        onPress={() => router.push("/policies/elsewhere")}
      />
    </Screen>
  );
}
