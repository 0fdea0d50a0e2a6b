import type { Actor } from "@/dev/actor";
import { type BankRow, runPayouts, simulateBankDay } from "@/dev/invest/bank";
import { openInvestmentAccount, savePayoutAccount } from "@/dev/invest/clients";
import { publishDividend, publishPrices } from "@/dev/invest/market";
import { resetRateLimits } from "@/dev/invest/rate-limits";
import { investEndpoints } from "@/shared/invest";
import { convertToHaler } from "@/shared/payouts";
import type { SeedStep } from "./context";

const TEREZA_IBAN = "CZ6508000000192000145399";
const MARTIN_IBAN = "CZ5601000000004560000007";
const OPENED_DAYS_AGO = 735;
const MONTHLY_DEPOSIT_CZK = 2500;

/** Repeats `run` from `firstDaysAgo` until today. */
function repeatStep(firstDaysAgo: number, intervalDays: number, run: SeedStep["run"]): SeedStep[] {
  const length = Math.floor(firstDaysAgo / intervalDays) + 1;
  return Array.from({ length }, (_, index) => ({ daysAgo: firstDaysAgo - index * intervalDays, run }));
}

async function createDepositRow(client: Actor, iban: string, amountCzk: number): Promise<BankRow> {
  const account = await client.call(investEndpoints.getAccount);
  return {
    iban,
    name: client.user.fullName,
    variableSymbol: account?.variableSymbol,
    amountHaler: convertToHaler(amountCzk),
  };
}

const importPrices: SeedStep["run"] = ({ stack, adviser }) => publishPrices(adviser, stack.clock.today());

export const investSeedSteps: SeedStep[] = [
  ...repeatStep(OPENED_DAYS_AGO, 30, importPrices),
  { daysAgo: 0, run: importPrices },
  {
    daysAgo: OPENED_DAYS_AGO,
    async run({ tereza, martin }) {
      await openInvestmentAccount(tereza, "conservative");
      await openInvestmentAccount(martin, "balanced");
      await savePayoutAccount(tereza, TEREZA_IBAN);
      await savePayoutAccount(martin, MARTIN_IBAN);
    },
  },
  ...repeatStep(OPENED_DAYS_AGO, 30, async ({ stack, adviser, tereza }) =>
    simulateBankDay(stack, adviser, [await createDepositRow(tereza, TEREZA_IBAN, MONTHLY_DEPOSIT_CZK)]),
  ),
  ...repeatStep(675, 90, ({ stack, adviser }) => publishDividend(adviser, stack.clock.today())),
  {
    daysAgo: 705,
    run: async ({ stack, adviser, martin }) =>
      simulateBankDay(stack, adviser, [await createDepositRow(martin, MARTIN_IBAN, 150_000)]),
  },
  { daysAgo: 375, run: ({ tereza }) => tereza.call(investEndpoints.withdraw, { body: { amountCzk: 6000 } }) },
  { daysAgo: 345, run: ({ adviser }) => runPayouts(adviser) },
  {
    daysAgo: 15,
    async run({ tereza, martin }) {
      await martin.call(investEndpoints.changeModel, { body: { modelId: "dynamic" } });
      await martin.call(investEndpoints.withdraw, { body: { amountCzk: 20_000 } });
      await tereza.call(investEndpoints.setRecurring, { body: { recurringCzk: MONTHLY_DEPOSIT_CZK } });
    },
  },
  {
    daysAgo: 0,
    run: ({ stack, adviser, martin }) =>
      simulateBankDay(stack, adviser, [
        { iban: MARTIN_IBAN, name: martin.user.fullName, amountHaler: convertToHaler(3000) },
      ]),
  },
  { daysAgo: 0, run: ({ stack }) => resetRateLimits(stack) },
];
