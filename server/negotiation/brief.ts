import { briefTexts } from "@/content/negotiation/brief";
import { type PdfBlock, renderPdf } from "@/server/core/pdf";
import type { Day } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import { formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import type { RankedOffer } from "@/shared/negotiation/offer-ranking";
import type { Plan } from "@/shared/negotiation/plan";
import type { Phrase } from "@/shared/negotiation/tips";

// These limits keep the longest plan on one page.
const MAX_FACTOR_COUNT = 4;
const MAX_OFFER_COUNT = 3;

const TILE_GAP = 8;
const TILE_PADDING = 9;

function buildPhraseBlocks(heading: string, { text, czech }: Phrase): PdfBlock[] {
  return [{ heading }, { paragraph: text }, ...(czech ? [{ note: czech }] : [])];
}

function describeOffer({ ratePct, aprPct, costCzk, isLikeForLike }: RankedOffer, language: Language): string {
  const [texts, format] = [briefTexts[language], formats[language]];
  const figures = `${format.rate(ratePct)} · ${texts.apr} ${format.rate(aprPct)} · ${format.money(costCzk)}`;
  return isLikeForLike ? figures : `${figures} · ${texts.otherFixation}`;
}

function buildOfferBlocks({ offers }: Plan, language: Language): PdfBlock[] {
  const validOffers = offers.filter((offer) => !offer.isExpired).slice(0, MAX_OFFER_COUNT);
  if (validOffers.length === 0) return [];
  return [
    { heading: briefTexts[language].offers },
    { rows: validOffers.map((offer) => [offer.bank, describeOffer(offer, language)]) },
  ];
}

function drawRateTiles(document: PDFKit.PDFDocument, rates: Plan["rates"], language: Language): void {
  const { x: left, y: top } = document;
  const tileWidth = (document.page.width - 2 * left - TILE_GAP * (rates.length - 1)) / rates.length;
  const textBox = { width: tileWidth - 2 * TILE_PADDING };
  const getTileLeft = (index: number): number => left + index * (tileWidth + TILE_GAP);

  let bottom = top;
  for (const [index, { title, ratePct, text }] of rates.entries()) {
    document.fontSize(9.5).text(title, getTileLeft(index) + TILE_PADDING, top + TILE_PADDING, textBox);
    document.fontSize(20).text(formats[language].rate(ratePct), textBox);
    document.fontSize(7.5).text(text, textBox);
    bottom = Math.max(bottom, document.y + TILE_PADDING);
  }
  for (const index of rates.keys()) {
    document
      .roundedRect(getTileLeft(index), top, tileWidth, bottom - top, TILE_GAP)
      .lineWidth(0.5)
      .stroke();
  }
  document.x = left;
  document.y = bottom;
}

function buildRateBlocks({ headline, rates }: Plan, language: Language): PdfBlock[] {
  const format = formats[language];
  if (headline.amountCzk === null) return [{ heading: headline.title }, { paragraph: headline.text }];
  return [
    { heading: `${headline.title} ${format.money(headline.amountCzk)} ${headline.text}` },
    { draw: (document) => drawRateTiles(document, rates, language) },
  ];
}

export function renderBrief(plan: Plan, language: Language, today: Day): Promise<FileContent> {
  const texts = briefTexts[language];
  return renderPdf({
    fileName: texts.fileName,
    language,
    title: texts.title,
    subtitle: `${plan.summary} · ${formats[language].day(today)}`,
    blocks: [
      ...buildRateBlocks(plan, language),
      ...buildPhraseBlocks(texts.opening, plan.opening),
      { heading: texts.factors },
      { bullets: plan.factors.slice(0, MAX_FACTOR_COUNT).map(({ title, text }) => `${title}. ${text}`) },
      ...buildOfferBlocks(plan, language),
      { heading: texts.questions },
      { bullets: plan.questions.map((question) => question.text) },
      ...buildPhraseBlocks(texts.closing, plan.closing),
      { note: texts.note },
    ],
  });
}
