import { readdirSync, readFileSync } from "node:fs";
import { createSampleRequest } from "@/dev/insurance/samples";
import { type Category, quoteRequestSchema } from "@/shared/insurance";
import { rateCardSchema } from "@/shared/insurance/rate-card";

export const START_DATE = "2027-02-01";

/** A valid card as it is written in a file: 2,400 CZK a year with 10 % cashback. */
export const LIABILITY_CARD = {
  category: "liability",
  provider: "Testovka",
  providerEmail: "smlouvy@testovka.example",
  assistancePhone: "+420 222 000 100",
  plan: "Standard",
  validFrom: "2000-01-01",
  validUntil: "2199-12-31",
  termsUrl: "https://testovka.example/terms.pdf",
  productSheetUrl: "https://testovka.example/sheet.pdf",
  cashbackPct: 10,
  covers: { liability: { limit: 20_000_000, price: 2400 } },
  exclusions: [{ cs: "Úmyslné škody", en: "Intentional damage" }],
};

export function readSampleCards(category: Category) {
  return readdirSync("dev/rate-cards")
    .filter((fileName) => fileName.startsWith(`${category}-`))
    .map((fileName) => rateCardSchema.parse(JSON.parse(readFileSync(`dev/rate-cards/${fileName}`, "utf8"))));
}

export function createAnswers(category: Category, overrides = {}) {
  return quoteRequestSchema.parse(createSampleRequest(category, START_DATE, overrides)).answers;
}
