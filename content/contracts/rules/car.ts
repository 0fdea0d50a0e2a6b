import { CAR_LIABILITY_CZK, COLLISION_ABOVE_CZK } from "@/shared/health";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

/** Act 30/2024, §§ 13-15. */
const LEGAL_MINIMUM_CZK = 50_000_000;
const OVERINSURED_PERCENT = 130;

const RAISE_LIMIT_ACTION = {
  cs: `Zvyšte limit alespoň na ${cs.shortMoney(CAR_LIABILITY_CZK)}.`,
  en: `Raise the limit to at least ${en.shortMoney(CAR_LIABILITY_CZK)}.`,
};

export function checkOutdatedMotorLimit({
  details: { category, liability },
}: InspectionInput): RuleResult | undefined {
  if (category !== "car" || !liability || liability >= LEGAL_MINIMUM_CZK) return undefined;
  return {
    severity: "warn",
    field: "liability",
    text: { cs: "Limit povinného ručení je zastaralý", en: "The liability limit is out of date" },
    reason: {
      cs: `Ve smlouvě je ${cs.shortMoney(liability)}, zákon dnes žádá ${cs.shortMoney(LEGAL_MINIMUM_CZK)}. Do zákonného minima pojišťovna zaplatí i tak, vše nad ním platíte vy.`,
      en: `The contract says ${en.shortMoney(liability)}, and the law now requires ${en.shortMoney(LEGAL_MINIMUM_CZK)}. The insurer still pays up to the legal minimum, and you pay anything above it.`,
    },
    action: RAISE_LIMIT_ACTION,
  };
}

export function checkLowMotorLimit({
  details: { category, liability },
}: InspectionInput): RuleResult | undefined {
  if (category !== "car" || !liability || liability < LEGAL_MINIMUM_CZK || liability >= CAR_LIABILITY_CZK)
    return undefined;
  return {
    severity: "warn",
    field: "liability",
    text: { cs: "Limit povinného ručení je nízký", en: "The liability limit is low" },
    reason: {
      cs: `Máte ${cs.shortMoney(liability)}. Z vážné nehody se škodou ${cs.shortMoney(CAR_LIABILITY_CZK)} byste sami dopláceli ${cs.shortMoney(CAR_LIABILITY_CZK - liability)}.`,
      en: `You have ${en.shortMoney(liability)}. After a serious accident costing ${en.shortMoney(CAR_LIABILITY_CZK)} you would pay ${en.shortMoney(CAR_LIABILITY_CZK - liability)} yourself.`,
    },
    action: RAISE_LIMIT_ACTION,
  };
}

export function checkCollisionCover({
  details,
  asset,
  otherCovers,
}: InspectionInput): RuleResult | undefined {
  if (details.collision !== 0 || !asset?.valueCzk || asset.valueCzk <= COLLISION_ABOVE_CZK) return undefined;
  if (otherCovers.some(({ assetId, limits }) => assetId === asset.id && limits.collision)) return undefined;
  return {
    severity: "warn",
    field: "collision",
    text: { cs: "Auto nemá havarijní pojištění", en: "Your car has no collision cover" },
    reason: {
      cs: `Při krádeži nebo nehodě z vlastní viny přijdete až o ${cs.money(asset.valueCzk)}.`,
      en: `Theft or an accident that you cause could cost you up to ${en.money(asset.valueCzk)}.`,
    },
    action: { cs: "Přidejte havarijní pojištění.", en: "Add collision cover." },
  };
}

export function checkCollisionSum({
  details: { collision },
  asset,
}: InspectionInput): RuleResult | undefined {
  if (!collision || !asset?.valueCzk || 100 * collision <= OVERINSURED_PERCENT * asset.valueCzk)
    return undefined;
  return {
    severity: "info",
    field: "collision",
    text: { cs: "Platíte za hodnotu, kterou auto už nemá", en: "You pay for value that the car has lost" },
    reason: {
      cs: `Je pojištěné na ${cs.money(collision)}, ale při totální škodě dostanete jen dnešní cenu, asi ${cs.money(asset.valueCzk)}.`,
      en: `It is insured for ${en.money(collision)}, but a write-off pays only today's price, about ${en.money(asset.valueCzk)}.`,
    },
    action: {
      cs: "Požádejte o snížení pojistné částky i ceny.",
      en: "Ask for a lower sum insured and a lower price.",
    },
  };
}
