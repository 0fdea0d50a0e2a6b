import * as z from "zod";
import { type Day, daysBetween } from "@/shared/core/days";
import { czk, day, optional, text, wholeNumber } from "@/shared/core/fields";
import { across, says } from "@/shared/core/problems";
import { COUNTRY_NAMES } from "@/shared/insurance/countries";
import type { CategoryDefinition, ClaimScenario, Need, QuestionStep } from "@/shared/insurance/definition";
import { createChoiceSchema, formatPersonCount, selectApplicableNeeds } from "./common";

export const MAX_TRAVELLER_COUNT = 10;
const MAX_TRIP_DAYS = 365;
const LIABILITY_LIMIT_CZK = 2_000_000;
const SPORTS_LIMIT_CZK = 5_000_000;

const ACTIVITIES = {
  leisure: { cs: "Dovolená a běžné sporty", en: "Holiday and everyday sports" },
  work: { cs: "Pracovní cesta", en: "Work" },
  winter: { cs: "Lyže nebo snowboard", en: "Skiing or snowboarding" },
  risky: { cs: "Rizikové sporty a závody", en: "Risky sports and races" },
};
const ZONES = {
  domestic: { cs: "Česko", en: "Czechia" },
  europe: { cs: "Evropa", en: "Europe" },
  world: { cs: "Svět", en: "World" },
  northAmerica: { cs: "USA a Kanada", en: "USA and Canada" },
};
type Zone = keyof typeof ZONES;

// Czech insurers count the popular Mediterranean destinations as Europe.
const EUROPE_CODES = [
  "AD AL AT AX BA BE BG BY CH CY DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE LI LT",
  "LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM UA VA XK EG GE IL MA TN TR",
].flatMap((codes) => codes.split(" "));
const NORTH_AMERICA_CODES = ["US", "CA", "PR", "GU", "VI"];

export const MEDICAL_NEEDS: Record<Zone, Omit<Need, "key">> = {
  domestic: {
    minLimit: 0,
    reason: {
      cs: "V Česku léčbu hradí zdravotní pojištění.",
      en: "Public health insurance pays in Czechia.",
    },
  },
  europe: {
    minLimit: 5_000_000,
    reason: {
      cs: "Kartička zdravotní pojišťovny nezaplatí soukromou kliniku ani převoz domů.",
      en: "Your public health card pays for neither a private clinic nor transport home.",
    },
  },
  world: {
    minLimit: 10_000_000,
    reason: {
      cs: "Mimo Evropu platíte léčbu celou a letecký převoz domů stojí miliony.",
      en: "Outside Europe you pay for all treatment, and a medical flight home costs millions.",
    },
  },
  northAmerica: {
    minLimit: 20_000_000,
    reason: {
      cs: "Nemocnice v USA a Kanadě patří k nejdražším na světě.",
      en: "Hospitals in the USA and Canada are among the dearest in the world.",
    },
  },
};

function getZone(countryCode: string): Zone {
  if (countryCode === "CZ") return "domestic";
  if (NORTH_AMERICA_CODES.includes(countryCode)) return "northAmerica";
  return EUROPE_CODES.includes(countryCode) ? "europe" : "world";
}

/** Both `startDate` and `endDate` are covered. */
function countTripDays({ startDate, endDate }: { startDate: Day; endDate: Day }): number {
  return daysBetween(startDate, endDate) + 1;
}

const schema = z
  .object({
    destination: text(10)
      .transform((code) => code.toUpperCase())
      .refine(
        (code) => code in COUNTRY_NAMES,
        says({ cs: "Vyberte zemi ze seznamu.", en: "Choose a country from the list." }),
      ),
    startDate: day,
    endDate: day,
    travellers: z
      .array(z.object({ age: wholeNumber({ max: 120 }) }))
      .min(1)
      .max(MAX_TRAVELLER_COUNT),
    activity: createChoiceSchema(ACTIVITIES).default("leisure"),
    tripCostCzk: optional(czk({ max: 2_000_000 })),
  })
  .check(
    across(
      ["endDate", "startDate"],
      (trip) =>
        countTripDays(trip) < 1 && {
          cs: "Návrat nemůže být před odjezdem.",
          en: "You cannot return before you leave.",
        },
    ),
    across(
      ["endDate", "startDate"],
      (trip) =>
        countTripDays(trip) > MAX_TRIP_DAYS && {
          cs: `Pojistit lze cestu dlouhou nejvýše ${MAX_TRIP_DAYS} dní.`,
          en: `A trip can last at most ${MAX_TRIP_DAYS} days.`,
        },
    ),
  );
export type TravelAnswers = z.infer<typeof schema>;

const steps: QuestionStep[] = [
  {
    title: { cs: "Kam a kdy jedete?", en: "Where and when?" },
    text: {
      cs: "Jedete-li do více zemí, vyberte tu nejvzdálenější. Přednost mají USA a Kanada.",
      en: "For several countries, choose the USA or Canada if you go there, otherwise the farthest.",
    },
    questions: {
      destination: { type: "country", label: { cs: "Země", en: "Country" } },
      startDate: { type: "day", label: { cs: "Odjezd", en: "Leaving" } },
      endDate: { type: "day", label: { cs: "Návrat", en: "Returning" } },
    },
  },
  {
    title: { cs: "Kdo pojede?", en: "Who is going?" },
    text: { cs: "Děti platí méně, senioři více.", en: "Children pay less, and seniors more." },
    questions: {
      travellers: { type: "travellers", label: { cs: "Věk cestujících", en: "Travellers’ ages" } },
    },
  },
  {
    title: { cs: "Co máte v plánu?", en: "What are your plans?" },
    questions: {
      activity: { type: "choice", options: ACTIVITIES, label: { cs: "Druh cesty", en: "Kind of trip" } },
      tripCostCzk: {
        type: "money",
        isOptional: true,
        label: { cs: "Cena cesty pro storno", en: "Trip price to insure" },
        hint: {
          cs: "Vyplňte, chcete-li peníze zpět, když kvůli nemoci neodjedete.",
          en: "Fill this in to get your money back if illness keeps you home.",
        },
      },
    },
  },
];

function isSportsTrip({ activity }: TravelAnswers): boolean {
  return activity === "winter" || activity === "risky";
}

function calculateNeeds(answers: TravelAnswers): Need[] {
  return selectApplicableNeeds([
    { key: "medical", ...MEDICAL_NEEDS[getZone(answers.destination)] },
    {
      key: "liability",
      minLimit: LIABILITY_LIMIT_CZK,
      reason: {
        cs: "Pro případ, že na cestě někoho zraníte nebo něco poškodíte.",
        en: "In case you injure someone or damage something on the trip.",
      },
    },
    {
      key: "sports",
      minLimit: isSportsTrip(answers) ? SPORTS_LIMIT_CZK : 0,
      reason: {
        cs: "Úraz při vašem sportu ani zásah horské služby běžné pojištění nekryje.",
        en: "Ordinary cover leaves out injuries and mountain rescue in your sport.",
      },
    },
    {
      key: "cancellation",
      minLimit: answers.tripCostCzk ?? 0,
      reason: {
        cs: "O tolik byste přišli, kdybyste nemohli odjet.",
        en: "What you would lose if you could not go.",
      },
    },
  ]);
}

function listClaims({ destination }: TravelAnswers): ClaimScenario[] {
  return [
    { key: "luggage", lossCzk: 25_000, title: { cs: "Ukradnou vám kufr", en: "Your suitcase is stolen" } },
    {
      key: "medical",
      lossCzk: (MEDICAL_NEEDS[getZone(destination)].minLimit * 7) / 10,
      title: { cs: "Týdny na JIP a převoz domů", en: "Weeks in intensive care and a flight home" },
    },
    {
      key: "liability",
      lossCzk: 1_500_000,
      title: { cs: "Nešťastně někoho zraníte", en: "You injure someone by accident" },
    },
  ];
}

export const travel: CategoryDefinition<TravelAnswers> = {
  schema,
  steps,
  coverQuestions: {},
  derivedInputs: {
    zone: { type: "choice", options: ZONES, label: { cs: "Oblast", en: "Zone" } },
    age: { type: "number", label: { cs: "Věk", en: "Age" } },
    tripDays: { type: "number", label: { cs: "Počet dní", en: "Days away" } },
    travellerCount: { type: "number", label: { cs: "Počet cestujících", en: "Travellers" } },
  },
  prefillAnswers: ({ profile }) => ({ travellers: [{ age: profile.age }] }),
  calculateNeeds,
  buildRisk(answers) {
    const { activity, travellers, tripCostCzk } = answers;
    const zone = getZone(answers.destination);
    const tripDays = countTripDays(answers);
    return {
      units: travellers.map(({ age }) => ({
        age,
        activity,
        zone,
        tripDays,
        travellerCount: travellers.length,
      })),
      sums: {
        cancellation: tripCostCzk ?? 0,
        ...(zone === "domestic" && { medical: 0 }),
        ...(!isSportsTrip(answers) && { sports: 0 }),
      },
      periodCount: tripDays,
    };
  },
  listClaims,
  formatSummary: ({ destination, travellers }, language) =>
    `${COUNTRY_NAMES[destination]?.[language]} · ${formatPersonCount(travellers.length, language)}`,
};
