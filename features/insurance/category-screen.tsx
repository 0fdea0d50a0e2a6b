import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { MissingScreen } from "@/components/shell/fallback-screens";
import {
  Bullet,
  Button,
  Card,
  ListCard,
  Loaded,
  Monogram,
  Notice,
  Row,
  Screen,
  Section,
} from "@/components/ui";
import { PagedItems } from "@/components/ui/paged-items";
import { useLanguage } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import {
  type Category,
  CATEGORY_NAMES,
  formatLimit,
  insuranceEndpoints,
  LIMIT_KEYS,
  LIMIT_LABELS,
} from "@/shared/insurance";
import { formatPlanName, type Plan } from "@/shared/insurance/offer";
import { CATEGORY_ICONS, LIMIT_ICONS } from "./icons";
import { PlansHero } from "./plans-hero";
import { plansQuery } from "./queries";
import { useText } from "./text";
import { useCategoryParam } from "./use-category-param";

function LatestOffersNotice({ category }: { category: Category }): ReactNode {
  const t = useText();
  const cheapest = useQuery(apiQuery(insuranceEndpoints.listOffers, { query: { category } })).data?.items[0];
  if (!cheapest) return null;
  return (
    <Notice
      icon="history"
      title={t("category.lastOffers")}
      text={t("category.lastOffersFrom", { premium: cheapest.yearlyPremium })}
      onPress={() => router.push(`/quotes/${cheapest.quoteId}`)}
    />
  );
}

function PlanRow({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const covers = LIMIT_KEYS[plan.category]
    .filter((key) => plan.limits[key])
    .map((key, index) => {
      const cover = LIMIT_LABELS[key][language];
      if (index > 0) return cover.toLowerCase();
      return t("category.upTo", { cover, limit: formatLimit(key, plan.limits[key], language) });
    });
  return (
    <Row
      leading={<Monogram name={plan.provider} />}
      title={formatPlanName(plan)}
      detail={covers.join(", ")}
    />
  );
}

function CategoryGuide({ category }: { category: Category }): ReactNode {
  const t = useText();
  const language = useLanguage();
  return (
    <>
      <Section title={t("category.covers")}>
        <ListCard>
          {LIMIT_KEYS[category].map((key) => (
            <Row
              key={key}
              icon={LIMIT_ICONS[key]}
              title={LIMIT_LABELS[key][language]}
              detail={t(`covers.${key}`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t("category.audience")}>
        <Card>
          <Bullet text={t(`guides.${category}.audience`)} />
          <Bullet icon="lightbulb-outline" tone="warning" text={t(`guides.${category}.caveat`)} />
          <Button
            variant="plain"
            className="-mb-2"
            label={t("haveElsewhere")}
            onPress={() => router.push(`/policies/elsewhere?category=${category}`)}
          />
        </Card>
      </Section>
    </>
  );
}

export function CategoryScreen(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const category = useCategoryParam();
  const query = useQuery({
    ...plansQuery,
    select: ({ items }) => items.filter((plan) => plan.category === category),
  });
  if (!category) return <MissingScreen />;
  return (
    <Screen
      title={CATEGORY_NAMES[category][language]}
      footer={
        <Button
          needsNetwork
          disabled={query.data?.length === 0}
          label={t("category.getOffers")}
          onPress={() => router.push(`/insurance/${category}/quote`)}
        />
      }
    >
      <Loaded query={query}>
        {(plans) => (
          <>
            <PlansHero
              icon={CATEGORY_ICONS[category]}
              headline={t(`guides.${category}.headline`)}
              plans={plans}
            />
            <LatestOffersNotice category={category} />
            <CategoryGuide category={category} />
            {plans.length > 0 && (
              <Section title={t("category.plans")}>
                <PagedItems items={plans}>
                  {(visiblePlans) => (
                    <ListCard>
                      {visiblePlans.map((plan) => (
                        <PlanRow key={formatPlanName(plan)} plan={plan} />
                      ))}
                    </ListCard>
                  )}
                </PagedItems>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
