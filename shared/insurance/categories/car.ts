import * as z from "zod";
import { ADULT_AGE, OLDEST_AGE } from "@/shared/accounts";
import { postcode } from "@/shared/core/contact-fields";
import { czk, day, optional, text, wholeNumber } from "@/shared/core/fields";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import { across } from "@/shared/core/problems";
import { CAR_LIABILITY_CZK, COLLISION_ABOVE_CZK } from "@/shared/health";
import type { CategoryDefinition, Need, QuestionStep } from "@/shared/insurance/definition";
import { plateSchema, vinSchema } from "@/shared/insurance/vehicle-identifiers";
import {
  assetChoiceSchema,
  CLAIM_COUNT_QUESTION,
  createChoiceSchema,
  getRegion,
  MAX_CLAIM_COUNT,
  POSTCODE_QUESTION,
  REGION_INPUT,
  selectApplicableNeeds,
  START_DATE_QUESTION,
} from "./common";

const TOWING_ABROAD_KM = 500;
const MIN_DRIVING_AGE = 17;

const FUELS = {
  petrol: { cs: "Benzín", en: "Petrol" },
  diesel: { cs: "Nafta", en: "Diesel" },
  hybrid: { cs: "Hybrid", en: "Hybrid" },
  electric: { cs: "Elektro", en: "Electric" },
};
const USAGES = {
  private: { cs: "Soukromě", en: "Private" },
  business: { cs: "Pracovně", en: "Business" },
  taxi: { cs: "Taxi", en: "Taxi" },
};
const MILEAGES = {
  low: { cs: "Do 10 tis.", en: "Up to 10k" },
  medium: { cs: "10–20 tis.", en: "10–20k" },
  high: { cs: "20+ tis.", en: "Over 20k" },
};
const COLLISION_OPTIONS = {
  recommended: { cs: "Podle doporučení", en: "As we recommend" },
  include: { cs: "Chci i havarijní pojištění", en: "Include collision cover" },
  exclude: { cs: "Jen povinné ručení", en: "Compulsory liability only" },
};

function getVehicleAge({ year, startDate }: { year: number; startDate: string }): number {
  return Number(startDate.slice(0, 4)) - year;
}

const schema = z
  .object({
    assetId: assetChoiceSchema,
    model: text(60),
    plate: optional(plateSchema),
    year: wholeNumber({ min: 1950, max: 2199 }),
    valueCzk: czk({ min: 5000, max: 20_000_000 }),
    fuel: createChoiceSchema(FUELS),
    powerKw: wholeNumber({ min: 10, max: 900 }),
    engineCc: optional(wholeNumber({ min: 400, max: 9000 })),
    vin: optional(vinSchema),
    usage: createChoiceSchema(USAGES),
    mileage: createChoiceSchema(MILEAGES),
    drivesAbroad: z.boolean().default(false),
    isFinanced: z.boolean().default(false),
    driverAge: wholeNumber({ min: ADULT_AGE, max: OLDEST_AGE }),
    postcode,
    insuredYears: wholeNumber({ max: 80 }),
    claimCount: wholeNumber({ max: MAX_CLAIM_COUNT }),
    startDate: day,
    collision: createChoiceSchema(COLLISION_OPTIONS).default("recommended"),
  })
  .check(
    across(
      ["year", "startDate"],
      (answers) =>
        getVehicleAge(answers) < 0 && {
          cs: "Auto musí být registrované před počátkem pojištění.",
          en: "The car must be registered before the cover starts.",
        },
    ),
    across(
      ["insuredYears", "driverAge"],
      ({ insuredYears, driverAge }) =>
        insuredYears > driverAge - MIN_DRIVING_AGE && {
          cs: "To je na váš věk příliš. Zadejte roky, ne měsíce.",
          en: "That is too long for your age. Enter years, not months.",
        },
    ),
  );
export type CarAnswers = z.infer<typeof schema>;

const steps: QuestionStep[] = [
  {
    title: { cs: "Jaké auto pojistíme?", en: "Which car is it?" },
    questions: {
      model: { type: "text", label: { cs: "Značka a model", en: "Make and model" } },
      plate: {
        type: "text",
        keyboard: "capitals",
        isOptional: true,
        label: { cs: "SPZ", en: "Registration plate" },
      },
      year: { type: "number", label: { cs: "Rok první registrace", en: "Year first registered" } },
      valueCzk: {
        type: "money",
        label: { cs: "Hodnota auta", en: "Value of the car" },
        hint: {
          cs: "Za kolik by se dnes prodalo. Stačí odhad.",
          en: "What it would sell for today. An estimate will do.",
        },
      },
    },
  },
  {
    title: { cs: "Jaký má motor?", en: "What engine does it have?" },
    text: {
      cs: "Údaje o motoru jsou v technickém průkazu, v řádcích P.1 až P.3.",
      en: "See lines P.1 to P.3 of the registration certificate.",
    },
    questions: {
      fuel: { type: "choice", options: FUELS, label: { cs: "Palivo", en: "Fuel" } },
      powerKw: { type: "number", unit: "kW", label: { cs: "Výkon motoru", en: "Engine power" } },
      engineCc: {
        type: "number",
        unit: "cm³",
        isOptional: true,
        label: { cs: "Objem motoru", en: "Engine size" },
        isAsked: ({ fuel }) => fuel !== "electric",
      },
      vin: {
        type: "text",
        keyboard: "capitals",
        isOptional: true,
        label: { cs: "VIN", en: "VIN" },
        hint: {
          cs: "Řádek E. Auto bez SPZ pozná pojišťovna podle něj.",
          en: "Line E. Without a plate, it identifies the car to the insurer.",
        },
        isAsked: ({ plate }) => !plate,
      },
    },
  },
  {
    title: { cs: "Jak s ním jezdíte?", en: "How do you use it?" },
    questions: {
      usage: { type: "choice", options: USAGES, label: { cs: "Využití", en: "Use" } },
      mileage: {
        type: "choice",
        options: MILEAGES,
        label: { cs: "Kilometry za rok", en: "Kilometres a year" },
      },
      drivesAbroad: { type: "yesNo", label: { cs: "Cesty do zahraničí", en: "Trips abroad" } },
      isFinanced: {
        type: "yesNo",
        label: { cs: "Auto na úvěr nebo leasing", en: "Bought on a loan or lease" },
      },
    },
  },
  {
    title: { cs: "Kdo ho provozuje?", en: "Who drives it?" },
    text: {
      cs: "Roky bez nehod cenu výrazně snižují. Pojišťovna si je ověří.",
      en: "Years without a claim cut the price a lot. The insurer will verify them.",
    },
    questions: {
      driverAge: { type: "number", label: { cs: "Věk provozovatele", en: "Driver’s age" } },
      postcode: POSTCODE_QUESTION,
      insuredYears: { type: "number", label: { cs: "Roky s povinným ručením", en: "Years insured" } },
      claimCount: CLAIM_COUNT_QUESTION,
      startDate: START_DATE_QUESTION,
    },
  },
];

function needsCollision({ valueCzk, isFinanced, collision }: CarAnswers): boolean {
  return isFinanced || valueCzk > COLLISION_ABOVE_CZK || collision === "include";
}

function explainCollisionNeed({ valueCzk, isFinanced }: CarAnswers): Wording {
  if (isFinanced) {
    return {
      cs: "Úvěr nebo leasing byste spláceli i po zničení auta.",
      en: "You would still owe the loan or lease if the car were destroyed.",
    };
  }
  if (valueCzk <= COLLISION_ABOVE_CZK) {
    return {
      cs: "Přejete si krýt i škody na vlastním autě.",
      en: "You want damage to your own car covered too.",
    };
  }
  return {
    cs: `Auto dražší než ${formats.cs.money(COLLISION_ABOVE_CZK)} se z úspor nahrazuje těžko.`,
    en: `A car worth over ${formats.en.money(COLLISION_ABOVE_CZK)} is hard to replace from savings.`,
  };
}

function calculateNeeds(answers: CarAnswers): Need[] {
  return selectApplicableNeeds([
    {
      key: "liability",
      minLimit: CAR_LIABILITY_CZK,
      reason: {
        cs: "Zákon žádá 50 milionů, ale vážná nehoda může stát víc. Co limit přesáhne, platíte ze svého.",
        en: "The law asks for 50 million, but a serious accident can cost more. You pay whatever exceeds the limit.",
      },
    },
    {
      key: "collision",
      minLimit: needsCollision(answers) ? answers.valueCzk : 0,
      reason: explainCollisionNeed(answers),
    },
    {
      key: "towing",
      minLimit: answers.drivesAbroad ? TOWING_ABROAD_KM : 0,
      reason: {
        cs: "Jezdíte do zahraničí, odkud je odtah domů drahý.",
        en: "You drive abroad, and a tow home from there is expensive.",
      },
    },
  ]);
}

export const car: CategoryDefinition<CarAnswers> = {
  schema,
  steps,
  coverQuestions: {
    collision: {
      type: "choice",
      options: COLLISION_OPTIONS,
      label: { cs: "Havarijní pojištění", en: "Collision cover" },
      hint: {
        cs: `Doporučujeme ho pro auto na úvěr či leasing nebo dražší než ${formats.cs.money(COLLISION_ABOVE_CZK)}.`,
        en: `We recommend it for a car on a loan or lease, or worth over ${formats.en.money(COLLISION_ABOVE_CZK)}.`,
      },
    },
  },
  derivedInputs: {
    region: REGION_INPUT,
    vehicleAge: { type: "number", label: { cs: "Stáří auta v letech", en: "Age of the car in years" } },
  },
  prefillAnswers: ({ profile, asset, ...source }) => ({
    assetId: asset?.id,
    model: asset?.label,
    valueCzk: asset?.valueCzk,
    driverAge: profile.age,
    postcode: source.postcode,
  }),
  calculateNeeds,
  buildRisk(answers) {
    const hasCollision = answers.collision !== "exclude" && needsCollision(answers);
    return {
      units: [{ ...answers, region: getRegion(answers.postcode), vehicleAge: getVehicleAge(answers) }],
      sums: { collision: hasCollision ? answers.valueCzk : 0 },
      periodCount: 1,
    };
  },
  listClaims: ({ valueCzk }) => [
    {
      key: "glass",
      lossCzk: 18_000,
      title: { cs: "Kamínek rozbije čelní sklo", en: "A stone breaks the windscreen" },
    },
    {
      key: "collision",
      lossCzk: valueCzk,
      title: { cs: "Vlastní vinou auto zničíte", en: "You write the car off" },
    },
    {
      key: "liability",
      lossCzk: 80_000_000,
      title: { cs: "Zaviníte srážku s vlakem", en: "You cause a crash with a train" },
    },
  ],
  formatSummary: ({ model, plate, powerKw }) => `${model} · ${plate ?? `${powerKw}\u00a0kW`}`,
  getAsset: ({ model, valueCzk }) => ({ kind: "car", label: model, valueCzk }),
};
