import { DOCUMENT_TEXTS } from "@/content/insurance/documents";
import { loadUser } from "@/server/accounts";
import { type PdfBlock, renderPdf } from "@/server/core/pdf";
import type { Scope } from "@/server/core/services";
import type { FileContent } from "@/shared/core/endpoint";
import { formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { CATEGORY_NAMES, formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import { describeAnswers, formatBoolean, type LabelledValue } from "@/shared/insurance/describe-answers";
import {
  findRecommendedOffer,
  formatPlanName,
  listUnmetChecks,
  type OfferDetail,
  type Quote,
} from "@/shared/insurance/offer";
import { CONSENT_KINDS, CONSENT_TEXTS, type Order } from "@/shared/insurance/order";
import { getWithdrawalDays } from "@/shared/insurance/termination";
import { describeHolder, describeOffer, omitEmptyValues } from "./describe-policy";
import { getOfferDetail, getQuote, type OfferWithQuote } from "./offers";

function describeBroker({ services: { settings } }: Scope, language: Language): LabelledValue[] {
  const { fields } = DOCUMENT_TEXTS[language];
  return omitEmptyValues([
    [fields.broker, settings.BROKER_NAME],
    [fields.companyId, settings.BROKER_COMPANY_ID],
    [fields.address, settings.BROKER_ADDRESS],
    [fields.email, settings.BROKER_EMAIL],
    [fields.phone, settings.BROKER_PHONE],
  ]);
}

function buildAdviceBlocks({ needs, offers }: Quote, language: Language): PdfBlock[] {
  const texts = DOCUMENT_TEXTS[language].record;
  const recommended = found(findRecommendedOffer(offers));
  const offerName = `${formatPlanName(recommended)} (${formats[language].money(recommended.yearlyPremium)})`;
  const formatRecommendation = recommended.fits ? texts.recommendFitting : texts.recommendClosest;
  const bullets = needs.map(
    ({ key, minLimit, reason }) =>
      `${LIMIT_LABELS[key][language]}: ${formatLimit(key, minLimit, language)}. ${reason}`,
  );
  return [
    { heading: texts.needs },
    bullets.length > 0 ? { bullets } : { paragraph: texts.noNeeds },
    { heading: texts.recommendation },
    { paragraph: `${formatRecommendation(offerName, offers.length)} ${texts.ranking}` },
  ];
}

function buildOfferBlocks(offer: OfferDetail, language: Language): PdfBlock[] {
  const texts = DOCUMENT_TEXTS[language].record;
  const format = formats[language];
  const unmetLabels = listUnmetChecks(offer).map(({ key }) => LIMIT_LABELS[key][language].toLowerCase());
  const withdrawalDays = getWithdrawalDays(offer);
  return [
    { heading: texts.choice },
    { rows: describeOffer(offer, language) },
    { paragraph: offer.fits ? texts.choiceFits : texts.describeShortfall(format.list(unmetLabels)) },
    { heading: texts.exclusions },
    { bullets: offer.exclusions },
    { heading: texts.documents },
    {
      rows: [
        [texts.productSheet, offer.productSheetUrl],
        [texts.terms, offer.termsUrl],
      ],
    },
    { heading: texts.payment },
    { paragraph: texts.describePayment(format.money(offer.cashbackCzk)) },
    { heading: texts.rights },
    {
      bullets: [
        withdrawalDays > 0 ? texts.describeWithdrawal(withdrawalDays) : texts.noWithdrawal,
        ...texts.notes,
      ],
    },
  ];
}

function buildConsentBlocks({ consents }: Order, language: Language): PdfBlock[] {
  const { record, fields } = DOCUMENT_TEXTS[language];
  const rows = CONSENT_KINDS.map((kind): LabelledValue => {
    const { title, text, version } = CONSENT_TEXTS[kind];
    return [
      `${title[language]} (${fields.version} ${version})`,
      `${formatBoolean(consents[kind], language)}. ${text[language]}`,
    ];
  });
  return [{ heading: record.consents }, { rows }];
}

/** Renders the record that Act 170/2018 § 79 requires. Without `order`, it is the copy shown before ordering. */
export async function renderAdviceRecord(
  scope: Scope,
  offerWithQuote: OfferWithQuote,
  language: Language,
  order?: Order,
): Promise<FileContent> {
  const { record: texts, fields } = DOCUMENT_TEXTS[language];
  const { quote } = offerWithQuote;
  const holderRows = order
    ? describeHolder(order, language)
    : omitEmptyValues([[fields.fullName, (await loadUser(scope, quote.userId)).fullName]]);
  const subtitleParts = [CATEGORY_NAMES[quote.category][language], formats[language].instant(scope.now)];
  return renderPdf({
    language,
    fileName: texts.fileName,
    title: texts.title,
    subtitle: (order ? subtitleParts : [...subtitleParts, texts.draft]).join(" · "),
    blocks: [
      { heading: texts.parties },
      { rows: holderRows },
      { rows: describeBroker(scope, language) },
      { heading: texts.answers },
      { rows: describeAnswers(quote, language) },
      ...buildAdviceBlocks(await getQuote(scope, quote.userId, quote.id, language), language),
      ...buildOfferBlocks(getOfferDetail(scope, offerWithQuote, language), language),
      ...(order ? buildConsentBlocks(order, language) : []),
    ],
  });
}
