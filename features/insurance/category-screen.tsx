import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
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
  Sheet,
  Text,
} from "@/components/ui";
import { PagedItems } from "@/components/ui/paged-items";
import { useToday } from "@/hooks/use-connection";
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
import { formatPlanName, isOfferExpired, type Plan } from "@/shared/insurance/offer";
import { CoverList } from "./cover-list";
import { CATEGORY_ICONS, LIMIT_ICONS } from "./icons";
import { PlansHero } from "./plans-hero";
import { plansQuery } from "./queries";
import { useText } from "./text";
import { useCategoryParam } from "./use-category-param";

function LatestOffersNotice({ category }: { category: Category }): ReactNode {
  const t = useText();
  const today = useToday();
  const cheapest = useQuery(apiQuery(insuranceEndpoints.listOffers, { query: { category } })).data?.items[0];
  if (cheapest?.category !== category) return null;
  return (
    <Notice
      icon="history"
      title={t("category.lastOffers")}
      text={
        isOfferExpired(cheapest, today)
          ? t("offers.expired")
          : t("category.lastOffersFrom", { premium: cheapest.yearlyPremium })
      }
      onPress={() => router.push(`/quotes/${cheapest.quoteId}`)}
    />
  );
}

function PlanRow({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const mainKey = LIMIT_KEYS[plan.category].find((key) => plan.limits[key]);
  const mainCover =
    mainKey &&
    t("category.upTo", {
      cover: LIMIT_LABELS[mainKey][language],
      limit: formatLimit(mainKey, plan.limits[mainKey], language),
    });
  return (
    <>
      <Row
        leading={<Monogram name={plan.provider} />}
        title={formatPlanName(plan)}
        onPress={() => setOpen(true)}
      >
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="detail" color="muted">
            {mainCover}
          </Text>
          {plan.cashbackPct > 0 && (
            <Text variant="detail" color="success" strong>
              {t("category.cashback", { percent: plan.cashbackPct })}
            </Text>
          )}
        </View>
      </Row>
      {isOpen && (
        <Sheet title={formatPlanName(plan)} onClose={() => setOpen(false)}>
          <Text variant="detail" color="muted">
            {t("category.planNote")}
          </Text>
          <CoverList terms={plan} />
        </Sheet>
      )}
    </>
  );
}

function CategoryGuide({ category }: { category: Category }): ReactNode {
  const t = useText();
  const language = useLanguage();
  return (
    <>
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
