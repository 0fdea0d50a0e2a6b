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
const MAX_STRENGTH_COUNT = 3;
const MAX_WEAKNESS_COUNT = 2;
const MAX_OFFER_COUNT = 3;

const TILE_GAP = 8;
const TILE_PADDING = 9;

function buildPhraseBlocks(heading: string, { text, czech }: Phrase): PdfBlock[] {
  return [{ heading }, { paragraph: text }, ...(czech ? [{ note: czech }] : [])];
}

function describeFactors({ factors }: Plan): string[] {
  const strengths = factors.filter(({ effect }) => effect !== "weak").slice(0, MAX_STRENGTH_COUNT);
  const weaknesses = factors.filter(({ effect }) => effect === "weak").slice(0, MAX_WEAKNESS_COUNT);
  return [...strengths, ...weaknesses].map(({ title, text }) => `${title}. ${text}`);
}

function describeOffer(offer: RankedOffer, language: Language): string {
  const texts = briefTexts[language];
  const format = formats[language];
  const figures = `${format.rate(offer.ratePct)} · ${texts.apr} ${format.rate(offer.aprPct)} · ${format.money(offer.costCzk)}`;
  if (!offer.isLikeForLike) return `${figures} · ${texts.otherFixation}`;
  const targetRatePct = offer.counteroffer?.ratePct;
  return targetRatePct ? `${figures} · ${texts.askFor} ${format.rate(targetRatePct)}` : figures;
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
      { bullets: describeFactors(plan) },
      ...buildOfferBlocks(plan, language),
      { heading: texts.questions },
      { bullets: plan.questions.map(({ text, czech }) => (czech ? `${text} (${czech})` : text)) },
      ...buildPhraseBlocks(texts.closing, plan.closing),
      { note: texts.note },
    ],
  });
}
