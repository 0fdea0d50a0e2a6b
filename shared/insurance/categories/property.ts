import * as z from "zod";
import { postcode } from "@/shared/core/contact-fields";
import { czk, day, optional, text, wholeNumber } from "@/shared/core/fields";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import type {
  CategoryDefinition,
  ClaimScenario,
  DraftAnswers,
  Need,
  QuestionStep,
} from "@/shared/insurance/definition";
import {
  assetChoiceSchema,
  CLAIM_COUNT_QUESTION,
  createChoiceSchema,
  getRegion,
  MAX_CLAIM_COUNT,
  POSTCODE_QUESTION,
  type Region,
  REGION_INPUT,
  selectApplicableNeeds,
  START_DATE_QUESTION,
} from "./common";

// Rules of thumb in CZK per m², used when the client gives no value.
const CONTENTS_PER_M2 = 10_000;
const REBUILDING_PER_M2 = 50_000;
const FLAT_PRICE_PER_M2: Record<Region, number> = {
  prague: 140_000,
  city: 95_000,
  central: 85_000,
  northwest: 40_000,
  other: 65_000,
};

const KINDS = { flat: { cs: "Byt", en: "Flat" }, house: { cs: "Dům nebo chata", en: "House or cottage" } };
const SCOPES = {
  both: { cs: "Stavbu i domácnost", en: "Building and contents" },
  building: { cs: "Jen stavbu", en: "Building only" },
  contents: { cs: "Jen domácnost", en: "Contents only" },
};
const CONSTRUCTIONS = {
  brick: { cs: "Cihla", en: "Brick" },
  panel: { cs: "Panel", en: "Panel" },
  wood: { cs: "Dřevo", en: "Timber" },
};

const schema = z.object({
  assetId: assetChoiceSchema,
  kind: createChoiceSchema(KINDS),
  isOwner: z.boolean(),
  scope: createChoiceSchema(SCOPES).default("both"),
  street: text(100),
  postcode,
  floorArea: wholeNumber({ min: 10, max: 1000 }),
  construction: createChoiceSchema(CONSTRUCTIONS),
  isOccupied: z.boolean(),
  isNearWater: z.boolean(),
  isSecured: z.boolean(),
  claimCount: wholeNumber({ max: MAX_CLAIM_COUNT }),
  valueCzk: optional(czk({ min: 100_000, max: 200_000_000 })),
  contentsCzk: optional(czk({ min: 20_000, max: 20_000_000 })),
  startDate: day,
});
export type PropertyAnswers = z.infer<typeof schema>;

function isBuildingInsured({ isOwner, scope }: DraftAnswers): boolean {
  return isOwner === true && scope !== "contents";
}

function areContentsInsured({ isOwner, scope }: DraftAnswers): boolean {
  return !isOwner || scope !== "building";
}

const steps: QuestionStep[] = [
  {
    title: { cs: "Co pojistíme?", en: "What shall we insure?" },
    questions: {
      kind: { type: "choice", options: KINDS, label: { cs: "Druh bydlení", en: "Type of home" } },
      isOwner: { type: "yesNo", label: { cs: "Jsem vlastník", en: "I own it" } },
      scope: {
        type: "choice",
        options: SCOPES,
        label: { cs: "Chci pojistit", en: "What to cover" },
        hint: {
          cs: "Stavba jsou zdi, okna a podlahy. Domácnost je to, co byste si odstěhovali.",
          en: "The building is walls, windows and floors. Contents are what you would take when moving.",
        },
        isAsked: ({ isOwner }) => isOwner === true,
      },
    },
  },
  {
    title: { cs: "Kde to je a jak velké?", en: "Where is it, and how big?" },
    questions: {
      street: { type: "text", label: { cs: "Ulice a číslo", en: "Street and number" } },
      postcode: POSTCODE_QUESTION,
      floorArea: { type: "number", unit: "m²", label: { cs: "Podlahová plocha", en: "Floor area" } },
      construction: {
        type: "choice",
        options: CONSTRUCTIONS,
        label: { cs: "Konstrukce", en: "Construction" },
      },
    },
  },
  {
    title: { cs: "Co tam hrozí?", en: "What are the risks?" },
    questions: {
      isOccupied: { type: "yesNo", label: { cs: "Obýváno celý rok", en: "Lived in all year" } },
      isNearWater: { type: "yesNo", label: { cs: "V dosahu povodně", en: "Within reach of a flood" } },
      isSecured: {
        type: "yesNo",
        label: { cs: "Bezpečnostní dveře nebo alarm", en: "Security door or alarm" },
      },
      claimCount: CLAIM_COUNT_QUESTION,
    },
  },
  {
    title: { cs: "Jakou to má hodnotu?", en: "What is it worth?" },
    text: {
      cs: "Pokud nevíte, odhadneme ji z podlahové plochy.",
      en: "If you do not know, we will estimate it from the floor area.",
    },
    questions: {
      valueCzk: {
        type: "money",
        isOptional: true,
        label: { cs: "Hodnota stavby", en: "Value of the building" },
        hint: {
          cs: "U bytu tržní cena, u domu cena nové stavby.",
          en: "A flat’s market price, or the cost of rebuilding a house.",
        },
        isAsked: isBuildingInsured,
      },
      contentsCzk: {
        type: "money",
        isOptional: true,
        label: { cs: "Hodnota vybavení", en: "Value of the contents" },
        isAsked: areContentsInsured,
      },
      startDate: START_DATE_QUESTION,
    },
  },
];

function getBuildingPricePerM2(answers: PropertyAnswers): number {
  return answers.kind === "house" ? REBUILDING_PER_M2 : FLAT_PRICE_PER_M2[getRegion(answers.postcode)];
}

function calculateSums(
  answers: PropertyAnswers,
): Record<"building" | "contents" | "flood" | "theft", number> {
  const { valueCzk, contentsCzk, floorArea } = answers;
  const building = isBuildingInsured(answers) ? (valueCzk ?? floorArea * getBuildingPricePerM2(answers)) : 0;
  const contents = areContentsInsured(answers) ? (contentsCzk ?? floorArea * CONTENTS_PER_M2) : 0;
  return { building, contents, flood: building + contents, theft: contents };
}

function explainEstimate(floorArea: number, pricePerM2: number): Wording {
  return {
    cs: `Hrubý odhad: ${floorArea} m² × ${formats.cs.money(pricePerM2)}. Znáte-li skutečnou hodnotu, zadejte raději ji.`,
    en: `A rough estimate: ${floorArea} m² × ${formats.en.money(pricePerM2)}. If you know the real value, enter it instead.`,
  };
}

function calculateNeeds(answers: PropertyAnswers): Need[] {
  const sums = calculateSums(answers);
  return selectApplicableNeeds([
    {
      key: "building",
      minLimit: sums.building,
      reason: answers.valueCzk
        ? {
            cs: "Plná hodnota stavby. Při nižší částce může pojišťovna krátit i malé škody.",
            en: "The building’s full value. With a lower sum the insurer may cut even small claims.",
          }
        : explainEstimate(answers.floorArea, getBuildingPricePerM2(answers)),
    },
    {
      key: "contents",
      minLimit: sums.contents,
      reason: answers.contentsCzk
        ? {
            cs: "Tolik by stálo pořídit všechno vybavení znovu.",
            en: "What it would cost to buy everything again.",
          }
        : explainEstimate(answers.floorArea, CONTENTS_PER_M2),
    },
    {
      key: "flood",
      minLimit: answers.isNearWater ? sums.flood : 0,
      reason: {
        cs: "Bydlíte v dosahu povodně, a ta může zničit všechno.",
        en: "You live within reach of a flood, which can destroy everything.",
      },
    },
  ]);
}

function listClaims(answers: PropertyAnswers): ClaimScenario[] {
  const sums = calculateSums(answers);
  const mainKey = sums.building > 0 ? "building" : "contents";
  return [
    {
      key: mainKey,
      lossCzk: Math.min(400_000, sums[mainKey]),
      valueCzk: sums[mainKey],
      title: { cs: "Vyhoří kuchyň", en: "The kitchen burns out" },
    },
    {
      key: "theft",
      lossCzk: Math.min(150_000, sums.theft),
      title: { cs: "Zloděj odnese elektroniku a kola", en: "A burglar takes electronics and bikes" },
    },
    {
      key: "flood",
      lossCzk: Math.min(900_000, sums.flood),
      title: { cs: "Domov zaplaví povodeň", en: "A flood fills your home" },
    },
  ];
}

export const property: CategoryDefinition<PropertyAnswers> = {
  schema,
  steps,
  coverQuestions: {},
  derivedInputs: { region: REGION_INPUT },
  prefillAnswers: ({ profile, asset, ...source }) => ({
    assetId: asset?.id,
    kind: asset?.kind,
    valueCzk: asset?.valueCzk,
    isOwner: profile.ownsHome,
    street: source.street,
    postcode: source.postcode,
  }),
  calculateNeeds,
  buildRisk: (answers) => ({
    units: [{ ...answers, region: getRegion(answers.postcode) }],
    sums: calculateSums(answers),
    periodCount: 1,
  }),
  listClaims,
  formatSummary: ({ street, floorArea }) => `${street} · ${floorArea}\u00a0m²`,
  getAsset: ({ isOwner, kind, valueCzk }) => (isOwner ? { kind, label: null, valueCzk } : undefined),
};
