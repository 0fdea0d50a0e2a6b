import type { ReactNode } from "react";
import { Fact, ListCard, Monogram, Row } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { calculateLtvPct } from "@/shared/mortgage";
import type { Application } from "@/shared/mortgage/mortgage-case";
import { useText } from "./text";

export function ApplicationSummary({ application }: { application: Application }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { amount, propertyValue, termYears, fixationYears, energyClass, purchaseDate, offer } = application;
  return (
    <ListCard>
      {offer ? (
        <Row
          leading={<Monogram name={offer.provider} />}
          title={offer.provider}
          detail={offer.plan}
          value={format.rate(offer.ratePct)}
        />
      ) : (
        <Row icon="account-balance" title={t("flow.adviserChooses")} />
      )}
      <Fact label={t("fields.amount")} value={format.money(amount)} />
      <Fact label={t("fields.propertyValue")} value={format.money(propertyValue)} />
      <Fact label={t("fields.ltv")} value={format.percent(calculateLtvPct(amount, propertyValue))} />
      <Fact label={t("fields.term")} value={t("years", { count: termYears })} />
      <Fact label={t("fields.fixation")} value={t("years", { count: fixationYears })} />
      {energyClass ? <Fact label={t("fields.energyClass")} value={energyClass} /> : null}
      {purchaseDate ? <Fact label={t("fields.neededOn")} value={format.day(purchaseDate)} /> : null}
      {offer && <Fact label={t("fields.apr")} value={format.rate(offer.aprPct)} />}
      {offer && <Fact total label={t("loan.instalment")} value={format.money(offer.instalmentCzk)} />}
    </ListCard>
  );
}
