import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CheckField, FormScreen, NOT_SAVED, TextField, useForm } from "@/components/forms";
import { Card, LoadedScreen, Notice, Section, Text } from "@/components/ui";
import { meQuery, PersonalFields, personalValues } from "@/features/accounts";
import { useLanguage } from "@/hooks/use-language";
import { isRefusal } from "@/lib/api/failure";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import type { User } from "@/shared/accounts";
import { insuranceEndpoints, isPolicyOpen, type Policy } from "@/shared/insurance";
import type { OfferDetail } from "@/shared/insurance/offer";
import { CONSENT_KINDS, CONSENT_TEXTS, orderSchema } from "@/shared/insurance/order";
import { OfferDocuments } from "./documents";
import { OfferBadges, OfferHeading, Shortfalls, useQuoteSummary } from "./offer-parts";
import { cacheNewPolicy, getOfferQuery, policiesQuery } from "./queries";
import { useText } from "./text";
import { useRepricing } from "./use-repricing";

// `offerId` comes from the route, because repricing replaces the offer while the form stays mounted.
const formSchema = orderSchema.omit({ offerId: true });

function DuplicateCoverNotice({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  const duplicate = useQuery(policiesQuery).data?.items.find(
    (policy) =>
      isPolicyOpen(policy) &&
      policy.offerId !== offer.id &&
      policy.category === offer.category &&
      policy.assetId === offer.assetId &&
      policy.endDate === offer.endDate,
  );
  if (!duplicate) return null;
  return (
    <Notice
      title={t("confirm.duplicateTitle")}
      text={t("confirm.duplicateText", { provider: duplicate.provider })}
    />
  );
}

/** Closes the purchase screens, so that Back from the policy returns to the tabs. */
function openNewPolicy(policy: Policy): void {
  cacheNewPolicy(policy);
  if (router.canDismiss()) router.dismissAll();
  router.push(`/policies/${policy.id}`);
}

function OrderForm({ offer, user }: { offer: OfferDetail; user: User }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const summary = useQuoteSummary(offer);
  const repriceOffer = useRepricing(offer.id);
  const form = useForm({
    schema: formSchema,
    initialValues: {
      holder: personalValues(user),
      travellerNames: Array.from({ length: offer.travellerCount }, (_, index) =>
        index === 0 ? user.fullName : "",
      ),
      consents: { terms: false, dataSharing: false, electronicDelivery: false },
    },
    async onSubmit(values) {
      const warning = {
        title: t("confirm.soonTitle"),
        message: t("confirm.soonText"),
        confirm: t("confirm.soonConfirm"),
      };
      if (offer.startsSoon && !(await ask(warning))) return NOT_SAVED;
      try {
        // The server orders an offer at most once, so a retry needs no idempotency key.
        return openNewPolicy(
          await request(insuranceEndpoints.orderPolicy, { body: { ...values, offerId: offer.id } }),
        );
      } catch (error) {
        if (!isRefusal(error, "offer_expired")) throw error;
        await repriceOffer();
        return NOT_SAVED;
      }
    },
  });
  return (
    <FormScreen form={form} title={t("confirm.title")} submitLabel={t("confirm.submit")}>
      <Card>
        <OfferHeading offer={offer} />
        <Text variant="detail" color="muted">
          {summary}
        </Text>
        <OfferBadges offer={offer} />
        <Shortfalls offer={offer} />
      </Card>
      {offer.startsSoon && (
        <Notice tone="warning" title={t("confirm.soonTitle")} text={t("confirm.soonText")} />
      )}
      <DuplicateCoverNotice offer={offer} />
      <Section title={t("confirm.holder")}>
        <PersonalFields under="holder." />
      </Section>
      {offer.travellerCount > 0 && (
        <Section title={t("confirm.travellers")}>
          {form.values.travellerNames.map((_, index) => (
            <TextField
              key={index}
              name={`travellerNames.${index}`}
              keyboard="name"
              label={t("confirm.travellerName", { number: index + 1 })}
            />
          ))}
        </Section>
      )}
      <Section title={t("confirm.read")}>
        <OfferDocuments offer={offer} />
      </Section>
      <Section title={t("confirm.consents")}>
        {CONSENT_KINDS.map((kind) => (
          <CheckField
            key={kind}
            name={`consents.${kind}`}
            label={CONSENT_TEXTS[kind].title[language]}
            hint={CONSENT_TEXTS[kind].text[language]}
          />
        ))}
      </Section>
      <Text variant="detail" color="muted">
        {t("confirm.noPaymentYet")}
      </Text>
    </FormScreen>
  );
}

export function ConfirmScreen(): ReactNode {
  const title = useText()("confirm.title");
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useQuery(meQuery);
  return (
    <LoadedScreen title={title} query={useQuery(getOfferQuery(id))}>
      {(offer) => (
        <LoadedScreen title={title} query={userQuery}>
          {(user) => <OrderForm offer={offer} user={user} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
